"""Creating, joining and renaming teams."""

from datetime import datetime
from uuid import UUID

from playlode.accounts.users import lock_user, require_eligible_player
from playlode.arenas.models import Arena, Team, TeamMember, TeamStanding
from playlode.arenas.schemas import TeamRequest
from playlode.core.clock import get_week_start
from playlode.core.database import acquire_advisory_lock, db, get_row, lock_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError
from playlode.core.fields import get_nickname_key
from playlode.core.transactions import flush_unique


def create_team(user_id: UUID, request: TeamRequest) -> UUID:
    """Create a team whose first member is `user_id`, and return its id."""
    require_eligible_player(lock_user(user_id))
    arena = get_row(Arena, request.arena_id)
    now = get_current_time()
    _require_can_enter(user_id, arena, now)

    team = Team(arena_id=arena.id, seniority=0)
    db.session.add(team)
    rename_team(team, request.name, named_by_id=user_id)
    _add_member(team, user_id, now)
    _rank_new_team(team)
    return team.id


def join_team(user_id: UUID, team_id: UUID) -> None:
    require_eligible_player(lock_user(user_id))
    team = lock_row(Team, team_id)
    lock_team_size(team.arena_id, is_shared=True)
    now = get_current_time()
    arena = get_row(Arena, team.arena_id)
    _require_can_enter(user_id, arena, now)
    if team.member_count >= arena.team_size:
        raise ConflictError(
            ErrorCode.TEAM_FULL, f"team_id={team.id} has reached team_size={arena.team_size}"
        )
    _add_member(team, user_id, now)


def rename_team(team: Team, name: str, *, named_by_id: UUID | None) -> None:
    team.name = name
    team.name_key = get_nickname_key(name)
    team.named_by_id = named_by_id
    flush_unique(
        "uq_teams_arena_id_name_key",
        ConflictError(
            ErrorCode.TEAM_NAME_TAKEN,
            f"name={name} is in use in arena_id={team.arena_id}",
            field_name="name",
        ),
    )


def lock_team_size(arena_id: UUID, *, is_shared: bool) -> None:
    """Joins share this lock, so they wait for an edit of `team_size` and not for each other."""
    acquire_advisory_lock(f"teamSize:{arena_id}", is_shared=is_shared)


def _require_open(arena: Arena, now: datetime) -> None:
    if arena.is_cancelled:
        raise ConflictError(ErrorCode.ARENA_CLOSED, f"arena_id={arena.id} is cancelled")
    if arena.week_start != get_week_start(now.date()):
        raise ConflictError(
            ErrorCode.ARENA_CLOSED, f"now={now} is outside the week of {arena.week_start}"
        )


def _require_can_enter(user_id: UUID, arena: Arena, now: datetime) -> None:
    _require_open(arena, now)
    if db.session.get(TeamMember, (user_id, arena.id)) is not None:
        raise ConflictError(
            ErrorCode.ALREADY_IN_TEAM, f"user_id={user_id} has a team in arena_id={arena.id}"
        )


def _add_member(team: Team, user_id: UUID, now: datetime) -> None:
    team.member_count += 1
    db.session.add(
        TeamMember(user_id=user_id, arena_id=team.arena_id, team_id=team.id, joined_at=now)
    )


def _rank_new_team(team: Team) -> None:
    """The last step of creating a team, because every new team queues for the arena's lock."""
    arena = lock_row(Arena, team.arena_id)
    _require_open(arena, get_current_time())
    arena.team_count += 1
    team.seniority = -arena.team_count
    # The newest team with no score is last, so the other standings stay valid until the refresh.
    db.session.add(
        TeamStanding(
            team_id=team.id,
            arena_id=arena.id,
            score=0,
            seniority=team.seniority,
            rank=arena.team_count,
        )
    )
