from dev.demo.simulation import Simulation
from playlode.accounts.users import lock_user
from playlode.streaks.service import claim_streak


def simulate_streaks(simulation: Simulation) -> None:
    """Today stays unclaimed, so that a test login claims its streak on launch."""
    for user_id in [simulation.login_ids["player"], *simulation.sample_player_ids(0.35)]:
        with simulation.run_action():
            today = simulation.clock.get_time().date()
            if today < simulation.end_time.date() and lock_user(user_id).last_streak_date != today:
                claim_streak(user_id)
