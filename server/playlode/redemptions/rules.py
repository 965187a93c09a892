from collections.abc import Callable
from datetime import date

import phonenumbers

from playlode.core.fields import normalize_email
from playlode.redemptions.models import RewardType

MIN_XP_COST = 5_000
HISTORY_DAY_COUNT = 7
PAYMENT_HANDLE_MIN_LENGTH = 3
PAYMENT_HANDLE_MAX_LENGTH = 64


def normalize_phone_number(text: str) -> str:
    try:
        number = phonenumbers.parse(text)
    except phonenumbers.NumberParseException:
        raise ValueError("expected a phone number with + and a country code") from None
    if not phonenumbers.is_valid_number(number):
        raise ValueError(f"phone number is not valid for country_code={number.country_code}")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_payment_handle(text: str) -> str:
    handle = text.strip()
    if not PAYMENT_HANDLE_MIN_LENGTH <= len(handle) <= PAYMENT_HANDLE_MAX_LENGTH:
        raise ValueError(
            f"payment handle length={len(handle)} is outside "
            f"{PAYMENT_HANDLE_MIN_LENGTH}..{PAYMENT_HANDLE_MAX_LENGTH}"
        )
    return handle


DESTINATION_NORMALIZERS: dict[RewardType, Callable[[str], str]] = {
    RewardType.PAYMENT: normalize_payment_handle,
    RewardType.GIFT_CARD: normalize_email,
    RewardType.TOP_UP: normalize_phone_number,
}
"""Each returns the form that is stored, or raises ValueError."""


def calculate_xp_per_day(recent_xp: int, registration_date: date, today: date) -> int | None:
    """Average `recent_xp` over the recent days on which the account existed.

    Return None on the account's first day, and when the average is below 1.
    """
    day_count = min((today - registration_date).days + 1, HISTORY_DAY_COUNT)
    if day_count <= 1 or recent_xp < day_count:
        return None
    return recent_xp // day_count
