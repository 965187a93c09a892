from uuid import UUID

from dev.demo.content import find_live_content
from dev.demo.simulation import Simulation
from playlode.drops.models import Drop
from playlode.drops.service import grab_drop
from playlode.ledger.models import Currency


def simulate_drops(simulation: Simulation) -> None:
    """The test logins grab the past ticket drops, and leave the present drop to be grabbed."""
    drop = find_live_content(simulation, Drop)
    if drop is None:
        return
    if simulation.remaining_step_count == 0:
        _grab_drop(simulation, drop, simulation.random.sample(simulation.other_player_ids, 13))
    elif drop.currency is Currency.TICKET:
        _grab_drop(
            simulation, drop, [simulation.login_ids["player"], simulation.login_ids["saver"]]
        )


def _grab_drop(simulation: Simulation, drop: Drop, user_ids: list[UUID]) -> None:
    for user_id in user_ids:
        with simulation.run_action():
            grab_drop(user_id, drop.id)
