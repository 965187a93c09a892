from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from playlode.core.fields import UtcDatetime
from playlode.core.schemas import ApiModel, RequestModel
from playlode.earnings.schemas import XpGrant
from playlode.ledger.models import Currency


class DropRequest(RequestModel):
    title: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]
    currency: Currency
    amount: int = Field(ge=1, le=100_000)
    quantity: int = Field(ge=1, le=10_000_000)
    opens_at: UtcDatetime
    closes_at: UtcDatetime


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


class PlayerDrop(PublicDrop):
    is_grabbed: bool


class PlayerDropList(ApiModel):
    items: list[PlayerDrop]


class DropGrant(XpGrant):
    tickets_granted: int
    drop: PlayerDrop
