"""Creating, closing and cancelling draws."""

import secrets
from datetime import datetime
from uuid import UUID, uuid4

from playlode.core.database import db, lock_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError, UnprocessableError
from playlode.core.periods import validate_period
from playlode.core.sockets import SocketEvent, emit_to_all
from playlode.draws.models import Draw, DrawState
from playlode.draws.queries import get_public_draw
from playlode.draws.rules import SEED_BYTE_COUNT
from playlode.draws.schemas import DrawRequest


def create_draw(request: DrawRequest) -> Draw:
    now = get_current_time()
    draw = Draw(id=uuid4(), seed=secrets.token_bytes(SEED_BYTE_COUNT), **dict(request))
    draw.opens_at = request.opens_at or now
    validate_period(draw.opens_at, draw.closes_at, now)
    if not draw.prize_xp and not draw.prize_tickets:
        raise UnprocessableError(
            ErrorCode.VALIDATION_FAILED,
            "prize_xp or prize_tickets must be above 0",
            field_name="prizeXp",
        )
    db.session.add(draw)
    broadcast_draw(draw, now)
    return draw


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
    if draw.state is not DrawState.OPEN or draw.closes_at <= now:
        raise ConflictError(
            ErrorCode.CONTENT_ENDED,
            f"draw_id={draw_id} has state={draw.state} and closes_at={draw.closes_at}",
        )
    draw.state = DrawState.CANCELLED
    draw.ended_at = now
    broadcast_draw(draw, now)


def broadcast_draw(draw: Draw, now: datetime) -> None:
    """Send `drawChanged`, unless the draw has not opened."""
    if draw.opens_at <= now:
        emit_to_all(SocketEvent.DRAW_CHANGED, get_public_draw(draw.id, now))
