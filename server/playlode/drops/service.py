from datetime import datetime, timedelta
from uuid import UUID, uuid4

from playlode.accounts.users import require_eligible_player
from playlode.core.database import assign_columns, db, get_row, lock_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError
from playlode.core.sockets import SocketEvent, emit_to_all
from playlode.drops.models import Drop, DropClaim
from playlode.drops.queries import LISTING_LEAD_TIME
from playlode.drops.schemas import DropGrant, DropRequest, PlayerDrop, PublicDrop
from playlode.earnings.service import Earner, grant_earned_xp, lock_earner
from playlode.ledger.models import Currency, LedgerSource
from playlode.ledger.schemas import Balances
from playlode.ledger.service import Posting, post_entry
from playlode.recurrence.rules import require_not_ended, require_unchanged, validate_window
from playlode.recurrence.service import ContentType

MIN_BROADCAST_INTERVAL = timedelta(milliseconds=500)
FIELDS_FROZEN_BY_CLAIMS = ["currency", "amount", "opens_at"]


def create_drop(request: DropRequest) -> Drop:
    now = get_current_time()
    validate_window(request.opens_at, request.closes_at, now)
    drop = Drop(id=uuid4(), remaining=request.quantity, **dict(request))
    db.session.add(drop)
    if _is_listed(drop, now):
        broadcast_drop(drop)
    return drop


def update_drop(drop_id: UUID, request: DropRequest) -> None:
    drop = lock_row(Drop, drop_id)
    now = get_current_time()
    require_not_ended(drop, now)
    validate_window(request.opens_at, request.closes_at, now)
    claim_count = drop.quantity - drop.remaining
    if request.quantity < claim_count:
        raise ConflictError(
            ErrorCode.QUANTITY_BELOW_CLAIMS,
            f"quantity={request.quantity} is below claim_count={claim_count}",
            field_name="quantity",
        )
    if claim_count > 0:
        require_unchanged(drop, request, FIELDS_FROZEN_BY_CLAIMS, ErrorCode.CONTENT_IN_USE)

    was_listed = _is_listed(drop, now)
    assign_columns(drop, request)
    drop.remaining = request.quantity - claim_count
    if was_listed or _is_listed(drop, now):
        broadcast_drop(drop)


def cancel_drop(drop_id: UUID) -> None:
    """End a drop early. Users who have grabbed it keep the reward."""
    drop = lock_row(Drop, drop_id)
    now = get_current_time()
    require_not_ended(drop, now)
    drop.is_cancelled = True
    drop.is_expired = True
    drop.is_broadcast_pending = False
    if _is_listed(drop, now):
        closed_drop = PublicDrop.model_validate(drop).model_copy(update={"closes_at": now})
        emit_to_all(SocketEvent.DROP_CHANGED, closed_drop)


DROP_CONTENT = ContentType(Drop, DropRequest, create_drop, update_drop, cancel_drop)


def grab_drop(user_id: UUID, drop_id: UUID) -> DropGrant:
    earner = lock_earner(user_id)
    require_eligible_player(earner.user)
    drop = get_row(Drop, drop_id)
    if drop.remaining == drop.quantity:
        # Until the first claim, only the lock keeps an operator from changing the reward.
        drop = lock_row(Drop, drop_id)
    now = get_current_time()
    _require_no_claim(user_id, drop_id)
    _require_grabbable(drop, now)

    db.session.add(DropClaim(drop_id=drop_id, user_id=user_id, created_at=now))
    _pay_drop(earner, drop, now)
    drop = _decrement_remaining(drop_id)
    return DropGrant(
        xp_granted=drop.amount if drop.currency is Currency.XP else 0,
        tickets_granted=drop.amount if drop.currency is Currency.TICKET else 0,
        balances=Balances.model_validate(earner.user),
        drop=PlayerDrop(**dict(PublicDrop.model_validate(drop)), is_grabbed=True),
    )


def broadcast_drop(locked_drop: Drop) -> None:
    locked_drop.is_broadcast_pending = False
    emit_to_all(SocketEvent.DROP_CHANGED, PublicDrop.model_validate(locked_drop))


def _is_listed(drop: Drop, now: datetime) -> bool:
    return drop.opens_at <= now + LISTING_LEAD_TIME


def _require_no_claim(user_id: UUID, drop_id: UUID) -> None:
    if db.session.get(DropClaim, (drop_id, user_id)) is not None:
        raise ConflictError(
            ErrorCode.ALREADY_CLAIMED, f"user_id={user_id} has grabbed drop_id={drop_id}"
        )


def _require_grabbable(drop: Drop, now: datetime) -> None:
    if drop.is_cancelled:
        raise ConflictError(ErrorCode.DROP_NOT_LIVE, f"drop_id={drop.id} is cancelled")
    if not drop.opens_at <= now < drop.closes_at:
        raise ConflictError(
            ErrorCode.DROP_NOT_LIVE, f"now={now} is outside {drop.opens_at}..{drop.closes_at}"
        )
    if drop.remaining == 0:
        raise ConflictError(ErrorCode.DROP_EXHAUSTED, f"drop_id={drop.id} has remaining=0")


def _decrement_remaining(drop_id: UUID) -> Drop:
    """The last step of a grab, because every player queues for the drop's lock."""
    drop = lock_row(Drop, drop_id)
    now = get_current_time()
    _require_grabbable(drop, now)
    drop.remaining -= 1
    _broadcast_throttled(drop, now)
    return drop


def _broadcast_throttled(locked_drop: Drop, now: datetime) -> None:
    """Send the new count, or leave it to `broadcast_pending_drops`. A count of 0 is always sent."""
    previous_broadcast_at = locked_drop.broadcast_at
    is_due = previous_broadcast_at is None or now - previous_broadcast_at >= MIN_BROADCAST_INTERVAL
    if is_due or locked_drop.remaining == 0:
        locked_drop.broadcast_at = now
        broadcast_drop(locked_drop)
    else:
        locked_drop.is_broadcast_pending = True


def _pay_drop(earner: Earner, drop: Drop, now: datetime) -> None:
    posting = Posting(
        amount=drop.amount,
        currency=drop.currency,
        source=LedgerSource.DROP,
        event_key=f"drop:{drop.id}",
        description=drop.title,
        ref_id=drop.id,
    )
    if drop.currency is Currency.XP:
        grant_earned_xp(earner, posting, now)
    else:
        post_entry(earner.user, posting, now)
