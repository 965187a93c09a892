"""The mixed load. In each session, a new player reads, earns, spends and is refunded."""

from collections.abc import Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass, field
from threading import Event
from uuid import UUID

from flask import current_app
from flask.ctx import AppContext
from sqlalchemy.exc import OperationalError

from dev.processes import wait_until
from dev.schemas import DevUser
from faults.client import RetryingClient
from faults.records import DRAW_TICKET_COST, DROP_XP, ITEM_XP_COST, Content, create_player
from playlode.ledger.models import Currency, LedgerSource
from playlode.streaks.rules import calculate_streak_bonus

THREAD_COUNT = 6
MAX_SESSIONS_PER_THREAD = 600
SESSION_INTERVAL_SECONDS = 0.25

EXPECTED_SESSION_ENTRIES = [
    (LedgerSource.ADJUSTMENT, Currency.XP, ITEM_XP_COST),
    (LedgerSource.ADJUSTMENT, Currency.TICKET, DRAW_TICKET_COST),
    (LedgerSource.STREAK, Currency.XP, calculate_streak_bonus(1)),
    (LedgerSource.DROP, Currency.XP, DROP_XP),
    (LedgerSource.DRAW, Currency.TICKET, -DRAW_TICKET_COST),
    (LedgerSource.REDEMPTION, Currency.XP, -ITEM_XP_COST),
    (LedgerSource.REFUND, Currency.XP, ITEM_XP_COST),
]


@dataclass(frozen=True)
class CompletedSession:
    user_id: UUID
    retry_count: int


def run_session(api_url: str, content: Content, player: DevUser) -> CompletedSession:
    client = RetryingClient(api_url, player.refresh_token)
    client.token = client.send_request("POST", "/auth/refresh")["accessToken"]
    client.send_request("GET", "/home")
    client.send_request("POST", "/streak/claim")
    client.send_request("POST", f"/drops/{content.drop_id}/grab")
    client.send_request("POST", f"/draws/{content.draw_id}/enter", {"entryCount": 1})
    redemption_request = {
        "itemId": str(content.item_id),
        "destination": player.email,
        "expectedXpCost": ITEM_XP_COST,
    }
    redemption = client.send_request("POST", "/redemptions", redemption_request)
    client.send_request("POST", f"/redemptions/{redemption['id']}/cancel")
    client.send_request("GET", "/ledger")
    return CompletedSession(player.user.id, client.retry_count)


@dataclass
class Load:
    api_url: str
    content: Content
    sessions: list[CompletedSession] = field(default_factory=list)
    _thread_results: list[Future[None]] = field(default_factory=list)
    _stop_event: Event = field(default_factory=Event)

    @property
    def retry_count(self) -> int:
        return sum(session.retry_count for session in self.sessions)

    @contextmanager
    def run_threads(self) -> Iterator[None]:
        """On exit, each thread completes its session, and a thread's failure is raised."""
        with ThreadPoolExecutor(THREAD_COUNT) as executor:
            self._thread_results = [
                executor.submit(self._run_sessions, current_app.app_context())
                for _ in range(THREAD_COUNT)
            ]
            try:
                yield
            finally:
                self._stop_event.set()
        self._raise_thread_failure()

    def wait_for_new_sessions(self) -> None:
        """Wait until `THREAD_COUNT` sessions have both started and completed since this call."""
        expected_count = len(self.sessions) + 2 * THREAD_COUNT

        def is_count_reached() -> bool:
            self._raise_thread_failure()
            return len(self.sessions) >= expected_count

        wait_until(is_count_reached, f"session_count={expected_count}")

    def _raise_thread_failure(self) -> None:
        for thread_result in self._thread_results:
            if thread_result.done():
                thread_result.result()

    def _run_sessions(self, app_context: AppContext) -> None:
        with app_context:
            for _ in range(MAX_SESSIONS_PER_THREAD):
                if self._stop_event.wait(SESSION_INTERVAL_SECONDS):
                    return
                try:
                    player = create_player()
                except OperationalError:
                    # PostgreSQL is down, and the next iteration tries again.
                    continue
                self.sessions.append(run_session(self.api_url, self.content, player))
