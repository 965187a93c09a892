from sqlalchemy import any_, func, select, update

from playlode.core.database import db
from playlode.core.dependencies import get_current_time
from playlode.core.transactions import run_transaction
from playlode.mining.models import MiningSession, MiningState


def complete_due_mining_sessions() -> None:
    """Mark finished sessions claimable, skipping any that a claim holds locked."""
    with run_transaction():
        due_ids = (
            select(MiningSession.id)
            .where(
                MiningSession.state == MiningState.RUNNING,
                MiningSession.ends_at <= get_current_time(),
            )
            .with_for_update(skip_locked=True)
        )
        db.session.execute(
            update(MiningSession)
            # With IN, PostgreSQL overestimates the due rows and scans the whole table.
            .where(MiningSession.id == any_(func.array(due_ids.scalar_subquery())))
            .values(state=MiningState.CLAIMABLE)
            .execution_options(synchronize_session=False)
        )
