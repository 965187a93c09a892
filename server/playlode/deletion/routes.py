from playlode.accounts.guards import UserRouter, get_current_user_id
from playlode.deletion import service
from playlode.deletion.schemas import DeletionRequest, ScheduledErasure

router = UserRouter("deletion")


@router.delete("/me")
def delete_account(body: DeletionRequest) -> ScheduledErasure:
    return service.request_deletion(get_current_user_id())
