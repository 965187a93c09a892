from uuid import uuid4

from dev.schemas import DevUserRequest
from dev.users import create_dev_user
from playlode.accounts.models import Role, UserStatus
from playlode.accounts.users import lock_user
from playlode.core.dependencies import get_current_time
from playlode.earnings.service import grant_earned_xp, lock_earner
from playlode.ledger.models import LedgerSource
from playlode.ledger.service import Posting, post_entry
from playlode.referrals.service import create_referral
from tests.helpers.clients import UserClient
from tests.helpers.context import open_transaction

INELIGIBLE_USER_VALUES = [
    {"role": Role.OPERATOR},
    {"status": UserStatus.SUSPENDED},
    {"status": UserStatus.DELETION_PENDING},
]
"""For `update_user`: each makes a user unable to rank or win."""


def create_player(*, referrer=None, **attributes):
    """`attributes` are the fields of `DevUserRequest`."""
    with open_transaction():
        dev_user = create_dev_user(DevUserRequest(**attributes))
        if referrer is not None:
            create_referral(lock_user(dev_user.user.id), lock_user(referrer.id), get_current_time())
    return UserClient(
        id=dev_user.user.id,
        email=dev_user.email,
        password=dev_user.password,
        device_id=dev_user.device_id,
        display_name=dev_user.user.display_name,
        referral_code=dev_user.user.referral_code,
        access_token=dev_user.access_token,
        refresh_token=dev_user.refresh_token,
    )


def create_operator(**attributes):
    return create_player(role=Role.OPERATOR, **attributes)


def update_user(user, **column_values):
    with open_transaction():
        locked_user = lock_user(user.id)
        for name, value in column_values.items():
            setattr(locked_user, name, value)


def suspend_user(user):
    update_user(user, status=UserStatus.SUSPENDED, suspension_reason="Automated play")


def earn_xp(player, amount, source=LedgerSource.GAME, score_date=None):
    posting = Posting(amount=amount, source=source, event_key=str(uuid4()), description="Test")
    with open_transaction():
        grant_earned_xp(lock_earner(player.id), posting, get_current_time(), score_date=score_date)


def post_xp(player, amount, source=LedgerSource.ADJUSTMENT, event_key=None):
    """Unlike `earn_xp`, this has no effect on the weekly score or on a referral."""
    posting = Posting(
        amount=amount, source=source, event_key=event_key or str(uuid4()), description="Test"
    )
    with open_transaction():
        return post_entry(lock_user(player.id), posting, get_current_time())
