from playlode.accounts.guards import UserRouter, get_current_user_id
from playlode.streaks import service
from playlode.streaks.schemas import StreakClaim

router = UserRouter("streaks")


@router.post("/streak/claim")
def claim_streak() -> StreakClaim:
    return service.claim_streak(get_current_user_id())
