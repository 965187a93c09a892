from datetime import date, timedelta

BONUS_STEP_XP = 10
MAX_BONUS_XP = 100


def calculate_streak_bonus(streak_day: int) -> int:
    return min(BONUS_STEP_XP * streak_day, MAX_BONUS_XP)


def get_unbroken_streak_day(streak_day: int, last_streak_date: date | None, today: date) -> int:
    """Return the stored `streak_day`, or 0 if a whole UTC day has passed without a claim."""
    is_unbroken = last_streak_date is not None and last_streak_date >= today - timedelta(days=1)
    return streak_day if is_unbroken else 0
