"""The only writer of earned XP."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select

from playlode.accounts.models import User
from playlode.accounts.users import require_active
from playlode.core.clock import get_week_start
from playlode.core.database import db
from playlode.core.statements import USER_ID
from playlode.earnings.schemas import XpGrant
from playlode.leaderboards.scores import add_weekly_score
from playlode.ledger.models import EARNED_SOURCES
from playlode.ledger.schemas import Balances
from playlode.ledger.service import Posting, post_entry
from playlode.referrals.service import pay_referral_rewards

_REFERRER_ID = select(User.referred_by_id).where(User.id == USER_ID).correlate(None)
_EARNER_LOCK = (
    select(User)
    .where(User.id.in_([USER_ID, _REFERRER_ID.scalar_subquery()]))
    .order_by(User.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class Earner:
    """An active user and their referrer, both locked."""

    user: User
    referrer: User | None


def lock_earner(user_id: UUID) -> Earner:
    """Lock everyone whom a grant to `user_id` can pay, in id order, and refuse an inactive user."""
    users = {user.id: user for user in db.session.scalars(_EARNER_LOCK, {"user_id": user_id})}
    user = users[user_id]
    require_active(user)
    return Earner(user=user, referrer=users[user.referred_by_id] if user.referred_by_id else None)


def grant_earned_xp(
    earner: Earner, posting: Posting, now: datetime, *, score_date: date | None = None
) -> XpGrant:
    """Credit XP with its weekly score and referral effects.

    The score goes to the week of `score_date`, which defaults to today.
    """
    if posting.source not in EARNED_SOURCES:
        raise ValueError(f"source={posting.source} is not in EARNED_SOURCES")
    entry = post_entry(earner.user, posting, now)
    add_weekly_score(earner.user.id, get_week_start(score_date or now.date()), entry.amount, now)
    if earner.referrer is not None:
        pay_referral_rewards(earner.user, earner.referrer, entry)
    return XpGrant(xp_granted=entry.amount, balances=Balances.model_validate(earner.user))
