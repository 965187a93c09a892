from http import HTTPStatus

from playlode.arenas import service
from playlode.arenas.schemas import ArenaRecord, ArenaRequest
from playlode.audit.router import OperatorRouter

router = OperatorRouter("arenas")


@router.post("/operator/arenas", HTTPStatus.CREATED)
def create_arena(body: ArenaRequest) -> ArenaRecord:
    return service.create_arena(body)
