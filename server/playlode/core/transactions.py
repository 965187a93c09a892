import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from playlode.core.database import db
from playlode.core.errors import ApiError

logger = logging.getLogger(__name__)

_CALLBACKS_KEY = "after_commit_callbacks"


@contextmanager
def run_transaction() -> Iterator[None]:
    """Commit the block's work, or roll it back if the block raises.

    Each request and each job item runs in one such block. Services never commit.
    """
    try:
        yield
        _commit_session()
    except Exception as error:
        if isinstance(error, ApiError) and error.commits_transaction:
            _commit_session()
        else:
            db.session.info.pop(_CALLBACKS_KEY, None)
            db.session.rollback()
        raise


def enable_autocommit() -> None:
    """Save the round trips of BEGIN and COMMIT in a request that only reads.

    Its results are the same, because READ COMMITTED gives each statement its own snapshot anyway.
    Call it before the first statement. It lasts until the connection returns to the pool.
    """
    db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer a side effect until the commit. Its exception is logged and not propagated."""
    db.session.info.setdefault(_CALLBACKS_KEY, []).append(callback)


def flush_unique(constraint_name: str, conflict_error: ApiError) -> None:
    """Flush pending changes, raising `conflict_error` if they violate that unique constraint."""
    try:
        db.session.flush()
    except IntegrityError as error:
        cause = error.orig
        if isinstance(cause, UniqueViolation) and cause.diag.constraint_name == constraint_name:
            raise conflict_error from None
        raise


def _commit_session() -> None:
    session = db.session()
    callbacks = session.info.pop(_CALLBACKS_KEY, [])
    session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            logger.exception("after-commit callback failed")
