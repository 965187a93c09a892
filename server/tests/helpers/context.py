"""Access to the application under test from outside a request."""

from contextlib import contextmanager
from datetime import UTC, datetime

from dev.jobs import run_periodic_jobs
from playlode.core.database import db
from playlode.core.transactions import run_transaction

START_TIME = datetime(2027, 1, 6, 12, tzinfo=UTC)
"""A Wednesday."""

app = None


@contextmanager
def open_transaction():
    with app.app_context(), run_transaction():
        yield db.session


def run_jobs():
    with app.app_context():
        run_periodic_jobs()
