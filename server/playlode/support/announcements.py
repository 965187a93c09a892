"""Socket events and notifications about a ticket. A notification never quotes the thread."""

from playlode.accounts.sockets import emit_to_operators, emit_to_user
from playlode.core.sockets import SocketEvent
from playlode.notifications.models import NotificationKind
from playlode.notifications.service import NotificationContent, notify_operators, notify_user
from playlode.support.models import SupportTicket
from playlode.support.queries import get_ticket_detail


def emit_ticket_change(ticket: SupportTicket) -> None:
    detail = get_ticket_detail(ticket.id)
    emit_to_user(ticket.user_id, SocketEvent.TICKET_CHANGED, detail)
    emit_to_operators(SocketEvent.TICKET_CHANGED, detail)


def announce_to_owner(ticket: SupportTicket, title: str, body: str) -> None:
    content = NotificationContent(
        kind=NotificationKind.TICKET_REPLY, title=title, body=body, ref_id=ticket.id
    )
    notify_user(ticket.user_id, content, ticket.updated_at)


def announce_to_operators(ticket: SupportTicket, title: str) -> None:
    content = NotificationContent(
        kind=NotificationKind.OPERATOR_TICKET,
        title=title,
        body="A player is waiting for an answer.",
        ref_id=ticket.id,
    )
    notify_operators(content, ticket.updated_at)
