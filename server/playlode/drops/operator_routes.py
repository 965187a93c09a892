from http import HTTPStatus

from playlode.accounts.guards import get_current_user_id
from playlode.audit.router import OperatorRouter
from playlode.core.database import get_row
from playlode.core.idempotency import OptionalIdempotencyHeader, run_idempotently
from playlode.core.schemas import Acknowledgement, IdPath
from playlode.drops import service
from playlode.drops.models import Drop
from playlode.drops.schemas import DropRequest, NewDropRequest, PublicDrop, ScheduledDropPage
from playlode.recurrence.queries import fetch_schedule_page
from playlode.recurrence.schemas import ScheduleQuery
from playlode.recurrence.service import schedule_content, stop_series, update_series

router = OperatorRouter("drops")


@router.get("/operator/drops")
def list_scheduled_drops(query: ScheduleQuery) -> ScheduledDropPage:
    return ScheduledDropPage.model_validate(fetch_schedule_page(Drop, query))


@router.post("/operator/drops", HTTPStatus.CREATED)
def create_drop(header: OptionalIdempotencyHeader, body: NewDropRequest) -> PublicDrop:
    drop_id = run_idempotently(
        get_current_user_id(),
        header,
        body,
        lambda: schedule_content(service.DROP_CONTENT, body, body.repeat),
    )
    return PublicDrop.model_validate(get_row(Drop, drop_id))


@router.put("/operator/drops/<id>")
def update_drop(path: IdPath, body: DropRequest) -> PublicDrop:
    service.update_drop(path.id, body)
    return PublicDrop.model_validate(get_row(Drop, path.id))


@router.post("/operator/drops/<id>/cancel")
def cancel_drop(path: IdPath) -> Acknowledgement:
    service.cancel_drop(path.id)
    return Acknowledgement()


@router.put("/operator/drops/series/<id>")
def update_drop_series(path: IdPath, body: DropRequest) -> Acknowledgement:
    update_series(service.DROP_CONTENT, path.id, body)
    return Acknowledgement()


@router.post("/operator/drops/series/<id>/stop")
def stop_drop_series(path: IdPath) -> Acknowledgement:
    stop_series(service.DROP_CONTENT, path.id)
    return Acknowledgement()
