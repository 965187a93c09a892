"""Requesting deletion, in the app or on the web page."""

from uuid import UUID

from playlode.accounts.email_codes import CODE_LIFETIME_MINUTES, issue_code, verify_code
from playlode.accounts.models import CodePurpose, SignIn, UserStatus
from playlode.accounts.operators import require_not_last_operator
from playlode.accounts.rules import ERASURE_DELAY
from playlode.accounts.sign_ins import end_sign_ins
from playlode.accounts.users import find_user_by_email, lock_user, require_not_deleted
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import UnprocessableError
from playlode.core.mail import send_mail_after_commit
from playlode.deletion.schemas import ScheduledErasure
from playlode.redemptions.service import cancel_pending_redemption


def request_deletion(user_id: UUID) -> ScheduledErasure:
    """Close the account now and schedule its erasure. A repeat keeps the first date."""
    user = lock_user(user_id)
    now = get_current_time()
    if user.status is not UserStatus.DELETION_PENDING:
        require_not_deleted(user)
        require_not_last_operator(user)
        user.status = UserStatus.DELETION_PENDING
        user.erases_at = now + ERASURE_DELAY
        end_sign_ins(SignIn.user_id == user_id)
        cancel_pending_redemption(user, now)
    return ScheduledErasure.model_validate(user)


def send_deletion_code(email: str) -> None:
    """A code is stored for every address, so no later response reveals who has an account."""
    code = issue_code(email, CodePurpose.DELETION)
    user = find_user_by_email(email)
    if user is not None and user.email is not None:
        send_mail_after_commit(
            user.email,
            f"{code} is your code to delete your Playlode account",
            f"Enter {code} on the deletion page. "
            f"The code works for {CODE_LIFETIME_MINUTES} minutes.\n\n"
            "Deleting can't be undone, and you will lose your balance:\n"
            f"XP: {user.xp_balance:,}\nTickets: {user.ticket_balance:,}\n\n"
            "If this wasn't you, ignore this message and your account stays as it is.",
        )


def request_deletion_with_code(email: str, code: str) -> ScheduledErasure:
    verify_code(email, CodePurpose.DELETION, code)
    user = find_user_by_email(email)
    if user is None:
        raise UnprocessableError(ErrorCode.CODE_INCORRECT, "email has no account")
    return request_deletion(user.id)
