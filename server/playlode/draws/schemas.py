from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from playlode.accounts.models import AvatarKey
from playlode.core.fields import UtcDatetime
from playlode.core.pagination import Page
from playlode.core.schemas import ApiModel, RequestModel
from playlode.draws.models import DrawState
from playlode.ledger.schemas import Balances

MAX_ENTRY_COUNT = 10_000


class DrawRequest(RequestModel):
    prize_title: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)
    ]
    prize_xp: int | None = Field(default=None, ge=0, le=10_000_000)
    prize_tickets: int | None = Field(default=None, ge=0, le=100_000)
    ticket_cost: int = Field(ge=1, le=10_000)
    max_entries_per_user: int = Field(ge=1, le=MAX_ENTRY_COUNT)
    opens_at: UtcDatetime | None = None
    """Defaults to the current time."""
    closes_at: UtcDatetime


class DrawEntryRequest(RequestModel):
    entry_count: int = Field(ge=1, le=MAX_ENTRY_COUNT)


class DrawWinner(ApiModel):
    display_name: str
    avatar_key: AvatarKey


class NumberRange(ApiModel):
    first_number: int
    last_number: int


class PublicDraw(ApiModel):
    """What every player sees of a draw, and the payload of `drawChanged`."""

    id: UUID
    prize_title: str
    prize_xp: int | None
    prize_tickets: int | None
    ticket_cost: int
    max_entries_per_user: int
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
