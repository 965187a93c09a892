from sqlalchemy import exists, select

from playlode.core.database import db
from playlode.redemptions.catalogue import create_item
from playlode.redemptions.models import CatalogueItem, RewardType
from playlode.redemptions.schemas import RewardInput

_DEFAULT_ITEMS = [
    (RewardType.GIFT_CARD, "Gift card", 500, 5_000),
    (RewardType.TOP_UP, "Top-up", 500, 5_000),
    (RewardType.PAYMENT, "Payment", 1_000, 9_500),
    (RewardType.GIFT_CARD, "Gift card", 1_500, 14_000),
    (RewardType.TOP_UP, "Top-up", 2_000, 18_500),
    (RewardType.PAYMENT, "Payment", 5_000, 44_000),
]


def seed_catalogue() -> None:
    """Add the default items, unless the catalogue already has an item."""
    if db.session.scalar(select(exists(CatalogueItem))):
        return
    for reward_type, name, value_cents, xp_cost in _DEFAULT_ITEMS:
        reward_input = RewardInput(
            type=reward_type, name=name, value_cents=value_cents, currency="USD", xp_cost=xp_cost
        )
        create_item(reward_input)
