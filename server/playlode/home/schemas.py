from datetime import datetime

from playlode.accounts.schemas import Account
from playlode.arenas.schemas import WeeklyRewardSummary
from playlode.core.schemas import ApiModel
from playlode.daily_tasks.schemas import DailyTaskList
from playlode.draws.schemas import EnteredDraw
from playlode.drops.schemas import PlayerDrop
from playlode.mining.schemas import Mining
from playlode.notifications.schemas import InboxSummary
from playlode.redemptions.schemas import Goal
from playlode.referrals.schemas import ReferralTerms
from playlode.streaks.schemas import Streak


class Home(ApiModel):
    server_time: datetime
    user: Account
    goal: Goal | None
    weekly_rewards: list[WeeklyRewardSummary]
    """Those that can still be claimed."""
    inbox: InboxSummary
    streak: Streak
    mining: Mining
    drops: list[PlayerDrop]
    entered_draws: list[EnteredDraw]
    tasks: DailyTaskList
    referral_terms: ReferralTerms
