from dataclasses import replace
from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

from playlode.accounts.users import lock_user, require_active
from playlode.core.clock import get_day_start
from playlode.core.database import db
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError, NotFoundError
from playlode.core.statements import execute_for_user
from playlode.daily_tasks.activity import record_task_activity
from playlode.daily_tasks.models import Task, TaskClaim, TaskKind
from playlode.daily_tasks.queries import LISTED_TASKS_SELECT, find_published_task
from playlode.daily_tasks.rules import GRACE_DAY_COUNT
from playlode.daily_tasks.schemas import DailyTask, DailyTaskList, TaskGrant, TaskRequest
from playlode.earnings.service import grant_earned_xp, lock_earner
from playlode.ledger.models import Currency, LedgerSource
from playlode.ledger.service import Posting, post_entry


def create_task(request: TaskRequest) -> Task:
    task = Task(id=uuid4(), created_at=get_current_time(), **dict(request))
    db.session.add(task)
    return task


def list_tasks(user_id: UUID) -> DailyTaskList:
    now = get_current_time()
    rows = execute_for_user(LISTED_TASKS_SELECT, user_id, now)
    return describe_tasks([DailyTask.model_validate(row) for row in rows], now.date())


def describe_tasks(tasks: list[DailyTask], today: date) -> DailyTaskList:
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
        raise NotFoundError(f"Task id={task_id} does not exist")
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
