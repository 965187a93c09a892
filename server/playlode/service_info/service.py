from playlode.accounts.devices import MAX_ACCOUNTS_PER_DEVICE
from playlode.accounts.email_codes import RESEND_INTERVAL_SECONDS
from playlode.accounts.rules import ERASURE_DELAY
from playlode.arenas.rules import CLAIM_PERIOD, TOP_TEAM_REWARD_XP
from playlode.core.dependencies import get_settings
from playlode.daily_tasks.rules import GRACE_DAY_COUNT
from playlode.games.rules import MAX_COUNTED_SECONDS, MIN_PAID_SECONDS
from playlode.leaderboards.rules import RANK_REWARDS
from playlode.mining.rules import RATE_PER_HOUR, RUN_DURATION, calculate_run_xp
from playlode.redemptions.rules import MIN_XP_COST
from playlode.referrals.rules import BONUS_THRESHOLD_XP, BONUS_XP, PERK_PERCENT
from playlode.service_info.schemas import EarningRules, ServiceInfo
from playlode.streaks.rules import BONUS_STEP_XP, MAX_BONUS_XP

_EARNING_RULES = EarningRules(
    streak_step_xp=BONUS_STEP_XP,
    streak_max_xp=MAX_BONUS_XP,
    mining_rate_per_hour=RATE_PER_HOUR,
    mining_duration_seconds=int(RUN_DURATION.total_seconds()),
    mining_run_xp=calculate_run_xp(RUN_DURATION, RATE_PER_HOUR),
    game_min_seconds=MIN_PAID_SECONDS,
    game_max_seconds=MAX_COUNTED_SECONDS,
    task_grace_days=GRACE_DAY_COUNT,
    weekly_rank_rewards_xp=RANK_REWARDS,
    weekly_team_reward_xp=TOP_TEAM_REWARD_XP,
    weekly_claim_days=CLAIM_PERIOD.days,
    referral_threshold_xp=BONUS_THRESHOLD_XP,
    referral_bonus_xp=BONUS_XP,
    referral_perk_percent=PERK_PERCENT,
    redemption_minimum_xp=MIN_XP_COST,
)


def get_service_info() -> ServiceInfo:
    settings = get_settings()
    return ServiceInfo(
        support_email=settings.support_email,
        sponsor_name=settings.sponsor_name,
        code_resend_seconds=RESEND_INTERVAL_SECONDS,
        max_accounts_per_device=MAX_ACCOUNTS_PER_DEVICE,
        erasure_delay_days=ERASURE_DELAY.days,
        earning_rules=_EARNING_RULES,
    )
