from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from playlode.accounts.models import AvatarKey, Role, UserStatus
from playlode.core.pagination import Page, PageQuery
from playlode.core.schemas import ApiModel, RequestModel
from playlode.ledger.schemas import LedgerItem
from playlode.redemptions.schemas import RedemptionSummary
from playlode.support.models import TicketCategory, TicketState
from playlode.support.rules import ReportReason


class TicketRequest(RequestModel):
    category: TicketCategory
    subject: Annotated[str, StringConstraints(strip_whitespace=True, min_length=5, max_length=80)]
    body: Annotated[str, StringConstraints(strip_whitespace=True, min_length=10, max_length=2000)]
    ledger_entry_id: UUID | None = None
    redemption_id: UUID | None = None

    @model_validator(mode="after")
    def validate_link_count(self) -> Self:
        if self.ledger_entry_id is not None and self.redemption_id is not None:
            raise ValueError("ledgerEntryId and redemptionId are mutually exclusive")
        return self


class NameReportRequest(RequestModel):
    reason: ReportReason
    user_id: UUID | None = None
    team_id: UUID | None = None

    @model_validator(mode="after")
    def validate_target_count(self) -> Self:
        if (self.user_id is None) == (self.team_id is None):
            raise ValueError("exactly one of userId and teamId is required")
        return self


class ReplyRequest(RequestModel):
    body: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000)]


class TicketQueueQuery(PageQuery):
    state: TicketState = TicketState.OPEN


class ThreadMessage(ApiModel):
    id: UUID
    ticket_id: UUID
    author_role: Role
    body: str
    created_at: datetime


class ThreadMessagePage(Page[ThreadMessage]):
    """Newest first."""


class TicketSummary(ApiModel):
    id: UUID
    user_id: UUID
    category: TicketCategory
    subject: str
    state: TicketState
    last_message: ThreadMessage
    created_at: datetime
    updated_at: datetime
    state_changed_at: datetime


class TicketPage(Page[TicketSummary]):
    pass


class ReportedName(ApiModel):
    id: UUID
    name: str
    """The current name, which can differ from the one that was reported."""


class TicketDetail(TicketSummary):
    ledger_entry: LedgerItem | None
    redemption: RedemptionSummary | None
    reported_user: ReportedName | None
    reported_team: ReportedName | None


class TicketOwner(ApiModel):
    id: UUID
    display_name: str
    avatar_key: AvatarKey
    status: UserStatus
    suspension_reason: str | None
    xp_balance: int
    created_at: datetime


class QueuedTicket(TicketSummary):
    player: TicketOwner


class TicketQueuePage(Page[QueuedTicket]):
    pass


class TicketQueueSummary(ApiModel):
    waiting_count: int
    is_count_capped: bool
    """True when counting stopped at `waitingCount`, so more tickets may be open."""
    oldest_waiting_since: datetime | None


class TicketReview(TicketDetail):
    player: TicketOwner
