from datetime import date, datetime
from uuid import UUID

from sqlalchemy import func, select

from playlode.accounts.users import lock_user, require_eligible_player
from playlode.arenas.models import Arena, Team, TeamMember, TeamStanding
from playlode.arenas.queries import ALL_ARENAS_SELECT
from playlode.arenas.schemas import ArenaRecord, ArenaRequest, TeamRequest
from playlode.core.clock import get_week_start
from playlode.core.database import acquire_advisory_lock, assign_columns, db, get_row, lock_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError, UnprocessableError
from playlode.core.fields import get_nickname_key
from playlode.core.transactions import flush_unique
from playlode.recurrence.rules import require_not_ended, require_unchanged
from playlode.recurrence.service import ContentType


def create_arena(request: ArenaRequest) -> Arena:
    now = get_current_time()
    _validate_week(request.week_start, now)
    arena = Arena(created_at=now, **dict(request))
    db.session.add(arena)
    db.session.flush()
    return arena


def update_arena(arena_id: UUID, request: ArenaRequest) -> None:
    # The row lock comes first, because a series edit already holds it.
    arena = lock_row(Arena, arena_id)
    _lock_team_size(arena_id, is_shared=False)
    now = get_current_time()
    require_not_ended(arena, now)
    _validate_week(request.week_start, now)
    if arena.team_count > 0:
        require_unchanged(arena, request, ["week_start"], ErrorCode.CONTENT_IN_USE)
        _require_teams_fit(arena, request.team_size)
    assign_columns(arena, request)


def cancel_arena(arena_id: UUID) -> None:
    arena = lock_row(Arena, arena_id)
    require_not_ended(arena, get_current_time())
    if arena.team_count > 0:
        raise ConflictError(
            ErrorCode.CONTENT_IN_USE, f"arena_id={arena_id} has team_count={arena.team_count}"
        )
    arena.is_cancelled = True


ARENA_CONTENT = ContentType(Arena, ArenaRequest, create_arena, update_arena, cancel_arena)


def get_arena_record(arena_id: UUID) -> ArenaRecord:
    statement = ALL_ARENAS_SELECT.where(Arena.id == arena_id)
    row = db.session.execute(statement, {"now": get_current_time()}).one()
    return ArenaRecord.model_validate(row)


def create_team(user_id: UUID, request: TeamRequest) -> UUID:
    """Create a team whose first member is `user_id`, and return its id."""
    require_eligible_player(lock_user(user_id))
    arena = lock_row(Arena, request.arena_id)
    now = get_current_time()
    _require_can_enter(user_id, arena, now)

    arena.team_count += 1
    team = Team(arena_id=arena.id, seniority=-arena.team_count)
    db.session.add(team)
    rename_team(team, request.name, named_by_id=user_id)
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
    _add_member(team, user_id, now)
    return team.id


def join_team(user_id: UUID, team_id: UUID) -> None:
    require_eligible_player(lock_user(user_id))
    team = lock_row(Team, team_id)
    _lock_team_size(team.arena_id, is_shared=True)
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
        ConflictError(ErrorCode.TEAM_NAME_TAKEN, "name is in use in this arena", field_name="name"),
    )


def _lock_team_size(arena_id: UUID, *, is_shared: bool) -> None:
    """Joins share this lock, so they wait for an edit of `team_size` and not for each other."""
    acquire_advisory_lock(f"teamSize:{arena_id}", is_shared=is_shared)


def _validate_week(week_start: date, now: datetime) -> None:
    if week_start < get_week_start(now.date()):
        raise UnprocessableError(
            ErrorCode.VALIDATION_FAILED,
            f"weekStart={week_start} is before the current week",
            field_name="weekStart",
        )


def _require_teams_fit(arena: Arena, team_size: int) -> None:
    largest_count = select(func.max(Team.member_count)).where(Team.arena_id == arena.id)
    member_count = db.session.scalars(largest_count).one()
    if team_size < member_count:
        raise ConflictError(
            ErrorCode.TEAM_SIZE_BELOW_MEMBERS,
            f"team_size={team_size} is below a team's member_count={member_count}",
            field_name="teamSize",
        )


def _require_can_enter(user_id: UUID, arena: Arena, now: datetime) -> None:
    if arena.is_cancelled:
        raise ConflictError(ErrorCode.ARENA_CLOSED, f"arena_id={arena.id} is cancelled")
    if arena.week_start != get_week_start(now.date()):
        raise ConflictError(
            ErrorCode.ARENA_CLOSED, f"now={now} is outside the week of {arena.week_start}"
        )
    if db.session.get(TeamMember, (user_id, arena.id)) is not None:
        raise ConflictError(
            ErrorCode.ALREADY_IN_TEAM, f"user_id={user_id} has a team in arena_id={arena.id}"
        )


def _add_member(team: Team, user_id: UUID, now: datetime) -> None:
    team.member_count += 1
    db.session.add(
        TeamMember(user_id=user_id, arena_id=team.arena_id, team_id=team.id, joined_at=now)
    )
