from uuid import UUID

from sqlalchemy import select

from playlode.accounts.queries import ACCOUNT_SELECT
from playlode.accounts.schemas import Account
from playlode.arenas.queries import UNCLAIMED_WEEKLY_REWARDS_SELECT
from playlode.core.dependencies import get_current_time
from playlode.core.statements import (
    execute_for_user,
    precompile_select,
    select_json_array,
    select_json_object,
)
from playlode.daily_tasks.queries import LISTED_TASKS_SELECT
from playlode.daily_tasks.service import build_task_list
from playlode.draws.queries import ENTERED_DRAWS_SELECT
from playlode.drops.queries import LISTED_DROPS_SELECT
from playlode.home.schemas import Home
from playlode.mining.queries import UNCLAIMED_RUN_SELECT
from playlode.mining.service import build_mining_summary
from playlode.notifications.queries import INBOX_SUMMARY_SELECT
from playlode.redemptions.progress import build_goal
from playlode.redemptions.queries import GOAL_SELECT
from playlode.referrals.service import REFERRAL_TERMS
from playlode.streaks.service import build_streak_summary

# One statement, because round trips dominate the cost of the most frequent request.
_HOME_SELECT = select(
    select_json_object(ACCOUNT_SELECT).label("user"),
    select_json_object(GOAL_SELECT).label("goal"),
    select_json_array(UNCLAIMED_WEEKLY_REWARDS_SELECT).label("weekly_rewards"),
    select_json_object(INBOX_SUMMARY_SELECT).label("inbox"),
    select_json_object(UNCLAIMED_RUN_SELECT).label("mining_run"),
    select_json_array(LISTED_TASKS_SELECT).label("tasks"),
    select_json_array(LISTED_DROPS_SELECT).label("drops"),
    select_json_array(ENTERED_DRAWS_SELECT).label("entered_draws"),
)
_HOME_STATEMENT = precompile_select(_HOME_SELECT)


def get_home(user_id: UUID) -> Home:
    now = get_current_time()
    row = execute_for_user(_HOME_STATEMENT, user_id, now).one()
    user = Account.model_validate(row.user)
    return Home(
        server_time=now,
        user=user,
        goal=build_goal(row.goal, user.created_at.date(), now.date()),
        weekly_rewards=row.weekly_rewards,
        inbox=row.inbox,
        streak=build_streak_summary(user.streak_day, user.last_streak_date, now.date()),
        mining=build_mining_summary(row.mining_run),
        drops=row.drops,
        entered_draws=row.entered_draws,
        tasks=build_task_list(row.tasks, now.date()),
        referral_terms=REFERRAL_TERMS,
    )
