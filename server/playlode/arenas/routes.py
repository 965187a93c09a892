from http import HTTPStatus

from playlode.accounts.guards import UserRouter, get_current_user_id
from playlode.arenas import team_queries, teams, weeks
from playlode.arenas.schemas import (
    CurrentArenaList,
    LeaderboardWeekList,
    TeamLeaderboard,
    TeamLeaderboardQuery,
    TeamListItem,
    TeamListQuery,
    TeamPage,
    TeamRequest,
    WeeklyRewardClaim,
)
from playlode.core.idempotency import IdempotencyHeader, run_idempotently
from playlode.core.schemas import IdPath
from playlode.earnings.schemas import XpGrant

router = UserRouter("arenas")


@router.get("/arenas")
def list_arenas() -> CurrentArenaList:
    return team_queries.list_current_arenas(get_current_user_id())


@router.get("/teams")
def list_teams(query: TeamListQuery) -> TeamPage:
    return team_queries.list_teams(query)


@router.post("/teams", HTTPStatus.CREATED)
def create_team(header: IdempotencyHeader, body: TeamRequest) -> TeamListItem:
    user_id = get_current_user_id()
    team_id = run_idempotently(user_id, header, body, lambda: teams.create_team(user_id, body))
    return team_queries.get_team(team_id)


@router.post("/teams/<id>/join")
def join_team(path: IdPath) -> TeamListItem:
    teams.join_team(get_current_user_id(), path.id)
    return team_queries.get_team(path.id)


@router.get("/leaderboard/teams")
def get_team_leaderboard(query: TeamLeaderboardQuery) -> TeamLeaderboard:
    return team_queries.get_team_leaderboard(get_current_user_id(), query)


@router.get("/leaderboard/weeks")
def list_leaderboard_weeks() -> LeaderboardWeekList:
    return weeks.list_recent_weeks(get_current_user_id())


@router.post("/leaderboard/claim")
def claim_weekly_reward(body: WeeklyRewardClaim) -> XpGrant:
    return weeks.claim_weekly_reward(get_current_user_id(), body.week_start)
