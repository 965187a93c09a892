from datetime import datetime
from uuid import UUID

from playlode.core.schemas import ApiModel
from playlode.notifications.models import NotificationKind


class InboxItem(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    ref_id: UUID | None
    is_read: bool
    created_at: datetime
