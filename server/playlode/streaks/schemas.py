from datetime import datetime

from playlode.core.schemas import ApiModel
from playlode.earnings.schemas import XpGrant


class StreakStep(ApiModel):
    day: int
    bonus_xp: int


class Streak(ApiModel):
    day: int
    """0 when there is no unbroken streak."""
    is_claimed_today: bool
    next_bonus_xp: int
    next_claim_opens_at: datetime
    next_claim_closes_at: datetime
    steps: list[StreakStep]
    """The block of seven streak days that contains `day`."""


class StreakClaim(XpGrant):
    streak_day: int
