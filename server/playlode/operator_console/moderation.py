"""Administrative changes to users and teams."""

from uuid import UUID, uuid4

from playlode.accounts import users
from playlode.accounts.models import DeviceLink, Role, SignIn, StatusChange, User, UserStatus
from playlode.accounts.operators import require_not_last_operator
from playlode.accounts.sign_ins import end_sign_ins
from playlode.accounts.sockets import emit_to_user
from playlode.arenas import teams
from playlode.arenas.models import Team
from playlode.core.database import db, lock_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError, ForbiddenError, NotFoundError
from playlode.core.schemas import Acknowledgement
from playlode.core.sockets import SocketEvent
from playlode.ledger.models import AdjustmentReason, LedgerSource
from playlode.ledger.service import Posting, post_entry
from playlode.operator_console.player_schemas import AdjustmentRequest


def suspend_player(operator_id: UUID, user_id: UUID, reason: str) -> None:
    user = users.lock_user(user_id)
    _require_status(user, UserStatus.ACTIVE)
    require_not_last_operator(user)
    user.status = UserStatus.SUSPENDED
    user.suspension_reason = reason
    _record_status_change(operator_id, user, reason)


def restore_player(operator_id: UUID, user_id: UUID, reason: str) -> None:
    user = users.lock_user(user_id)
    _require_status(user, UserStatus.SUSPENDED)
    user.status = UserStatus.ACTIVE
    user.suspension_reason = None
    _record_status_change(operator_id, user, reason)


def rename_player(user_id: UUID, display_name: str) -> None:
    user = users.lock_user_for_rename(user_id)
    _require_status(user, UserStatus.ACTIVE, UserStatus.SUSPENDED)
    users.rename_user(user, display_name)
    _emit_account_change(user_id)


def rename_team(team_id: UUID, name: str) -> None:
    teams.rename_team(lock_row(Team, team_id), name, named_by_id=None)


def unlink_device(user_id: UUID, device_id: str) -> None:
    """The user's lock keeps a concurrent sign-in from outliving its link."""
    users.lock_user(user_id)
    link = db.session.get(DeviceLink, (device_id, user_id))
    if link is None:
        raise NotFoundError(f"deviceId is not linked to user_id={user_id}")
    db.session.delete(link)
    end_sign_ins(SignIn.user_id == user_id, SignIn.device_id == device_id)


def adjust_balance(operator_id: UUID, user_id: UUID, request: AdjustmentRequest) -> UUID:
    """Return the id of the ledger entry."""
    if user_id == operator_id:
        raise ForbiddenError(
            ErrorCode.OPERATOR_NOT_ELIGIBLE, f"user_id={user_id} is the requesting operator"
        )
    user = users.lock_user(user_id)
    _require_status(user, UserStatus.ACTIVE, UserStatus.SUSPENDED)
    posting = Posting(
        amount=request.amount,
        currency=request.currency,
        source=LedgerSource.ADJUSTMENT,
        event_key=f"adjustment:{uuid4()}",
        description="Added by support" if request.amount > 0 else "Deducted by support",
    )
    entry = post_entry(user, posting, get_current_time())
    db.session.add(
        AdjustmentReason(ledger_entry_id=entry.id, user_id=user_id, reason=request.reason)
    )
    return entry.id


def grant_operator_role(user_id: UUID) -> None:
    user = users.lock_user(user_id)
    _require_status(user, UserStatus.ACTIVE)
    user.role = Role.OPERATOR
    _emit_account_change(user_id)


def revoke_operator_role(user_id: UUID) -> None:
    user = users.lock_user(user_id)
    require_not_last_operator(user)
    user.role = Role.PLAYER
    _emit_account_change(user_id)


def _require_status(user: User, *expected_statuses: UserStatus) -> None:
    if user.status not in expected_statuses:
        raise ConflictError(
            ErrorCode.PLAYER_STATUS_CHANGED,
            f"user_id={user.id} has status={user.status}, expected {'|'.join(expected_statuses)}",
        )


def _record_status_change(operator_id: UUID, locked_user: User, reason: str) -> None:
    db.session.add(
        StatusChange(
            user_id=locked_user.id,
            operator_id=operator_id,
            status=locked_user.status,
            reason=reason,
            created_at=get_current_time(),
        )
    )
    _emit_account_change(locked_user.id)


def _emit_account_change(user_id: UUID) -> None:
    emit_to_user(user_id, SocketEvent.ACCOUNT_CHANGED, Acknowledgement())
