from dataclasses import replace
from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

from playlode.accounts.users import lock_user, require_active
from playlode.core.clock import get_day_start
from playlode.core.database import assign_columns, db, lock_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError, RowNotFoundError, UnprocessableError
from playlode.core.statements import execute_for_user
from playlode.daily_tasks.activity import record_task_activity
from playlode.daily_tasks.models import Task, TaskClaim, TaskKind
from playlode.daily_tasks.queries import LISTED_TASKS_SELECT, find_published_task
from playlode.daily_tasks.rules import GRACE_DAY_COUNT
from playlode.daily_tasks.schemas import DailyTask, DailyTaskList, TaskGrant, TaskRequest
from playlode.earnings.service import grant_earned_xp, lock_earner
from playlode.ledger.models import Currency, LedgerSource
from playlode.ledger.service import Posting, post_entry
from playlode.recurrence.rules import require_not_ended
from playlode.recurrence.service import ContentType


def create_task(request: TaskRequest) -> Task:
    now = get_current_time()
    _validate_date(request.date, now.date())
    task = Task(id=uuid4(), created_at=now, **dict(request))
    db.session.add(task)
    return task


def update_task(task_id: UUID, request: TaskRequest) -> None:
    task = lock_row(Task, task_id)
    now = get_current_time()
    require_not_ended(task, now)
    _validate_date(request.date, now.date())
    if task.opens_at <= now:
        _validate_live_task_edit(task, request)
    assign_columns(task, request)


def cancel_task(task_id: UUID) -> None:
    """Hide a task from every user who has not completed it."""
    task = lock_row(Task, task_id)
    require_not_ended(task, get_current_time())
    task.is_cancelled = True


TASK_CONTENT = ContentType(Task, TaskRequest, create_task, update_task, cancel_task)


def list_tasks(user_id: UUID) -> DailyTaskList:
    now = get_current_time()
    rows = execute_for_user(LISTED_TASKS_SELECT, user_id, now)
    return build_task_list([DailyTask.model_validate(row) for row in rows], now.date())


def build_task_list(tasks: list[DailyTask], today: date) -> DailyTaskList:
    return DailyTaskList(
        items=tasks,
        today=today,
        resets_at=get_day_start(today + timedelta(days=1)),
        grace_day_count=GRACE_DAY_COUNT,
    )


def record_share(user_id: UUID) -> None:
    require_active(lock_user(user_id))
    record_task_activity(user_id, get_current_time().date(), TaskKind.SHARE)


def claim_task(user_id: UUID, task_id: UUID) -> TaskGrant:
    earner = lock_earner(user_id)
    now = get_current_time()
    task = find_published_task(user_id, task_id, now.date())
    if task is None:
        raise RowNotFoundError(Task, task_id)
    _require_claimable(task, now)

    db.session.add(TaskClaim(task_id=task.id, user_id=user_id, day=now.date()))
    xp_posting = Posting(
        amount=task.xp_reward,
        source=LedgerSource.TASK,
        event_key=f"task:{task.id}",
        description=task.title,
        ref_id=task.id,
    )
    if task.ticket_reward > 0:
        ticket_posting = replace(xp_posting, currency=Currency.TICKET, amount=task.ticket_reward)
        post_entry(earner.user, ticket_posting, now)
    xp_grant = grant_earned_xp(earner, xp_posting, now)
    return TaskGrant(**dict(xp_grant), tickets_granted=task.ticket_reward)


def _validate_date(task_date: date, today: date) -> None:
    if task_date < today:
        raise UnprocessableError(
            ErrorCode.VALIDATION_FAILED,
            f"date={task_date} is before today={today}",
            field_name="date",
        )


def _validate_live_task_edit(task: Task, request: TaskRequest) -> None:
    """Refuse an edit that would undo a completion of `task` or reduce its reward."""
    is_downgrade_by_field = {
        "kind": request.kind != task.kind,
        "date": request.date != task.date,
        "target": request.target > task.target,
        "xpReward": request.xp_reward < task.xp_reward,
        "ticketReward": request.ticket_reward < task.ticket_reward,
    }
    for field_name, is_downgrade in is_downgrade_by_field.items():
        if is_downgrade:
            message = f"task_id={task.id} is live, so {field_name} cannot be downgraded"
            raise ConflictError(ErrorCode.CONTENT_IN_USE, message, field_name=field_name)


def _require_claimable(task: DailyTask, now: datetime) -> None:
    if task.claimed:
        raise ConflictError(ErrorCode.ALREADY_CLAIMED, f"task_id={task.id} is already claimed")
    if now >= task.expires_at:
        raise ConflictError(
            ErrorCode.CLAIM_EXPIRED, f"now={now} is past expires_at={task.expires_at}"
        )
    if task.progress < task.target:
        raise ConflictError(
            ErrorCode.TASK_INCOMPLETE, f"progress={task.progress} is below target={task.target}"
        )
