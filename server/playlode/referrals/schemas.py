from datetime import datetime
from uuid import UUID

from playlode.accounts.models import AvatarKey
from playlode.core.pagination import Page
from playlode.core.schemas import ApiModel


class ReferralTerms(ApiModel):
    threshold_xp: int
    bonus_xp: int
    perk_percent: int


class ReferralSummary(ApiModel):
    friend_count: int
    xp_earned: int
    """The bonuses and perks that the user's friends have brought in."""
    own_progress_xp: int | None
    """The user's progress to the bonus threshold, if they signed up with a code."""


class ReferredFriend(ApiModel):
    id: UUID
    display_name: str
    avatar_key: AvatarKey
    is_deleted: bool
    progress_xp: int
    """The friend's earned XP, up to the bonus threshold."""
    referrer_xp: int
    """The bonus and perks that this friend has brought in."""
    created_at: datetime


class ReferredFriendPage(Page[ReferredFriend]):
    pass
