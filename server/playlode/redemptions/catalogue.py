from uuid import UUID, uuid4

from playlode.core.database import db, get_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError
from playlode.redemptions.models import CatalogueItem
from playlode.redemptions.queries import CATALOGUE_SELECT, PENDING_REDEMPTION_SELECT
from playlode.redemptions.rules import MINIMUM_XP_COST
from playlode.redemptions.schemas import Catalogue, Reward, RewardInput


def get_catalogue(user_id: UUID) -> Catalogue:
    pending_row = db.session.execute(PENDING_REDEMPTION_SELECT, {"user_id": user_id}).first()
    return Catalogue(
        items=db.session.execute(CATALOGUE_SELECT).all(),
        minimum_xp_cost=MINIMUM_XP_COST,
        pending_redemption=pending_row,
    )


def get_active_item(item_id: UUID) -> CatalogueItem:
    item = get_row(CatalogueItem, item_id)
    if not item.active:
        raise ConflictError(ErrorCode.ITEM_UNAVAILABLE, f"item_id={item_id} is not active")
    return item


def create_item(reward_input: RewardInput) -> Reward:
    item = CatalogueItem(id=uuid4(), created_at=get_current_time(), **dict(reward_input))
    db.session.add(item)
    return Reward.model_validate(item)
