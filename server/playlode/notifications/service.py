from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update

from playlode.accounts.models import Role, User, UserStatus
from playlode.accounts.sockets import emit_to_users
from playlode.core.database import db
from playlode.core.errors import NotFoundError
from playlode.core.sockets import SocketEvent
from playlode.notifications.models import Notification, NotificationKind
from playlode.notifications.schemas import InboxItem


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    """`title` and `body` hold no name, destination or reason: erasure could not find the copy."""

    kind: NotificationKind
    title: str
    body: str
    ref_id: UUID | None = None


def notify_user(user_id: UUID, content: NotificationContent, now: datetime) -> None:
    """Store a notification in the inbox, and send it over the socket after the commit."""
    notify_users([user_id], content, now)


def notify_users(user_ids: Sequence[UUID], content: NotificationContent, now: datetime) -> None:
    """Like `notify_user` for each of the distinct `user_ids`, in batched statements."""
    column_values = asdict(content)
    notifications = [
        Notification(user_id=user_id, created_at=now, **column_values) for user_id in user_ids
    ]
    db.session.add_all(notifications)
    db.session.flush()
    items_by_user_id = {row.user_id: InboxItem.model_validate(row) for row in notifications}
    emit_to_users(SocketEvent.NOTIFICATION_CREATED, items_by_user_id)


def notify_operators(content: NotificationContent, now: datetime) -> None:
    operator_ids = db.session.scalars(
        select(User.id).where(User.role == Role.OPERATOR, User.status == UserStatus.ACTIVE)
    ).all()
    notify_users(operator_ids, content, now)


def mark_notification_read(user_id: UUID, notification_id: UUID) -> None:
    notification = db.session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError(f"Notification id={notification_id} does not exist")
    notification.is_read = True


def mark_inbox_read(user_id: UUID) -> None:
    db.session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, ~Notification.is_read)
        .values(is_read=True)
    )
