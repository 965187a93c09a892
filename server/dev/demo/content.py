from datetime import timedelta
from typing import TypeVar

from sqlalchemy import select

from dev.demo.simulation import Simulation
from playlode.core.database import db
from playlode.operator_console.content_seed import seed_content
from playlode.recurrence.models import ScheduledContent

MIN_REMAINING_TIME = timedelta(minutes=2)
"""Each action takes a second, and the content must not close during a step."""

ContentT = TypeVar("ContentT", bound=ScheduledContent)


def simulate_content(simulation: Simulation) -> None:
    if simulation.step_index == 0:
        with simulation.run_action():
            seed_content()


def find_live_content(
    simulation: Simulation, model: type[ContentT], **column_values: object
) -> ContentT | None:
    now = simulation.clock.get_time()
    statement = select(model).where(
        ~model.is_cancelled, model.opens_at <= now, model.closes_at > now + MIN_REMAINING_TIME
    )
    return db.session.scalar(statement.filter_by(**column_values))
