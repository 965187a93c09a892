"""Selects of arenas, weeks and weekly rewards."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    DateTime,
    Result,
    SQLColumnExpression,
    case,
    cast,
    exists,
    literal,
    select,
    union,
)

from playlode.arenas.models import Arena, WeeklyReward
from playlode.arenas.rules import LISTED_WEEK_COUNT, TOP_TEAM_REWARD_XP, WEEK_DURATION
from playlode.arenas.schemas import WeeklyRewardState, WeekState
from playlode.core.clock import get_week_start
from playlode.core.database import db
from playlode.core.dependencies import get_current_time
from playlode.core.statements import (
    NOW,
    USER_ID,
    AnySelect,
    inline_integer,
    select_json_array,
    select_json_object,
)
from playlode.leaderboards.models import ClosedWeek
from playlode.leaderboards.queries import WEEK_START


def _select_week_end(week_start: SQLColumnExpression[date]) -> ColumnElement[datetime]:
    return cast(week_start, DateTime(timezone=True)) + WEEK_DURATION


def select_week_state(week_start: SQLColumnExpression[date]) -> ColumnElement[str]:
    is_rewarded = exists().where(ClosedWeek.week_start == week_start).correlate_except(ClosedWeek)
    return case(
        (is_rewarded, WeekState.REWARDED.value),
        (_select_week_end(week_start) <= NOW, WeekState.CLOSED.value),
        else_=WeekState.OPEN.value,
    )


ALL_ARENAS_SELECT = select(
    Arena.id,
    Arena.name,
    Arena.week_start,
    _select_week_end(Arena.week_start).label("ends_at"),
    Arena.team_size,
    Arena.team_count,
    literal(TOP_TEAM_REWARD_XP).label("reward_xp"),
    select_week_state(Arena.week_start).label("state"),
)
ARENAS_SELECT = ALL_ARENAS_SELECT.where(~Arena.is_cancelled).order_by(Arena.sequence_number)

_REWARD_STATE = case(
    (WeeklyReward.claimed_at.is_not(None), WeeklyRewardState.CLAIMED.value),
    (WeeklyReward.expires_at <= NOW, WeeklyRewardState.EXPIRED.value),
    else_=WeeklyRewardState.CLAIMABLE.value,
)

_REWARDS_SELECT = select(
    WeeklyReward.week_start,
    WeeklyReward.player_rank,
    WeeklyReward.player_xp,
    WeeklyReward.team_xp,
    WeeklyReward.total_xp.label("total_xp"),
    WeeklyReward.expires_at,
    _REWARD_STATE.label("state"),
).where(WeeklyReward.user_id == USER_ID)

UNCLAIMED_WEEKLY_REWARDS_SELECT = _REWARDS_SELECT.where(
    WeeklyReward.claimed_at.is_(None), WeeklyReward.expires_at > NOW
).order_by(WeeklyReward.week_start)

# The previous week is listed also while it waits for its close.
_WEEKS = union(
    select(WEEK_START.label("week_start")),
    select(cast(WEEK_START - WEEK_DURATION, Date)),
    select(ClosedWeek.week_start),
).subquery("weeks")

RECENT_WEEKS_SELECT = (
    select(
        _WEEKS.c.week_start,
        _select_week_end(_WEEKS.c.week_start).label("ends_at"),
        select_week_state(_WEEKS.c.week_start).label("state"),
        select_json_array(
            ARENAS_SELECT.where(Arena.week_start == _WEEKS.c.week_start).correlate(_WEEKS)
        ).label("arenas"),
        select_json_object(
            _REWARDS_SELECT.where(WeeklyReward.week_start == _WEEKS.c.week_start).correlate(_WEEKS)
        ).label("reward"),
    )
    .order_by(_WEEKS.c.week_start.desc())
    .limit(inline_integer(LISTED_WEEK_COUNT))
)


def execute_for_current_week(statement: AnySelect, user_id: UUID) -> Result[*tuple[Any, ...]]:
    """Execute a select that uses `WEEK_START`, `USER_ID` or `NOW`."""
    now = get_current_time()
    parameters = {"user_id": user_id, "now": now, "week": get_week_start(now.date())}
    return db.session.execute(statement, parameters)
