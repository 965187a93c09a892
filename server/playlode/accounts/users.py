"""Creating, finding, locking and changing users."""

import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, exists, select

from playlode.accounts.models import DELETED_STATUSES, AvatarKey, Role, User, UserStatus
from playlode.accounts.schemas import AccountUpdate
from playlode.core.database import db, lock_row
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError, ForbiddenError, RowNotFoundError
from playlode.core.fields import get_email_key, get_nickname_key
from playlode.core.transactions import flush_unique

REFERRAL_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
REFERRAL_CODE_LENGTH = 8


class PendingDeletionError(ForbiddenError):
    def __init__(self, user: User) -> None:
        super().__init__(
            ErrorCode.ACCOUNT_PENDING_DELETION, f"user_id={user.id} has status={user.status}"
        )
        self.body.erases_at = user.erases_at


def create_user(
    *, email: str, password_hash: str, display_name: str, avatar_key: AvatarKey, now: datetime
) -> User:
    user = User(
        auth_subject=get_email_key(email),
        email=email,
        password_hash=password_hash,
        avatar_key=avatar_key,
        referral_code=_generate_referral_code(),
        created_at=now,
    )
    db.session.add(user)
    rename_user(user, display_name)
    return user


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.auth_subject == get_email_key(email)))


def is_display_name_taken(display_name: str) -> bool:
    name_key = get_nickname_key(display_name)
    return db.session.scalars(select(exists().where(User.display_name_key == name_key))).one()


def lock_user(user_id: UUID) -> User:
    """Lock a user in any status. Users are always locked before other rows."""
    return lock_row(User, user_id)


def lock_users(user_ids: Select[UUID]) -> dict[UUID, User]:
    """Like `lock_user` for each selected id, in id order. Return the users by id."""
    statement = (
        select(User)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {user.id: user for user in db.session.scalars(statement)}


def lock_user_for_rename(user_id: UUID) -> User:
    """Lock a user FOR UPDATE, which changing a unique column requires.

    Upgrading from `lock_user` would deadlock with a transaction that has inserted a row that refers
    to the user, and that then waits in `lock_user`.
    """
    user = db.session.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None:
        raise RowNotFoundError(User, user_id)
    return user


def is_deleted(user: User) -> bool:
    return user.status in DELETED_STATUSES


def require_not_deleted(user: User) -> None:
    if is_deleted(user):
        raise PendingDeletionError(user)


def require_active(user: User) -> None:
    require_not_deleted(user)
    if user.status is UserStatus.SUSPENDED:
        raise ForbiddenError(ErrorCode.ACCOUNT_SUSPENDED, f"user_id={user.id} is suspended")


def require_eligible_player(user: User) -> None:
    """Raise for a user who may not grab, enter, join or redeem."""
    require_active(user)
    if user.role is Role.OPERATOR:
        raise ForbiddenError(ErrorCode.OPERATOR_NOT_ELIGIBLE, f"user_id={user.id} is an operator")


def rename_user(user: User, display_name: str) -> None:
    user.display_name = display_name
    user.display_name_key = get_nickname_key(display_name)
    flush_unique(
        "uq_users_display_name_key",
        ConflictError(
            ErrorCode.DISPLAY_NAME_TAKEN,
            f"displayName={display_name} is in use",
            field_name="displayName",
        ),
    )


def update_account(user_id: UUID, update: AccountUpdate) -> User:
    user = lock_user_for_rename(user_id)
    require_not_deleted(user)
    if update.avatar_key is not None:
        user.avatar_key = update.avatar_key
    if update.display_name is not None and update.display_name != user.display_name:
        # A suspended user's name stays public, so they must not undo an operator's rename.
        require_active(user)
        rename_user(user, update.display_name)
    return user


def _generate_referral_code() -> str:
    while True:
        code = "".join(secrets.choice(REFERRAL_CODE_ALPHABET) for _ in range(REFERRAL_CODE_LENGTH))
        if not db.session.scalar(select(exists().where(User.referral_code == code))):
            return code
