"""Erasure: every table that holds personal data is cleared here."""

from uuid import UUID

from sqlalchemy import Text, cast, delete, func, select, update

from playlode.accounts.models import AvatarKey, DeviceLink, StatusChange, User, UserStatus
from playlode.accounts.users import lock_user
from playlode.arenas.models import Team
from playlode.core.database import db
from playlode.core.dependencies import get_current_time
from playlode.core.idempotency import IdempotencyRecord
from playlode.core.jobs import process_due_items
from playlode.ledger.models import AdjustmentReason
from playlode.notifications.models import Notification
from playlode.redemptions.models import PinnedGoal, Redemption
from playlode.redemptions.service import reject_open_redemptions
from playlode.support.models import SupportTicket

_MODELS_TO_DELETE = (
    AdjustmentReason,
    DeviceLink,
    IdempotencyRecord,
    Notification,
    PinnedGoal,
    StatusChange,
    SupportTicket,
)


def erase_due_accounts() -> None:
    process_due_items(select(User.id).where(User.erases_at <= get_current_time()), _erase_account)


def _erase_account(user_id: UUID) -> None:
    user = lock_user(user_id)
    if user.status is not UserStatus.DELETION_PENDING:
        return
    reject_open_redemptions(user, get_current_time())
    db.session.execute(
        update(Redemption)
        .filter_by(user_id=user_id)
        .values(destination=None, reason=None, encrypted_reference=None)
    )
    for model in _MODELS_TO_DELETE:
        db.session.execute(delete(model).filter_by(user_id=user_id))
    _anonymize_team_names(user_id)
    _anonymize_user(user)


def _anonymize_team_names(user_id: UUID) -> None:
    """A team's id is longer than any name, so no other team can hold it as its `name_key`."""
    db.session.execute(
        update(Team)
        .filter_by(named_by_id=user_id)
        .values(
            name=func.concat("Team ", -Team.seniority),
            name_key=cast(Team.id, Text),
            named_by_id=None,
        )
    )


def _anonymize_user(locked_user: User) -> None:
    locked_user.status = UserStatus.ERASED
    locked_user.erases_at = None
    locked_user.auth_subject = None
    locked_user.email = None
    locked_user.password_hash = None
    locked_user.display_name = None
    locked_user.display_name_key = None
    locked_user.avatar_key = AvatarKey.AVATAR_01
    locked_user.suspension_reason = None
    locked_user.referral_code = None
