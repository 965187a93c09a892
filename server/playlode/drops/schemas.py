from datetime import datetime, timedelta
from typing import Self
from uuid import UUID

from pydantic import Field

from playlode.core.fields import UtcDatetime
from playlode.core.pagination import Page
from playlode.core.schemas import ApiModel
from playlode.earnings.schemas import XpGrant
from playlode.ledger.models import Currency
from playlode.recurrence.schemas import (
    ContentTitle,
    RepeatOption,
    ScheduledRecord,
    ScheduledTerms,
    Window,
)


class DropRequest(ScheduledTerms):
    title: ContentTitle
    currency: Currency
    amount: int = Field(ge=1, le=100_000)
    quantity: int = Field(ge=1, le=10_000_000)
    opens_at: UtcDatetime
    closes_at: UtcDatetime

    def get_window(self) -> Window:
        return Window(self.opens_at, self.closes_at)

    def shift_window(self, offset: timedelta) -> Self:
        return self.model_copy(
            update={"opens_at": self.opens_at + offset, "closes_at": self.closes_at + offset}
        )


class NewDropRequest(DropRequest, RepeatOption):
    pass


class PublicDrop(ApiModel):
    """What every player sees of a drop, and the payload of `dropChanged`."""

    id: UUID
    title: str
    currency: Currency
    amount: int
    quantity: int
    remaining: int
    opens_at: datetime
    closes_at: datetime


class ScheduledDrop(PublicDrop, ScheduledRecord):
    pass


class ScheduledDropPage(Page[ScheduledDrop]):
    pass


class PlayerDrop(PublicDrop):
    is_grabbed: bool


class PlayerDropList(ApiModel):
    items: list[PlayerDrop]


class DropGrant(XpGrant):
    tickets_granted: int
    drop: PlayerDrop
