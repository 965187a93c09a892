"""Six-digit codes that prove control of an e-mail address."""

import secrets
from datetime import timedelta

from sqlalchemy import delete

from playlode.accounts.attempts import lock_email, record_failed_attempt, require_attempt_allowed
from playlode.accounts.models import AttemptKind, CodePurpose, EmailCode, EmailVerification
from playlode.core.crypto import compute_digest
from playlode.core.database import db
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import TooManyRequestsError, UnprocessableError

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
RESEND_INTERVAL_SECONDS = 60
VERIFICATION_LIFETIME = timedelta(minutes=30)


def issue_code(email: str, purpose: CodePurpose) -> str:
    """Replace the address's code and return the new one, for the caller to mail."""
    email_digest = lock_email(email)
    now = get_current_time()
    previous_code = db.session.get(EmailCode, (email_digest, purpose))
    if previous_code and (now - previous_code.created_at).total_seconds() < RESEND_INTERVAL_SECONDS:
        raise TooManyRequestsError(
            ErrorCode.CODE_RESEND_TOO_SOON,
            f"the previous code is newer than resend_interval_seconds={RESEND_INTERVAL_SECONDS}",
        )
    code = f"{secrets.randbelow(1_000_000):06d}"
    db.session.merge(
        EmailCode(
            email_digest=email_digest,
            purpose=purpose,
            code_digest=compute_digest(email_digest + code),
            attempt_count=0,
            is_used=False,
            created_at=now,
        )
    )
    return code


def verify_code(email: str, purpose: CodePurpose, code: str) -> str:
    """Exchange a correct code for a verification token."""
    email_digest = lock_email(email)
    now = get_current_time()
    require_attempt_allowed(email_digest, AttemptKind.CODE, now)
    email_code = db.session.get(EmailCode, (email_digest, purpose))
    if (
        email_code is None
        or email_code.is_used
        or email_code.attempt_count >= MAX_ATTEMPTS_PER_CODE
        or now >= email_code.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES)
    ):
        raise UnprocessableError(
            ErrorCode.CODE_EXPIRED, f"no usable code for purpose={purpose}", field_name="code"
        )
    if not secrets.compare_digest(email_code.code_digest, compute_digest(email_digest + code)):
        email_code.attempt_count += 1
        record_failed_attempt(email_digest, AttemptKind.CODE, now)
        raise UnprocessableError(
            ErrorCode.CODE_INCORRECT,
            f"code does not match, attempt_count={email_code.attempt_count}",
            field_name="code",
            commits_transaction=True,
        )

    email_code.is_used = True
    verification_token = secrets.token_urlsafe()
    db.session.add(
        EmailVerification(
            token_digest=compute_digest(verification_token),
            email_digest=email_digest,
            purpose=purpose,
            created_at=now,
        )
    )
    return verification_token


def consume_verification(email_digest: str, purpose: CodePurpose, verification_token: str) -> bool:
    """Delete a verification token; return whether it was valid for this address and purpose."""
    consumed_digest = db.session.scalar(
        delete(EmailVerification)
        .where(
            EmailVerification.token_digest == compute_digest(verification_token),
            EmailVerification.email_digest == email_digest,
            EmailVerification.purpose == purpose,
            EmailVerification.created_at > get_current_time() - VERIFICATION_LIFETIME,
        )
        .returning(EmailVerification.token_digest)
    )
    return consumed_digest is not None
