from playlode.accounts.guards import UserRouter, get_current_user_id
from playlode.home import service
from playlode.home.schemas import Home

router = UserRouter("home")


@router.get("/home")
def get_home() -> Home:
    return service.get_home(get_current_user_id())
