from datetime import timedelta

from sqlalchemy import Date, Numeric, bindparam, cast, func, select

from playlode.core.database import db
from playlode.core.dependencies import get_current_time
from playlode.core.statements import TODAY
from playlode.operator_console.models import HourlyTotal, TotalsRefresh
from playlode.operator_console.schemas import Dashboard
from playlode.redemptions.models import CatalogueItem
from playlode.redemptions.operator_queries import get_redemption_totals
from playlode.support.queries import get_ticket_queue_summary

CHART_DAY_COUNT = 14

_DAY = timedelta(days=1)
_DAYS = select(
    func.generate_series(TODAY - _DAY * (CHART_DAY_COUNT - 1), TODAY, _DAY).label("start")
).subquery()
_DAILY_TOTALS_SELECT = (
    select(
        cast(_DAYS.c.start, Date).label("date"),
        func.coalesce(func.sum(HourlyTotal.issued_xp), 0).label("issued_xp"),
        func.coalesce(func.sum(HourlyTotal.redeemed_xp), 0).label("redeemed_xp"),
        func.coalesce(func.sum(HourlyTotal.active_player_count), 0).label("active_player_count"),
    )
    .outerjoin_from(
        _DAYS,
        HourlyTotal,
        (HourlyTotal.hour_start >= _DAYS.c.start) & (HourlyTotal.hour_start < _DAYS.c.start + _DAY),
    )
    .group_by(_DAYS.c.start)
    .order_by(_DAYS.c.start)
)
_OUTSTANDING_XP_SELECT = select(func.coalesce(func.sum(HourlyTotal.net_xp), 0))
_COST_CENTS = (
    cast(bindparam("xp_amount"), Numeric) * CatalogueItem.value_cents / CatalogueItem.xp_cost
)
_COSTS_SELECT = (
    select(CatalogueItem.currency, func.round(func.max(_COST_CENTS)).label("value_cents"))
    .where(CatalogueItem.active)
    .group_by(CatalogueItem.currency)
    .order_by(func.count().desc(), CatalogueItem.currency)
)


def get_dashboard() -> Dashboard:
    outstanding_xp = db.session.scalars(_OUTSTANDING_XP_SELECT).one()
    return Dashboard(
        redemption_queue=get_redemption_totals(),
        ticket_queue=get_ticket_queue_summary(),
        refreshed_at=db.session.scalar(select(TotalsRefresh.refreshed_at)),
        days=db.session.execute(_DAILY_TOTALS_SELECT, {"today": get_current_time().date()}).all(),
        outstanding_xp=outstanding_xp,
        outstanding_costs=db.session.execute(_COSTS_SELECT, {"xp_amount": outstanding_xp}).all(),
    )
