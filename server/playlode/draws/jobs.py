from sqlalchemy import exists, select

from playlode.core.dependencies import get_current_time
from playlode.core.jobs import process_due_chunks, process_due_items
from playlode.draws.models import Draw, DrawEntry, DrawState
from playlode.draws.service import DRAW_CONTENT, close_draw
from playlode.draws.settlement import notify_entrant_batch, publish_result, refund_entries
from playlode.recurrence.service import create_due_occurrences

REFUND_BATCH_SIZE = 2_500
REFUND_CHUNK_SIZE = 100
"""The entries of one transaction. Their users' requests wait until it commits."""


def create_repeating_draws() -> None:
    create_due_occurrences(DRAW_CONTENT)


def close_due_draws() -> None:
    """Commit `closed` first, so that the next run resumes a draw whose payment failed."""
    due_ids = select(Draw.id).where(Draw.ended_at.is_(None), Draw.closes_at <= get_current_time())
    process_due_items(due_ids.where(Draw.state == DrawState.OPEN), close_draw)
    process_due_items(due_ids.where(Draw.state == DrawState.CLOSED), publish_result)


def notify_draw_entrants() -> None:
    """Handle one batch per draw and run, so that a large draw does not occupy every worker."""
    has_unsettled_entry = exists().where(DrawEntry.draw_id == Draw.id, ~DrawEntry.is_settled)
    draw_ids = select(Draw.id).where(Draw.state == DrawState.DRAWN, has_unsettled_entry)
    process_due_items(draw_ids, notify_entrant_batch)


def refund_cancelled_entries() -> None:
    """Handle one batch per run, so that a large draw does not occupy every worker."""
    entry_ids = (
        select(DrawEntry.id)
        .join(Draw)
        .where(Draw.state == DrawState.CANCELLED, ~DrawEntry.is_settled)
        .limit(REFUND_BATCH_SIZE)
    )
    process_due_chunks(entry_ids, refund_entries, REFUND_CHUNK_SIZE)
