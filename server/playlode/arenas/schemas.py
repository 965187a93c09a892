from datetime import date, datetime, timedelta
from enum import StrEnum
from typing import Literal, Self
from uuid import UUID

from pydantic import Field

from playlode.accounts.models import AvatarKey
from playlode.arenas.rules import MAX_TEAM_SIZE, WEEK_DURATION
from playlode.core.clock import get_day_start
from playlode.core.fields import Nickname
from playlode.core.pagination import Page, PageQuery
from playlode.core.schemas import ApiModel, RequestModel
from playlode.leaderboards.schemas import PlayerScore, WeekStart
from playlode.recurrence.schemas import (
    ContentTitle,
    RepeatOption,
    ScheduledRecord,
    ScheduledTerms,
    Window,
)


class WeekState(StrEnum):
    """A week and its arenas are `closed` from the week's end until its rewards exist."""

    OPEN = "open"
    CLOSED = "closed"
    REWARDED = "rewarded"


class WeeklyRewardState(StrEnum):
    CLAIMABLE = "claimable"
    CLAIMED = "claimed"
    EXPIRED = "expired"


class ArenaRequest(ScheduledTerms):
    name: ContentTitle
    week_start: WeekStart
    team_size: int = Field(ge=1, le=MAX_TEAM_SIZE)

    def get_window(self) -> Window:
        opens_at = get_day_start(self.week_start)
        return Window(opens_at, opens_at + WEEK_DURATION)

    def shift_window(self, offset: timedelta) -> Self:
        return self.model_copy(update={"week_start": self.week_start + offset})


class NewArenaRequest(ArenaRequest, RepeatOption):
    pass


class ScheduledArena(ScheduledRecord):
    name: str
    week_start: date
    team_size: int
    team_count: int


class ScheduledArenaPage(Page[ScheduledArena]):
    pass


class ArenaRecord(ApiModel):
    id: UUID
    name: str
    week_start: date
    ends_at: datetime
    team_size: int
    team_count: int
    reward_xp: int
    """What each member of the top team wins."""
    state: WeekState


class TeamRequest(RequestModel):
    arena_id: UUID
    name: Nickname


class TeamListQuery(PageQuery):
    arena_id: UUID
    availability: Literal["open", "full"] = "open"


class TeamLeaderboardQuery(PageQuery):
    arena_id: UUID


class TeamSummary(ApiModel):
    id: UUID
    name: str
    member_count: int
    score: int


class TeamListItem(TeamSummary):
    avatar_keys: list[AvatarKey]
    """Of the first five members."""


class TeamPage(Page[TeamListItem]):
    pass


class RankedTeam(TeamSummary):
    rank: int


class TeamLeaderboard(Page[RankedTeam]):
    own_entry: RankedTeam | None


class OwnTeam(RankedTeam):
    """Its score is live, and its rank compares that score with the other teams' standings."""

    members: list[PlayerScore]
    team_ahead: RankedTeam | None


class CurrentArena(ArenaRecord):
    own_team: OwnTeam | None


class CurrentArenaList(ApiModel):
    items: list[CurrentArena]


class WeeklyRewardSummary(ApiModel):
    week_start: date
    player_rank: int | None
    player_xp: int
    team_xp: int
    total_xp: int
    expires_at: datetime
    state: WeeklyRewardState


class WeeklyRewardClaim(RequestModel):
    week_start: WeekStart


class LeaderboardWeek(ApiModel):
    week_start: date
    ends_at: datetime
    state: WeekState
    arenas: list[ArenaRecord]
    reward: WeeklyRewardSummary | None


class LeaderboardWeekList(ApiModel):
    items: list[LeaderboardWeek]
    """The latest weeks, from the current one."""
