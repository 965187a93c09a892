from playlode.accounts.guards import UserRouter, get_current_user_id
from playlode.earnings.schemas import XpGrant
from playlode.mining import service
from playlode.mining.schemas import MiningRun

router = UserRouter("mining")


@router.post("/mining/start")
def start_mining() -> MiningRun:
    return service.start_mining(get_current_user_id())


@router.post("/mining/claim")
def claim_mining() -> XpGrant:
    return service.claim_mining(get_current_user_id())
