"""The list of games."""

from datetime import timedelta
from uuid import UUID, uuid4

from playlode.core.clock import get_day_start
from playlode.core.database import db
from playlode.core.dependencies import get_current_time
from playlode.games.models import Game
from playlode.games.queries import ACTIVE_LISTINGS_SELECT
from playlode.games.schemas import GameInput, GameList, GameListing


def list_games(user_id: UUID) -> GameList:
    day_start = get_day_start(get_current_time().date())
    rows = db.session.execute(ACTIVE_LISTINGS_SELECT, {"user_id": user_id, "day_start": day_start})
    return GameList(
        items=[GameListing.model_validate(row) for row in rows],
        caps_reset_at=day_start + timedelta(days=1),
    )


def create_game(game_input: GameInput) -> Game:
    game = Game(id=uuid4(), created_at=get_current_time(), **game_input.model_dump(by_alias=False))
    db.session.add(game)
    return game
