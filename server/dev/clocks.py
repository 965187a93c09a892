from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import Engine, func, insert, select

from dev.tables import clock_advances
from playlode.core.clock import SystemClock


@dataclass
class ManualClock:
    """Returns a fixed time until it is set. For tests and for the demo data's history."""

    time: datetime

    def get_time(self) -> datetime:
        return self.time

    def advance_time(self, **duration: float) -> None:
        """Takes the keyword arguments of `timedelta`."""
        self.time += timedelta(**duration)


@dataclass(frozen=True)
class AdjustableClock:
    """Real time plus a stored offset, which every process shares and a restart keeps."""

    engine: Engine

    def get_time(self) -> datetime:
        with self.engine.connect() as connection:
            offset_seconds = connection.scalar(select(func.sum(clock_advances.c.seconds)))
        return SystemClock().get_time() + timedelta(seconds=int(offset_seconds or 0))

    def advance_time(self, seconds: int) -> None:
        with self.engine.connect() as connection:
            connection.execute(insert(clock_advances).values(seconds=seconds))
