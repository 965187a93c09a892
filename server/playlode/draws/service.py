"""Creating, editing, closing and cancelling draws."""

import secrets
from datetime import datetime
from uuid import UUID, uuid4

from playlode.core.database import assign_columns, db, lock_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError
from playlode.core.sockets import SocketEvent, emit_to_all
from playlode.draws.models import Draw, DrawState
from playlode.draws.queries import get_public_draw
from playlode.draws.rules import SEED_BYTE_COUNT
from playlode.draws.schemas import DrawRequest
from playlode.recurrence.rules import require_not_ended, require_unchanged, validate_window
from playlode.recurrence.service import ContentType

FIELDS_FROZEN_BY_ENTRIES = [
    "prize_title",
    "prize_xp",
    "prize_tickets",
    "ticket_cost",
    "opens_at",
    "closes_at",
]


def create_draw(request: DrawRequest) -> Draw:
    now = get_current_time()
    draw = Draw(id=uuid4(), seed=secrets.token_bytes(SEED_BYTE_COUNT), **dict(request))
    draw.opens_at = request.opens_at or now
    validate_window(draw.opens_at, draw.closes_at, now)
    db.session.add(draw)
    broadcast_draw(draw, now)
    return draw


def update_draw(draw_id: UUID, request: DrawRequest) -> None:
    draw = lock_row(Draw, draw_id)
    now = get_current_time()
    require_not_ended(draw, now)
    opens_at = request.opens_at or draw.opens_at
    request = request.model_copy(update={"opens_at": opens_at})
    validate_window(opens_at, request.closes_at, now)
    if draw.total_entry_count > 0:
        _validate_entered_draw_edit(draw, request)
    assign_columns(draw, request)
    broadcast_draw(draw, now)


def close_draw(draw_id: UUID) -> None:
    """Freeze the entries. The lock waits for any entry that was accepted before the deadline."""
    draw = lock_row(Draw, draw_id)
    now = get_current_time()
    if draw.state is DrawState.OPEN and draw.closes_at <= now:
        draw.state = DrawState.CLOSED
        broadcast_draw(draw, now)


def cancel_draw(draw_id: UUID) -> None:
    """End a draw without a result; `refund_cancelled_entries` then returns the tickets.

    From `closes_at` the winner is determined, so a cancellation could void a result and is refused.
    """
    draw = lock_row(Draw, draw_id)
    now = get_current_time()
    require_not_ended(draw, now)
    draw.state = DrawState.CANCELLED
    draw.ended_at = now
    broadcast_draw(draw, now)


DRAW_CONTENT = ContentType(Draw, DrawRequest, create_draw, update_draw, cancel_draw)


def broadcast_draw(draw: Draw, now: datetime) -> None:
    """Send `drawChanged`, unless the draw has not opened."""
    if draw.opens_at <= now:
        emit_to_all(SocketEvent.DRAW_CHANGED, get_public_draw(draw.id, now))


def _validate_entered_draw_edit(draw: Draw, request: DrawRequest) -> None:
    """Refuse every edit except a higher entry limit."""
    require_unchanged(draw, request, FIELDS_FROZEN_BY_ENTRIES, ErrorCode.DRAW_HAS_ENTRIES)
    if request.max_entries_per_user < draw.max_entries_per_user:
        raise ConflictError(
            ErrorCode.DRAW_HAS_ENTRIES,
            f"max_entries_per_user={draw.max_entries_per_user} can no longer be lowered",
            field_name="maxEntriesPerUser",
        )
