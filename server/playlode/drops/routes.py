from playlode.accounts.guards import UserRouter, get_current_user_id
from playlode.core.schemas import IdPath
from playlode.drops import queries, service
from playlode.drops.schemas import DropGrant, PlayerDropList

router = UserRouter("drops")


@router.get("/drops")
def list_drops() -> PlayerDropList:
    return queries.list_drops(get_current_user_id())


@router.post("/drops/<id>/grab")
def grab_drop(path: IdPath) -> DropGrant:
    return service.grab_drop(get_current_user_id(), path.id)
