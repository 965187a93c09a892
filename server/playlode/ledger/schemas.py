from datetime import datetime
from typing import Literal
from uuid import UUID

from playlode.core.pagination import Page, PageQuery
from playlode.core.schemas import ApiModel
from playlode.ledger.models import Currency, LedgerSource


class Balances(ApiModel):
    xp_balance: int
    ticket_balance: int


class LedgerItem(ApiModel):
    id: UUID
    user_id: UUID
    currency: Currency
    amount: int
    balance_after: int
    source: LedgerSource
    ref_id: UUID | None
    description: str
    adjustment_reason: str | None = None
    created_at: datetime


class LedgerPage(Page[LedgerItem]):
    pass


class LedgerQuery(PageQuery):
    currency: Currency | None = None
    direction: Literal["credit", "debit"] | None = None
