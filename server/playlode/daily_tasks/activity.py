from datetime import date
from uuid import UUID

from sqlalchemy import any_, bindparam, case, cast, func, literal_column, or_, select
from sqlalchemy.dialects.postgresql import insert

from playlode.core.statements import execute_statement
from playlode.daily_tasks.models import Task, TaskActivity, TaskKind

_DAY = bindparam("task_date", type_=Task.date.type)
_KIND = cast(bindparam("task_kind"), Task.kind.type)

_CANCELLED_TASK_IDS = select(Task.id).where(
    Task.is_cancelled, Task.date == _DAY, Task.kind == _KIND
)
_TARGET_AMOUNT = case((Task.kind == TaskKind.PLAY_MINUTES, Task.target * 60), else_=Task.target)
# Literal columns, because SQLAlchemy does not correlate a subquery with the row of an upsert.
_MISSED_TASK_IDS = _CANCELLED_TASK_IDS.where(
    or_(
        literal_column("task_activities.amount") < _TARGET_AMOUNT,
        Task.id == any_(literal_column("task_activities.missed_task_ids")),
    )
)

_ACTIVITY_INSERT = insert(TaskActivity).values(
    day=_DAY,
    kind=_KIND,
    missed_task_ids=func.array(_CANCELLED_TASK_IDS.scalar_subquery()),
)
_ACTIVITY_UPSERT = _ACTIVITY_INSERT.on_conflict_do_update(
    index_elements=[TaskActivity.user_id, TaskActivity.day, TaskActivity.kind],
    set_={
        "amount": TaskActivity.amount + _ACTIVITY_INSERT.excluded.amount,
        "missed_task_ids": func.array(_MISSED_TASK_IDS.scalar_subquery()),
    },
)


def record_task_activity(user_id: UUID, day: date, kind: TaskKind, amount: int = 1) -> None:
    """Add `amount`, and record the cancelled tasks that the user had not completed before it.

    Recording them here lets an operator cancel a task without reading every user's activity.
    """
    execute_statement(
        _ACTIVITY_UPSERT,
        {"user_id": user_id, "task_date": day, "task_kind": kind, "amount": amount},
    )
