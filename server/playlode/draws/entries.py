from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from playlode.accounts.models import User
from playlode.accounts.users import lock_user, require_eligible_player
from playlode.core.database import db, get_row, lock_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import UnprocessableError
from playlode.daily_tasks.activity import record_task_activity
from playlode.daily_tasks.models import TaskKind
from playlode.draws.models import Draw, DrawEntry, DrawNumberRange, DrawState
from playlode.draws.queries import get_player_draw
from playlode.draws.schemas import DrawEntryReceipt, NumberRange
from playlode.ledger.models import Currency, LedgerSource
from playlode.ledger.schemas import Balances
from playlode.ledger.service import Posting, post_entry


def enter_draw(user_id: UUID, draw_id: UUID, entry_count: int) -> UUID:
    """Charge the tickets, assign the next numbers, and return the id of their range."""
    user = lock_user(user_id)
    require_eligible_player(user)
    draw = lock_row(Draw, draw_id)
    now = get_current_time()
    _require_open(draw, now)

    _add_entries(draw, user_id, entry_count)
    number_range = _assign_numbers(draw, user_id, entry_count)
    posting = Posting(
        amount=-draw.ticket_cost * entry_count,
        currency=Currency.TICKET,
        source=LedgerSource.DRAW,
        event_key=f"drawEntry:{number_range.id}",
        description=f"Entered {draw.prize_title}",
        ref_id=draw_id,
    )
    post_entry(user, posting, now)
    record_task_activity(user_id, now.date(), TaskKind.ENTER_DRAW, entry_count)
    return number_range.id


def get_entry_receipt(number_range_id: UUID) -> DrawEntryReceipt:
    number_range = get_row(DrawNumberRange, number_range_id)
    return DrawEntryReceipt(
        **dict(get_player_draw(number_range.user_id, number_range.draw_id)),
        new_numbers=NumberRange.model_validate(number_range),
        balances=Balances.model_validate(get_row(User, number_range.user_id)),
    )


def _require_open(draw: Draw, now: datetime) -> None:
    if draw.state is not DrawState.OPEN or not draw.opens_at <= now < draw.closes_at:
        raise UnprocessableError(
            ErrorCode.DRAW_CLOSED,
            f"state={draw.state} with period {draw.opens_at}..{draw.closes_at} "
            f"accepts no entry at now={now}",
        )


def _add_entries(locked_draw: Draw, user_id: UUID, entry_count: int) -> None:
    entry = db.session.scalar(select(DrawEntry).filter_by(user_id=user_id, draw_id=locked_draw.id))
    if entry is None:
        entry = DrawEntry(user_id=user_id, draw_id=locked_draw.id, count=0)
        db.session.add(entry)
    if entry.count + entry_count > locked_draw.max_entries_per_user:
        raise UnprocessableError(
            ErrorCode.ENTRY_LIMIT_EXCEEDED,
            f"own_entry_count={entry.count} plus entry_count={entry_count} exceeds "
            f"max_entries_per_user={locked_draw.max_entries_per_user}",
            field_name="entryCount",
        )
    entry.count += entry_count


def _assign_numbers(locked_draw: Draw, user_id: UUID, entry_count: int) -> DrawNumberRange:
    number_range = DrawNumberRange(
        id=uuid4(),
        draw_id=locked_draw.id,
        user_id=user_id,
        first_number=locked_draw.total_entry_count + 1,
        last_number=locked_draw.total_entry_count + entry_count,
    )
    db.session.add(number_range)
    locked_draw.total_entry_count = number_range.last_number
    return number_range
