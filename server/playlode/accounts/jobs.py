from datetime import timedelta

from sqlalchemy import delete

from playlode.accounts.models import EmailCode, EmailVerification, FailedAttempt, SignIn
from playlode.accounts.tokens import REFRESH_TOKEN_LIFETIME
from playlode.core.clock import SystemClock
from playlode.core.database import db
from playlode.core.dependencies import get_current_time
from playlode.core.transactions import run_transaction

CODE_RETENTION = timedelta(days=1)


def purge_expired_credentials() -> None:
    with run_transaction():
        code_cutoff = get_current_time() - CODE_RETENTION
        for model in (EmailCode, EmailVerification, FailedAttempt):
            db.session.execute(delete(model).where(model.created_at <= code_cutoff))
        sign_in_cutoff = SystemClock().get_time() - REFRESH_TOKEN_LIFETIME
        db.session.execute(delete(SignIn).where(SignIn.refreshed_at < sign_in_cutoff))
