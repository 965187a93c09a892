"""Finds the winner of a closed draw by index lookups, without loading its entries."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, bindparam, exists, func, select

from playlode.accounts.models import User
from playlode.accounts.queries import IS_ELIGIBLE_PLAYER
from playlode.core.database import db
from playlode.draws.models import Draw, DrawNumberRange
from playlode.draws.rules import select_winning_number

_CANDIDATES = (
    func.unnest(bindparam("numbers", type_=ARRAY(BigInteger)))
    .table_valued("number")
    .render_derived()
)
_OWNER_ID = (
    select(DrawNumberRange.user_id)
    .where(
        DrawNumberRange.draw_id == bindparam("draw_id"),
        DrawNumberRange.first_number <= _CANDIDATES.c.number,
    )
    .order_by(DrawNumberRange.first_number.desc())
    .limit(1)
    .correlate(_CANDIDATES)
    .scalar_subquery()
)
_ELIGIBLE_OWNERS_SELECT = (
    select(_CANDIDATES.c.number, User.id)
    .join_from(_CANDIDATES, User, User.id == _OWNER_ID)
    .where(IS_ELIGIBLE_PLAYER)
)


@dataclass(frozen=True)
class WinningEntry:
    user_id: UUID
    number: int
    attempt: int


def find_winning_entry(draw: Draw) -> WinningEntry | None:
    """Return the first attempt whose number belongs to an eligible player, if any is eligible."""
    attempts = range(1)
    while _has_eligible_entry(draw.id):
        winning_entry = _find_first_eligible_attempt(draw, attempts)
        if winning_entry is not None:
            return winning_entry
        # Doubling keeps the statement count low when most entries belong to suspended accounts.
        attempts = range(attempts.stop, attempts.stop * 2)
    return None


def _find_first_eligible_attempt(draw: Draw, attempts: range) -> WinningEntry | None:
    numbers = [
        select_winning_number(draw.seed, draw.id, draw.total_entry_count, attempt)
        for attempt in attempts
    ]
    rows = db.session.execute(_ELIGIBLE_OWNERS_SELECT, {"draw_id": draw.id, "numbers": numbers})
    owner_ids = {row.number: row.id for row in rows}
    for attempt, number in zip(attempts, numbers, strict=True):
        if number in owner_ids:
            return WinningEntry(user_id=owner_ids[number], number=number, attempt=attempt)
    return None


def _has_eligible_entry(draw_id: UUID) -> bool:
    has_eligible_entry = exists().where(
        DrawNumberRange.draw_id == draw_id, DrawNumberRange.user_id == User.id, IS_ELIGIBLE_PLAYER
    )
    return db.session.scalars(select(has_eligible_entry)).one()
