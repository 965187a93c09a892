"""The list of games."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from playlode.core.clock import get_day_start
from playlode.core.database import assign_columns, db, lock_row
from playlode.core.dependencies import get_current_time
from playlode.core.pagination import PageQuery, fetch_page
from playlode.games.models import Game
from playlode.games.queries import ACTIVE_LISTINGS_SELECT
from playlode.games.schemas import GameInput, GameList, GameListing, GameRecordPage


def list_games(user_id: UUID) -> GameList:
    day_start = get_day_start(get_current_time().date())
    rows = db.session.execute(ACTIVE_LISTINGS_SELECT, {"user_id": user_id, "day_start": day_start})
    return GameList(
        items=[GameListing.model_validate(row) for row in rows],
        caps_reset_at=day_start + timedelta(days=1),
    )


def create_game(game_input: GameInput) -> Game:
    game = Game(id=uuid4(), created_at=get_current_time(), **dict(game_input))
    db.session.add(game)
    return game


def update_game(game_id: UUID, game_input: GameInput) -> Game:
    """Sessions that have started keep their own rate and cap."""
    game = lock_row(Game, game_id)
    assign_columns(game, game_input)
    return game


def list_game_records(query: PageQuery) -> GameRecordPage:
    """Return active and inactive games, newest first."""
    rows = fetch_page(select(Game.__table__), [Game.sequence_number], query)
    return GameRecordPage.model_validate(rows)
