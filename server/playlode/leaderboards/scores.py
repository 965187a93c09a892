from datetime import date, datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from playlode.core.clock import get_week_start
from playlode.core.database import acquire_advisory_lock, db
from playlode.core.statements import execute_statement
from playlode.leaderboards.models import ClosedWeek, WeeklyScore

_SCORE_INSERT = insert(WeeklyScore)
_SCORE_UPSERT = _SCORE_INSERT.on_conflict_do_update(
    index_elements=[WeeklyScore.user_id, WeeklyScore.week_start],
    set_={
        "xp_earned": WeeklyScore.xp_earned + _SCORE_INSERT.excluded.xp_earned,
        "reached_at": _SCORE_INSERT.excluded.reached_at,
    },
)


def add_weekly_score(user_id: UUID, week_start: date, xp_amount: int, now: datetime) -> None:
    """Add to a week's score, unless that week is closed."""
    is_past_week = week_start < get_week_start(now.date())
    if is_past_week:
        lock_week(week_start, is_shared=True)
        if is_week_closed(week_start):
            return
    execute_statement(
        _SCORE_UPSERT,
        {"user_id": user_id, "week_start": week_start, "xp_earned": xp_amount, "reached_at": now},
    )


def lock_week(week_start: date, *, is_shared: bool) -> None:
    """A late score takes the shared lock and the close the exclusive one, so they serialize."""
    acquire_advisory_lock(f"week:{week_start}", is_shared=is_shared)


def is_week_closed(week_start: date) -> bool:
    return db.session.get(ClosedWeek, week_start) is not None
