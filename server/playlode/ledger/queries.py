from uuid import UUID

from sqlalchemy import select

from playlode.core.database import db
from playlode.core.errors import RowNotFoundError
from playlode.core.pagination import fetch_page
from playlode.ledger.models import AdjustmentReason, LedgerEntry
from playlode.ledger.schemas import LedgerItem, LedgerPage, LedgerQuery

LEDGER_ITEM_SELECT = select(
    LedgerEntry.__table__, AdjustmentReason.reason.label("adjustment_reason")
).outerjoin_from(LedgerEntry, AdjustmentReason)


def list_entries(user_id: UUID, query: LedgerQuery) -> LedgerPage:
    statement = LEDGER_ITEM_SELECT.where(LedgerEntry.user_id == user_id)
    if query.currency is not None:
        statement = statement.where(LedgerEntry.currency == query.currency)
    if query.direction is not None:
        is_credit = query.direction == "credit"
        statement = statement.where(LedgerEntry.amount > 0 if is_credit else LedgerEntry.amount < 0)
    sort_columns = [LedgerEntry.created_at, LedgerEntry.sequence_number]
    return LedgerPage.model_validate(fetch_page(statement, sort_columns, query))


def get_entry(user_id: UUID, entry_id: UUID) -> LedgerItem:
    row = db.session.execute(
        LEDGER_ITEM_SELECT.where(LedgerEntry.id == entry_id, LedgerEntry.user_id == user_id)
    ).first()
    if row is None:
        raise RowNotFoundError(LedgerEntry, entry_id)
    return LedgerItem.model_validate(row)
