from sqlalchemy import select

from playlode.core.database import db
from playlode.games.models import Game
from playlode.games.schemas import GameInput
from playlode.games.service import create_game


def _build_game_input(title: str, slug: str, xp_per_minute: int) -> GameInput:
    return GameInput(
        title=title,
        url=f"/games/{slug}/index.html",
        cover_url=f"/games/{slug}/cover.png",
        xp_per_minute=xp_per_minute,
    )


FIRST_PARTY_GAMES = [
    _build_game_input("Gem Merge", "gem-merge", xp_per_minute=5),
    _build_game_input("Sky Stack", "sky-stack", xp_per_minute=5),
    _build_game_input("Neon Snake", "neon-snake", xp_per_minute=4),
    _build_game_input("Brick Burst", "brick-burst", xp_per_minute=4),
]


def seed_games() -> None:
    """Add each first-party game whose `url` no game has yet."""
    existing_urls = set(db.session.scalars(select(Game.url)))
    for game_input in FIRST_PARTY_GAMES:
        if game_input.url not in existing_urls:
            create_game(game_input)
