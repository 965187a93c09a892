"""The only writer of balances."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from playlode.accounts.models import User
from playlode.accounts.sockets import emit_to_user
from playlode.core.database import db
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import UnprocessableError
from playlode.core.sockets import SocketEvent
from playlode.ledger.models import Currency, LedgerEntry, LedgerSource
from playlode.ledger.schemas import Balances


@dataclass(frozen=True, kw_only=True)
class Posting:
    amount: int
    """Positive for a credit, negative for a debit, never 0."""
    source: LedgerSource
    event_key: str
    """Names the cause, such as `streak:2027-01-08`. Unique per user and currency."""
    description: str
    """Shown to the player. It outlives the account, so it holds no personal data."""
    currency: Currency = Currency.XP
    ref_id: UUID | None = None


class InsufficientBalanceError(UnprocessableError):
    def __init__(self, currency: Currency, balance: int, cost: int) -> None:
        is_xp = currency is Currency.XP
        code = ErrorCode.INSUFFICIENT_XP if is_xp else ErrorCode.INSUFFICIENT_TICKETS
        super().__init__(code, f"{currency}_balance={balance} is below cost={cost}")


def post_entry(locked_user: User, posting: Posting, now: datetime) -> LedgerEntry:
    """Change a balance and record why. Earned XP goes through `grant_earned_xp` instead."""
    is_xp = posting.currency is Currency.XP
    balance = locked_user.xp_balance if is_xp else locked_user.ticket_balance
    balance_after = balance + posting.amount
    if balance_after < 0:
        raise InsufficientBalanceError(posting.currency, balance, cost=-posting.amount)
    if is_xp:
        locked_user.xp_balance = balance_after
    else:
        locked_user.ticket_balance = balance_after

    entry = LedgerEntry(
        id=uuid4(),
        user_id=locked_user.id,
        currency=posting.currency,
        amount=posting.amount,
        balance_after=balance_after,
        source=posting.source,
        ref_id=posting.ref_id,
        event_key=posting.event_key,
        description=posting.description,
        created_at=now,
    )
    db.session.add(entry)
    emit_to_user(locked_user.id, SocketEvent.BALANCE_CHANGED, Balances.model_validate(locked_user))
    return entry
