"""The state transitions that operators apply to a redemption."""

from uuid import UUID

from playlode.accounts.models import User, UserStatus
from playlode.accounts.users import lock_user
from playlode.core.crypto import encrypt_text
from playlode.core.database import get_row, lock_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError, ForbiddenError
from playlode.redemptions import messages
from playlode.redemptions.models import Redemption, RedemptionState, RewardType
from playlode.redemptions.schemas import RedemptionSummary
from playlode.redemptions.service import (
    close_redemption,
    decrypt_reference,
    refund_redemption,
    require_state,
)


def approve_redemption(operator_id: UUID, redemption_id: UUID) -> RedemptionSummary:
    player, redemption = _lock_redemption(operator_id, redemption_id)
    now = get_current_time()
    require_state(redemption, RedemptionState.PENDING)
    if player.status is not UserStatus.ACTIVE:
        raise ConflictError(
            ErrorCode.PLAYER_NOT_ACTIVE, f"user_id={player.id} has status={player.status}"
        )

    redemption.state = RedemptionState.APPROVED
    redemption.operator_id = operator_id
    redemption.approved_at = now
    redemption.updated_at = now
    messages.notify_player(redemption, messages.APPROVED_NOTIFICATION, now)
    return RedemptionSummary.model_validate(redemption)


def take_over_redemption(
    operator_id: UUID, redemption_id: UUID, expected_operator_id: UUID
) -> RedemptionSummary:
    """`expected_operator_id` makes the second of two simultaneous takeovers fail."""
    _, redemption = _lock_redemption(operator_id, redemption_id)
    _require_assignment(redemption, expected_operator_id)
    redemption.operator_id = operator_id
    redemption.updated_at = get_current_time()
    return RedemptionSummary.model_validate(redemption)


def reject_redemption(operator_id: UUID, redemption_id: UUID, reason: str) -> RedemptionSummary:
    player, redemption = _lock_redemption(operator_id, redemption_id)
    now = get_current_time()
    if redemption.state is not RedemptionState.PENDING:
        _require_assignment(redemption, operator_id)

    redemption.operator_id = operator_id
    redemption.reason = reason
    refund_redemption(player, redemption, RedemptionState.REJECTED, now)
    messages.notify_player(redemption, messages.REJECTED_NOTIFICATION, now)
    return RedemptionSummary.model_validate(redemption)


def pay_redemption(operator_id: UUID, redemption_id: UUID, reference: str) -> RedemptionSummary:
    _, redemption = _lock_redemption(operator_id, redemption_id)
    now = get_current_time()
    _require_assignment(redemption, operator_id)

    _deliver_reference(redemption, reference)
    close_redemption(redemption, RedemptionState.PAID, now)
    messages.notify_player(redemption, messages.PAID_NOTIFICATION, now)
    return RedemptionSummary.model_validate(redemption)


def correct_reference(operator_id: UUID, redemption_id: UUID, reference: str) -> RedemptionSummary:
    """An unchanged `reference` sends nothing, so a retry is safe."""
    _, redemption = _lock_redemption(operator_id, redemption_id)
    now = get_current_time()
    require_state(redemption, RedemptionState.PAID)

    if reference != decrypt_reference(redemption):
        _deliver_reference(redemption, reference)
        redemption.updated_at = now
        messages.notify_player(redemption, messages.CORRECTED_NOTIFICATION, now)
    return RedemptionSummary.model_validate(redemption)


def _lock_redemption(operator_id: UUID, redemption_id: UUID) -> tuple[User, Redemption]:
    player_id = get_row(Redemption, redemption_id).user_id
    # Possible when a player with an open request is made an operator.
    if player_id == operator_id:
        raise ForbiddenError(
            ErrorCode.OPERATOR_NOT_ELIGIBLE,
            f"redemption_id={redemption_id} was requested by operator_id={operator_id}",
        )
    return lock_user(player_id), lock_row(Redemption, redemption_id)


def _require_assignment(redemption: Redemption, operator_id: UUID) -> None:
    require_state(redemption, RedemptionState.APPROVED)
    if redemption.operator_id != operator_id:
        raise ConflictError(
            ErrorCode.REDEMPTION_ASSIGNED_ELSEWHERE,
            f"operator_id={redemption.operator_id} is assigned, expected {operator_id}",
        )


def _deliver_reference(redemption: Redemption, reference: str) -> None:
    if redemption.destination is None:
        raise ConflictError(ErrorCode.PLAYER_NOT_ACTIVE, f"user_id={redemption.user_id} is erased")
    if redemption.type is RewardType.GIFT_CARD:
        is_correction = redemption.encrypted_reference is not None
        messages.send_gift_code_mail(
            redemption.destination, redemption.name, reference, is_correction=is_correction
        )
    redemption.encrypted_reference = encrypt_text(reference)
