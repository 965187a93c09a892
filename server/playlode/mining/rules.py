from datetime import timedelta

RATE_PER_HOUR = 10
RUN_DURATION = timedelta(hours=8)


def calculate_run_xp(duration: timedelta, rate_per_hour: int) -> int:
    return duration * rate_per_hour // timedelta(hours=1)
