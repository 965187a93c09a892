from datetime import date, datetime
from uuid import UUID

from playlode.accounts.models import AvatarKey, Role, UserStatus
from playlode.core.fields import Nickname
from playlode.core.schemas import ApiModel, RequestModel


class Account(ApiModel):
    """The signed-in user's own record."""

    id: UUID
    email: str
    display_name: str
    avatar_key: AvatarKey
    role: Role
    status: UserStatus
    suspension_reason: str | None
    referral_code: str
    xp_balance: int
    ticket_balance: int
    streak_day: int
    last_streak_date: date | None
    created_at: datetime


class AccountUpdate(RequestModel):
    display_name: Nickname | None = None
    avatar_key: AvatarKey | None = None


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str
