from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base, UuidPrimaryKey
from playlode.recurrence.models import ScheduledContent


class DrawState(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    DRAWN = "drawn"
    CANCELLED = "cancelled"


class Draw(ScheduledContent):
    __tablename__ = "draws"
    __table_args__ = (Index(None, "ended_at", "id"), UniqueConstraint("series_id", "period_start"))

    prize_title: Mapped[str]
    prize_xp: Mapped[int | None]
    prize_tickets: Mapped[int | None]
    ticket_cost: Mapped[int]
    max_entries_per_user: Mapped[int]
    state: Mapped[DrawState] = mapped_column(default=DrawState.OPEN)
    is_cancelled: Mapped[bool] = mapped_column(Computed("state = 'cancelled'", persisted=True))
    seed: Mapped[bytes]
    """Secret until `state` is `drawn`."""
    total_entry_count: Mapped[int] = mapped_column(BigInteger, default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    winning_number: Mapped[int | None] = mapped_column(BigInteger)
    winner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    ended_at: Mapped[datetime | None]
    """When `state` became `drawn` or `cancelled`."""


class DrawEntry(Base):
    """All the entries of one user in one draw."""

    __tablename__ = "draw_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "draw_id"),
        Index("ix_draw_entries_unsettled", "draw_id", postgresql_where=text("NOT is_settled")),
    )

    id: Mapped[UuidPrimaryKey]
    draw_id: Mapped[UUID] = mapped_column(ForeignKey("draws.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    count: Mapped[int]
    is_settled: Mapped[bool] = mapped_column(default=False)
    """Whether the user has been notified of the result, or refunded after a cancellation."""


class DrawNumberRange(Base):
    """The consecutive entry numbers that one request was given."""

    __tablename__ = "draw_number_ranges"
    __table_args__ = (
        UniqueConstraint("draw_id", "first_number"),
        CheckConstraint("first_number BETWEEN 1 AND last_number", name="numbers_ascending"),
        Index(None, "user_id", "draw_id", "first_number"),
    )

    id: Mapped[UuidPrimaryKey]
    draw_id: Mapped[UUID] = mapped_column(ForeignKey("draws.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    first_number: Mapped[int] = mapped_column(BigInteger)
    last_number: Mapped[int] = mapped_column(BigInteger)
