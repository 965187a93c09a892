"""The mails that answer a request for a code."""

from playlode.accounts.email_codes import CODE_LIFETIME_MINUTES, issue_code
from playlode.accounts.models import CodePurpose
from playlode.accounts.users import find_user_by_email
from playlode.core.mail import send_mail_after_commit

_FOOTER = "If this wasn't you, you can ignore this message. We will never ask you for a code."


def send_code(email: str, purpose: CodePurpose) -> None:
    """A code is stored for every address, so no later response reveals who has an account."""
    code = issue_code(email, purpose)
    user = find_user_by_email(email)
    # Addresses are compared without case, so mail about an account goes to its stored spelling.
    account_email = user.email if user else None
    if purpose is CodePurpose.PASSWORD_RESET:
        if account_email:
            _send_code_mail(account_email, code, "reset your password")
    elif account_email:
        _send_existing_account_mail(account_email)
    else:
        _send_code_mail(email, code, "create your account")


def _send_code_mail(email: str, code: str, action: str) -> None:
    send_mail_after_commit(
        email,
        f"{code} is your Playlode code",
        f"Enter {code} in Playlode to {action}. "
        f"The code works for {CODE_LIFETIME_MINUTES} minutes.\n\n{_FOOTER}",
    )


def _send_existing_account_mail(email: str) -> None:
    send_mail_after_commit(
        email,
        "You already have a Playlode account",
        "Someone tried to sign up with this address, but it already has an account. "
        f'Open Playlode and sign in, or choose "Forgot password?".\n\n{_FOOTER}',
    )
