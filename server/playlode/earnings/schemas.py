from playlode.core.schemas import ApiModel
from playlode.ledger.schemas import Balances


class XpGrant(ApiModel):
    xp_granted: int
    balances: Balances
