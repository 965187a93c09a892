from playlode.audit.router import OperatorRouter
from playlode.drops import service
from playlode.drops.schemas import DropRequest, PublicDrop

router = OperatorRouter("drops")


@router.post("/operator/drops")
def create_drop(body: DropRequest) -> PublicDrop:
    return PublicDrop.model_validate(service.create_drop(body))
