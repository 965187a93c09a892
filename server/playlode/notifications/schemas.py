from datetime import datetime
from uuid import UUID

from playlode.core.pagination import Page
from playlode.core.schemas import ApiModel
from playlode.notifications.models import NotificationKind


class InboxItem(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    ref_id: UUID | None
    """The id of the draw, redemption or support ticket, for the kinds that concern one."""
    is_read: bool
    created_at: datetime


class InboxPage(Page[InboxItem]):
    pass


class InboxSummary(ApiModel):
    unread_count: int
    """Counted up to 100."""
    latest_items: list[InboxItem]
    """Newest first. The app catches up from them on what its socket missed."""
