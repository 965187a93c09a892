from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base, UuidPrimaryKey
from playlode.ledger.models import Currency


class Drop(Base):
    __tablename__ = "drops"
    __table_args__ = (
        CheckConstraint("remaining BETWEEN 0 AND quantity", name="remaining_within_quantity"),
        Index("ix_drops_unexpired", "closes_at", postgresql_where=text("NOT is_expired")),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    currency: Mapped[Currency]
    amount: Mapped[int]
    quantity: Mapped[int]
    remaining: Mapped[int]
    opens_at: Mapped[datetime]
    closes_at: Mapped[datetime]
    is_expired: Mapped[bool] = mapped_column(default=False)
    broadcast_at: Mapped[datetime | None]
    """When a grab last sent `dropChanged`. Stored here, the throttle holds across processes."""
    is_broadcast_pending: Mapped[bool] = mapped_column(default=False)
    """Whether the throttle has withheld the current value of `remaining`."""


class DropClaim(Base):
    __tablename__ = "drop_claims"

    drop_id: Mapped[UUID] = mapped_column(ForeignKey("drops.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime]
