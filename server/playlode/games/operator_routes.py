from http import HTTPStatus

from playlode.audit.router import OperatorRouter
from playlode.games import service
from playlode.games.schemas import GameInput, GameRecord

router = OperatorRouter("games")


@router.post("/operator/games", HTTPStatus.CREATED)
def create_game(body: GameInput) -> GameRecord:
    return GameRecord.model_validate(service.create_game(body))
