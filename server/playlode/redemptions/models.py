from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Identity, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base, UuidPrimaryKey


class RewardType(StrEnum):
    PAYMENT = "payment"
    GIFT_CARD = "giftCard"
    TOP_UP = "topUp"


class RedemptionState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    PAID = "paid"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class RewardTermsMixin:
    """What an item offers. A redemption keeps its own copy, so editing the item changes none."""

    type: Mapped[RewardType]
    name: Mapped[str]
    value_cents: Mapped[int]
    """In the minor unit of `currency`."""
    currency: Mapped[str]
    xp_cost: Mapped[int]


class CatalogueItem(RewardTermsMixin, Base):
    __tablename__ = "catalogue_items"

    id: Mapped[UuidPrimaryKey]
    active: Mapped[bool]
    created_at: Mapped[datetime]


class PinnedGoal(Base):
    __tablename__ = "pinned_goals"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    item_id: Mapped[UUID] = mapped_column(ForeignKey("catalogue_items.id"))


class Redemption(RewardTermsMixin, Base):
    """A request for a reward. `destination`, `reason` and `encrypted_reference` are personal."""

    __tablename__ = "redemptions"
    __table_args__ = (
        Index(
            "uq_redemptions_pending",
            "user_id",
            unique=True,
            postgresql_where=text("state = 'pending'"),
        ),
        Index(None, "user_id", "sequence_number"),
        Index("ix_redemptions_open", "sequence_number", postgresql_where=text("closed_at IS NULL")),
        Index(None, "closed_at", "sequence_number"),
    )

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    item_id: Mapped[UUID] = mapped_column(ForeignKey("catalogue_items.id"))
    destination: Mapped[str | None]
    """Null only after erasure."""
    destination_key: Mapped[str | None] = mapped_column(
        Text(collation="C"), Computed("lower(destination)", persisted=True), index=True
    )
    """The comparison key of `destination`. The collation lets the index match prefixes."""
    state: Mapped[RedemptionState]
    reason: Mapped[str | None]
    encrypted_reference: Mapped[str | None]
    operator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    """The operator who is assigned to the request, or who closed it."""
    created_at: Mapped[datetime]
    approved_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    """When the request was paid, rejected or cancelled."""
    updated_at: Mapped[datetime]
