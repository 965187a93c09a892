from sqlalchemy import update

from playlode.games import service
from playlode.games.models import Game
from playlode.games.schemas import GameInput
from tests.helpers.context import open_transaction

GAME_BODY = {"title": "Gem Merge", "url": "https://games.example/gems", "xpPerMinute": 5}


def create_game(**fields):
    """Return the id of a game that pays up to 50 XP a day. `fields` override `GAME_BODY`."""
    with open_transaction():
        return service.create_game(GameInput.model_validate(GAME_BODY | fields)).id


def update_game(game_id, **column_values):
    with open_transaction() as session:
        session.execute(update(Game).filter_by(id=game_id).values(column_values))


def start_session(player, game_id):
    return player.post(f"/games/{game_id}/start").json["gameSessionId"]


def submit_session(player, session_id, played_seconds, score=0):
    body = {"gameSessionId": session_id, "playedSeconds": played_seconds, "score": score}
    return player.post("/game-sessions", body)


def play_game(player, game_id, clock, seconds, score=0):
    """Play for `seconds` of server time and return the receipt."""
    session_id = start_session(player, game_id)
    clock.advance_time(seconds=seconds)
    return submit_session(player, session_id, seconds, score).json
