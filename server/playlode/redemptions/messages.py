"""The notifications and mail that a redemption sends."""

from dataclasses import replace
from datetime import datetime

from sqlalchemy import select

from playlode.core.mail import send_mail_after_commit
from playlode.notifications.models import NotificationKind
from playlode.notifications.service import (
    NotificationContent,
    notify_operators_within_limit,
    notify_user,
)
from playlode.redemptions.models import Redemption

APPROVED_NOTIFICATION = NotificationContent(
    kind=NotificationKind.REDEMPTION_CHANGED,
    title="Your reward is approved",
    body="We're getting it ready and will tell you when it's sent.",
)
PAID_NOTIFICATION = NotificationContent(
    kind=NotificationKind.REDEMPTION_CHANGED,
    title="Your reward has been sent",
    body="Open it to see the details.",
)
REJECTED_NOTIFICATION = NotificationContent(
    kind=NotificationKind.REDEMPTION_CHANGED,
    title="Your request was rejected",
    body="The XP is back in your balance. Open it to see why.",
)
CORRECTED_NOTIFICATION = NotificationContent(
    kind=NotificationKind.REDEMPTION_CHANGED,
    title="We corrected your reward",
    body="Open it to see the new details.",
)


def notify_player(redemption: Redemption, content: NotificationContent, now: datetime) -> None:
    notify_user(redemption.user_id, replace(content, ref_id=redemption.id), now)


def notify_operators_of_request(redemption: Redemption) -> None:
    content = NotificationContent(
        kind=NotificationKind.OPERATOR_REDEMPTION,
        title="New redemption request",
        body=f"{redemption.name} for {redemption.xp_cost:,} XP is waiting for review.",
        ref_id=redemption.id,
    )
    player_redemption_ids = select(Redemption.id).where(Redemption.user_id == redemption.user_id)
    notify_operators_within_limit(content, player_redemption_ids, redemption.created_at)


def send_gift_code_mail(recipient: str, item_name: str, code: str, *, is_correction: bool) -> None:
    """Retried, because a player who has requested deletion cannot read the code in the app."""
    adjective = "corrected " if is_correction else ""
    send_mail_after_commit(
        recipient,
        f"Your {adjective}Playlode gift code",
        f"Here is the {adjective}code for your reward ({item_name}):\n\n{code}\n\n"
        "Anyone who has the code can spend it, so keep it to yourself.",
        should_retry=True,
    )
