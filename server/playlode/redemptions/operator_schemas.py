from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import StringConstraints

from playlode.accounts.models import AvatarKey, UserStatus
from playlode.core.fields import Reason
from playlode.core.pagination import Page, PageQuery
from playlode.core.schemas import ApiModel, RequestModel
from playlode.ledger.models import LedgerSource
from playlode.redemptions.schemas import RedemptionSummary

SearchText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=3, max_length=320)]
Reference = Annotated[str, StringConstraints(strip_whitespace=True, min_length=3, max_length=200)]


class RiskFlagKind(StrEnum):
    SHARED_DESTINATION = "sharedDestination"
    SHARED_DEVICE = "sharedDevice"
    NEW_ACCOUNT = "newAccount"
    UNEARNED_XP = "unearnedXp"


class RiskFlag(ApiModel):
    kind: RiskFlagKind
    value: int
    """A count of accounts, an age in days for `newAccount`, or a percentage for `unearnedXp`."""


class RedemptionPlayer(ApiModel):
    display_name: str | None
    """Null after erasure."""
    avatar_key: AvatarKey
    status: UserStatus
    xp_balance: int
    created_at: datetime


class RedemptionQueueItem(RedemptionSummary):
    player: RedemptionPlayer
    operator_id: UUID | None
    operator_name: str | None
    earlier_paid_count: int
    risk_flags: list[RiskFlag]


class RedemptionQueuePage(Page[RedemptionQueueItem]):
    pass


class RedemptionQueueQuery(PageQuery):
    stage: Literal["pending", "approved", "closed"] = "pending"
    search: SearchText | None = None
    """The start of a display name or of a destination."""


class MoneyTotal(ApiModel):
    currency: str
    value_cents: int


class RedemptionTotals(ApiModel):
    """Of the open requests: those that are pending or approved."""

    open_count: int
    oldest_created_at: datetime | None
    amounts_due: list[MoneyTotal]


class SourceXp(ApiModel):
    source: LedgerSource
    xp: int


class RedemptionReview(RedemptionQueueItem):
    fulfilment_reference: str | None
    xp_by_source: list[SourceXp]


class RedemptionRejection(RequestModel):
    reason: Reason


class RedemptionTakeover(RequestModel):
    expected_operator_id: UUID


class RedemptionFulfilment(RequestModel):
    fulfilment_reference: Reference
    """The gift code, or the reference of the payment or top-up."""
