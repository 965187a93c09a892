from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from playlode.core.pagination import Page
from playlode.core.schemas import ApiModel, RequestModel
from playlode.redemptions.models import RedemptionState, RewardType
from playlode.redemptions.rules import MIN_XP_COST

MAX_XP_COST = 9_999_999

DestinationInput = Annotated[str, Field(max_length=320)]


class RewardTerms(ApiModel):
    type: RewardType
    name: str
    value_cents: int
    """In the minor unit of `currency`."""
    currency: str
    xp_cost: int


class Reward(RewardTerms):
    """A catalogue item."""

    id: UUID
    active: bool


class RewardPage(Page[Reward]):
    pass


class RewardInput(RequestModel):
    type: RewardType
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40)]
    value_cents: int = Field(ge=1, le=999_999_999)
    currency: str = Field(pattern=r"^[A-Z]{3}$")
    """An ISO 4217 code."""
    xp_cost: int = Field(ge=MIN_XP_COST, le=MAX_XP_COST)
    active: bool = True


class RedemptionSummary(RewardTerms):
    id: UUID
    user_id: UUID
    item_id: UUID
    destination: str | None
    state: RedemptionState
    reason: str | None
    created_at: datetime
    approved_at: datetime | None
    closed_at: datetime | None
    updated_at: datetime


class RedemptionDetail(RedemptionSummary):
    fulfilment_reference: str | None


class RedemptionPage(Page[RedemptionSummary]):
    pass


class RedemptionRequest(RequestModel):
    item_id: UUID
    destination: DestinationInput
    expected_xp_cost: int = Field(ge=0, le=MAX_XP_COST)


class DestinationCheckRequest(RequestModel):
    type: RewardType
    destination: DestinationInput


class DestinationCheck(ApiModel):
    destination: str
    """As it would be stored."""


class Catalogue(ApiModel):
    items: list[Reward]
    minimum_xp_cost: int
    pending_redemption: RedemptionSummary | None
    """While the user has one, they cannot redeem another item."""


class GoalRequest(RequestModel):
    item_id: UUID


class Goal(Reward):
    xp_per_day: int | None
    """The pace of the last 7 days; null until there is a history."""


class XpChartDay(ApiModel):
    date: date
    xp_gained: int


class XpChart(ApiModel):
    days: list[XpChartDay]
    """The last 7 UTC days, ending today."""
