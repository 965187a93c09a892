from http import HTTPStatus

from playlode.accounts.guards import UserRouter, get_current_user_id
from playlode.accounts.models import Role
from playlode.core.database import get_row
from playlode.core.idempotency import IdempotencyHeader, run_idempotently
from playlode.core.pagination import PageQuery
from playlode.core.schemas import IdPath
from playlode.support import queries, service
from playlode.support.models import TicketMessage
from playlode.support.schemas import (
    NameReportRequest,
    ReplyRequest,
    ThreadMessage,
    ThreadMessagePage,
    TicketDetail,
    TicketPage,
    TicketRequest,
)

router = UserRouter("support")


@router.post("/tickets", HTTPStatus.CREATED)
def create_ticket(header: IdempotencyHeader, body: TicketRequest) -> TicketDetail:
    user_id = get_current_user_id()
    ticket_id = run_idempotently(
        user_id, header, body, lambda: service.create_ticket(user_id, body)
    )
    return queries.get_ticket_detail(ticket_id)


@router.post("/name-reports", HTTPStatus.CREATED)
def report_name(header: IdempotencyHeader, body: NameReportRequest) -> TicketDetail:
    user_id = get_current_user_id()
    ticket_id = run_idempotently(user_id, header, body, lambda: service.report_name(user_id, body))
    return queries.get_ticket_detail(ticket_id)


@router.get("/tickets")
def list_tickets(query: PageQuery) -> TicketPage:
    return queries.list_user_tickets(get_current_user_id(), query)


@router.get("/tickets/<id>")
def get_ticket(path: IdPath) -> TicketDetail:
    queries.require_ticket_owner(get_current_user_id(), path.id)
    return queries.get_ticket_detail(path.id)


@router.get("/tickets/<id>/messages")
def list_ticket_messages(path: IdPath, query: PageQuery) -> ThreadMessagePage:
    queries.require_ticket_owner(get_current_user_id(), path.id)
    return queries.list_messages(path.id, query)


@router.post("/tickets/<id>/messages", HTTPStatus.CREATED)
def reply_to_ticket(path: IdPath, header: IdempotencyHeader, body: ReplyRequest) -> ThreadMessage:
    user_id = get_current_user_id()
    queries.require_ticket_owner(user_id, path.id)
    message_id = run_idempotently(
        user_id, header, body, lambda: service.reply_as_player(path.id, body.body)
    )
    return ThreadMessage.model_validate(get_row(TicketMessage, message_id))


@router.post("/tickets/<id>/close")
def close_own_ticket(path: IdPath) -> TicketDetail:
    queries.require_ticket_owner(get_current_user_id(), path.id)
    service.close_ticket(path.id, Role.PLAYER)
    return queries.get_ticket_detail(path.id)


@router.post("/tickets/<id>/reopen")
def reopen_own_ticket(path: IdPath) -> TicketDetail:
    queries.require_ticket_owner(get_current_user_id(), path.id)
    service.reopen_ticket(path.id, Role.PLAYER)
    return queries.get_ticket_detail(path.id)
