from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from playlode.accounts.models import AvatarKey
from playlode.core.pagination import Page
from playlode.core.schemas import ApiModel
from playlode.redemptions.operator_schemas import MoneyTotal, RedemptionTotals
from playlode.support.schemas import TicketQueueSummary


class DashboardDay(ApiModel):
    date: date
    issued_xp: int
    redeemed_xp: int
    active_player_count: int


class Dashboard(ApiModel):
    redemption_queue: RedemptionTotals
    ticket_queue: TicketQueueSummary
    refreshed_at: datetime | None
    """When the fields below were computed; null until the job has run. The queues are live."""
    days: list[DashboardDay]
    """Consecutive UTC days, the last of which is today."""
    outstanding_xp: int
    outstanding_costs: list[MoneyTotal]
    """For each currency, the cost if all outstanding XP bought its best-value active item."""


class AuditTargetKind(StrEnum):
    PLAYER = "player"
    TEAM = "team"
    REDEMPTION = "redemption"
    TICKET = "ticket"
    GAME = "game"
    TASK = "task"
    DROP = "drop"
    DRAW = "draw"
    ARENA = "arena"
    REWARD = "reward"


class AuditTarget(ApiModel):
    kind: AuditTargetKind
    id: UUID
    """Of the record or, for repeating content, of its series."""
    name: str
    """The current name. For a redemption or a ticket, that of its player."""


class AuditItem(ApiModel):
    id: int
    operator_name: str
    operator_avatar_key: AvatarKey
    description: str
    """The words between the operator's name and the target's, such as `renamed the team`."""
    target: AuditTarget | None
    """Null if the target no longer exists."""
    created_at: datetime


class AuditPage(Page[AuditItem]):
    """Newest first."""
