from dev.demo.simulation import Simulation
from playlode.notifications.service import mark_inbox_read

UNREAD_STEP_COUNT = 6


def simulate_inbox_reading(simulation: Simulation) -> None:
    """The other features fill the inboxes. This leaves only the last two days unread."""
    if simulation.remaining_step_count == UNREAD_STEP_COUNT:
        for user_id in simulation.login_ids.values():
            with simulation.run_action():
                mark_inbox_read(user_id)
