from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import exists, select

from dev.demo.simulation import Simulation
from playlode.core.database import db
from playlode.daily_tasks.models import Task
from playlode.daily_tasks.schemas import TaskRequest
from playlode.daily_tasks.service import claim_task, create_task, list_tasks, record_share

DAILY_TASKS = [
    {"title": "Play 10 minutes", "kind": "playMinutes", "target": 10, "xp_reward": 30},
    {"title": "Mine once", "kind": "mineOnce", "target": 1, "xp_reward": 10, "ticket_reward": 2},
    {"title": "Share your code", "kind": "share", "target": 1, "xp_reward": 20},
    {"title": "Enter a draw", "kind": "enterDraw", "target": 1, "xp_reward": 15},
]


def simulate_tasks(simulation: Simulation) -> None:
    """The test logins claim nothing from yesterday on, so that they have rewards to claim."""
    today = simulation.clock.get_time().date()
    _create_missing_tasks(simulation, today)
    _create_missing_tasks(simulation, today + timedelta(days=1))

    is_recent = today >= simulation.end_time.date() - timedelta(days=1)
    for user_id in [simulation.login_ids["player"], *simulation.sample_player_ids(0.08)]:
        if not (is_recent and user_id in simulation.login_ids.values()):
            _claim_completed_tasks(simulation, user_id)
    if is_recent:
        with simulation.run_action():
            record_share(simulation.login_ids["saver"])


def _create_missing_tasks(simulation: Simulation, day: date) -> None:
    if db.session.scalar(select(exists().where(Task.date == day))):
        return
    for fields in DAILY_TASKS:
        with simulation.run_action():
            create_task(TaskRequest.model_validate(fields | {"date": day}))


def _claim_completed_tasks(simulation: Simulation, user_id: UUID) -> None:
    with simulation.run_action():
        for task in list_tasks(user_id).items:
            if task.progress == task.target and not task.claimed:
                claim_task(user_id, task.id)
