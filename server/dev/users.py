"""Accounts that skip e-mail verification, for the dev routes, the demo data and the tests."""

import secrets
from functools import cache

from dev.schemas import DevUser, DevUserRequest
from playlode.accounts.models import AvatarKey
from playlode.accounts.passwords import hash_password
from playlode.accounts.users import create_user
from playlode.auth.service import open_session
from playlode.core.dependencies import get_current_time
from playlode.ledger.models import Currency, LedgerSource
from playlode.ledger.service import Posting, post_entry

DEV_PASSWORD = "playlode-dev"


def create_dev_user(
    request: DevUserRequest, email: str | None = None, avatar_key: AvatarKey = AvatarKey.AVATAR_01
) -> DevUser:
    now = get_current_time()
    suffix = secrets.token_hex(4)
    email = email or f"user-{suffix}@example.com"
    user = create_user(
        email=email,
        password_hash=_hash_dev_password(),
        display_name=request.display_name or f"User_{suffix}",
        avatar_key=avatar_key,
        now=now,
    )
    user.role = request.role
    user.streak_day = request.streak_day
    user.last_streak_date = request.last_streak_date
    opening_balances = {Currency.XP: request.xp_balance, Currency.TICKET: request.ticket_balance}
    for currency, amount in opening_balances.items():
        if amount > 0:
            posting = Posting(
                amount=amount,
                currency=currency,
                source=LedgerSource.ADJUSTMENT,
                event_key="openingBalance",
                description="Opening balance",
            )
            post_entry(user, posting, now)

    device_id = get_dev_device_id(email)
    session = open_session(user, device_id, now)
    return DevUser(**dict(session), email=email, password=DEV_PASSWORD, device_id=device_id)


def get_dev_device_id(email: str) -> str:
    return f"device-{email.partition('@')[0]}"


@cache
def _hash_dev_password() -> str:
    return hash_password(DEV_PASSWORD)
