from datetime import datetime

from playlode.accounts.schemas import Account
from playlode.arenas.schemas import WeeklyRewardSummary
from playlode.core.schemas import ApiModel
from playlode.daily_tasks.schemas import DailyTask
from playlode.draws.schemas import EnteredDraw
from playlode.drops.schemas import PlayerDrop
from playlode.mining.schemas import Mining
from playlode.notifications.schemas import InboxSummary
from playlode.redemptions.schemas import Goal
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
    tasks: list[DailyTask]
    referral_bonus_xp: int
    drops: list[PlayerDrop]
    entered_draws: list[EnteredDraw]
