"""The risk flags of a redemption. They are advisory and block no action."""

from datetime import timedelta
from math import ceil
from typing import Any

from sqlalchemy import Row, func, select
from sqlalchemy.orm import aliased

from playlode.accounts.models import DeviceLink, User
from playlode.ledger.models import LedgerEntry, LedgerSource
from playlode.redemptions.models import Redemption
from playlode.redemptions.operator_schemas import RiskFlag, RiskFlagKind
from playlode.redemptions.queries import IS_XP_INCOME

NEW_ACCOUNT_AGE = timedelta(days=7)
MAX_UNEARNED_XP_RATIO = 0.5
UNEARNED_SOURCES = (LedgerSource.REFERRAL, LedgerSource.REFERRAL_PERK, LedgerSource.ADJUSTMENT)

_OtherRedemption = aliased(Redemption)
_OtherDeviceLink = aliased(DeviceLink)
_XP_SUM = func.sum(LedgerEntry.amount)

RISK_COLUMNS = (
    select(func.count(_OtherRedemption.user_id.distinct()))
    .where(_OtherRedemption.destination_key == Redemption.destination_key)
    .label("destination_account_count"),
    select(func.count(_OtherDeviceLink.user_id.distinct()))
    .join(DeviceLink, DeviceLink.device_id == _OtherDeviceLink.device_id)
    .where(DeviceLink.user_id == Redemption.user_id)
    .label("device_account_count"),
    (Redemption.created_at - User.created_at).label("account_age"),
    select(func.coalesce(_XP_SUM.filter(LedgerEntry.source.in_(UNEARNED_SOURCES)) / _XP_SUM, 0))
    .where(LedgerEntry.user_id == Redemption.user_id, IS_XP_INCOME)
    .label("unearned_xp_ratio"),
)
"""For a select that joins redemptions to their players."""


def list_risk_flags(row: Row[*tuple[Any, ...]]) -> list[RiskFlag]:
    """`row` has the `RISK_COLUMNS`."""
    values_by_kind = {}
    if row.destination_account_count > 1:
        values_by_kind[RiskFlagKind.SHARED_DESTINATION] = row.destination_account_count
    if row.device_account_count > 1:
        values_by_kind[RiskFlagKind.SHARED_DEVICE] = row.device_account_count
    if row.account_age < NEW_ACCOUNT_AGE:
        values_by_kind[RiskFlagKind.NEW_ACCOUNT] = row.account_age.days
    if row.unearned_xp_ratio > MAX_UNEARNED_XP_RATIO:
        values_by_kind[RiskFlagKind.UNEARNED_XP] = ceil(row.unearned_xp_ratio * 100)
    return [RiskFlag(kind=kind, value=value) for kind, value in values_by_kind.items()]
