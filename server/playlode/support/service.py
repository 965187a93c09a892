"""Changes to tickets. The caller has checked that a player who acts on a ticket owns it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from playlode.accounts.models import Role, User
from playlode.accounts.users import is_deleted, lock_user, require_not_deleted
from playlode.arenas.models import Team
from playlode.core.database import db, get_own_row, get_row, lock_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError, UnprocessableError
from playlode.ledger.models import LedgerEntry
from playlode.redemptions.models import Redemption
from playlode.support.models import SupportTicket, TicketCategory, TicketMessage, TicketState
from playlode.support.notifications import (
    emit_ticket_change,
    notify_operators_of_opening,
    notify_operators_of_reply,
    notify_owner,
)
from playlode.support.rules import MAX_UNCLOSED_TICKET_COUNT, REPORT_BODIES
from playlode.support.schemas import NameReportRequest, TicketRequest


def create_ticket(user_id: UUID, request: TicketRequest) -> UUID:
    require_not_deleted(lock_user(user_id))
    if request.ledger_entry_id is not None:
        get_own_row(LedgerEntry, request.ledger_entry_id, user_id)
    if request.redemption_id is not None:
        get_own_row(Redemption, request.redemption_id, user_id)

    ticket = SupportTicket(
        user_id=user_id,
        category=request.category,
        subject=request.subject,
        ledger_entry_id=request.ledger_entry_id,
        redemption_id=request.redemption_id,
    )
    _start_thread(ticket, request.body)
    notify_operators_of_opening(ticket, "New support ticket")
    return ticket.id


def report_name(user_id: UUID, request: NameReportRequest) -> UUID:
    """Return the id of the new report, or of the player's unclosed report of the same name."""
    require_not_deleted(lock_user(user_id))
    if request.user_id == user_id:
        raise UnprocessableError(
            ErrorCode.VALIDATION_FAILED, f"userId={user_id} is the reporter", field_name="userId"
        )
    if request.user_id is not None:
        get_row(User, request.user_id)
    if request.team_id is not None:
        get_row(Team, request.team_id)
    for ticket in _list_unclosed_tickets(user_id):
        if (ticket.reported_user_id, ticket.reported_team_id) == (request.user_id, request.team_id):
            return ticket.id

    report = SupportTicket(
        user_id=user_id,
        category=TicketCategory.OTHER,
        subject="Player name report" if request.team_id is None else "Team name report",
        reported_user_id=request.user_id,
        reported_team_id=request.team_id,
    )
    _start_thread(report, REPORT_BODIES[request.reason])
    notify_operators_of_opening(report, "New name report")
    return report.id


def reply_as_player(ticket_id: UUID, body: str) -> UUID:
    owner, ticket = _lock_ticket(ticket_id)
    require_not_deleted(owner)
    was_answered = ticket.state is TicketState.ANSWERED
    message_id = _add_message(ticket, Role.PLAYER, body, get_current_time())
    if was_answered:
        notify_operators_of_reply(ticket)
    return message_id


def reply_as_operator(ticket_id: UUID, body: str) -> UUID:
    owner, ticket = _lock_ticket(ticket_id)
    _require_owner_not_deleted(owner)
    message_id = _add_message(ticket, Role.OPERATOR, body, get_current_time())
    notify_owner(ticket, "Support replied", "Open your ticket to read the answer.")
    return message_id


def close_ticket(ticket_id: UUID, actor_role: Role) -> None:
    """Do nothing if the ticket is closed."""
    owner, ticket = _lock_ticket(ticket_id)
    if ticket.state is TicketState.CLOSED:
        return
    _set_state(ticket, TicketState.CLOSED, get_current_time())
    emit_ticket_change(ticket)
    if actor_role is Role.OPERATOR and not is_deleted(owner):
        notify_owner(ticket, "Support closed your ticket", "Reopen it if you still need help.")


def reopen_ticket(ticket_id: UUID, actor_role: Role) -> None:
    """Do nothing unless the ticket is closed."""
    owner, ticket = _lock_ticket(ticket_id)
    _require_owner_not_deleted(owner)
    if ticket.state is not TicketState.CLOSED:
        return
    if actor_role is Role.PLAYER:
        _require_below_ticket_limit(ticket)
    _set_state(ticket, TicketState.OPEN, get_current_time())
    emit_ticket_change(ticket)
    if actor_role is Role.PLAYER:
        notify_operators_of_opening(ticket, "Ticket reopened")


def _lock_ticket(ticket_id: UUID) -> tuple[User, SupportTicket]:
    owner = lock_user(get_row(SupportTicket, ticket_id).user_id)
    return owner, lock_row(SupportTicket, ticket_id)


def _start_thread(ticket: SupportTicket, body: str) -> None:
    _require_below_ticket_limit(ticket)
    now = get_current_time()
    ticket.created_at = now
    _set_state(ticket, TicketState.OPEN, now)
    db.session.add(ticket)
    db.session.flush()
    _add_message(ticket, Role.PLAYER, body, now)


def _add_message(ticket: SupportTicket, author_role: Role, body: str, now: datetime) -> UUID:
    if ticket.state is TicketState.CLOSED:
        raise ConflictError(ErrorCode.TICKET_CLOSED, f"ticket_id={ticket.id} is closed")
    message = TicketMessage(ticket_id=ticket.id, author_role=author_role, body=body, created_at=now)
    db.session.add(message)
    state = TicketState.ANSWERED if author_role is Role.OPERATOR else TicketState.OPEN
    _set_state(ticket, state, now)
    db.session.flush()
    emit_ticket_change(ticket)
    return message.id


def _set_state(ticket: SupportTicket, state: TicketState, now: datetime) -> None:
    ticket.updated_at = now
    if ticket.state is not state:
        ticket.state = state
        ticket.state_changed_at = now


def _list_unclosed_tickets(user_id: UUID) -> list[SupportTicket]:
    statement = select(SupportTicket).where(
        SupportTicket.user_id == user_id, SupportTicket.state != TicketState.CLOSED
    )
    return list(db.session.scalars(statement))


def _require_below_ticket_limit(ticket: SupportTicket) -> None:
    unclosed_count = sum(
        other_ticket.is_name_report == ticket.is_name_report
        for other_ticket in _list_unclosed_tickets(ticket.user_id)
    )
    if unclosed_count >= MAX_UNCLOSED_TICKET_COUNT:
        raise ConflictError(
            ErrorCode.TICKET_LIMIT_REACHED,
            f"unclosed_count={unclosed_count} has reached limit={MAX_UNCLOSED_TICKET_COUNT}",
        )


def _require_owner_not_deleted(owner: User) -> None:
    """A deleted owner cannot read the thread, and text added after erasure would remain."""
    if is_deleted(owner):
        raise ConflictError(
            ErrorCode.PLAYER_NOT_ACTIVE, f"user_id={owner.id} has status={owner.status}"
        )
