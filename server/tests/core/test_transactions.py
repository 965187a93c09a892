from contextlib import suppress
from unittest.mock import Mock

from sqlalchemy import func, select

from playlode.core.sockets import socketio
from playlode.core.transactions import enable_autocommit, run_after_commit
from tests.helpers.context import open_transaction
from tests.helpers.factories import create_player


def count_transactions_of_two_statements(session):
    return len({session.scalar(select(func.txid_current())) for _ in range(2)})


def test_rollback_discards_after_commit_callbacks():
    calls = []

    with suppress(RuntimeError), open_transaction():
        run_after_commit(lambda: calls.append("callback"))
        raise RuntimeError

    assert calls == []


def test_failed_socket_event_does_not_fail_the_request(player, monkeypatch):
    monkeypatch.setattr(socketio, "emit", Mock(side_effect=ConnectionError))

    assert player.post("/streak/claim").status_code == 200


def test_autocommit_opens_no_enclosing_transaction():
    with open_transaction() as session:
        enable_autocommit()

        assert count_transactions_of_two_statements(session) == 2


def test_read_request_leaves_no_pooled_connection_in_autocommit(dependencies):
    player = create_player()
    for _ in range(dependencies.settings.database_pool_size):
        player.get("/home")

    with open_transaction() as session:
        assert count_transactions_of_two_statements(session) == 1
