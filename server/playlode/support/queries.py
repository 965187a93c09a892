from uuid import UUID

from sqlalchemy import bindparam, func, select

from playlode.accounts.models import User
from playlode.accounts.queries import PUBLIC_DISPLAY_NAME
from playlode.arenas.models import Team
from playlode.core.database import db, get_own_row
from playlode.core.errors import RowNotFoundError
from playlode.core.pagination import PageQuery, fetch_page
from playlode.core.statements import select_json_object
from playlode.ledger.models import LedgerEntry
from playlode.ledger.queries import LEDGER_ITEM_SELECT
from playlode.redemptions.models import Redemption
from playlode.redemptions.queries import REDEMPTION_SUMMARY_SELECT
from playlode.support.models import SupportTicket, TicketMessage, TicketState
from playlode.support.rules import MAX_WAITING_COUNT
from playlode.support.schemas import (
    ThreadMessagePage,
    TicketDetail,
    TicketPage,
    TicketQueuePage,
    TicketQueueQuery,
    TicketQueueSummary,
    TicketReview,
)

_LAST_MESSAGE = select_json_object(
    select(TicketMessage)
    .where(TicketMessage.ticket_id == SupportTicket.id)
    .correlate(SupportTicket)
    .order_by(TicketMessage.sequence_number.desc())
    .limit(1)
).label("last_message")

_LEDGER_ENTRY = select_json_object(
    LEDGER_ITEM_SELECT.where(LedgerEntry.id == SupportTicket.ledger_entry_id).correlate(
        SupportTicket
    )
).label("ledger_entry")

_REDEMPTION = select_json_object(
    REDEMPTION_SUMMARY_SELECT.where(Redemption.id == SupportTicket.redemption_id).correlate(
        SupportTicket
    )
).label("redemption")

_REPORTED_USER = select_json_object(
    select(User.id, PUBLIC_DISPLAY_NAME.label("name"))
    .where(User.id == SupportTicket.reported_user_id)
    .correlate(SupportTicket)
).label("reported_user")

_REPORTED_TEAM = select_json_object(
    select(Team.id, Team.name)
    .where(Team.id == SupportTicket.reported_team_id)
    .correlate(SupportTicket)
).label("reported_team")

_PLAYER = select_json_object(
    select(
        User.id,
        PUBLIC_DISPLAY_NAME.label("display_name"),
        User.avatar_key,
        User.status,
        User.suspension_reason,
        User.xp_balance,
        User.created_at,
    )
    .where(User.id == SupportTicket.user_id)
    .correlate(SupportTicket)
).label("player")

_SUMMARY_SELECT = select(SupportTicket.__table__, _LAST_MESSAGE)
_QUEUE_SELECT = _SUMMARY_SELECT.add_columns(_PLAYER)
_DETAIL_SELECT = _SUMMARY_SELECT.add_columns(
    _LEDGER_ENTRY, _REDEMPTION, _REPORTED_USER, _REPORTED_TEAM
).where(SupportTicket.id == bindparam("ticket_id"))
_REVIEW_SELECT = _DETAIL_SELECT.add_columns(_PLAYER)

_WAITING_TICKETS = (
    select(SupportTicket.state_changed_at)
    .where(SupportTicket.state == TicketState.OPEN)
    .order_by(SupportTicket.state_changed_at)
    .limit(MAX_WAITING_COUNT)
    .subquery()
)
_QUEUE_SUMMARY_SELECT = select(
    func.count().label("waiting_count"),
    (func.count() == MAX_WAITING_COUNT).label("is_count_capped"),
    func.min(_WAITING_TICKETS.c.state_changed_at).label("oldest_waiting_since"),
)


def require_ticket_owner(user_id: UUID, ticket_id: UUID) -> None:
    get_own_row(SupportTicket, ticket_id, user_id)


def list_user_tickets(user_id: UUID, query: PageQuery) -> TicketPage:
    statement = _SUMMARY_SELECT.where(SupportTicket.user_id == user_id)
    sort_columns = (SupportTicket.updated_at, SupportTicket.id)
    return TicketPage.model_validate(fetch_page(statement, sort_columns, query))


def get_ticket_detail(ticket_id: UUID) -> TicketDetail:
    row = db.session.execute(_DETAIL_SELECT, {"ticket_id": ticket_id}).one()
    return TicketDetail.model_validate(row)


def list_messages(ticket_id: UUID, query: PageQuery) -> ThreadMessagePage:
    statement = select(TicketMessage.__table__).where(TicketMessage.ticket_id == ticket_id)
    page = fetch_page(statement, [TicketMessage.sequence_number], query)
    return ThreadMessagePage.model_validate(page)


def list_queue(query: TicketQueueQuery) -> TicketQueuePage:
    """List open tickets by longest wait, and the other states by most recent change."""
    page = fetch_page(
        _QUEUE_SELECT.where(SupportTicket.state == query.state),
        (SupportTicket.state_changed_at, SupportTicket.id),
        query,
        is_descending=query.state is not TicketState.OPEN,
    )
    return TicketQueuePage.model_validate(page)


def get_ticket_queue_summary() -> TicketQueueSummary:
    return TicketQueueSummary.model_validate(db.session.execute(_QUEUE_SUMMARY_SELECT).one())


def get_ticket_review(ticket_id: UUID) -> TicketReview:
    row = db.session.execute(_REVIEW_SELECT, {"ticket_id": ticket_id}).first()
    if row is None:
        raise RowNotFoundError(SupportTicket, ticket_id)
    return TicketReview.model_validate(row)
