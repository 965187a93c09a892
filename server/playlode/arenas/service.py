"""Creating, editing and cancelling arenas."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import func, select

from playlode.arenas.models import Arena, Team
from playlode.arenas.queries import ALL_ARENAS_SELECT
from playlode.arenas.schemas import ArenaRecord, ArenaRequest
from playlode.arenas.teams import lock_team_size
from playlode.core.clock import get_week_start
from playlode.core.database import assign_columns, db, lock_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError, UnprocessableError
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
    lock_team_size(arena_id, is_shared=False)
    now = get_current_time()
    require_not_ended(arena, now)
    _validate_week(request.week_start, now)
    if arena.team_count > 0:
        require_unchanged(arena, request, ["week_start"], ErrorCode.CONTENT_IN_USE)
        _validate_team_size(arena, request.team_size)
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


def _validate_week(week_start: date, now: datetime) -> None:
    if week_start < get_week_start(now.date()):
        raise UnprocessableError(
            ErrorCode.VALIDATION_FAILED,
            f"weekStart={week_start} is before the current week",
            field_name="weekStart",
        )


def _validate_team_size(arena: Arena, team_size: int) -> None:
    largest_count = select(func.max(Team.member_count)).where(Team.arena_id == arena.id)
    member_count = db.session.scalars(largest_count).one()
    if team_size < member_count:
        raise ConflictError(
            ErrorCode.TEAM_SIZE_BELOW_MEMBERS,
            f"team_size={team_size} is below a team's member_count={member_count}",
            field_name="teamSize",
        )
