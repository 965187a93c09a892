from datetime import date, datetime

from pydantic import Field

from playlode.accounts.models import AvatarKey, Role
from playlode.auth.schemas import Session
from playlode.core.fields import EmailAddress, Nickname
from playlode.core.schemas import ApiModel, ParameterModel, RequestModel


class ClockAdvance(RequestModel):
    advance_seconds: int = Field(ge=0, le=366 * 24 * 3600)


class ClockReading(ApiModel):
    server_time: datetime


class MailQuery(ParameterModel):
    to: str | None = None


class StoredMail(ApiModel):
    id: int
    to: str
    subject: str
    body: str


class StoredMailList(ApiModel):
    items: list[StoredMail]


class DevUserRequest(RequestModel):
    role: Role = Role.PLAYER
    display_name: Nickname | None = None
    xp_balance: int = Field(default=0, ge=0, le=100_000_000)
    ticket_balance: int = Field(default=0, ge=0, le=1_000_000)
    streak_day: int = Field(default=0, ge=0, le=10_000)
    last_streak_date: date | None = None


class DevAccountRequest(DevUserRequest):
    email: EmailAddress | None = None
    avatar_key: AvatarKey = AvatarKey.AVATAR_01


class DevUser(Session):
    email: str
    password: str
    device_id: str


class DemoLogin(ApiModel):
    label: str
    email: str
    password: str
    device_id: str


class DemoLoginList(ApiModel):
    items: list[DemoLogin]
