from playlode.core.schemas import ApiModel


class EarningRules(ApiModel):
    """The amounts and limits that are fixed in code. Operators set those of the content."""

    streak_step_xp: int
    streak_max_xp: int
    mining_rate_per_hour: int
    mining_duration_seconds: int
    mining_run_xp: int
    game_min_seconds: int
    game_max_seconds: int
    task_grace_days: int
    weekly_rank_rewards_xp: list[int]
    """The reward of each paid rank, from rank 1."""
    weekly_team_reward_xp: int
    weekly_claim_days: int
    referral_threshold_xp: int
    referral_bonus_xp: int
    referral_perk_percent: int
    redemption_minimum_xp: int


class ServiceInfo(ApiModel):
    """What the app shows about the service before and after sign-in."""

    support_email: str
    sponsor_name: str
    code_resend_seconds: int
    max_accounts_per_device: int
    erasure_delay_days: int
    earning_rules: EarningRules
