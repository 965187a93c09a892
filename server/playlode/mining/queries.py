from sqlalchemy import case, select

from playlode.core.statements import NOW, USER_ID
from playlode.mining.models import MiningSession, MiningState

# The state is derived from the clock, so that it is correct before the completion job has run.
UNCLAIMED_RUN_SELECT = select(
    MiningSession.id,
    MiningSession.started_at,
    MiningSession.ends_at,
    MiningSession.rate_per_hour,
    case(
        (MiningSession.ends_at <= NOW, MiningState.CLAIMABLE.value),
        else_=MiningState.RUNNING.value,
    ).label("state"),
).where(MiningSession.user_id == USER_ID, MiningSession.claimed_at.is_(None))
