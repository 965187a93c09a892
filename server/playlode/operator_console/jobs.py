from datetime import timedelta

from sqlalchemy import ColumnElement, delete, func, insert, select

from playlode.accounts.models import Role, User
from playlode.core.database import acquire_advisory_lock, db
from playlode.core.dependencies import get_current_time
from playlode.core.statements import inline_enum
from playlode.core.transactions import run_transaction
from playlode.ledger.models import Currency, LedgerEntry, LedgerSource
from playlode.operator_console.models import HourlyTotal, TotalsRefresh
from playlode.redemptions.queries import IS_XP_INCOME

MAX_COMMIT_DELAY = timedelta(minutes=10)
"""How long after its `created_at` a ledger entry can commit and still be counted."""


def _sum_amounts(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.coalesce(func.sum(LedgerEntry.amount).filter(condition), 0)


_HOUR_START = func.date_trunc("hour", LedgerEntry.created_at).label("hour_start")
_OPERATOR_IDS_SELECT = select(User.id).where(User.role == inline_enum(Role.OPERATOR))
_IS_PLAYER_STREAK_CLAIM = (LedgerEntry.source == LedgerSource.STREAK) & LedgerEntry.user_id.not_in(
    _OPERATOR_IDS_SELECT
)
_HOURLY_TOTALS_SELECT = (
    select(
        _HOUR_START,
        _sum_amounts(IS_XP_INCOME).label("issued_xp"),
        (-_sum_amounts(LedgerEntry.source == LedgerSource.REDEMPTION)).label("redeemed_xp"),
        func.sum(LedgerEntry.amount).label("net_xp"),
        func.count().filter(_IS_PLAYER_STREAK_CLAIM).label("active_player_count"),
    )
    .where(LedgerEntry.currency == Currency.XP)
    .group_by(_HOUR_START)
)


def refresh_hourly_totals() -> None:
    """Recompute the hours that can have changed since the last run. The first run sums them all."""
    with run_transaction():
        acquire_advisory_lock("hourlyTotals")
        refreshed_at = db.session.scalar(
            delete(TotalsRefresh).returning(TotalsRefresh.refreshed_at)
        )
        db.session.add(TotalsRefresh(refreshed_at=get_current_time()))

        totals = _HOURLY_TOTALS_SELECT
        if refreshed_at is not None:
            first_hour = func.date_trunc("hour", refreshed_at - MAX_COMMIT_DELAY)
            db.session.execute(delete(HourlyTotal).where(HourlyTotal.hour_start >= first_hour))
            totals = totals.where(LedgerEntry.created_at >= first_hour)
        db.session.execute(insert(HourlyTotal).from_select(totals.selected_columns.keys(), totals))
