from playlode.accounts.guards import UserRouter, get_current_user_id
from playlode.core.idempotency import IdempotencyHeader, run_idempotently
from playlode.core.schemas import IdPath
from playlode.games import service, sessions
from playlode.games.schemas import GameList, GameReceipt, GameSessionSubmission, GameSessionTerms

router = UserRouter("games")


@router.get("/games")
def list_games() -> GameList:
    return service.list_games(get_current_user_id())


@router.post("/games/<id>/start")
def start_game(path: IdPath, header: IdempotencyHeader) -> GameSessionTerms:
    user_id = get_current_user_id()
    session_id = run_idempotently(
        user_id, header, None, lambda: sessions.start_session(user_id, path.id)
    )
    return sessions.get_session_terms(user_id, session_id)


@router.post("/game-sessions")
def submit_game_session(body: GameSessionSubmission) -> GameReceipt:
    return sessions.submit_session(get_current_user_id(), body)


@router.get("/game-sessions/<id>")
def get_game_receipt(path: IdPath) -> GameReceipt:
    return sessions.get_receipt(get_current_user_id(), path.id)
