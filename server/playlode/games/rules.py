from datetime import timedelta

DEFAULT_DAILY_XP_CAP = 50
MIN_PAID_SECONDS = 60
MAX_COUNTED_SECONDS = 3600
SUBMISSION_WINDOW = timedelta(hours=48)


def calculate_counted_seconds(played_seconds: int, server_duration: timedelta) -> int:
    return max(0, min(played_seconds, MAX_COUNTED_SECONDS, int(server_duration.total_seconds())))


def calculate_session_xp(counted_seconds: int, xp_per_minute: int) -> int:
    """Return the XP before the daily cap is applied."""
    if counted_seconds < MIN_PAID_SECONDS:
        return 0
    return counted_seconds * xp_per_minute // 60


def apply_daily_cap(session_xp: int, day_xp: int, daily_xp_cap: int) -> int:
    """`day_xp` can exceed `daily_xp_cap` after an operator has lowered the cap."""
    return max(0, min(session_xp, daily_xp_cap - day_xp))
