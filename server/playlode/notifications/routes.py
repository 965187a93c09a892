from playlode.accounts.guards import UserRouter, get_current_user_id
from playlode.core.pagination import PageQuery
from playlode.core.schemas import Acknowledgement, IdPath
from playlode.notifications import queries, service
from playlode.notifications.schemas import InboxPage

router = UserRouter("notifications")


@router.get("/notifications")
def list_notifications(query: PageQuery) -> InboxPage:
    return queries.list_inbox_items(get_current_user_id(), query)


@router.post("/notifications/<id>/read")
def mark_notification_read(path: IdPath) -> Acknowledgement:
    service.mark_notification_read(get_current_user_id(), path.id)
    return Acknowledgement()


@router.post("/notifications/read")
def mark_inbox_read() -> Acknowledgement:
    service.mark_inbox_read(get_current_user_id())
    return Acknowledgement()
