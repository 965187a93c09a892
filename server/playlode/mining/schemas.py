from datetime import datetime
from uuid import UUID

from playlode.core.schemas import ApiModel
from playlode.mining.models import MiningState


class MiningRun(ApiModel):
    id: UUID
    started_at: datetime
    ends_at: datetime
    rate_per_hour: int
    state: MiningState


class Mining(ApiModel):
    """The terms of a new run, and the run that is not yet claimed."""

    rate_per_hour: int
    duration_seconds: int
    run: MiningRun | None
