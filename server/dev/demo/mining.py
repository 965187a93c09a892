from dev.demo.simulation import Simulation
from playlode.core.statements import execute_for_user
from playlode.mining.models import MiningState
from playlode.mining.queries import UNCLAIMED_RUN_SELECT
from playlode.mining.service import claim_mining, start_mining


def simulate_mining(simulation: Simulation) -> None:
    for user_id in [simulation.login_ids["player"], *simulation.sample_player_ids(0.2)]:
        with simulation.run_action():
            now = simulation.clock.get_time()
            run = execute_for_user(UNCLAIMED_RUN_SELECT, user_id, now).first()
            if run is None:
                start_mining(user_id)
            elif run.state == MiningState.CLAIMABLE:
                claim_mining(user_id)
                start_mining(user_id)
