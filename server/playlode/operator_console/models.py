from datetime import datetime

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base


class HourlyTotal(Base):
    """The XP ledger entries of one hour, summed. An hour without entries has no row."""

    __tablename__ = "hourly_totals"

    hour_start: Mapped[datetime] = mapped_column(primary_key=True)
    issued_xp: Mapped[int] = mapped_column(BigInteger)
    redeemed_xp: Mapped[int] = mapped_column(BigInteger)
    net_xp: Mapped[int] = mapped_column(BigInteger)
    """The change of all balances together, refunds and deductions included."""
    active_player_count: Mapped[int]
    """The streak claims: each player makes one, on the first launch of a UTC day."""


class TotalsRefresh(Base):
    """When the hourly totals were last computed. The table has at most one row."""

    __tablename__ = "totals_refreshes"

    refreshed_at: Mapped[datetime] = mapped_column(primary_key=True)
