from datetime import timedelta
from uuid import UUID

from dev.demo.simulation import Simulation
from playlode.daily_tasks.service import claim_task, list_tasks, record_share


def simulate_tasks(simulation: Simulation) -> None:
    """The test logins claim nothing from yesterday on, so that they have rewards to claim."""
    today = simulation.clock.get_time().date()

    is_recent = today >= simulation.end_time.date() - timedelta(days=1)
    for user_id in [simulation.login_ids["player"], *simulation.sample_player_ids(0.08)]:
        if not (is_recent and user_id in simulation.login_ids.values()):
            _claim_completed_tasks(simulation, user_id)
    if is_recent:
        with simulation.run_action():
            record_share(simulation.login_ids["saver"])


def _claim_completed_tasks(simulation: Simulation, user_id: UUID) -> None:
    with simulation.run_action():
        for task in list_tasks(user_id).items:
            if task.progress == task.target and not task.claimed:
                claim_task(user_id, task.id)
