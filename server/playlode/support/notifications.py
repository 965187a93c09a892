"""Socket events and notifications about a ticket. A notification contains no message text."""

from sqlalchemy import select

from playlode.accounts.sockets import emit_to_operators, emit_to_user
from playlode.core.sockets import SocketEvent
from playlode.notifications.models import NotificationKind
from playlode.notifications.service import (
    NotificationContent,
    notify_operators,
    notify_operators_within_limit,
    notify_user,
)
from playlode.support.models import SupportTicket
from playlode.support.queries import get_ticket_detail


def emit_ticket_change(ticket: SupportTicket) -> None:
    detail = get_ticket_detail(ticket.id)
    emit_to_user(ticket.user_id, SocketEvent.TICKET_CHANGED, detail)
    emit_to_operators(SocketEvent.TICKET_CHANGED, detail)


def notify_owner(ticket: SupportTicket, title: str, body: str) -> None:
    content = NotificationContent(
        kind=NotificationKind.TICKET_REPLY, title=title, body=body, ref_id=ticket.id
    )
    notify_user(ticket.user_id, content, ticket.updated_at)


def notify_operators_of_opening(ticket: SupportTicket, title: str) -> None:
    owner_ticket_ids = select(SupportTicket.id).where(SupportTicket.user_id == ticket.user_id)
    content = _build_operator_notification(ticket, title)
    notify_operators_within_limit(content, owner_ticket_ids, ticket.updated_at)


def notify_operators_of_reply(ticket: SupportTicket) -> None:
    """Needs no limit, because each call follows an operator's answer."""
    content = _build_operator_notification(ticket, "New reply on a ticket")
    notify_operators(content, ticket.updated_at)


def _build_operator_notification(ticket: SupportTicket, title: str) -> NotificationContent:
    return NotificationContent(
        kind=NotificationKind.OPERATOR_TICKET,
        title=title,
        body="A player is waiting for an answer.",
        ref_id=ticket.id,
    )
