from uuid import UUID

from sqlalchemy import func, select

from playlode.core.pagination import PageQuery, fetch_page
from playlode.core.statements import USER_ID, inline_integer, select_json_array
from playlode.notifications.models import Notification
from playlode.notifications.schemas import InboxItem, InboxPage

MAX_UNREAD_COUNT = 100
LATEST_ITEM_COUNT = 3

_ITEM_SELECT = select(*(getattr(Notification, name) for name in InboxItem.model_fields))

_LATEST_ITEMS_SELECT = (
    _ITEM_SELECT.where(Notification.user_id == USER_ID)
    .order_by(Notification.sequence_number.desc())
    .limit(inline_integer(LATEST_ITEM_COUNT))
)

_UNREAD_ROWS = (
    select(Notification.user_id)
    .where(Notification.user_id == USER_ID, ~Notification.is_read)
    .limit(inline_integer(MAX_UNREAD_COUNT))
    .subquery()
)

INBOX_SUMMARY_SELECT = select(
    select(func.count()).select_from(_UNREAD_ROWS).scalar_subquery().label("unread_count"),
    select_json_array(_LATEST_ITEMS_SELECT).label("latest_items"),
)


def list_inbox_items(user_id: UUID, query: PageQuery) -> InboxPage:
    statement = _ITEM_SELECT.where(Notification.user_id == user_id)
    return InboxPage.model_validate(fetch_page(statement, [Notification.sequence_number], query))
