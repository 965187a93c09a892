from sqlalchemy import exists, select

from playlode.accounts.models import Role, User, UserStatus
from playlode.accounts.queries import IS_ACTIVE_OPERATOR
from playlode.core.database import acquire_advisory_lock, db
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError


def require_not_last_operator(locked_user: User) -> None:
    """Call before `locked_user` is suspended, demoted or deleted.

    The lock is held until the commit, so that the second of two concurrent removals reads the
    result of the first.
    """
    if locked_user.role is not Role.OPERATOR or locked_user.status is not UserStatus.ACTIVE:
        return
    acquire_advisory_lock("operators")
    other_operator_exists = exists().where(IS_ACTIVE_OPERATOR, User.id != locked_user.id)
    if not db.session.scalar(select(other_operator_exists)):
        raise ConflictError(
            ErrorCode.LAST_OPERATOR, f"user_id={locked_user.id} is the only active operator"
        )
