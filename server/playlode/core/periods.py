from datetime import datetime

from playlode.core.error_codes import ErrorCode
from playlode.core.errors import UnprocessableError


def validate_period(opens_at: datetime, closes_at: datetime, now: datetime) -> None:
    """Refuse a period that is empty or has already ended."""
    if closes_at <= max(opens_at, now):
        raise UnprocessableError(
            ErrorCode.VALIDATION_FAILED,
            f"closes_at={closes_at} must be after opens_at={opens_at} and now={now}",
            field_name="closesAt",
        )
