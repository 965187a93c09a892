import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from playlode.core.clock import get_day_start
from playlode.core.fields import BoundedDate
from playlode.core.pagination import Page
from playlode.core.schemas import ApiModel
from playlode.daily_tasks.models import TaskKind
from playlode.daily_tasks.rules import MAX_TARGETS
from playlode.earnings.schemas import XpGrant
from playlode.recurrence.schemas import (
    ContentTitle,
    RepeatOption,
    ScheduledRecord,
    ScheduledTerms,
    Window,
)


class TaskRequest(ScheduledTerms):
    title: ContentTitle
    kind: TaskKind
    target: int = Field(ge=1, le=max(MAX_TARGETS.values()))
    """Minutes for `playMinutes`; a number of times for the other kinds."""
    xp_reward: int = Field(ge=1, le=10_000)
    ticket_reward: int = Field(default=0, ge=0, le=100)
    date: BoundedDate

    @field_validator("target")
    @classmethod
    def validate_target(cls, target: int, info: ValidationInfo) -> int:
        kind = info.data.get("kind")
        if kind is not None and target > MAX_TARGETS[kind]:
            raise ValueError(f"target={target} exceeds {MAX_TARGETS[kind]} for kind={kind}")
        return target

    def get_window(self) -> Window:
        opens_at = get_day_start(self.date)
        return Window(opens_at, opens_at + datetime.timedelta(days=1))

    def shift_window(self, offset: datetime.timedelta) -> Self:
        return self.model_copy(update={"date": self.date + offset})


class NewTaskRequest(TaskRequest, RepeatOption):
    pass


class TaskDefinition(ApiModel):
    id: UUID
    title: str
    kind: TaskKind
    target: int
    xp_reward: int
    ticket_reward: int
    date: datetime.date


class ScheduledTask(TaskDefinition, ScheduledRecord):
    pass


class ScheduledTaskPage(Page[ScheduledTask]):
    pass


class DailyTask(TaskDefinition):
    """A task with one user's progress."""

    progress: int
    """In the unit of `target`, and never above it."""
    claimed: bool
    expires_at: datetime.datetime
    """When a completed task stops being claimable."""


class DailyTaskList(ApiModel):
    items: list[DailyTask]
    """Today's tasks, then the completed tasks of earlier days, newest day first."""
    today: datetime.date
    resets_at: datetime.datetime
    grace_day_count: int


class TaskGrant(XpGrant):
    tickets_granted: int
