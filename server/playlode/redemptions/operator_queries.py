from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, func, select, union
from sqlalchemy.orm import Bundle, aliased

from playlode.accounts.models import User
from playlode.core.database import db, get_row
from playlode.core.fields import get_nickname_key
from playlode.core.pagination import fetch_page
from playlode.core.statements import USER_ID, AnySelect
from playlode.ledger.models import LedgerEntry
from playlode.redemptions.models import Redemption, RedemptionState
from playlode.redemptions.operator_schemas import (
    RedemptionPlayer,
    RedemptionQueueItem,
    RedemptionQueuePage,
    RedemptionQueueQuery,
    RedemptionReview,
    RedemptionTotals,
)
from playlode.redemptions.queries import IS_XP_INCOME, REDEMPTION_SUMMARY_SELECT
from playlode.redemptions.risk import RISK_COLUMNS, list_risk_flags
from playlode.redemptions.service import decrypt_reference

_Operator = aliased(User)
_EarlierRedemption = aliased(Redemption)

_IS_OPEN = Redemption.closed_at.is_(None)
_STAGE_CONDITIONS = {
    "pending": and_(_IS_OPEN, Redemption.state == RedemptionState.PENDING),
    "approved": and_(_IS_OPEN, Redemption.state == RedemptionState.APPROVED),
    "closed": ~_IS_OPEN,
}

_EARLIER_PAID_COUNT_SELECT = select(func.count()).where(
    _EarlierRedemption.user_id == Redemption.user_id,
    _EarlierRedemption.sequence_number < Redemption.sequence_number,
    _EarlierRedemption.state == RedemptionState.PAID,
)

_QUEUE_SELECT: AnySelect = (
    REDEMPTION_SUMMARY_SELECT.add_columns(
        Bundle("player", *(getattr(User, name) for name in RedemptionPlayer.model_fields)),
        Redemption.operator_id,
        _Operator.display_name.label("operator_name"),
        _EARLIER_PAID_COUNT_SELECT.label("earlier_paid_count"),
        *RISK_COLUMNS,
    )
    .join_from(Redemption, User, User.id == Redemption.user_id)
    .outerjoin(_Operator, _Operator.id == Redemption.operator_id)
)

_TOTALS_SELECT = (
    select(
        Redemption.currency,
        func.sum(Redemption.value_cents).label("value_cents"),
        func.count().label("open_count"),
        func.min(Redemption.created_at).label("oldest_created_at"),
    )
    .where(_IS_OPEN)
    .group_by(Redemption.currency)
    .order_by(func.count().desc(), Redemption.currency)
)

_XP_BY_SOURCE_SELECT = (
    select(LedgerEntry.source, func.sum(LedgerEntry.amount).label("xp"))
    .where(LedgerEntry.user_id == USER_ID, IS_XP_INCOME)
    .group_by(LedgerEntry.source)
    .order_by(func.sum(LedgerEntry.amount).desc(), LedgerEntry.source)
)


def list_queue(query: RedemptionQueueQuery) -> RedemptionQueuePage:
    """List open requests oldest first, and closed ones most recently closed first."""
    statement = _QUEUE_SELECT.where(_STAGE_CONDITIONS[query.stage])
    if query.search is not None:
        statement = statement.where(_build_search_condition(query.search))
    if query.stage == "closed":
        page = fetch_page(statement, [Redemption.closed_at, Redemption.sequence_number], query)
    else:
        page = fetch_page(statement, [Redemption.sequence_number], query, is_descending=False)
    items = [_build_queue_item(row) for row in page.items]
    return RedemptionQueuePage(items=items, next_cursor=page.next_cursor)


def get_redemption_totals() -> RedemptionTotals:
    rows = db.session.execute(_TOTALS_SELECT).all()
    return RedemptionTotals(
        open_count=sum(row.open_count for row in rows),
        oldest_created_at=min((row.oldest_created_at for row in rows), default=None),
        amounts_due=rows,
    )


def get_review(redemption_id: UUID) -> RedemptionReview:
    redemption = get_row(Redemption, redemption_id)
    row = db.session.execute(_QUEUE_SELECT.where(Redemption.id == redemption_id)).one()
    return RedemptionReview(
        **dict(_build_queue_item(row)),
        fulfilment_reference=decrypt_reference(redemption),
        xp_by_source=db.session.execute(_XP_BY_SOURCE_SELECT, {"user_id": row.user_id}).all(),
    )


def _build_search_condition(search: str) -> ColumnElement[bool]:
    """A union, because PostgreSQL would use neither index for an OR across two tables."""
    ids_by_destination = select(Redemption.id).where(
        Redemption.destination_key.startswith(search.lower(), autoescape=True)
    )
    try:
        name_prefix = get_nickname_key(search)
    except ValueError:
        # Text that is not a valid name cannot match one.
        return Redemption.id.in_(ids_by_destination)
    ids_by_name = (
        select(Redemption.id)
        .join(User, User.id == Redemption.user_id)
        .where(User.display_name_key.startswith(name_prefix, autoescape=True))
    )
    return Redemption.id.in_(union(ids_by_name, ids_by_destination))


def _build_queue_item(row: Row[*tuple[Any, ...]]) -> RedemptionQueueItem:
    return RedemptionQueueItem(**row._asdict(), risk_flags=list_risk_flags(row))
