import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl, StringConstraints

from playlode.core.pagination import Page
from playlode.core.schemas import ApiModel, RequestModel
from playlode.games.rules import DEFAULT_DAILY_XP_CAP, SUBMISSION_WINDOW

MAX_SCORE = 2**53 - 1
"""JavaScript's largest safe integer."""

# The second character is no slash or backslash, which a browser would read as another host.
_SERVER_PATH_PATTERN = re.compile(r"/\w[\w./?&=%~+-]*", re.ASCII)


def _validate_content_url(address: str) -> str:
    if _SERVER_PATH_PATTERN.fullmatch(address):
        return address
    url = HttpUrl(address)
    if url.scheme != "https":
        raise ValueError(f"scheme={url.scheme}, expected https or a path on this server")
    if url.username or url.password:
        raise ValueError("URL must not contain credentials")
    return str(url)


ContentUrl = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=2000),
    AfterValidator(_validate_content_url),
]


class GameInput(RequestModel):
    title: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]
    url: ContentUrl
    cover_url: ContentUrl | None = None
    xp_per_minute: int = Field(ge=1, le=1_000)
    daily_xp_cap: int = Field(default=DEFAULT_DAILY_XP_CAP, ge=1, le=100_000)
    active: bool = True


class GameRecord(ApiModel):
    id: UUID
    title: str
    url: str
    """An https URL, or a path on the API's origin. So is `coverUrl`."""
    cover_url: str | None
    xp_per_minute: int
    daily_xp_cap: int
    active: bool


class GameRecordPage(Page[GameRecord]):
    pass


class GameListing(GameRecord):
    """A game with the player's own figures."""

    xp_earned_today: int
    best_score: int
    last_played_at: datetime | None


class GameList(ApiModel):
    items: list[GameListing]
    caps_reset_at: datetime


class GameSessionTerms(ApiModel):
    """What a session that has just started will pay."""

    game_session_id: UUID
    game_title: str
    game_url: str
    xp_per_minute: int
    daily_xp_cap: int
    xp_earned_today: int
    min_paid_seconds: int
    max_counted_seconds: int


class GameSessionSubmission(RequestModel):
    game_session_id: UUID
    played_seconds: int = Field(ge=0, le=int(SUBMISSION_WINDOW.total_seconds()))
    score: int = Field(ge=0, le=MAX_SCORE)


class GameTaskProgress(ApiModel):
    id: UUID
    title: str
    progress: int
    target: int


class GameReceipt(ApiModel):
    game_session_id: UUID
    game_id: UUID
    game_title: str
    started_at: datetime
    played_seconds: int
    counted_seconds: int
    min_paid_seconds: int
    max_counted_seconds: int
    xp_per_minute: int
    daily_xp_cap: int
    xp_before_cap: int
    xp_granted: int
    score: int
    is_personal_best: bool
    tasks: list[GameTaskProgress]
    """The `playMinutes` tasks of the session's day, with their current progress."""
