from collections.abc import Mapping
from datetime import date
from functools import lru_cache
from uuid import UUID

from pydantic import TypeAdapter

from playlode.core.clock import get_week_start
from playlode.core.dependencies import get_current_time
from playlode.core.statements import execute_statement, precompile_select
from playlode.leaderboards.queries import (
    LEADERBOARD_SELECT,
)
from playlode.leaderboards.rules import RANK_REWARDS, TOP_PLAYER_COUNT
from playlode.leaderboards.schemas import PlayerLeaderboard, RankedPlayer

_LEADERBOARD_STATEMENT = precompile_select(LEADERBOARD_SELECT)
_RANKED_PLAYERS_ADAPTER = TypeAdapter(list[RankedPlayer])


def get_player_leaderboard(user_id: UUID, week_start: date | None) -> PlayerLeaderboard:
    week_start = week_start or get_week_start(get_current_time().date())
    row = execute_statement(_LEADERBOARD_STATEMENT, {"user_id": user_id, "week": week_start}).one()
    top_players_by_id = _parse_top_players(row.top_players_json)
    top_players = list(top_players_by_id.values())
    own_entry = top_players_by_id.get(user_id)
    player_count = len(top_players)

    if player_count == TOP_PLAYER_COUNT:
        player_count = max(player_count, row.histogram_player_count)
        entry = row.histogram_entry
        # A higher score that is not listed belongs to a player who was ineligible at the close.
        if own_entry is None and entry and entry["xp_earned"] <= top_players[-1].xp_earned:
            own_entry = RankedPlayer.model_validate(entry)
            player_count = max(player_count, own_entry.rank)

    return PlayerLeaderboard(
        week_start=week_start,
        items=top_players,
        own_entry=own_entry,
        player_count=player_count,
        rank_rewards=RANK_REWARDS,
    )


@lru_cache(maxsize=8)
def _parse_top_players(top_players_json: str) -> Mapping[UUID, RankedPlayer]:
    """Keyed by the text that each request reads from PostgreSQL, so a result is never stale."""
    players = _RANKED_PLAYERS_ADAPTER.validate_json(top_players_json)
    return {player.user_id: player for player in players}
