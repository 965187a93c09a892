from datetime import timedelta

from sqlalchemy import Date, DateTime, and_, cast, func, select

from playlode.core.statements import NOW, USER_ID, inline_integer
from playlode.ledger.models import Currency, LedgerEntry, LedgerSource
from playlode.redemptions.models import CatalogueItem, PinnedGoal, Redemption, RedemptionState
from playlode.redemptions.rules import HISTORY_DAY_COUNT
from playlode.redemptions.schemas import RedemptionSummary, Reward

REDEMPTION_SUMMARY_SELECT = select(
    *(getattr(Redemption, name) for name in RedemptionSummary.model_fields)
)

PENDING_REDEMPTION_SELECT = REDEMPTION_SUMMARY_SELECT.where(
    Redemption.user_id == USER_ID, Redemption.state == RedemptionState.PENDING
)

IS_XP_INCOME = and_(
    LedgerEntry.currency == Currency.XP,
    LedgerEntry.amount > 0,
    LedgerEntry.source != LedgerSource.REFUND,
)

_TODAY_START = func.date_trunc("day", NOW, "UTC", type_=DateTime(timezone=True))
_IS_RECENT_GAIN = and_(
    IS_XP_INCOME,
    LedgerEntry.source != LedgerSource.ADJUSTMENT,
    LedgerEntry.user_id == USER_ID,
    LedgerEntry.created_at >= _TODAY_START - timedelta(days=HISTORY_DAY_COUNT - 1),
)
_ENTRY_DATE = cast(func.timezone("UTC", LedgerEntry.created_at), Date).label("entry_date")
_RECENT_XP_SELECT = select(func.coalesce(func.sum(LedgerEntry.amount), 0).label("xp")).where(
    _IS_RECENT_GAIN
)

RECENT_XP_BY_DATE_SELECT = _RECENT_XP_SELECT.add_columns(_ENTRY_DATE).group_by(_ENTRY_DATE)

_ACTIVE_ITEMS_SELECT = select(
    *(getattr(CatalogueItem, name) for name in Reward.model_fields)
).where(CatalogueItem.active)
_CHEAPEST_FIRST = (CatalogueItem.xp_cost, CatalogueItem.type, CatalogueItem.id)

CATALOGUE_SELECT = _ACTIVE_ITEMS_SELECT.order_by(*_CHEAPEST_FIRST)

GOAL_SELECT = (
    _ACTIVE_ITEMS_SELECT.add_columns(_RECENT_XP_SELECT.label("recent_xp"))
    .outerjoin(
        PinnedGoal, and_(PinnedGoal.item_id == CatalogueItem.id, PinnedGoal.user_id == USER_ID)
    )
    .order_by(PinnedGoal.user_id.nulls_last(), *_CHEAPEST_FIRST)
    .limit(inline_integer(1))
)
"""The user's pinned item or, without an active one, the cheapest."""
