import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base, UuidPrimaryKey


class TaskKind(StrEnum):
    PLAY_MINUTES = "playMinutes"
    MINE_ONCE = "mineOnce"
    ENTER_DRAW = "enterDraw"
    SHARE = "share"


class Task(Base):
    """A goal that every user has on one UTC day."""

    __tablename__ = "tasks"
    __table_args__ = (
        CheckConstraint("target > 0", name="target_positive"),
        CheckConstraint("xp_reward > 0", name="xp_reward_positive"),
        CheckConstraint("ticket_reward >= 0", name="ticket_reward_not_negative"),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    kind: Mapped[TaskKind]
    target: Mapped[int]
    """Minutes for `playMinutes`; a number of times for the other kinds."""
    xp_reward: Mapped[int]
    ticket_reward: Mapped[int]
    date: Mapped[datetime.date] = mapped_column(index=True)
    created_at: Mapped[datetime.datetime]


class TaskActivity(Base):
    """What a user did on a UTC day, counted whether or not a task asks for it."""

    __tablename__ = "task_activities"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    day: Mapped[datetime.date] = mapped_column(primary_key=True)
    kind: Mapped[TaskKind] = mapped_column(primary_key=True)
    amount: Mapped[int]
    """Seconds for `playMinutes`; a number of times for the other kinds."""


class TaskClaim(Base):
    __tablename__ = "task_claims"

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    day: Mapped[datetime.date]
    """The UTC day of the claim, which can be later than the task's date."""
