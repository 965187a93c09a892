from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from playlode.accounts.models import AvatarKey
from playlode.core.clock import get_week_start
from playlode.core.fields import BoundedDate
from playlode.core.schemas import ApiModel, ParameterModel


def _validate_monday(day: date) -> date:
    if day != get_week_start(day):
        raise ValueError(f"date={day} is not a Monday")
    return day


WeekStart = Annotated[BoundedDate, AfterValidator(_validate_monday)]


class PlayerLeaderboardQuery(ParameterModel):
    week_start: WeekStart | None = None
    """Defaults to the current week."""


class PlayerScore(ApiModel):
    user_id: UUID
    display_name: str
    avatar_key: AvatarKey
    xp_earned: int


class RankedPlayer(PlayerScore):
    rank: int


class PlayerLeaderboard(ApiModel):
    week_start: date
    items: list[RankedPlayer]
    """The top 100."""
    own_entry: RankedPlayer | None
    player_count: int
    rank_rewards: list[int]
    """The XP that each paid rank wins, from rank 1."""
