from sqlalchemy import Date, cast, func, select

from playlode.arenas.models import Arena
from playlode.arenas.rules import WEEK_DURATION, get_last_due_week
from playlode.arenas.service import ARENA_CONTENT
from playlode.arenas.standings import refresh_team_standings
from playlode.arenas.weeks import close_week
from playlode.core.clock import get_week_start
from playlode.core.dependencies import get_current_time
from playlode.core.jobs import process_due_items
from playlode.core.transactions import run_transaction
from playlode.leaderboards.models import ClosedWeek, WeeklyScore
from playlode.leaderboards.ranks import rebuild_score_histogram
from playlode.leaderboards.scores import is_week_closed, lock_week
from playlode.recurrence.service import create_due_occurrences


def create_repeating_arenas() -> None:
    create_due_occurrences(ARENA_CONTENT)


def refresh_rankings() -> None:
    """Precompute the current week's score histogram and team standings."""
    with run_transaction():
        week_start = get_week_start(get_current_time().date())
        lock_week(week_start, is_shared=False)
        if not is_week_closed(week_start):
            rebuild_score_histogram(week_start)
            refresh_team_standings(week_start)


def close_due_weeks() -> None:
    last_week = get_last_due_week(get_current_time())
    first_week = func.least(
        select(func.min(WeeklyScore.week_start)).scalar_subquery(),
        select(func.min(Arena.week_start)).scalar_subquery(),
        last_week,
    )
    week_start = cast(
        func.generate_series(first_week, last_week, WEEK_DURATION).column_valued(), Date
    )
    due_weeks = select(week_start).where(week_start.not_in(select(ClosedWeek.week_start)))
    process_due_items(due_weeks.order_by(week_start), close_week)
