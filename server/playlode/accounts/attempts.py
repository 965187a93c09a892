"""Limits on failed password and code attempts, counted per e-mail address."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, func, select

from playlode.accounts.models import AttemptKind, FailedAttempt
from playlode.core.crypto import compute_digest
from playlode.core.database import acquire_advisory_lock, db
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import TooManyRequestsError
from playlode.core.fields import get_email_key


@dataclass(frozen=True)
class AttemptLimit:
    max_count: int
    window: timedelta


ATTEMPT_LIMITS = {
    AttemptKind.PASSWORD: AttemptLimit(max_count=10, window=timedelta(minutes=15)),
    AttemptKind.CODE: AttemptLimit(max_count=20, window=timedelta(days=1)),
}


def lock_email(email: str) -> str:
    """Serialize attempts on an address and return the digest under which they are stored.

    This lock precedes the lock on the user.
    """
    email_digest = compute_digest(get_email_key(email))
    acquire_advisory_lock(f"email:{email_digest}")
    return email_digest


def require_attempt_allowed(email_digest: str, kind: AttemptKind, now: datetime) -> None:
    limit = ATTEMPT_LIMITS[kind]
    failure_count = db.session.scalars(
        select(func.count()).where(
            FailedAttempt.email_digest == email_digest,
            FailedAttempt.kind == kind,
            FailedAttempt.created_at > now - limit.window,
        )
    ).one()
    if failure_count >= limit.max_count:
        raise TooManyRequestsError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"{kind} failure_count={failure_count} within window={limit.window}",
        )


def record_failed_attempt(email_digest: str, kind: AttemptKind, now: datetime) -> None:
    db.session.add(FailedAttempt(email_digest=email_digest, kind=kind, created_at=now))


def clear_failed_attempts(email_digest: str, kind: AttemptKind) -> None:
    db.session.execute(delete(FailedAttempt).filter_by(email_digest=email_digest, kind=kind))
