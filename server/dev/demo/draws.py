from datetime import timedelta
from uuid import UUID

from dev.demo.simulation import Simulation
from playlode.accounts.users import lock_user
from playlode.draws.entries import enter_draw
from playlode.draws.models import Draw
from playlode.draws.rules import select_winning_number
from playlode.draws.schemas import DrawRequest
from playlode.draws.service import cancel_draw, create_draw

DAILY_DRAW = {"prize_title": "Daily draw", "prize_xp": 300, "ticket_cost": 1}
JACKPOT = {"prize_title": "Weekly jackpot", "prize_xp": 2_500, "ticket_cost": 3}
TICKET_STORM = {"prize_title": "Ticket storm", "prize_tickets": 25, "ticket_cost": 2}
LUCKY_DIP = {"prize_title": "Lucky dip", "prize_xp": 500, "prize_tickets": 5, "ticket_cost": 1}
BONUS_DRAW = {"prize_title": "Bonus draw", "prize_xp": 750, "ticket_cost": 2}


def simulate_draws(simulation: Simulation) -> None:
    match simulation.remaining_step_count:
        case 0:
            _fill_draw(simulation, _create_draw(simulation, JACKPOT, hours=52), rival_count=24)
            _fill_draw(simulation, _create_draw(simulation, DAILY_DRAW, hours=5), rival_count=8)
            _create_draw(simulation, TICKET_STORM, hours=76)
        case 3:
            _arrange_player_win(simulation, _create_draw(simulation, LUCKY_DIP, hours=8))
        case 9:
            draw = _create_draw(simulation, BONUS_DRAW, hours=24)
            _fill_draw(simulation, draw, rival_count=2)
            with simulation.run_action():
                cancel_draw(draw.id)
        case 6 | 12 | 18 | 24:
            _fill_draw(simulation, _create_draw(simulation, DAILY_DRAW, hours=8), rival_count=6)
        case 15 | 36:
            _fill_draw(simulation, _create_draw(simulation, JACKPOT, hours=24), rival_count=8)
        case 30:
            _create_draw(simulation, TICKET_STORM, hours=1)


def _create_draw(simulation: Simulation, terms: dict[str, object], hours: int) -> Draw:
    closes_at = simulation.clock.get_time() + timedelta(hours=hours)
    request = DrawRequest.model_validate(
        terms | {"max_entries_per_user": 10, "closes_at": closes_at}
    )
    with simulation.run_action():
        return create_draw(request)


def _fill_draw(simulation: Simulation, draw: Draw, rival_count: int) -> None:
    for login_name in ("player", "saver"):
        _enter_if_affordable(simulation, simulation.login_ids[login_name], draw, 2)
    for user_id in simulation.random.sample(simulation.rival_ids, rival_count):
        _enter_if_affordable(simulation, user_id, draw, simulation.random.randint(1, 4))


def _arrange_player_win(simulation: Simulation, draw: Draw) -> None:
    """Read the secret seed, and order the entrants so that the `player` login gets the winner."""
    total_entry_count = 8
    winning_number = select_winning_number(draw.seed, draw.id, total_entry_count, attempt=0)
    rival_ids = iter(simulation.rival_ids)
    while draw.total_entry_count < total_entry_count:
        if draw.total_entry_count + 1 == winning_number:
            with simulation.run_action():
                enter_draw(simulation.login_ids["player"], draw.id, 1)
        else:
            _enter_if_affordable(simulation, next(rival_ids), draw, 1)


def _enter_if_affordable(
    simulation: Simulation, user_id: UUID, draw: Draw, entry_count: int
) -> None:
    with simulation.run_action():
        if lock_user(user_id).ticket_balance >= draw.ticket_cost * entry_count:
            enter_draw(user_id, draw.id, entry_count)
