import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Computed, ForeignKey, UniqueConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base
from playlode.recurrence.models import ScheduledContent


class TaskKind(StrEnum):
    PLAY_MINUTES = "playMinutes"
    MINE_ONCE = "mineOnce"
    ENTER_DRAW = "enterDraw"
    SHARE = "share"


class Task(ScheduledContent):
    """A goal that every user has on one UTC day."""

    __tablename__ = "tasks"
    __table_args__ = (
        CheckConstraint("target > 0", name="target_positive"),
        CheckConstraint("xp_reward > 0", name="xp_reward_positive"),
        CheckConstraint("ticket_reward >= 0", name="ticket_reward_not_negative"),
        UniqueConstraint("series_id", "period_start"),
    )

    title: Mapped[str]
    kind: Mapped[TaskKind]
    target: Mapped[int]
    """Minutes for `playMinutes`; a number of times for the other kinds."""
    xp_reward: Mapped[int]
    ticket_reward: Mapped[int]
    date: Mapped[datetime.date] = mapped_column(index=True)
    opens_at: Mapped[datetime.datetime] = mapped_column(
        Computed("timezone('UTC', date::timestamp)", persisted=True)
    )
    closes_at: Mapped[datetime.datetime] = mapped_column(
        Computed("timezone('UTC', (date + 1)::timestamp)", persisted=True)
    )
    created_at: Mapped[datetime.datetime]


class TaskActivity(Base):
    """What a user did on a UTC day, counted whether or not a task asks for it."""

    __tablename__ = "task_activities"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    day: Mapped[datetime.date] = mapped_column(primary_key=True)
    kind: Mapped[TaskKind] = mapped_column(primary_key=True)
    amount: Mapped[int]
    """Seconds for `playMinutes`; a number of times for the other kinds."""
    missed_task_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    """The tasks that were cancelled before `amount` reached their target."""


class TaskClaim(Base):
    __tablename__ = "task_claims"

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    day: Mapped[datetime.date]
    """The UTC day of the claim, which can be later than the task's date."""
