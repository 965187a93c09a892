from datetime import date
from uuid import UUID

from sqlalchemy import DateTime, all_, and_, bindparam, case, cast, func, or_, select

from playlode.core.database import db
from playlode.core.statements import TODAY, USER_ID
from playlode.daily_tasks.models import Task, TaskActivity, TaskClaim, TaskKind
from playlode.daily_tasks.rules import GRACE_DAY_COUNT
from playlode.daily_tasks.schemas import DailyTask, TaskDefinition

_ACTIVITY_AMOUNT = func.coalesce(TaskActivity.amount, 0)
_PROGRESS = func.least(
    case((Task.kind == TaskKind.PLAY_MINUTES, _ACTIVITY_AMOUNT // 60), else_=_ACTIVITY_AMOUNT),
    Task.target,
)
_IS_CLAIMED = TaskClaim.task_id.is_not(None)
_WAS_COMPLETED_BEFORE_CANCELLATION = and_(
    Task.target == _PROGRESS, Task.id != all_(TaskActivity.missed_task_ids)
)
_EXPIRES_AT = func.timezone("UTC", cast(Task.date + GRACE_DAY_COUNT + 1, DateTime))

_DAILY_TASK_SELECT = (
    select(
        *(getattr(Task, name) for name in TaskDefinition.model_fields),
        _PROGRESS.label("progress"),
        _IS_CLAIMED.label("claimed"),
        _EXPIRES_AT.label("expires_at"),
    )
    .outerjoin(
        TaskActivity,
        and_(
            TaskActivity.user_id == USER_ID,
            TaskActivity.day == Task.date,
            TaskActivity.kind == Task.kind,
        ),
    )
    .outerjoin(TaskClaim, and_(TaskClaim.task_id == Task.id, TaskClaim.user_id == USER_ID))
    .where(or_(~Task.is_cancelled, _WAS_COMPLETED_BEFORE_CANCELLATION))
    .order_by(Task.date.desc(), Task.sequence_number)
)

# An earlier task that was claimed today stays in the list, so that the user sees it as claimed.
LISTED_TASKS_SELECT = _DAILY_TASK_SELECT.where(
    Task.date.between(TODAY - GRACE_DAY_COUNT, TODAY),
    or_(Task.date == TODAY, and_(Task.target == _PROGRESS, ~_IS_CLAIMED), TaskClaim.day == TODAY),
)

_PUBLISHED_TASK_SELECT = _DAILY_TASK_SELECT.where(
    Task.id == bindparam("task_id"), Task.date <= TODAY
)

_PLAY_TASKS_SELECT = _DAILY_TASK_SELECT.where(
    Task.date == bindparam("day"), Task.kind == TaskKind.PLAY_MINUTES
)


def find_published_task(user_id: UUID, task_id: UUID, today: date) -> DailyTask | None:
    """Return a task with the user's progress, unless its date is after `today`."""
    row = db.session.execute(
        _PUBLISHED_TASK_SELECT, {"user_id": user_id, "task_id": task_id, "today": today}
    ).first()
    return DailyTask.model_validate(row) if row else None


def list_play_tasks(user_id: UUID, day: date) -> list[DailyTask]:
    """Return the `playMinutes` tasks of `day`, with the user's progress."""
    rows = db.session.execute(_PLAY_TASKS_SELECT, {"user_id": user_id, "day": day})
    return [DailyTask.model_validate(row) for row in rows]
