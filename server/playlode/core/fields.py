"""Field types that validate user input and normalize it."""

import re
from datetime import UTC, date, datetime
from typing import Annotated

from email_validator import validate_email
from precis_i18n import get_profile
from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

NICKNAME_MIN_LENGTH = 3
NICKNAME_MAX_LENGTH = 20

_NICKNAME_PROFILE = get_profile("NicknameCasePreserved")
_NICKNAME_KEY_PROFILE = get_profile("NicknameCaseMapped")
_STAFF_WORDS = {"admin", "administrator", "moderator", "official", "operator", "staff", "support"}


def normalize_email(address: str) -> str:
    """The local part must be ASCII, because Flask-Mail cannot send to any other."""
    email = validate_email(address.strip(), allow_smtputf8=False, check_deliverability=False)
    return email.normalized


def get_email_key(normalized_address: str) -> str:
    """Return the case-insensitive comparison key of an address."""
    return normalized_address.lower()


def normalize_code(code: str) -> str:
    return "".join(code.split()).upper()


def validate_nickname(name: str) -> str:
    """Return the trimmed display or team name, or raise ValueError."""
    try:
        enforced_name: str = _NICKNAME_PROFILE.enforce(name.strip())
    except UnicodeEncodeError as error:
        raise ValueError(f"name violates the PRECIS Nickname profile: {error.reason}") from None
    if not NICKNAME_MIN_LENGTH <= len(enforced_name) <= NICKNAME_MAX_LENGTH:
        raise ValueError(
            f"name length={len(enforced_name)} is outside "
            f"{NICKNAME_MIN_LENGTH}..{NICKNAME_MAX_LENGTH}"
        )
    # The profile classifies this invisible character as a symbol.
    if "\N{BRAILLE PATTERN BLANK}" in enforced_name:
        raise ValueError("name must not contain U+2800")
    if _is_staff_name(enforced_name):
        raise ValueError("name contains a reserved word")
    return " ".join(name.split())


def get_nickname_key(name: str) -> str:
    """Return the comparison key of a name, which ignores case and character width."""
    return str(_NICKNAME_KEY_PROFILE.enforce(name))


def _is_staff_name(name: str) -> bool:
    """Match whole words, so that `Admin_1` and `TheAdmin` are refused and `Badminton` is not."""
    words = [word.lower() for word in re.findall(r"[A-Z]+(?![a-z])|[A-Z]?[a-z]+", name)]
    letters = "".join(words)
    return "playlode" in letters or not _STAFF_WORDS.isdisjoint([*words, letters])


def _validate_year(value: date) -> date:
    if not 2000 <= value.year <= 2999:
        raise ValueError(f"year={value.year} is outside 2000..2999")
    return value


def _convert_to_utc(value: datetime) -> datetime:
    # The conversion overflows in the years 1 and 9999.
    _validate_year(value)
    return value.astimezone(UTC)


EmailAddress = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
Nickname = Annotated[str, Field(max_length=80), AfterValidator(validate_nickname)]
CodeInput = Annotated[str, Field(max_length=32), AfterValidator(normalize_code)]
Reason = Annotated[str, StringConstraints(strip_whitespace=True, min_length=3, max_length=500)]
BoundedDate = Annotated[date, AfterValidator(_validate_year)]
UtcDatetime = Annotated[
    AwareDatetime, AfterValidator(_convert_to_utc), AfterValidator(_validate_year)
]
