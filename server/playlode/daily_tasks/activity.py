from datetime import date
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from playlode.core.database import db
from playlode.daily_tasks.models import TaskActivity, TaskKind

_ACTIVITY_INSERT = insert(TaskActivity)
_ACTIVITY_UPSERT = _ACTIVITY_INSERT.on_conflict_do_update(
    index_elements=[TaskActivity.user_id, TaskActivity.day, TaskActivity.kind],
    set_={"amount": TaskActivity.amount + _ACTIVITY_INSERT.excluded.amount},
)


def record_task_activity(user_id: UUID, day: date, kind: TaskKind, amount: int = 1) -> None:
    db.session.execute(
        _ACTIVITY_UPSERT, {"user_id": user_id, "day": day, "kind": kind, "amount": amount}
    )
