from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base, UuidPrimaryKey


class MiningState(StrEnum):
    RUNNING = "running"
    CLAIMABLE = "claimable"
    CLAIMED = "claimed"


class MiningSession(Base):
    __tablename__ = "mining_sessions"
    __table_args__ = (
        Index(
            "uq_mining_sessions_unclaimed",
            "user_id",
            unique=True,
            postgresql_where=text("claimed_at IS NULL"),
        ),
        Index("ix_mining_sessions_running", "ends_at", postgresql_where=text("state = 'running'")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    started_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    rate_per_hour: Mapped[int]
    state: Mapped[MiningState]
    claimed_at: Mapped[datetime | None]
