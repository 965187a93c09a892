from datetime import date, datetime, timedelta
from typing import TypeVar

from pydantic.alias_generators import to_camel

from playlode.core.clock import get_week_start
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError, UnprocessableError
from playlode.recurrence.models import Frequency, ScheduledContent
from playlode.recurrence.schemas import ScheduledTerms, Window

LEAD_TIME = timedelta(days=14)
"""How long before its opening an occurrence is created."""

PERIOD_DURATIONS = {Frequency.DAILY: timedelta(days=1), Frequency.WEEKLY: timedelta(weeks=1)}

TermsT = TypeVar("TermsT", bound=ScheduledTerms)


def get_period_start(opens_at: datetime, frequency: Frequency) -> date:
    day = opens_at.date()
    return day if frequency is Frequency.DAILY else get_week_start(day)


def move_to_period(terms: TermsT, frequency: Frequency, period_start: date) -> TermsT:
    """Return `terms` at the same time of day, and of week, in another period."""
    own_period_start = get_period_start(terms.get_window().opens_at, frequency)
    return terms.shift_window(period_start - own_period_start)


def validate_repeatable(window: Window, frequency: Frequency) -> None:
    """Refuse a window that is empty, or that would overlap the next occurrence."""
    duration = window.closes_at - window.opens_at
    if not timedelta(0) < duration <= PERIOD_DURATIONS[frequency]:
        raise UnprocessableError(
            ErrorCode.VALIDATION_FAILED,
            f"duration={duration} must be positive and fit one period of frequency={frequency}",
            field_name="repeat",
        )


def require_not_ended(content: ScheduledContent, now: datetime) -> None:
    if content.is_cancelled or content.closes_at <= now:
        raise ConflictError(
            ErrorCode.CONTENT_ENDED,
            f"id={content.id} has is_cancelled={content.is_cancelled} "
            f"and closes_at={content.closes_at}",
        )


def require_unchanged(
    content: ScheduledContent, terms: ScheduledTerms, field_names: list[str], code: ErrorCode
) -> None:
    """Refuse with `code` if `terms` differs from `content` in any of `field_names`."""
    for name in field_names:
        current_value, new_value = getattr(content, name), getattr(terms, name)
        if new_value != current_value:
            message = f"{name}={current_value} can no longer change to {new_value}"
            raise ConflictError(code, message, field_name=to_camel(name))


def validate_window(opens_at: datetime, closes_at: datetime, now: datetime) -> None:
    """Refuse a window that is empty or has already ended."""
    if closes_at <= max(opens_at, now):
        raise UnprocessableError(
            ErrorCode.VALIDATION_FAILED,
            f"closes_at={closes_at} must be after opens_at={opens_at} and now={now}",
            field_name="closesAt",
        )
