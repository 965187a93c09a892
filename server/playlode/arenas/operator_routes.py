from http import HTTPStatus

from playlode.accounts.guards import get_current_user_id
from playlode.arenas import service
from playlode.arenas.models import Arena
from playlode.arenas.schemas import ArenaRecord, ArenaRequest, NewArenaRequest, ScheduledArenaPage
from playlode.audit.router import OperatorRouter
from playlode.core.idempotency import OptionalIdempotencyHeader, run_idempotently
from playlode.core.schemas import Acknowledgement, IdPath
from playlode.recurrence.queries import fetch_schedule_page
from playlode.recurrence.schemas import ScheduleQuery
from playlode.recurrence.service import schedule_content, stop_series, update_series

router = OperatorRouter("arenas")


@router.get("/operator/arenas")
def list_scheduled_arenas(query: ScheduleQuery) -> ScheduledArenaPage:
    return ScheduledArenaPage.model_validate(fetch_schedule_page(Arena, query))


@router.post("/operator/arenas", HTTPStatus.CREATED)
def create_arena(header: OptionalIdempotencyHeader, body: NewArenaRequest) -> ArenaRecord:
    arena_id = run_idempotently(
        get_current_user_id(),
        header,
        body,
        lambda: schedule_content(service.ARENA_CONTENT, body, body.repeat),
    )
    return service.get_arena_record(arena_id)


@router.put("/operator/arenas/<id>")
def update_arena(path: IdPath, body: ArenaRequest) -> ArenaRecord:
    service.update_arena(path.id, body)
    return service.get_arena_record(path.id)


@router.post("/operator/arenas/<id>/cancel")
def cancel_arena(path: IdPath) -> Acknowledgement:
    service.cancel_arena(path.id)
    return Acknowledgement()


@router.put("/operator/arenas/series/<id>")
def update_arena_series(path: IdPath, body: ArenaRequest) -> Acknowledgement:
    update_series(service.ARENA_CONTENT, path.id, body)
    return Acknowledgement()


@router.post("/operator/arenas/series/<id>/stop")
def stop_arena_series(path: IdPath) -> Acknowledgement:
    stop_series(service.ARENA_CONTENT, path.id)
    return Acknowledgement()
