"""A player's goal, and the XP that they gained in the last days."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID

from playlode.accounts.users import lock_user
from playlode.core.database import db
from playlode.core.dependencies import get_current_time
from playlode.core.statements import execute_for_user
from playlode.redemptions.catalogue import get_active_item
from playlode.redemptions.models import PinnedGoal
from playlode.redemptions.queries import RECENT_XP_BY_DATE_SELECT
from playlode.redemptions.rules import HISTORY_DAY_COUNT, calculate_xp_per_day
from playlode.redemptions.schemas import Goal, Reward, XpChart, XpChartDay


def pin_goal(user_id: UUID, item_id: UUID) -> Reward:
    lock_user(user_id)
    item = get_active_item(item_id)
    db.session.merge(PinnedGoal(user_id=user_id, item_id=item.id))
    return Reward.model_validate(item)


def build_goal(
    goal_row: dict[str, Any] | None, registration_date: date, today: date
) -> Goal | None:
    """`goal_row` is the result of `GOAL_SELECT`, which is None when the catalogue is empty."""
    if goal_row is None:
        return None
    xp_per_day = calculate_xp_per_day(goal_row["recent_xp"], registration_date, today)
    return Goal(**goal_row, xp_per_day=xp_per_day)


def get_xp_chart(user_id: UUID) -> XpChart:
    now = get_current_time()
    rows = execute_for_user(RECENT_XP_BY_DATE_SELECT, user_id, now)
    xp_by_date = {row.entry_date: row.xp for row in rows}
    dates = [now.date() - timedelta(days=age) for age in reversed(range(HISTORY_DAY_COUNT))]
    return XpChart(days=[XpChartDay(date=day, xp_gained=xp_by_date.get(day, 0)) for day in dates])
