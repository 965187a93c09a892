from playlode.accounts.guards import UserRouter, get_current_user_id
from playlode.leaderboards import service
from playlode.leaderboards.schemas import PlayerLeaderboard, PlayerLeaderboardQuery

router = UserRouter("leaderboards")


@router.get("/leaderboard/players")
def get_player_leaderboard(query: PlayerLeaderboardQuery) -> PlayerLeaderboard:
    return service.get_player_leaderboard(get_current_user_id(), query.week_start)
