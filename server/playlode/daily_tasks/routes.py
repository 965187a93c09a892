from playlode.accounts.guards import UserRouter, get_current_user_id
from playlode.core.schemas import Acknowledgement, IdPath
from playlode.daily_tasks import service
from playlode.daily_tasks.schemas import DailyTaskList, TaskGrant

router = UserRouter("tasks")


@router.get("/tasks")
def list_tasks() -> DailyTaskList:
    return service.list_tasks(get_current_user_id())


@router.post("/tasks/<id>/claim")
def claim_task(path: IdPath) -> TaskGrant:
    return service.claim_task(get_current_user_id(), path.id)


@router.post("/tasks/share")
def report_share() -> Acknowledgement:
    service.record_share(get_current_user_id())
    return Acknowledgement()
