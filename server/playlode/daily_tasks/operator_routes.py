from http import HTTPStatus

from playlode.accounts.guards import get_current_user_id
from playlode.audit.router import OperatorRouter
from playlode.core.database import get_row
from playlode.core.idempotency import OptionalIdempotencyHeader, run_idempotently
from playlode.core.schemas import Acknowledgement, IdPath
from playlode.daily_tasks import service
from playlode.daily_tasks.models import Task
from playlode.daily_tasks.schemas import (
    NewTaskRequest,
    ScheduledTaskPage,
    TaskDefinition,
    TaskRequest,
)
from playlode.recurrence.queries import fetch_schedule_page
from playlode.recurrence.schemas import ScheduleQuery
from playlode.recurrence.service import schedule_content, stop_series, update_series

router = OperatorRouter("tasks")


@router.get("/operator/tasks")
def list_scheduled_tasks(query: ScheduleQuery) -> ScheduledTaskPage:
    return ScheduledTaskPage.model_validate(fetch_schedule_page(Task, query))


@router.post("/operator/tasks", HTTPStatus.CREATED)
def create_task(header: OptionalIdempotencyHeader, body: NewTaskRequest) -> TaskDefinition:
    task_id = run_idempotently(
        get_current_user_id(),
        header,
        body,
        lambda: schedule_content(service.TASK_CONTENT, body, body.repeat),
    )
    return TaskDefinition.model_validate(get_row(Task, task_id))


@router.put("/operator/tasks/<id>")
def update_task(path: IdPath, body: TaskRequest) -> TaskDefinition:
    service.update_task(path.id, body)
    return TaskDefinition.model_validate(get_row(Task, path.id))


@router.post("/operator/tasks/<id>/cancel")
def cancel_task(path: IdPath) -> Acknowledgement:
    service.cancel_task(path.id)
    return Acknowledgement()


@router.put("/operator/tasks/series/<id>")
def update_task_series(path: IdPath, body: TaskRequest) -> Acknowledgement:
    update_series(service.TASK_CONTENT, path.id, body)
    return Acknowledgement()


@router.post("/operator/tasks/series/<id>/stop")
def stop_task_series(path: IdPath) -> Acknowledgement:
    stop_series(service.TASK_CONTENT, path.id)
    return Acknowledgement()
