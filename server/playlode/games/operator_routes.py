from http import HTTPStatus

from playlode.accounts.guards import get_current_user_id
from playlode.audit.router import OperatorRouter
from playlode.core.database import get_row
from playlode.core.idempotency import OptionalIdempotencyHeader, run_idempotently
from playlode.core.pagination import PageQuery
from playlode.core.schemas import IdPath
from playlode.games import service
from playlode.games.models import Game
from playlode.games.schemas import GameInput, GameRecord, GameRecordPage

router = OperatorRouter("games")


@router.get("/operator/games")
def list_game_records(query: PageQuery) -> GameRecordPage:
    return service.list_game_records(query)


@router.post("/operator/games", HTTPStatus.CREATED)
def create_game(header: OptionalIdempotencyHeader, body: GameInput) -> GameRecord:
    game_id = run_idempotently(
        get_current_user_id(), header, body, lambda: service.create_game(body).id
    )
    return GameRecord.model_validate(get_row(Game, game_id))


@router.put("/operator/games/<id>")
def update_game(path: IdPath, body: GameInput) -> GameRecord:
    return GameRecord.model_validate(service.update_game(path.id, body))
