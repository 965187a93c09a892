from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, bindparam, case, func, select

from playlode.accounts.models import User
from playlode.accounts.queries import PUBLIC_DISPLAY_NAME
from playlode.core.database import db
from playlode.core.dependencies import get_current_time
from playlode.core.errors import RowNotFoundError
from playlode.core.pagination import PageQuery, fetch_page
from playlode.core.statements import (
    NOW,
    USER_ID,
    execute_for_user,
    execute_statement,
    select_json_array,
    select_json_object,
)
from playlode.draws.models import Draw, DrawEntry, DrawNumberRange, DrawState
from playlode.draws.schemas import (
    DrawEntryReceipt,
    PlayerDraw,
    PlayerDrawList,
    PlayerDrawPage,
    PublicDraw,
)

# The state is derived from the clock, so that it is correct before the closing job has run.
_CURRENT_STATE = case(
    (and_(Draw.state == DrawState.OPEN, Draw.closes_at <= NOW), DrawState.CLOSED.value),
    else_=Draw.state,
)

_WINNER_SELECT = (
    select(PUBLIC_DISPLAY_NAME.label("display_name"), User.avatar_key)
    .where(User.id == Draw.winner_id)
    .correlate(Draw)
)

_OWN_NUMBERS_SELECT = (
    select(DrawNumberRange.first_number, DrawNumberRange.last_number)
    .where(DrawNumberRange.user_id == USER_ID, DrawNumberRange.draw_id == Draw.id)
    .order_by(DrawNumberRange.first_number)
    .correlate(Draw)
)

_IS_OWN_ENTRY = and_(DrawEntry.user_id == USER_ID, DrawEntry.draw_id == Draw.id)

_PUBLIC_DRAW_SELECT = select(
    Draw.id,
    Draw.prize_title,
    Draw.prize_xp,
    Draw.prize_tickets,
    Draw.ticket_cost,
    Draw.max_entries_per_user,
    Draw.opens_at,
    Draw.closes_at,
    Draw.ended_at,
    _CURRENT_STATE.label("state"),
    Draw.total_entry_count,
    func.encode(func.sha256(Draw.seed), "hex").label("seed_hash"),
    case((Draw.state == DrawState.DRAWN, func.encode(Draw.seed, "hex"))).label("seed"),
    Draw.attempt_count,
    Draw.winning_number,
    Draw.winner_id,
    select_json_object(_WINNER_SELECT).label("winner"),
)

_PLAYER_DRAW_SELECT = _PUBLIC_DRAW_SELECT.outerjoin(DrawEntry, _IS_OWN_ENTRY).add_columns(
    func.coalesce(DrawEntry.count, 0).label("own_entry_count"),
    select_json_array(_OWN_NUMBERS_SELECT).label("own_numbers"),
)

_CURRENT_DRAWS_SELECT = _PLAYER_DRAW_SELECT.where(
    Draw.ended_at.is_(None), Draw.opens_at <= NOW
).order_by(Draw.closes_at, Draw.id)

_PAST_DRAWS_SELECT = _PLAYER_DRAW_SELECT.where(
    # The second condition excludes a draw that was cancelled before it opened.
    Draw.ended_at.is_not(None),
    Draw.opens_at <= Draw.ended_at,
)

_NEW_NUMBERS_SELECT = select(DrawNumberRange.first_number, DrawNumberRange.last_number).where(
    DrawNumberRange.id == bindparam("number_range_id")
)

_BALANCES_SELECT = select(User.xp_balance, User.ticket_balance).where(User.id == USER_ID)

_ENTRY_RECEIPT_SELECT = _PLAYER_DRAW_SELECT.where(Draw.id == bindparam("draw_id")).add_columns(
    select_json_object(_NEW_NUMBERS_SELECT).label("new_numbers"),
    select_json_object(_BALANCES_SELECT).label("balances"),
)

ENTERED_DRAWS_SELECT = (
    select(Draw.id, Draw.prize_title, Draw.closes_at)
    .join(DrawEntry, _IS_OWN_ENTRY)
    .where(Draw.ended_at.is_(None), Draw.closes_at > NOW)
    .order_by(Draw.closes_at, Draw.id)
)


def list_current_draws(user_id: UUID) -> PlayerDrawList:
    """Return the draws that are open or await their result."""
    rows = execute_for_user(_CURRENT_DRAWS_SELECT, user_id, get_current_time()).all()
    return PlayerDrawList(items=rows)


def list_past_draws(user_id: UUID, query: PageQuery) -> PlayerDrawPage:
    statement = _PAST_DRAWS_SELECT.params(user_id=user_id, now=get_current_time())
    return PlayerDrawPage.model_validate(fetch_page(statement, [Draw.ended_at, Draw.id], query))


def get_player_draw(user_id: UUID, draw_id: UUID) -> PlayerDraw:
    statement = _PLAYER_DRAW_SELECT.where(Draw.id == draw_id)
    row = execute_for_user(statement, user_id, get_current_time()).first()
    if row is None:
        raise RowNotFoundError(Draw, draw_id)
    return PlayerDraw.model_validate(row)


def get_entry_receipt(user_id: UUID, draw_id: UUID, number_range_id: UUID) -> DrawEntryReceipt:
    """One statement, because the request still holds the draw's lock."""
    parameters = {
        "user_id": user_id,
        "draw_id": draw_id,
        "number_range_id": number_range_id,
        "now": get_current_time(),
    }
    row = execute_statement(_ENTRY_RECEIPT_SELECT, parameters).one()
    return DrawEntryReceipt.model_validate(row)


def get_public_draw(draw_id: UUID, now: datetime) -> PublicDraw:
    row = db.session.execute(_PUBLIC_DRAW_SELECT.where(Draw.id == draw_id), {"now": now}).one()
    return PublicDraw.model_validate(row)
