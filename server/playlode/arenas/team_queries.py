"""Team lists and standings. Each reads one index range, however many teams an arena has."""

from uuid import UUID

from sqlalchemy import bindparam, func, select, true, tuple_
from sqlalchemy.orm import aliased

from playlode.accounts.models import User
from playlode.arenas.models import Arena, Team, TeamMember, TeamStanding
from playlode.arenas.queries import ARENAS_SELECT, execute_for_current_week
from playlode.arenas.schemas import (
    CurrentArenaList,
    TeamLeaderboard,
    TeamLeaderboardQuery,
    TeamListItem,
    TeamListQuery,
    TeamPage,
)
from playlode.core.database import db, get_row
from playlode.core.pagination import fetch_page
from playlode.core.statements import (
    USER_ID,
    execute_statement,
    inline_integer,
    select_json_array,
    select_json_object,
)
from playlode.leaderboards.queries import ELIGIBLE_SCORES, PLAYER_COLUMNS, WEEK_START

LISTED_AVATAR_COUNT = 5

MEMBER_XP = func.coalesce(ELIGIBLE_SCORES.c.xp_earned, 0)

MEMBER_SCORES_SELECT = select().outerjoin_from(
    TeamMember, ELIGIBLE_SCORES, ELIGIBLE_SCORES.c.user_id == TeamMember.user_id
)
"""Members joined to their weekly scores. The caller adds the columns."""

_TEAM_MEMBERS_SELECT = MEMBER_SCORES_SELECT.where(TeamMember.team_id == Team.id).correlate(Team)

_LIVE_SCORE_SELECT = _TEAM_MEMBERS_SELECT.add_columns(func.sum(MEMBER_XP).label("score"))

_MEMBER_LIST_SELECT = (
    _TEAM_MEMBERS_SELECT.add_columns(*PLAYER_COLUMNS, MEMBER_XP.label("xp_earned"))
    .join(User, User.id == TeamMember.user_id)
    .order_by(MEMBER_XP.desc(), TeamMember.joined_at)
)

_AVATAR_KEYS_SELECT = (
    select(User.avatar_key)
    .join_from(TeamMember, User)
    .where(TeamMember.team_id == Team.id)
    .order_by(TeamMember.joined_at)
    .limit(inline_integer(LISTED_AVATAR_COUNT))
)

_LIST_ITEM_SELECT = select(
    Team.id,
    Team.name,
    Team.member_count,
    _LIVE_SCORE_SELECT.label("score"),
    func.array(_AVATAR_KEYS_SELECT.scalar_subquery()).label("avatar_keys"),
)

_TEAM_SELECT = _LIST_ITEM_SELECT.where(Team.id == bindparam("team_id"))
_TEAM_WEEK_SELECT = select(Arena.week_start).join(Team).where(Team.id == bindparam("team_id"))

_RankedTeam = aliased(Team, name="ranked_team")

_STANDINGS_SELECT = select(
    _RankedTeam.id,
    _RankedTeam.name,
    _RankedTeam.member_count,
    TeamStanding.score,
    TeamStanding.rank,
).join_from(TeamStanding, _RankedTeam)

_OWN_STANDINGS_SELECT = _STANDINGS_SELECT.join(
    TeamMember, TeamMember.team_id == TeamStanding.team_id
).where(TeamMember.user_id == USER_ID)

_LIVE_SCORE = _LIVE_SCORE_SELECT.lateral("live_score")

_TEAM_AHEAD = (
    _STANDINGS_SELECT.where(
        TeamStanding.arena_id == Team.arena_id,
        TeamStanding.team_id != Team.id,
        tuple_(TeamStanding.score, TeamStanding.seniority)
        > tuple_(_LIVE_SCORE.c.score, Team.seniority),
    )
    .order_by(TeamStanding.score, TeamStanding.seniority)
    .limit(inline_integer(1))
    .correlate(Team, _LIVE_SCORE)
    .lateral("team_ahead")
)

_OWN_TEAM_SELECT = (
    select(
        Team.id,
        Team.name,
        Team.member_count,
        _LIVE_SCORE.c.score,
        func.least(func.coalesce(_TEAM_AHEAD.c.rank, 0) + 1, Arena.team_count).label("rank"),
        func.to_json(_TEAM_AHEAD.table_valued()).label("team_ahead"),
        select_json_array(_MEMBER_LIST_SELECT).label("members"),
    )
    .join_from(TeamMember, Team)
    .join(_LIVE_SCORE, true())
    .outerjoin(_TEAM_AHEAD, true())
    .where(TeamMember.user_id == USER_ID, TeamMember.arena_id == Arena.id)
    .correlate(Arena)
)

_CURRENT_ARENAS_SELECT = ARENAS_SELECT.add_columns(
    select_json_object(_OWN_TEAM_SELECT).label("own_team")
).where(Arena.week_start == WEEK_START)


def list_current_arenas(user_id: UUID) -> CurrentArenaList:
    return CurrentArenaList(items=execute_for_current_week(_CURRENT_ARENAS_SELECT, user_id).all())


def get_team(team_id: UUID) -> TeamListItem:
    week_start = execute_statement(_TEAM_WEEK_SELECT, {"team_id": team_id}).scalar_one()
    row = execute_statement(_TEAM_SELECT, {"team_id": team_id, "week": week_start}).one()
    return TeamListItem.model_validate(row)


def list_teams(query: TeamListQuery) -> TeamPage:
    """Sort by descending `member_count`, so that existing teams are completed first."""
    arena = get_row(Arena, query.arena_id)
    is_open = Team.member_count < arena.team_size
    statement = _LIST_ITEM_SELECT.where(
        Team.arena_id == arena.id, is_open if query.availability == "open" else ~is_open
    ).params(week=arena.week_start)
    return TeamPage.model_validate(
        fetch_page(statement, [Team.member_count, Team.seniority], query)
    )


def get_team_leaderboard(user_id: UUID, query: TeamLeaderboardQuery) -> TeamLeaderboard:
    page = fetch_page(
        _STANDINGS_SELECT.where(TeamStanding.arena_id == query.arena_id),
        [TeamStanding.score, TeamStanding.seniority],
        query,
    )
    own_entry = db.session.execute(
        _OWN_STANDINGS_SELECT.where(TeamMember.arena_id == query.arena_id), {"user_id": user_id}
    ).first()
    return TeamLeaderboard(items=page.items, next_cursor=page.next_cursor, own_entry=own_entry)
