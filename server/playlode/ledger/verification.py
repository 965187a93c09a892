from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, or_, select

from playlode.accounts.models import User
from playlode.core.database import db
from playlode.ledger.models import Currency, LedgerEntry


@dataclass(frozen=True)
class BalanceMismatch:
    user_id: UUID
    xp_balance: int
    xp_sum: int
    ticket_balance: int
    ticket_sum: int


def list_balance_mismatches() -> list[BalanceMismatch]:
    """Return each user whose balance differs from the sum of their ledger entries."""
    amount_sum = func.sum(LedgerEntry.amount)
    xp_sum = func.coalesce(amount_sum.filter(LedgerEntry.currency == Currency.XP), 0)
    ticket_sum = func.coalesce(amount_sum.filter(LedgerEntry.currency == Currency.TICKET), 0)
    rows = db.session.execute(
        select(User.id, User.xp_balance, xp_sum, User.ticket_balance, ticket_sum)
        .outerjoin(LedgerEntry)
        .group_by(User.id)
        .having(or_(User.xp_balance != xp_sum, User.ticket_balance != ticket_sum))
    )
    return [BalanceMismatch(*row) for row in rows]
