from http import HTTPStatus

from playlode.accounts.guards import get_current_user_id
from playlode.accounts.models import Role
from playlode.audit.router import OperatorRouter
from playlode.core.database import get_row
from playlode.core.idempotency import IdempotencyHeader, run_idempotently
from playlode.core.pagination import PageQuery
from playlode.core.schemas import IdPath
from playlode.support import queries, service
from playlode.support.models import SupportTicket, TicketMessage
from playlode.support.schemas import (
    ReplyRequest,
    ThreadMessage,
    ThreadMessagePage,
    TicketQueuePage,
    TicketQueueQuery,
    TicketQueueSummary,
    TicketReview,
)

router = OperatorRouter("support")


@router.get("/operator/tickets")
def list_ticket_queue(query: TicketQueueQuery) -> TicketQueuePage:
    return queries.list_queue(query)


@router.get("/operator/tickets/summary")
def get_ticket_queue_summary() -> TicketQueueSummary:
    return queries.get_ticket_queue_summary()


@router.get("/operator/tickets/<id>")
def get_ticket_review(path: IdPath) -> TicketReview:
    return queries.get_ticket_review(path.id)


@router.get("/operator/tickets/<id>/messages")
def list_ticket_review_messages(path: IdPath, query: PageQuery) -> ThreadMessagePage:
    return queries.list_messages(get_row(SupportTicket, path.id).id, query)


@router.post("/operator/tickets/<id>/messages", HTTPStatus.CREATED)
def answer_ticket(path: IdPath, header: IdempotencyHeader, body: ReplyRequest) -> ThreadMessage:
    message_id = run_idempotently(
        get_current_user_id(), header, body, lambda: service.reply_as_operator(path.id, body.body)
    )
    return ThreadMessage.model_validate(get_row(TicketMessage, message_id))


@router.post("/operator/tickets/<id>/close")
def close_ticket(path: IdPath) -> TicketReview:
    service.close_ticket(path.id, Role.OPERATOR)
    return queries.get_ticket_review(path.id)


@router.post("/operator/tickets/<id>/reopen")
def reopen_ticket(path: IdPath) -> TicketReview:
    service.reopen_ticket(path.id, Role.OPERATOR)
    return queries.get_ticket_review(path.id)
