from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base, UuidPrimaryKey


class Currency(StrEnum):
    XP = "xp"
    TICKET = "ticket"


class LedgerSource(StrEnum):
    GAME = "game"
    TASK = "task"
    MINING = "mining"
    STREAK = "streak"
    DROP = "drop"
    DRAW = "draw"
    ARENA = "arena"
    REFERRAL = "referral"
    REFERRAL_PERK = "referralPerk"
    REDEMPTION = "redemption"
    REFUND = "refund"
    ADJUSTMENT = "adjustment"


EARNED_SOURCES = (
    LedgerSource.GAME,
    LedgerSource.TASK,
    LedgerSource.MINING,
    LedgerSource.STREAK,
    LedgerSource.DROP,
)
"""XP from these sources counts toward weekly scores and the referral threshold."""


class LedgerEntry(Base):
    """One change of one balance. A trigger refuses UPDATE and DELETE."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "currency", "event_key"),
        CheckConstraint("amount <> 0", name="amount_not_zero"),
        CheckConstraint("balance_after >= 0", name="balance_after_not_negative"),
        Index(None, "user_id", "created_at", "sequence_number"),
    )

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    """Orders entries that share `created_at`."""
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    currency: Mapped[Currency]
    amount: Mapped[int]
    balance_after: Mapped[int] = mapped_column(BigInteger)
    source: Mapped[LedgerSource]
    ref_id: Mapped[UUID | None]
    event_key: Mapped[str]
    description: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)


class AdjustmentReason(Base):
    """The operator's reason for an adjustment. It is personal data, so it is not in the entry."""

    __tablename__ = "adjustment_reasons"

    ledger_entry_id: Mapped[UUID] = mapped_column(ForeignKey("ledger_entries.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[str]
