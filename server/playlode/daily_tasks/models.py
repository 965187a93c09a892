from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from playlode.core.database import Base


class TaskKind(StrEnum):
    PLAY_MINUTES = "playMinutes"
    MINE_ONCE = "mineOnce"
    ENTER_DRAW = "enterDraw"
    SHARE = "share"


class TaskActivity(Base):
    """What a user did on a UTC day, counted whether or not a task asks for it."""

    __tablename__ = "task_activities"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    kind: Mapped[TaskKind] = mapped_column(primary_key=True)
    amount: Mapped[int]
    """Seconds for `playMinutes`; a number of times for the other kinds."""
