from datetime import datetime, timedelta
from typing import Self
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from playlode.accounts.models import AvatarKey
from playlode.core.dependencies import get_current_time
from playlode.core.fields import UtcDatetime
from playlode.core.pagination import Page
from playlode.core.schemas import ApiModel, RequestModel
from playlode.draws.models import DrawState
from playlode.ledger.schemas import Balances
from playlode.recurrence.schemas import (
    ContentTitle,
    RepeatOption,
    ScheduledRecord,
    ScheduledTerms,
    Window,
)

MAX_ENTRY_COUNT = 10_000


class DrawRequest(ScheduledTerms):
    prize_title: ContentTitle
    prize_tickets: int | None = Field(default=None, ge=0, le=100_000)
    prize_xp: int | None = Field(default=None, ge=0, le=10_000_000, validate_default=True)
    ticket_cost: int = Field(ge=1, le=10_000)
    max_entries_per_user: int = Field(ge=1, le=MAX_ENTRY_COUNT)
    opens_at: UtcDatetime | None = None
    """Defaults to the current time or, in an edit of one draw, to its stored value."""
    closes_at: UtcDatetime

    @field_validator("prize_xp", "prize_tickets")
    @classmethod
    def normalize_empty_prize(cls, amount: int | None) -> int | None:
        return amount or None

    @field_validator("prize_xp")
    @classmethod
    def require_prize(cls, prize_xp: int | None, info: ValidationInfo) -> int | None:
        is_ticket_prize_valid = "prize_tickets" in info.data
        if is_ticket_prize_valid and not prize_xp and not info.data["prize_tickets"]:
            raise ValueError("prize_xp or prize_tickets must be above 0")
        return prize_xp

    def get_window(self) -> Window:
        return Window(self.opens_at or get_current_time(), self.closes_at)

    def shift_window(self, offset: timedelta) -> Self:
        opens_at = self.get_window().opens_at + offset
        return self.model_copy(update={"opens_at": opens_at, "closes_at": self.closes_at + offset})


class NewDrawRequest(DrawRequest, RepeatOption):
    pass


class DrawTerms(ApiModel):
    prize_title: str
    prize_xp: int | None
    prize_tickets: int | None
    ticket_cost: int
    max_entries_per_user: int


class ScheduledDraw(DrawTerms, ScheduledRecord):
    total_entry_count: int


class ScheduledDrawPage(Page[ScheduledDraw]):
    pass


class DrawEntryRequest(RequestModel):
    entry_count: int = Field(ge=1, le=MAX_ENTRY_COUNT)


class DrawWinner(ApiModel):
    display_name: str
    avatar_key: AvatarKey


class NumberRange(ApiModel):
    first_number: int
    last_number: int


class PublicDraw(DrawTerms):
    """What every player sees of a draw, and the payload of `drawChanged`."""

    id: UUID
    opens_at: datetime
    closes_at: datetime
    ended_at: datetime | None
    state: DrawState
    total_entry_count: int
    seed_hash: str
    """The SHA-256 of the seed, in hex."""
    seed: str | None
    """In hex. Null until `state` is `drawn`."""
    attempt_count: int
    """How many numbers were drawn: the last won, and the others' owners were not eligible."""
    winning_number: int | None
    winner_id: UUID | None
    winner: DrawWinner | None


class PlayerDraw(PublicDraw):
    own_entry_count: int
    own_numbers: list[NumberRange]


class PlayerDrawList(ApiModel):
    items: list[PlayerDraw]


class PlayerDrawPage(Page[PlayerDraw]):
    pass


class DrawEntryReceipt(PlayerDraw):
    new_numbers: NumberRange
    balances: Balances


class EnteredDraw(ApiModel):
    id: UUID
    prize_title: str
    closes_at: datetime
