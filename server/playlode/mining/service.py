from uuid import UUID, uuid4

from sqlalchemy import select

from playlode.accounts.users import lock_user, require_active
from playlode.core.database import db
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError
from playlode.core.statements import USER_ID
from playlode.daily_tasks.activity import record_task_activity
from playlode.daily_tasks.models import TaskKind
from playlode.earnings.schemas import XpGrant
from playlode.earnings.service import grant_earned_xp, lock_earner
from playlode.ledger.models import LedgerSource
from playlode.ledger.service import Posting
from playlode.mining.models import MiningSession, MiningState
from playlode.mining.rules import RATE_PER_HOUR, RUN_DURATION, calculate_run_xp
from playlode.mining.schemas import Mining, MiningRun

_UNCLAIMED_SESSION_SELECT = select(MiningSession).filter_by(user_id=USER_ID, claimed_at=None)


def start_mining(user_id: UUID) -> MiningRun:
    require_active(lock_user(user_id))
    now = get_current_time()
    unclaimed_session = _find_unclaimed_session(user_id)
    if unclaimed_session is not None:
        raise ConflictError(
            ErrorCode.MINING_IN_PROGRESS, f"mining_session_id={unclaimed_session.id} is unclaimed"
        )

    session = MiningSession(
        id=uuid4(),
        user_id=user_id,
        started_at=now,
        ends_at=now + RUN_DURATION,
        rate_per_hour=RATE_PER_HOUR,
        state=MiningState.RUNNING,
    )
    db.session.add(session)
    record_task_activity(user_id, now.date(), TaskKind.MINE_ONCE)
    return MiningRun.model_validate(session)


def claim_mining(user_id: UUID) -> XpGrant:
    earner = lock_earner(user_id)
    now = get_current_time()
    session = _find_unclaimed_session(user_id)
    if session is None:
        raise ConflictError(
            ErrorCode.ALREADY_CLAIMED, f"user_id={user_id} has no unclaimed mining session"
        )
    if now < session.ends_at:
        raise ConflictError(
            ErrorCode.MINING_NOT_FINISHED, f"now={now} is before ends_at={session.ends_at}"
        )

    session.state = MiningState.CLAIMED
    session.claimed_at = now
    posting = Posting(
        amount=calculate_run_xp(session.ends_at - session.started_at, session.rate_per_hour),
        source=LedgerSource.MINING,
        event_key=f"mining:{session.id}",
        description="Mining run",
        ref_id=session.id,
    )
    return grant_earned_xp(earner, posting, now)


def build_mining_summary(run: MiningRun | None) -> Mining:
    duration_seconds = int(RUN_DURATION.total_seconds())
    return Mining(rate_per_hour=RATE_PER_HOUR, duration_seconds=duration_seconds, run=run)


def _find_unclaimed_session(user_id: UUID) -> MiningSession | None:
    return db.session.scalar(_UNCLAIMED_SESSION_SELECT, {"user_id": user_id})
