"""Requesting, reading and closing a player's redemptions.

Every change to a redemption is made under the lock of its player.
"""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from playlode.accounts.models import User
from playlode.accounts.users import lock_user, require_eligible_player
from playlode.core.crypto import decrypt_text
from playlode.core.database import db, get_own_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError, UnprocessableError
from playlode.core.pagination import PageQuery, fetch_page
from playlode.ledger.models import LedgerSource
from playlode.ledger.service import Posting, post_entry
from playlode.redemptions.catalogue import get_active_item
from playlode.redemptions.messages import notify_operators_of_request
from playlode.redemptions.models import Redemption, RedemptionState, RewardType
from playlode.redemptions.queries import REDEMPTION_SUMMARY_SELECT
from playlode.redemptions.rules import DESTINATION_NORMALIZERS
from playlode.redemptions.schemas import (
    RedemptionDetail,
    RedemptionPage,
    RedemptionRequest,
    RedemptionSummary,
    RewardTerms,
)


def normalize_destination(reward_type: RewardType, destination: str) -> str:
    try:
        return DESTINATION_NORMALIZERS[reward_type](destination)
    except ValueError as error:
        raise UnprocessableError(
            ErrorCode.VALIDATION_FAILED, str(error), field_name="destination"
        ) from None


def create_redemption(user_id: UUID, request: RedemptionRequest) -> UUID:
    user = lock_user(user_id)
    now = get_current_time()
    require_eligible_player(user)
    item = get_active_item(request.item_id)
    destination = normalize_destination(item.type, request.destination)
    if item.xp_cost != request.expected_xp_cost:
        raise ConflictError(
            ErrorCode.PRICE_CHANGED,
            f"xp_cost={item.xp_cost}, expected {request.expected_xp_cost}",
        )
    if pending_redemption := _find_pending_redemption(user_id):
        raise ConflictError(
            ErrorCode.REDEMPTION_ALREADY_PENDING,
            f"redemption_id={pending_redemption.id} is pending",
        )

    redemption = Redemption(
        id=uuid4(),
        user_id=user_id,
        item_id=item.id,
        destination=destination,
        state=RedemptionState.PENDING,
        created_at=now,
        updated_at=now,
        **dict(RewardTerms.model_validate(item)),
    )
    db.session.add(redemption)
    charge = Posting(
        amount=-item.xp_cost,
        source=LedgerSource.REDEMPTION,
        event_key=f"redemption:{redemption.id}",
        description=f"Redeemed: {item.name}",
        ref_id=redemption.id,
    )
    post_entry(user, charge, now)
    notify_operators_of_request(redemption)
    return redemption.id


def list_redemptions(user_id: UUID, query: PageQuery) -> RedemptionPage:
    statement = REDEMPTION_SUMMARY_SELECT.where(Redemption.user_id == user_id)
    return RedemptionPage.model_validate(fetch_page(statement, [Redemption.sequence_number], query))


def get_redemption_summary(user_id: UUID, redemption_id: UUID) -> RedemptionSummary:
    return RedemptionSummary.model_validate(get_own_row(Redemption, redemption_id, user_id))


def get_redemption_detail(user_id: UUID, redemption_id: UUID) -> RedemptionDetail:
    redemption = get_own_row(Redemption, redemption_id, user_id)
    summary = RedemptionSummary.model_validate(redemption)
    return RedemptionDetail(**dict(summary), fulfilment_reference=decrypt_reference(redemption))


def decrypt_reference(redemption: Redemption) -> str | None:
    ciphertext = redemption.encrypted_reference
    return decrypt_text(ciphertext) if ciphertext else None


def cancel_redemption(user_id: UUID, redemption_id: UUID) -> RedemptionSummary:
    user = lock_user(user_id)
    redemption = get_own_row(Redemption, redemption_id, user_id)
    require_state(redemption, RedemptionState.PENDING)
    refund_redemption(user, redemption, RedemptionState.CANCELLED, get_current_time())
    return RedemptionSummary.model_validate(redemption)


def cancel_pending_redemption(locked_user: User, now: datetime) -> None:
    """For a user who asks for deletion. Their approved requests can still be paid."""
    if redemption := _find_pending_redemption(locked_user.id):
        refund_redemption(locked_user, redemption, RedemptionState.CANCELLED, now)


def reject_open_redemptions(locked_user: User, now: datetime) -> None:
    """For a user who is being erased, so it stores no reason and no notification."""
    statement = select(Redemption).filter_by(user_id=locked_user.id, closed_at=None)
    for redemption in db.session.scalars(statement).all():
        refund_redemption(locked_user, redemption, RedemptionState.REJECTED, now)


def require_state(redemption: Redemption, expected_state: RedemptionState) -> None:
    if redemption.state is not expected_state:
        raise ConflictError(
            ErrorCode.REDEMPTION_STATE_CHANGED,
            f"redemption_id={redemption.id} has state={redemption.state}, "
            f"expected {expected_state}",
        )


def close_redemption(redemption: Redemption, final_state: RedemptionState, now: datetime) -> None:
    redemption.state = final_state
    redemption.closed_at = now
    redemption.updated_at = now


def refund_redemption(
    locked_user: User, redemption: Redemption, final_state: RedemptionState, now: datetime
) -> None:
    close_redemption(redemption, final_state, now)
    refund = Posting(
        amount=redemption.xp_cost,
        source=LedgerSource.REFUND,
        event_key=f"redemptionRefund:{redemption.id}",
        description=f"Refund: {redemption.name}",
        ref_id=redemption.id,
    )
    post_entry(locked_user, refund, now)


def _find_pending_redemption(user_id: UUID) -> Redemption | None:
    statement = select(Redemption).filter_by(user_id=user_id, state=RedemptionState.PENDING)
    return db.session.scalar(statement)
