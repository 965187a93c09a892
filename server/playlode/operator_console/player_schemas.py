from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, field_validator

from playlode.accounts.models import AvatarKey, Role, UserStatus
from playlode.core.fields import Nickname, Reason
from playlode.core.pagination import Page
from playlode.core.schemas import ApiModel, ParameterModel, RequestModel
from playlode.ledger.models import Currency
from playlode.referrals.schemas import ReferralSummary

MAX_ADJUSTMENT_AMOUNT = 1_000_000


class PlayerSearchQuery(ParameterModel):
    search: Annotated[str, StringConstraints(strip_whitespace=True, max_length=320)] = ""
    """The start of a display name, or a whole e-mail address or referral code."""


class PlayerSummary(ApiModel):
    id: UUID
    display_name: str
    email: str | None
    """Null after erasure."""
    avatar_key: AvatarKey
    role: Role
    status: UserStatus
    xp_balance: int


class PlayerSearchResult(ApiModel):
    items: list[PlayerSummary]
    is_truncated: bool


class PlayerDetail(PlayerSummary):
    ticket_balance: int
    referral_code: str | None
    suspension_reason: str | None
    created_at: datetime
    erases_at: datetime | None
    referrer: PlayerSummary | None
    referrals: ReferralSummary
    max_adjustment_amount: int


class PlayerDevice(ApiModel):
    id: str
    created_at: datetime
    is_signed_in: bool
    other_players: list[PlayerSummary]


class PlayerDevicePage(Page[PlayerDevice]):
    pass


class PlayerTeam(ApiModel):
    id: UUID
    name: str
    member_count: int
    arena_name: str
    week_start: date


class PlayerTeamPage(Page[PlayerTeam]):
    pass


class StatusChangeItem(ApiModel):
    id: int
    status: UserStatus
    reason: str
    operator_name: str
    created_at: datetime


class StatusChangePage(Page[StatusChangeItem]):
    pass


class StatusChangeRequest(RequestModel):
    reason: Reason


class PlayerRenameRequest(RequestModel):
    display_name: Nickname


class TeamRenameRequest(RequestModel):
    name: Nickname


class DeviceUnlinkRequest(RequestModel):
    device_id: str = Field(max_length=128)


class AdjustmentRequest(RequestModel):
    currency: Currency
    amount: int = Field(ge=-MAX_ADJUSTMENT_AMOUNT, le=MAX_ADJUSTMENT_AMOUNT, strict=True)
    """Positive to add, negative to deduct."""
    reason: Reason

    @field_validator("amount")
    @classmethod
    def reject_zero(cls, amount: int) -> int:
        if amount == 0:
            raise ValueError("amount must not be 0")
        return amount
