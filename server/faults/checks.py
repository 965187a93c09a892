"""The invariants that are checked after every fault."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager, suppress
from typing import Any

from socketio import Client
from sqlalchemy import Executable, select

from dev.processes import PROXY_HEADERS, WAIT_TIMEOUT_SECONDS, wait_until
from faults.client import CheckFailedError
from faults.load import EXPECTED_SESSION_ENTRIES, Load
from faults.records import create_closing_draw, create_player
from playlode.core.database import db
from playlode.core.sockets import SocketEvent
from playlode.core.transactions import run_transaction
from playlode.draws.models import Draw, DrawState
from playlode.drops.models import Drop
from playlode.ledger.models import LedgerEntry
from playlode.ledger.verification import list_balance_mismatches

SOCKET_COUNT = 12
EVENT_TIMEOUT_SECONDS = 20


class DrawListener:
    """A socket that reconnects by itself, and records the draw results that it receives."""

    def __init__(self, api_url: str) -> None:
        self.drawn_ids: set[str] = set()
        self.client = Client(handle_sigint=False)
        self.client.on(SocketEvent.DRAW_CHANGED, self._record_draw)
        self.client.connect(
            api_url,
            headers=PROXY_HEADERS,
            auth={"token": create_player().access_token},
            transports=["websocket"],
            wait_timeout=WAIT_TIMEOUT_SECONDS,
        )

    def _record_draw(self, draw: dict[str, Any]) -> None:
        if draw["state"] == DrawState.DRAWN:
            self.drawn_ids.add(draw["id"])


@contextmanager
def connect_listeners(api_url: str) -> Iterator[list[DrawListener]]:
    with ExitStack() as exit_stack:
        listeners = []
        for _ in range(SOCKET_COUNT):
            listeners.append(DrawListener(api_url))
            exit_stack.callback(listeners[-1].client.shutdown)
        yield listeners


def check_ledger(load: Load) -> None:
    """Each acknowledged request took effect exactly once, and each balance equals its ledger."""
    entries = select(LedgerEntry.source, LedgerEntry.currency, LedgerEntry.amount).order_by(
        LedgerEntry.sequence_number
    )
    for session in load.sessions:
        session_entries = fetch_rows(entries.filter_by(user_id=session.user_id))
        check_equal(f"entries[{session.user_id}]", session_entries, EXPECTED_SESSION_ENTRIES)

    expected_count = [(len(load.sessions),)]
    grab_count = select(Drop.quantity - Drop.remaining).filter_by(id=load.content.drop_id)
    check_equal("grab_count", fetch_rows(grab_count), expected_count)
    entry_count = select(Draw.total_entry_count).filter_by(id=load.content.draw_id)
    check_equal("total_entry_count", fetch_rows(entry_count), expected_count)
    with run_transaction():
        check_equal("balance_mismatches", list_balance_mismatches(), [])


def check_jobs_and_events(listeners: list[DrawListener]) -> None:
    """A draw's result reaches every socket, which takes beat, the worker, Redis and the API.

    An event is lost while a socket or an API worker is reconnecting, so further draws follow.
    """
    wait_until(lambda: _is_new_result_delivered(listeners), "a draw's result on every socket")


def _is_new_result_delivered(listeners: list[DrawListener]) -> bool:
    draw_id = str(create_closing_draw(entrant_count=0))

    def is_delivered() -> bool:
        return all(draw_id in listener.drawn_ids for listener in listeners)

    with suppress(TimeoutError):
        wait_until(is_delivered, f"the result of draw_id={draw_id}", EVENT_TIMEOUT_SECONDS)
    return is_delivered()


def check_equal(name: str, actual: object, expected: object) -> None:
    if actual != expected:
        raise CheckFailedError(f"{name}={actual}, expected {expected}")


def fetch_rows(statement: Executable) -> list[tuple[Any, ...]]:
    with run_transaction():
        return [tuple(row) for row in db.session.execute(statement)]
