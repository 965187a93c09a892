from uuid import UUID

from sqlalchemy import select

from playlode.core.database import lock_row
from playlode.core.dependencies import get_current_time
from playlode.core.jobs import process_due_items
from playlode.drops.models import Drop
from playlode.drops.service import DROP_CONTENT, broadcast_drop
from playlode.recurrence.service import create_due_occurrences


def create_repeating_drops() -> None:
    create_due_occurrences(DROP_CONTENT)


def expire_due_drops() -> None:
    due_ids = select(Drop.id).where(~Drop.is_expired, Drop.closes_at <= get_current_time())
    process_due_items(due_ids, _expire_drop)


def broadcast_pending_drops() -> None:
    """Send the count that the throttle withheld at the end of a burst of grabs."""
    pending_ids = select(Drop.id).where(~Drop.is_expired, Drop.is_broadcast_pending)
    process_due_items(pending_ids, _broadcast_pending_drop)


def _expire_drop(drop_id: UUID) -> None:
    drop = lock_row(Drop, drop_id)
    if not drop.is_expired and drop.closes_at <= get_current_time():
        drop.is_expired = True
        broadcast_drop(drop)


def _broadcast_pending_drop(drop_id: UUID) -> None:
    drop = lock_row(Drop, drop_id)
    if drop.is_broadcast_pending:
        broadcast_drop(drop)
