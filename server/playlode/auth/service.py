"""Sign-in, registration and password reset."""

from datetime import datetime

from playlode.accounts.attempts import (
    clear_failed_attempts,
    lock_email,
    record_failed_attempt,
    require_attempt_allowed,
)
from playlode.accounts.email_codes import consume_verification
from playlode.accounts.models import AttemptKind, CodePurpose, SignIn, User
from playlode.accounts.passwords import hash_password, verify_password
from playlode.accounts.schemas import Account
from playlode.accounts.sign_ins import end_sign_ins, start_sign_in
from playlode.accounts.users import create_user, find_user_by_email, lock_user
from playlode.auth.schemas import Credentials, PasswordReset, Registration, Session, SessionRequest
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import UnauthorizedError, UnprocessableError
from playlode.referrals.service import create_referral, get_referrer


class VerificationExpiredError(UnprocessableError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.VERIFICATION_EXPIRED,
            "verificationToken is unknown, used or expired",
            field_name="verificationToken",
            commits_transaction=True,
        )


def create_session(request: SessionRequest) -> Session:
    """Sign in, or register. A refusal is the same whether or not the address has an account."""
    email_digest = lock_email(request.email)
    now = get_current_time()
    user = find_user_by_email(request.email)
    registration = request.registration
    if (
        user is None
        and registration is not None
        and consume_verification(
            email_digest, CodePurpose.REGISTRATION, registration.verification_token
        )
    ):
        return open_session(_register_user(request, registration, now), request.device_id, now)

    require_attempt_allowed(email_digest, AttemptKind.PASSWORD, now)
    is_password_correct = verify_password(request.password, user.password_hash if user else None)
    if user is not None and is_password_correct:
        return open_session(lock_user(user.id), request.device_id, now)

    record_failed_attempt(email_digest, AttemptKind.PASSWORD, now)
    if registration is not None:
        raise VerificationExpiredError
    raise UnauthorizedError(
        ErrorCode.CREDENTIALS_INVALID, "email and password do not match", commits_transaction=True
    )


def reset_password(request: PasswordReset) -> Session:
    """Set a new password, end every sign-in, and start one on the requesting device."""
    email_digest = lock_email(request.email)
    is_verified = consume_verification(
        email_digest, CodePurpose.PASSWORD_RESET, request.verification_token
    )
    user = find_user_by_email(request.email)
    if user is None or not is_verified:
        raise VerificationExpiredError

    password_hash = hash_password(request.password)
    user = lock_user(user.id)
    user.password_hash = password_hash
    clear_failed_attempts(email_digest, AttemptKind.PASSWORD)
    end_sign_ins(SignIn.user_id == user.id)
    return open_session(user, request.device_id, get_current_time())


def open_session(locked_user: User, device_id: str, now: datetime) -> Session:
    tokens = start_sign_in(locked_user, device_id, now)
    return Session(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=Account.model_validate(locked_user),
    )


def _register_user(credentials: Credentials, registration: Registration, now: datetime) -> User:
    user = create_user(
        email=credentials.email,
        password_hash=hash_password(credentials.password),
        display_name=registration.display_name,
        avatar_key=registration.avatar_key,
        now=now,
    )
    if registration.referral_code:
        create_referral(user, get_referrer(registration.referral_code, credentials.device_id), now)
    return user
