from uuid import UUID

from sqlalchemy import func, select

from playlode.accounts.models import DELETED_STATUSES, User
from playlode.accounts.queries import PUBLIC_DISPLAY_NAME
from playlode.core.database import db
from playlode.core.pagination import PageQuery, fetch_page
from playlode.core.statements import USER_ID
from playlode.referrals.models import Referral
from playlode.referrals.schemas import ReferralSummary, ReferredFriendPage

_OWN_PROGRESS = select(Referral.progress_xp).where(Referral.referee_id == USER_ID).correlate(None)
_SUMMARY_SELECT = select(
    _OWN_PROGRESS.label("own_progress_xp"),
    func.count().label("friend_count"),
    func.coalesce(func.sum(Referral.referrer_xp), 0).label("xp_earned"),
).where(Referral.referrer_id == USER_ID)

_FRIEND_SELECT = select(
    User.id,
    PUBLIC_DISPLAY_NAME.label("display_name"),
    User.avatar_key,
    User.status.in_(DELETED_STATUSES).label("is_deleted"),
    Referral.progress_xp,
    Referral.referrer_xp,
    Referral.created_at,
).join_from(Referral, User, User.id == Referral.referee_id)


def get_referral_summary(user_id: UUID) -> ReferralSummary:
    row = db.session.execute(_SUMMARY_SELECT, {"user_id": user_id}).one()
    return ReferralSummary.model_validate(row)


def list_friends(referrer_id: UUID, query: PageQuery) -> ReferredFriendPage:
    statement = _FRIEND_SELECT.where(Referral.referrer_id == referrer_id)
    sort_columns = [Referral.created_at, Referral.referee_id]
    return ReferredFriendPage.model_validate(fetch_page(statement, sort_columns, query))
