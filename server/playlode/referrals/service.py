from datetime import datetime

from sqlalchemy import select

from playlode.accounts.devices import list_device_user_ids
from playlode.accounts.models import DELETED_STATUSES, User, UserStatus
from playlode.core.database import db
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import UnprocessableError
from playlode.ledger.models import LedgerEntry, LedgerSource
from playlode.ledger.service import Posting, post_entry
from playlode.notifications.models import NotificationKind
from playlode.notifications.service import NotificationContent, notify_user
from playlode.referrals.models import Referral
from playlode.referrals.rules import BONUS_THRESHOLD_XP, BONUS_XP, PERK_PERCENT, calculate_perk
from playlode.referrals.schemas import ReferralTerms

REFERRAL_TERMS = ReferralTerms(
    threshold_xp=BONUS_THRESHOLD_XP, bonus_xp=BONUS_XP, perk_percent=PERK_PERCENT
)


def get_referrer(referral_code: str, device_id: str) -> User:
    """Return the owner of a code that someone on `device_id` may sign up with."""
    referrer = db.session.scalar(
        select(User).where(
            User.referral_code == referral_code,
            User.status.not_in(DELETED_STATUSES),
        )
    )
    if referrer is None:
        raise UnprocessableError(
            ErrorCode.REFERRAL_CODE_UNKNOWN,
            f"referralCode={referral_code} has no owner",
            field_name="referralCode",
        )
    if referrer.id in list_device_user_ids(device_id):
        raise UnprocessableError(
            ErrorCode.REFERRAL_CODE_OWN,
            f"the owner of referralCode={referral_code} has used this deviceId",
            field_name="referralCode",
        )
    return referrer


def create_referral(referee: User, referrer: User, now: datetime) -> None:
    referee.referred_by_id = referrer.id
    db.session.add(Referral(referee_id=referee.id, referrer_id=referrer.id, created_at=now))


def pay_referral_rewards(referee: User, referrer: User, earned_entry: LedgerEntry) -> None:
    """Pay the bonus or the perk that the referee's `earned_entry` causes. Both users are locked."""
    referral = db.session.get_one(Referral, referee.id)
    if referral.progress_xp >= BONUS_THRESHOLD_XP:
        _pay_perk(referral, referrer, earned_entry)
        return
    referral.progress_xp = min(referral.progress_xp + earned_entry.amount, BONUS_THRESHOLD_XP)
    if referral.progress_xp == BONUS_THRESHOLD_XP:
        now = earned_entry.created_at
        _pay_bonus(referral, referee, f"You earned your first {BONUS_THRESHOLD_XP} XP.", now)
        if referrer.status is UserStatus.ACTIVE:
            message = f"A friend you invited earned their first {BONUS_THRESHOLD_XP} XP."
            _pay_bonus(referral, referrer, message, now)
            referral.referrer_xp += BONUS_XP


def _pay_bonus(referral: Referral, recipient: User, message: str, now: datetime) -> None:
    posting = Posting(
        amount=BONUS_XP,
        source=LedgerSource.REFERRAL,
        event_key=f"referral:{referral.referee_id}",
        description="Referral bonus",
    )
    post_entry(recipient, posting, now)
    content = NotificationContent(
        kind=NotificationKind.REFERRAL_BONUS, title=f"+{BONUS_XP} XP referral bonus", body=message
    )
    notify_user(recipient.id, content, now)


def _pay_perk(referral: Referral, referrer: User, earned_entry: LedgerEntry) -> None:
    perk_xp = calculate_perk(earned_entry.source, earned_entry.amount)
    if perk_xp == 0 or referrer.status is not UserStatus.ACTIVE:
        return
    posting = Posting(
        amount=perk_xp,
        source=LedgerSource.REFERRAL_PERK,
        event_key=f"referralPerk:{earned_entry.id}",
        description=f"{PERK_PERCENT}% of a friend's {earned_entry.amount} XP",
    )
    post_entry(referrer, posting, earned_entry.created_at)
    referral.referrer_xp += perk_xp
