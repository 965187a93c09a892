from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base


class WeeklyScore(Base):
    __tablename__ = "weekly_scores"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    week_start: Mapped[date] = mapped_column(primary_key=True)
    xp_earned: Mapped[int]
    reached_at: Mapped[datetime]
    """When `xp_earned` got its value; the earlier time wins a tie."""


class ClosedWeek(Base):
    __tablename__ = "closed_weeks"

    week_start: Mapped[date] = mapped_column(primary_key=True)
    closed_at: Mapped[datetime]
