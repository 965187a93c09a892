from datetime import UTC, date, datetime, time, timedelta
from typing import Protocol


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current time in UTC."""


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, UTC)


def get_week_start(day: date) -> date:
    """Return the Monday of the week that contains `day`."""
    return day - timedelta(days=day.weekday())
