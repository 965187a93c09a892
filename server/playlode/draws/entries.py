from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from playlode.accounts.users import lock_user, require_eligible_player
from playlode.core.database import db, get_row, lock_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import UnprocessableError
from playlode.daily_tasks.activity import record_task_activity
from playlode.daily_tasks.models import TaskKind
from playlode.draws.models import Draw, DrawEntry, DrawNumberRange, DrawState
from playlode.ledger.models import Currency, LedgerSource
from playlode.ledger.service import Posting, post_entry


def enter_draw(user_id: UUID, draw_id: UUID, entry_count: int) -> UUID:
    """Charge the tickets, assign the next numbers, and return the id of their range."""
    user = lock_user(user_id)
    require_eligible_player(user)
    draw = get_row(Draw, draw_id)
    if draw.total_entry_count == 0:
        # Until the first entry, only the lock keeps an operator from changing the terms.
        draw = lock_row(Draw, draw_id)
    now = get_current_time()
    _require_open(draw, now)

    _add_entries(draw, user_id, entry_count)
    number_range_id = uuid4()
    posting = Posting(
        amount=-draw.ticket_cost * entry_count,
        currency=Currency.TICKET,
        source=LedgerSource.DRAW,
        event_key=f"drawEntry:{number_range_id}",
        description=f"Entered {draw.prize_title}",
        ref_id=draw_id,
    )
    post_entry(user, posting, now)
    record_task_activity(user_id, now.date(), TaskKind.ENTER_DRAW, entry_count)
    _assign_numbers(number_range_id, user_id, draw_id, entry_count)
    return number_range_id


def _require_open(draw: Draw, now: datetime) -> None:
    if draw.state is not DrawState.OPEN or not draw.opens_at <= now < draw.closes_at:
        raise UnprocessableError(
            ErrorCode.DRAW_CLOSED,
            f"state={draw.state} with period {draw.opens_at}..{draw.closes_at} "
            f"accepts no entry at now={now}",
        )


def _add_entries(draw: Draw, user_id: UUID, entry_count: int) -> None:
    entry = db.session.scalar(select(DrawEntry).filter_by(user_id=user_id, draw_id=draw.id))
    if entry is None:
        entry = DrawEntry(user_id=user_id, draw_id=draw.id, count=0)
        db.session.add(entry)
    if entry.count + entry_count > draw.max_entries_per_user:
        raise UnprocessableError(
            ErrorCode.ENTRY_LIMIT_EXCEEDED,
            f"own_entry_count={entry.count} plus entry_count={entry_count} exceeds "
            f"max_entries_per_user={draw.max_entries_per_user}",
            field_name="entryCount",
        )
    entry.count += entry_count


def _assign_numbers(number_range_id: UUID, user_id: UUID, draw_id: UUID, entry_count: int) -> None:
    """The last step of an entry, because every entrant queues for the draw's lock."""
    draw = lock_row(Draw, draw_id)
    _require_open(draw, get_current_time())
    number_range = DrawNumberRange(
        id=number_range_id,
        draw_id=draw_id,
        user_id=user_id,
        first_number=draw.total_entry_count + 1,
        last_number=draw.total_entry_count + entry_count,
    )
    db.session.add(number_range)
    draw.total_entry_count = number_range.last_number
