from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, false
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base, UuidPrimaryKey


class Frequency(StrEnum):
    DAILY = "daily"
    WEEKLY = "weekly"


class Series(Base):
    """Content that repeats. Its occurrences are rows of the table named `content_table`."""

    __tablename__ = "series"

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(Identity())
    content_table: Mapped[str]
    frequency: Mapped[Frequency]
    next_terms: Mapped[dict[str, Any]] = mapped_column(JSONB)
    """The request that creates the first occurrence that does not exist yet."""
    next_opens_at: Mapped[datetime]
    is_stopped: Mapped[bool] = mapped_column(default=False)
    seed_key: Mapped[str | None] = mapped_column(unique=True)
    """Identifies a series that `flask content seed` added."""


class ScheduledContent(Base):
    """A task, drop, draw or arena: on its own, or as an occurrence of a series.

    Each subclass declares `UniqueConstraint("series_id", "period_start")`.
    """

    __abstract__ = True

    id: Mapped[UuidPrimaryKey] = mapped_column(sort_order=-1)
    sequence_number: Mapped[int] = mapped_column(Identity())
    opens_at: Mapped[datetime]
    closes_at: Mapped[datetime]
    is_cancelled: Mapped[bool] = mapped_column(server_default=false())
    series_id: Mapped[UUID | None] = mapped_column(ForeignKey("series.id"))
    period_start: Mapped[date | None]
    """The UTC day, or the Monday of the UTC week, for which the series created this row."""
