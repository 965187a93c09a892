from datetime import date, timedelta
from functools import lru_cache
from uuid import UUID

from playlode.core.clock import get_day_start
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError
from playlode.earnings.service import grant_earned_xp, lock_earner
from playlode.ledger.models import LedgerSource
from playlode.ledger.service import Posting
from playlode.streaks.rules import calculate_streak_bonus, get_unbroken_streak_day
from playlode.streaks.schemas import Streak, StreakClaim, StreakStep

STEP_COUNT = 7


def claim_streak(user_id: UUID) -> StreakClaim:
    earner = lock_earner(user_id)
    user = earner.user
    now = get_current_time()
    today = now.date()
    if user.last_streak_date is not None and user.last_streak_date >= today:
        raise ConflictError(ErrorCode.ALREADY_CLAIMED, f"the streak for date={today} is claimed")

    user.streak_day = get_unbroken_streak_day(user.streak_day, user.last_streak_date, today) + 1
    user.last_streak_date = today
    posting = Posting(
        amount=calculate_streak_bonus(user.streak_day),
        source=LedgerSource.STREAK,
        event_key=f"streak:{today}",
        description=f"Day {user.streak_day} streak",
    )
    grant = grant_earned_xp(earner, posting, now)
    return StreakClaim(
        xp_granted=grant.xp_granted, balances=grant.balances, streak_day=user.streak_day
    )


@lru_cache(maxsize=1024)
def build_streak_summary(streak_day: int, last_streak_date: date | None, today: date) -> Streak:
    """Cached, because many players are on the same day of a streak."""
    day = get_unbroken_streak_day(streak_day, last_streak_date, today)
    is_claimed_today = last_streak_date == today
    next_claim_opens_at = get_day_start(today + timedelta(days=1) if is_claimed_today else today)
    first_step_day = max(day - 1, 0) // STEP_COUNT * STEP_COUNT + 1
    return Streak(
        day=day,
        is_claimed_today=is_claimed_today,
        next_bonus_xp=calculate_streak_bonus(day + 1),
        next_claim_opens_at=next_claim_opens_at,
        next_claim_closes_at=next_claim_opens_at + timedelta(days=1),
        steps=[
            StreakStep(day=step_day, bonus_xp=calculate_streak_bonus(step_day))
            for step_day in range(first_step_day, first_step_day + STEP_COUNT)
        ],
    )
