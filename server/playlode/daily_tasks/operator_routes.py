from http import HTTPStatus

from playlode.audit.router import OperatorRouter
from playlode.daily_tasks import service
from playlode.daily_tasks.schemas import TaskDefinition, TaskRequest

router = OperatorRouter("tasks")


@router.post("/operator/tasks", HTTPStatus.CREATED)
def create_task(body: TaskRequest) -> TaskDefinition:
    return TaskDefinition.model_validate(service.create_task(body))
