from abc import abstractmethod
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints

from playlode.core.pagination import PageQuery
from playlode.core.schemas import ApiModel, RequestModel
from playlode.recurrence.models import Frequency

ContentTitle = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]


@dataclass(frozen=True)
class Window:
    opens_at: datetime
    closes_at: datetime


class ScheduledTerms(RequestModel):
    """The request that creates or edits one task, drop, draw or arena."""

    @abstractmethod
    def get_window(self) -> Window:
        """Return when the content is available to players."""

    @abstractmethod
    def shift_window(self, offset: timedelta) -> Self:
        """Return a copy that opens and closes `offset` later. `offset` is in whole days."""


class RepeatOption(RequestModel):
    repeat: Frequency | None = None
    """Starts a series whose first occurrence is this content."""


class ScheduleView(StrEnum):
    CURRENT = "current"
    REPEATING = "repeating"
    PAST = "past"


class ScheduleQuery(PageQuery):
    view: ScheduleView = ScheduleView.CURRENT
    """`repeating` lists the next occurrence of each running series."""


class ScheduleStatus(StrEnum):
    SCHEDULED = "scheduled"
    LIVE = "live"
    ENDED = "ended"
    CANCELLED = "cancelled"


class SeriesSummary(ApiModel):
    id: UUID
    frequency: Frequency


class ScheduledRecord(ApiModel):
    """What an operator sees of any task, drop, draw or arena."""

    id: UUID
    opens_at: datetime
    closes_at: datetime
    status: ScheduleStatus
    series: SeriesSummary | None
    """Null unless the content belongs to a running series."""
