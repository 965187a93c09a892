from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base


class WeeklyScore(Base):
    __tablename__ = "weekly_scores"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    week_start: Mapped[date] = mapped_column(primary_key=True)
    xp_earned: Mapped[int]
    reached_at: Mapped[datetime]
    """When `xp_earned` got its value; the earlier time wins a tie."""


PLAYER_ORDER = (WeeklyScore.xp_earned.desc(), WeeklyScore.reached_at, WeeklyScore.user_id)
"""The one ordering of the list, the pinned row and the payout."""

Index("ix_weekly_scores_player_order", WeeklyScore.week_start, *PLAYER_ORDER)


class ScoreBucket(Base):
    """One step of a week's cumulative score histogram, which gives a rank without counting."""

    __tablename__ = "score_buckets"

    week_start: Mapped[date] = mapped_column(primary_key=True)
    xp_earned: Mapped[int] = mapped_column(primary_key=True)
    cumulative_count: Mapped[int]
    """The number of ranked players with at least `xp_earned`."""


class ClosedWeek(Base):
    __tablename__ = "closed_weeks"

    week_start: Mapped[date] = mapped_column(primary_key=True)
    closed_at: Mapped[datetime]


class FinalRank(Base):
    """One of the top players of a closed week."""

    __tablename__ = "final_ranks"

    week_start: Mapped[date] = mapped_column(primary_key=True)
    rank: Mapped[int] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    xp_earned: Mapped[int]
