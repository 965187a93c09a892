from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, bindparam, func, insert, select, update

from playlode.accounts.models import User
from playlode.accounts.queries import IS_ACTIVE_OPERATOR
from playlode.accounts.sockets import emit_to_users
from playlode.core.database import db, get_own_row
from playlode.core.sockets import SocketEvent
from playlode.core.statements import execute_statement
from playlode.notifications.models import IS_OPERATOR_NOTIFICATION, Notification, NotificationKind
from playlode.notifications.schemas import InboxItem

MAX_OPERATOR_NOTIFICATION_COUNT = 10
OPERATOR_NOTIFICATION_WINDOW = timedelta(days=1)

# `unnest` expands the values to one row for each of `user_ids`.
_NOTIFICATIONS_INSERT = (
    insert(Notification)
    .values(
        id=func.gen_random_uuid(), user_id=func.unnest(bindparam("user_ids", type_=ARRAY(Uuid)))
    )
    .returning(Notification)
)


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
    """Like `notify_user` for each of the distinct `user_ids`, with one insert for all of them."""
    parameters = {**asdict(content), "user_ids": list(user_ids), "created_at": now}
    rows = execute_statement(_NOTIFICATIONS_INSERT, parameters)
    items_by_user_id = {row.user_id: InboxItem.model_validate(row) for row in rows}
    emit_to_users(SocketEvent.NOTIFICATION_CREATED, items_by_user_id)


def notify_operators(content: NotificationContent, now: datetime) -> None:
    operator_ids = db.session.scalars(select(User.id).where(IS_ACTIVE_OPERATOR)).all()
    notify_users(operator_ids, content, now)


def notify_operators_within_limit(
    content: NotificationContent, player_ref_ids: Select[UUID], now: datetime
) -> None:
    """Like `notify_operators`, for an action that one player can repeat at will.

    `player_ref_ids` selects the ids of that player's tickets or redemptions. Nothing is sent while
    an operator has `MAX_OPERATOR_NOTIFICATION_COUNT` notifications about them within the window.
    """
    operators_at_limit = (
        select(Notification.user_id)
        .where(
            IS_OPERATOR_NOTIFICATION,
            Notification.ref_id.in_(player_ref_ids),
            Notification.created_at > now - OPERATOR_NOTIFICATION_WINDOW,
        )
        .group_by(Notification.user_id)
        .having(func.count() >= MAX_OPERATOR_NOTIFICATION_COUNT)
    )
    if not db.session.scalar(select(operators_at_limit.exists())):
        notify_operators(content, now)


def mark_notification_read(user_id: UUID, notification_id: UUID) -> None:
    get_own_row(Notification, notification_id, user_id).is_read = True


def mark_inbox_read(user_id: UUID) -> None:
    db.session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, ~Notification.is_read)
        .values(is_read=True)
    )
