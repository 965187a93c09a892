from contextlib import suppress

from playlode.core.sockets import socketio
from playlode.core.transactions import run_after_commit
from tests.support.context import open_transaction
from tests.support.factories import create_player


def test_rollback_discards_after_commit_callbacks():
    calls = []

    with suppress(RuntimeError), open_transaction():
        run_after_commit(lambda: calls.append("callback"))
        raise RuntimeError

    assert calls == []


def test_failed_socket_event_does_not_fail_the_request(monkeypatch):
    def raise_error(*arguments, **keywords):
        raise ConnectionError

    monkeypatch.setattr(socketio, "emit", raise_error)

    assert create_player().post("/streak/claim").status_code == 200
