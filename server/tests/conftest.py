import os

import pytest

from dev.clocks import ManualClock
from dev.databases import (
    create_database_if_missing,
    delete_all_rows,
    drop_database,
    migrate_database,
)
from dev.settings import create_suffixed_settings
from playlode.app import create_app
from playlode.core.dependencies import Dependencies
from playlode.core.rate_limits import limiter
from playlode.core.sockets import socketio
from playlode.ledger.verification import list_balance_mismatches
from tests.helpers import context
from tests.helpers.clients import ApiClient
from tests.helpers.context import START_TIME, open_transaction
from tests.helpers.factories import create_operator, create_player
from tests.helpers.recorders import EventRecorder, MailRecorder
from tests.helpers.statements import is_write_or_lock_in_read_request, record_statements


@pytest.fixture(scope="session")
def dependencies():
    settings = create_suffixed_settings(f"test_{os.getpid()}")
    settings.database_pool_size = 8
    create_database_if_missing(settings)
    migrate_database(settings)
    yield Dependencies(settings=settings, clock=ManualClock(START_TIME), mailer=MailRecorder())
    drop_database(settings)


@pytest.fixture(scope="session")
def app(dependencies):
    context.app = create_app(dependencies)
    return context.app


@pytest.fixture(autouse=True)
def isolate_test(app, dependencies):
    dependencies.clock.time = START_TIME
    dependencies.mailer.mails.clear()
    limiter.reset()
    yield
    with open_transaction():
        balance_mismatches = list_balance_mismatches()
        delete_all_rows()
    assert balance_mismatches == []


@pytest.fixture(autouse=True)
def forbid_writes_in_read_requests():
    """A GET runs in autocommit mode, where a write cannot roll back and a lock is not held."""
    with record_statements(is_write_or_lock_in_read_request) as forbidden_statements:
        yield
    assert forbidden_statements == []


@pytest.fixture(autouse=True)
def events(monkeypatch):
    recorder = EventRecorder()
    monkeypatch.setattr(socketio, "emit", recorder.record_event)
    return recorder


@pytest.fixture
def clock(dependencies):
    return dependencies.clock


@pytest.fixture
def mailer(dependencies):
    return dependencies.mailer


@pytest.fixture
def guest():
    return ApiClient()


@pytest.fixture
def player():
    return create_player()


@pytest.fixture
def operator():
    return create_operator()
