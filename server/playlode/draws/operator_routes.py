from playlode.audit.router import OperatorRouter
from playlode.core.dependencies import get_current_time
from playlode.core.schemas import IdPath
from playlode.draws import queries, service
from playlode.draws.schemas import DrawRequest, PublicDraw

router = OperatorRouter("draws")


@router.post("/operator/draws")
def create_draw(body: DrawRequest) -> PublicDraw:
    draw = service.create_draw(body)
    return queries.get_public_draw(draw.id, get_current_time())


@router.post("/operator/draws/<id>/cancel")
def cancel_draw(path: IdPath) -> PublicDraw:
    service.cancel_draw(path.id)
    return queries.get_public_draw(path.id, get_current_time())
