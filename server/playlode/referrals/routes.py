from playlode.accounts.guards import UserRouter, get_current_user_id
from playlode.core.pagination import PageQuery
from playlode.referrals import queries
from playlode.referrals.schemas import ReferralSummary, ReferredFriendPage

router = UserRouter("referrals")


@router.get("/referrals")
def get_referral_summary() -> ReferralSummary:
    return queries.get_referral_summary(get_current_user_id())


@router.get("/referrals/friends")
def list_referred_friends(query: PageQuery) -> ReferredFriendPage:
    return queries.list_friends(get_current_user_id(), query)
