from playlode.core.schemas import ApiModel
from playlode.ledger.models import LedgerSource


class SourceTotal(ApiModel):
    source: LedgerSource
    xp_amount: int


class LifetimeFigures(ApiModel):
    source_totals: list[SourceTotal]
    """The XP credited by each source, largest first, without refunds and adjustments."""
    played_seconds: int
    friend_count: int
    paid_redemption_count: int
