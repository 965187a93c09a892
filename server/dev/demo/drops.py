from datetime import datetime, timedelta
from uuid import UUID

from dev.demo.simulation import Simulation
from playlode.core.clock import get_day_start
from playlode.drops.models import Drop
from playlode.drops.schemas import DropRequest
from playlode.drops.service import create_drop, grab_drop
from playlode.ledger.models import Currency

DROP_DURATION = timedelta(hours=8)
SCHEDULED_DAY_COUNT = 14
DAILY_DROPS = [
    {"title": "Crystal drop", "currency": Currency.XP, "amount": 25, "quantity": 50},
    {"title": "Ticket drop", "currency": Currency.TICKET, "amount": 2, "quantity": 100},
    {"title": "Power drop", "currency": Currency.XP, "amount": 40, "quantity": 60},
]
TICKET_SHOWER = {"title": "Ticket shower", "currency": Currency.TICKET, "amount": 5, "quantity": 50}
RARE_DROP = {"title": "Rare drop", "currency": Currency.XP, "amount": 100, "quantity": 3}


def simulate_drops(simulation: Simulation) -> None:
    if simulation.remaining_step_count == 0:
        _create_current_drops(simulation)
    elif simulation.step_index % 7 == 0:
        drop = _create_drop(simulation, TICKET_SHOWER, simulation.clock.get_time())
        _grab_drop(
            simulation, drop, [simulation.login_ids["player"], simulation.login_ids["saver"]]
        )


def _create_current_drops(simulation: Simulation) -> None:
    """Each drop opens as the previous one closes, so that one is live at any hour."""
    now = simulation.clock.get_time()
    for index, terms in enumerate(DAILY_DROPS * SCHEDULED_DAY_COUNT):
        opens_at = get_day_start(simulation.end_time.date()) + DROP_DURATION * index
        if opens_at + DROP_DURATION > simulation.end_time:
            drop = _create_drop(simulation, terms, opens_at)
            if opens_at <= now:
                _grab_drop(simulation, drop, simulation.random.sample(simulation.rival_ids, 13))

    rare_drop = _create_drop(simulation, RARE_DROP, now)
    _grab_drop(
        simulation, rare_drop, simulation.random.sample(simulation.rival_ids, rare_drop.quantity)
    )


def _create_drop(simulation: Simulation, terms: dict[str, object], opens_at: datetime) -> Drop:
    period = {"opens_at": opens_at, "closes_at": opens_at + DROP_DURATION}
    with simulation.run_action():
        return create_drop(DropRequest.model_validate(terms | period))


def _grab_drop(simulation: Simulation, drop: Drop, user_ids: list[UUID]) -> None:
    for user_id in user_ids:
        with simulation.run_action():
            grab_drop(user_id, drop.id)
