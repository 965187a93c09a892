"""The only writer of balances."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, insert

from playlode.accounts.models import User
from playlode.accounts.sockets import SIGN_IN_IDS_SELECT, emit_to_sign_ins, emit_to_users
from playlode.core.database import db
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import UnprocessableError
from playlode.core.sockets import SocketEvent
from playlode.core.statements import execute_statement
from playlode.ledger.models import Currency, LedgerEntry, LedgerSource
from playlode.ledger.schemas import Balances

# Returning the recipients of the socket event saves every grant a round trip.
_ENTRY_INSERT = insert(LedgerEntry).returning(func.array(SIGN_IN_IDS_SELECT.scalar_subquery()))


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
    column_values = _apply_posting(locked_user, posting, now)
    parameters = {**column_values, "recipient_id": locked_user.id}
    sign_in_ids = execute_statement(_ENTRY_INSERT, parameters).scalar_one()
    emit_to_sign_ins(sign_in_ids, SocketEvent.BALANCE_CHANGED, Balances.model_validate(locked_user))
    return LedgerEntry(**column_values)


def post_entries(postings_by_locked_user: Mapping[User, Posting], now: datetime) -> None:
    """Like `post_entry` for each of one or more users, in batched statements."""
    rows = [_apply_posting(user, posting, now) for user, posting in postings_by_locked_user.items()]
    db.session.execute(insert(LedgerEntry), rows)
    emit_to_users(
        SocketEvent.BALANCE_CHANGED,
        {user.id: Balances.model_validate(user) for user in postings_by_locked_user},
    )


def _apply_posting(locked_user: User, posting: Posting, now: datetime) -> dict[str, object]:
    """Change the balance, and return the column values of the entry that the caller inserts."""
    is_xp = posting.currency is Currency.XP
    balance = locked_user.xp_balance if is_xp else locked_user.ticket_balance
    balance_after = balance + posting.amount
    if balance_after < 0:
        raise InsufficientBalanceError(posting.currency, balance, cost=-posting.amount)
    if is_xp:
        locked_user.xp_balance = balance_after
    else:
        locked_user.ticket_balance = balance_after

    return {
        **vars(posting),
        "id": uuid4(),
        "user_id": locked_user.id,
        "balance_after": balance_after,
        "created_at": now,
    }
