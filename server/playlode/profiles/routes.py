from playlode.accounts.guards import UserRouter, get_current_user_id
from playlode.profiles import queries
from playlode.profiles.schemas import LifetimeFigures

router = UserRouter("profiles")


@router.get("/me/figures")
def get_lifetime_figures() -> LifetimeFigures:
    return queries.get_lifetime_figures(get_current_user_id())
