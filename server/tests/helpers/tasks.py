from playlode.core.dependencies import get_current_time
from playlode.daily_tasks import service
from playlode.daily_tasks.activity import record_task_activity
from playlode.daily_tasks.schemas import TaskRequest
from tests.helpers.context import START_TIME, open_transaction

TASK_BODY = {
    "title": "Share your code",
    "kind": "share",
    "target": 1,
    "xpReward": 20,
    "date": START_TIME.date().isoformat(),
}


def create_task(**fields):
    """`fields` override `TASK_BODY`."""
    with open_transaction():
        return service.create_task(TaskRequest.model_validate(TASK_BODY | fields))


def record_activity(player, kind, amount=1):
    with open_transaction():
        record_task_activity(player.id, get_current_time().date(), kind, amount)


def claim_task(player, task):
    return player.post(f"/tasks/{task.id}/claim")


def list_tasks(player):
    return player.get("/tasks").json["items"]
