"""Listing weeks, closing one, and claiming its reward."""

from datetime import date, datetime
from uuid import UUID

from playlode.accounts.users import lock_user, require_active
from playlode.arenas.models import WeeklyReward
from playlode.arenas.queries import RECENT_WEEKS_SELECT, execute_for_current_week
from playlode.arenas.rules import CLAIM_PERIOD, TOP_TEAM_REWARD_XP, format_achievement
from playlode.arenas.schemas import LeaderboardWeekList
from playlode.arenas.standings import count_team_wins, refresh_team_standings
from playlode.core.database import db
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError, NotFoundError
from playlode.earnings.schemas import XpGrant
from playlode.leaderboards.ranks import freeze_player_ranks
from playlode.leaderboards.rules import RANK_REWARDS
from playlode.leaderboards.scores import is_week_closed, lock_week
from playlode.ledger.models import LedgerSource
from playlode.ledger.schemas import Balances
from playlode.ledger.service import Posting, post_entry
from playlode.notifications.models import NotificationKind
from playlode.notifications.service import NotificationContent, notify_user


def list_recent_weeks(user_id: UUID) -> LeaderboardWeekList:
    return LeaderboardWeekList(items=execute_for_current_week(RECENT_WEEKS_SELECT, user_id).all())


def close_week(week_start: date) -> None:
    """Make the week's ranks final and create its rewards, unless it is already closed."""
    lock_week(week_start, is_shared=False)
    if is_week_closed(week_start):
        return
    now = get_current_time()
    paid_user_ids = freeze_player_ranks(week_start, now)[: len(RANK_REWARDS)]
    paid_ranks = {user_id: rank for rank, user_id in enumerate(paid_user_ids, start=1)}
    refresh_team_standings(week_start)
    team_win_counts = count_team_wins(week_start)

    for user_id in paid_ranks.keys() | team_win_counts.keys():
        rank = paid_ranks.get(user_id)
        reward = WeeklyReward(
            user_id=user_id,
            week_start=week_start,
            player_rank=rank,
            player_xp=0 if rank is None else RANK_REWARDS[rank - 1],
            team_xp=team_win_counts[user_id] * TOP_TEAM_REWARD_XP,
            expires_at=now + CLAIM_PERIOD,
        )
        db.session.add(reward)
        _notify_winner(reward, now)


def claim_weekly_reward(user_id: UUID, week_start: date) -> XpGrant:
    user = lock_user(user_id)
    require_active(user)
    now = get_current_time()
    reward = db.session.get(WeeklyReward, (user_id, week_start))
    if reward is None:
        raise NotFoundError(f"user_id={user_id} has no reward for week_start={week_start}")
    if reward.claimed_at is not None:
        raise ConflictError(ErrorCode.ALREADY_CLAIMED, f"reward has claimed_at={reward.claimed_at}")
    if now >= reward.expires_at:
        raise ConflictError(
            ErrorCode.CLAIM_EXPIRED, f"now={now} is past expires_at={reward.expires_at}"
        )

    reward.claimed_at = now
    posting = Posting(
        amount=reward.total_xp,
        source=LedgerSource.ARENA,
        event_key=f"weeklyReward:{week_start}",
        description=f"Weekly reward: {format_achievement(reward.player_rank, reward.team_xp)}",
    )
    post_entry(user, posting, now)
    return XpGrant(xp_granted=reward.total_xp, balances=Balances.model_validate(user))


def _notify_winner(reward: WeeklyReward, now: datetime) -> None:
    achievement = format_achievement(reward.player_rank, reward.team_xp)
    content = NotificationContent(
        kind=NotificationKind.WEEKLY_REWARD,
        title=f"You won a weekly reward of {reward.total_xp:,} XP",
        body=f"{achievement.capitalize()}! Claim it within {CLAIM_PERIOD.days} days.",
    )
    notify_user(reward.user_id, content, now)
