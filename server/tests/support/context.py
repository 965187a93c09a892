"""Access to the application under test from outside a request."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import UTC, datetime
from threading import Barrier

from sqlalchemy import event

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


def run_in_parallel(actions):
    """Start every action at the same moment, each in its own thread, and return their results."""
    barrier = Barrier(len(actions))

    def run_action(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))


def count_statements(action):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        action()
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)
