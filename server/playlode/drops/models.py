from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base
from playlode.ledger.models import Currency
from playlode.recurrence.models import ScheduledContent


class Drop(ScheduledContent):
    __tablename__ = "drops"
    __table_args__ = (
        CheckConstraint("remaining BETWEEN 0 AND quantity", name="remaining_within_quantity"),
        Index("ix_drops_unexpired", "closes_at", postgresql_where=text("NOT is_expired")),
        UniqueConstraint("series_id", "period_start"),
    )

    title: Mapped[str]
    currency: Mapped[Currency]
    amount: Mapped[int]
    quantity: Mapped[int]
    remaining: Mapped[int]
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
