from datetime import timedelta

from sqlalchemy import select

from dev.demo.simulation import Simulation
from playlode.core.database import db
from playlode.games.models import Game
from playlode.games.schemas import GameSessionSubmission
from playlode.games.sessions import start_session, submit_session

SESSION_DURATION = timedelta(minutes=5)


def simulate_games(simulation: Simulation) -> None:
    """The players' sessions run concurrently, so one step takes `SESSION_DURATION`."""
    with simulation.run_action():
        game_ids = db.session.scalars(select(Game.id).order_by(Game.sequence_number)).all()

    login_ids = [simulation.login_ids["player"], simulation.login_ids["saver"]]
    session_ids = {}
    for user_id in dict.fromkeys([*login_ids, *simulation.sample_player_ids(0.05)]):
        with simulation.run_action():
            session_ids[user_id] = start_session(user_id, simulation.random.choice(game_ids))

    simulation.clock.time += SESSION_DURATION
    for user_id, session_id in session_ids.items():
        submission = GameSessionSubmission(
            game_session_id=session_id,
            played_seconds=simulation.random.randint(150, SESSION_DURATION.seconds),
            score=simulation.random.randrange(40, 4_000, 4),
        )
        with simulation.run_action():
            submit_session(user_id, submission)
