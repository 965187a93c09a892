from http import HTTPStatus

from playlode.accounts.guards import get_current_user_id
from playlode.audit.router import OperatorRouter
from playlode.core.dependencies import get_current_time
from playlode.core.idempotency import OptionalIdempotencyHeader, run_idempotently
from playlode.core.schemas import Acknowledgement, IdPath
from playlode.draws import queries, service
from playlode.draws.models import Draw
from playlode.draws.schemas import DrawRequest, NewDrawRequest, PublicDraw, ScheduledDrawPage
from playlode.recurrence.queries import fetch_schedule_page
from playlode.recurrence.schemas import ScheduleQuery
from playlode.recurrence.service import schedule_content, stop_series, update_series

router = OperatorRouter("draws")


@router.get("/operator/draws")
def list_scheduled_draws(query: ScheduleQuery) -> ScheduledDrawPage:
    return ScheduledDrawPage.model_validate(fetch_schedule_page(Draw, query))


@router.post("/operator/draws", HTTPStatus.CREATED)
def create_draw(header: OptionalIdempotencyHeader, body: NewDrawRequest) -> PublicDraw:
    draw_id = run_idempotently(
        get_current_user_id(),
        header,
        body,
        lambda: schedule_content(service.DRAW_CONTENT, body, body.repeat),
    )
    return queries.get_public_draw(draw_id, get_current_time())


@router.put("/operator/draws/<id>")
def update_draw(path: IdPath, body: DrawRequest) -> PublicDraw:
    service.update_draw(path.id, body)
    return queries.get_public_draw(path.id, get_current_time())


@router.post("/operator/draws/<id>/cancel")
def cancel_draw(path: IdPath) -> PublicDraw:
    service.cancel_draw(path.id)
    return queries.get_public_draw(path.id, get_current_time())


@router.put("/operator/draws/series/<id>")
def update_draw_series(path: IdPath, body: DrawRequest) -> Acknowledgement:
    update_series(service.DRAW_CONTENT, path.id, body)
    return Acknowledgement()


@router.post("/operator/draws/series/<id>/stop")
def stop_draw_series(path: IdPath) -> Acknowledgement:
    stop_series(service.DRAW_CONTENT, path.id)
    return Acknowledgement()
