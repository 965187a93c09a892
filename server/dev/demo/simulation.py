from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from random import Random
from uuid import UUID

from dev.clocks import ManualClock
from playlode.core.transactions import run_transaction

STEP_INTERVAL = timedelta(hours=8, minutes=20)
STEP_COUNT = 42


@dataclass
class Simulation:
    """The state that each feature's demo step receives. Steps cover the last two weeks."""

    clock: ManualClock
    end_time: datetime
    random: Random = field(default_factory=lambda: Random(1))
    step_index: int = 0
    login_ids: dict[str, UUID] = field(default_factory=dict)
    """User ids of the test logins: `player`, `saver`, `suspended`, `operator` and `operator2`."""
    player_ids: list[UUID] = field(default_factory=list)
    """Every active player, the `player` and `saver` logins included."""

    @property
    def remaining_step_count(self) -> int:
        """0 in the last step, which runs a few minutes before the present."""
        return STEP_COUNT - 1 - self.step_index

    @property
    def other_player_ids(self) -> list[UUID]:
        """The active players who are not test logins."""
        return [user_id for user_id in self.player_ids if user_id not in self.login_ids.values()]

    def sample_player_ids(self, probability: float) -> list[UUID]:
        return [user_id for user_id in self.player_ids if self.random.random() < probability]

    @contextmanager
    def run_action(self) -> Iterator[None]:
        """Run one service call as a request would: a second later, in its own transaction."""
        self.clock.advance_time(seconds=1)
        with run_transaction():
            yield
