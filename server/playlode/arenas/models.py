from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base, UuidPrimaryKey
from playlode.recurrence.models import ScheduledContent


class Arena(ScheduledContent):
    """Its state is that of its week: see `select_week_state`."""

    __tablename__ = "arenas"
    __table_args__ = (UniqueConstraint("series_id", "period_start"),)

    name: Mapped[str]
    week_start: Mapped[date] = mapped_column(index=True)
    opens_at: Mapped[datetime] = mapped_column(
        Computed("timezone('UTC', week_start::timestamp)", persisted=True)
    )
    closes_at: Mapped[datetime] = mapped_column(
        Computed("timezone('UTC', (week_start + 7)::timestamp)", persisted=True)
    )
    team_size: Mapped[int]
    team_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]


class Team(Base):
    __tablename__ = "teams"
    __table_args__ = (
        UniqueConstraint("arena_id", "name_key"),
        Index(None, "arena_id", "member_count", "seniority"),
    )

    id: Mapped[UuidPrimaryKey]
    arena_id: Mapped[UUID] = mapped_column(ForeignKey("arenas.id"))
    name: Mapped[str]
    name_key: Mapped[str]
    named_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    """The player who entered `name`, so that erasure can find it."""
    member_count: Mapped[int] = mapped_column(default=0)
    seniority: Mapped[int]
    """-1 for an arena's first team, -2 for its second. Higher wins a tie, as with a score."""


class TeamMember(Base):
    __tablename__ = "team_members"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    arena_id: Mapped[UUID] = mapped_column(ForeignKey("arenas.id"), primary_key=True, index=True)
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), index=True)
    joined_at: Mapped[datetime]


class TeamStanding(Base):
    """A team's score and rank at the last refresh; the close makes them final.

    A separate table from Team, so that a refresh never locks a row that a join needs.
    """

    __tablename__ = "team_standings"
    __table_args__ = (
        Index(None, "arena_id", "score", "seniority"),
        # Free space in each page lets a refresh change a rank without writing to the indexes.
        {"postgresql_with": {"fillfactor": 45}},
    )

    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), primary_key=True)
    arena_id: Mapped[UUID] = mapped_column(ForeignKey("arenas.id"))
    score: Mapped[int] = mapped_column(BigInteger)
    seniority: Mapped[int]
    rank: Mapped[int]


class WeeklyReward(Base):
    """What one player won in one closed week."""

    __tablename__ = "weekly_rewards"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    week_start: Mapped[date] = mapped_column(primary_key=True)
    player_rank: Mapped[int | None]
    """Null unless the rank is paid."""
    player_xp: Mapped[int]
    team_xp: Mapped[int]
    expires_at: Mapped[datetime]
    claimed_at: Mapped[datetime | None]

    @hybrid_property
    def total_xp(self) -> int:
        return self.player_xp + self.team_xp
