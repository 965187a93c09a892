from uuid import UUID

from sqlalchemy import func, select

from playlode.core.database import db
from playlode.core.statements import USER_ID, select_json_array
from playlode.games.models import GameSession
from playlode.ledger.models import Currency, LedgerEntry, LedgerSource
from playlode.profiles.schemas import LifetimeFigures
from playlode.redemptions.models import Redemption, RedemptionState
from playlode.referrals.models import Referral

_XP_AMOUNT = func.sum(LedgerEntry.amount).label("xp_amount")
_SOURCE_TOTALS_SELECT = (
    select(LedgerEntry.source, _XP_AMOUNT)
    .where(
        LedgerEntry.user_id == USER_ID,
        LedgerEntry.currency == Currency.XP,
        LedgerEntry.amount > 0,
        LedgerEntry.source.not_in([LedgerSource.REFUND, LedgerSource.ADJUSTMENT]),
    )
    .group_by(LedgerEntry.source)
    .order_by(_XP_AMOUNT.desc(), LedgerEntry.source)
)
_PLAYED_SECONDS_SELECT = select(func.coalesce(func.sum(GameSession.counted_seconds), 0)).where(
    GameSession.user_id == USER_ID
)
_FRIEND_COUNT_SELECT = select(func.count()).where(Referral.referrer_id == USER_ID)
_PAID_COUNT_SELECT = select(func.count()).where(
    Redemption.user_id == USER_ID, Redemption.state == RedemptionState.PAID
)
_FIGURES_SELECT = select(
    select_json_array(_SOURCE_TOTALS_SELECT).label("source_totals"),
    _PLAYED_SECONDS_SELECT.label("played_seconds"),
    _FRIEND_COUNT_SELECT.label("friend_count"),
    _PAID_COUNT_SELECT.label("paid_redemption_count"),
)


def get_lifetime_figures(user_id: UUID) -> LifetimeFigures:
    row = db.session.execute(_FIGURES_SELECT, {"user_id": user_id}).one()
    return LifetimeFigures.model_validate(row)
