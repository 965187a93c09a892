from uuid import UUID

from dev.demo.content import find_live_content
from dev.demo.simulation import Simulation
from playlode.accounts.users import lock_user
from playlode.draws.entries import enter_draw
from playlode.draws.models import Draw
from playlode.draws.rules import select_winning_number
from playlode.draws.service import cancel_draw
from playlode.operator_console.content_seed import DAILY_DRAW_TITLE, JACKPOT_TITLE


def simulate_draws(simulation: Simulation) -> None:
    """The steps that enter the daily draw are over 24 hours apart, so each finds it empty."""
    daily_draw = find_live_content(simulation, Draw, prize_title=DAILY_DRAW_TITLE)
    jackpot = find_live_content(simulation, Draw, prize_title=JACKPOT_TITLE)
    if daily_draw is None or jackpot is None:
        return
    match simulation.remaining_step_count:
        case 0:
            _add_draw_entries(simulation, jackpot, other_player_count=24)
            _add_draw_entries(simulation, daily_draw, other_player_count=8)
        case 3:
            _add_entries_with_player_as_winner(simulation, daily_draw)
        case 9:
            _add_draw_entries(simulation, daily_draw, other_player_count=2)
            with simulation.run_action():
                cancel_draw(daily_draw.id)
        case 22 | 40:
            _add_draw_entries(simulation, jackpot, other_player_count=8)
        case step_count if step_count % 3 == 0:
            _add_draw_entries(simulation, daily_draw, other_player_count=4)


def _add_draw_entries(simulation: Simulation, draw: Draw, other_player_count: int) -> None:
    for login_name in ("player", "saver"):
        _enter_if_affordable(simulation, simulation.login_ids[login_name], draw, 1)
    for user_id in simulation.random.sample(simulation.other_player_ids, other_player_count):
        _enter_if_affordable(simulation, user_id, draw, simulation.random.randint(1, 4))


def _add_entries_with_player_as_winner(simulation: Simulation, draw: Draw) -> None:
    """Read the secret seed, and order the entrants so that the `player` login wins."""
    total_entry_count = 8
    winning_number = select_winning_number(draw.seed, draw.id, total_entry_count, attempt=0)
    other_player_ids = iter(simulation.other_player_ids)
    while draw.total_entry_count < total_entry_count:
        if draw.total_entry_count + 1 == winning_number:
            with simulation.run_action():
                enter_draw(simulation.login_ids["player"], draw.id, 1)
        else:
            _enter_if_affordable(simulation, next(other_player_ids), draw, 1)


def _enter_if_affordable(
    simulation: Simulation, user_id: UUID, draw: Draw, entry_count: int
) -> None:
    with simulation.run_action():
        if lock_user(user_id).ticket_balance >= draw.ticket_cost * entry_count:
            enter_draw(user_id, draw.id, entry_count)
