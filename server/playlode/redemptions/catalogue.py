from uuid import UUID, uuid4

from sqlalchemy import select

from playlode.core.database import assign_columns, db, get_row, lock_row
from playlode.core.dependencies import get_current_time
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ConflictError
from playlode.core.pagination import PageQuery, fetch_page
from playlode.redemptions.models import CatalogueItem
from playlode.redemptions.queries import CATALOGUE_SELECT, PENDING_REDEMPTION_SELECT
from playlode.redemptions.rules import MIN_XP_COST
from playlode.redemptions.schemas import Catalogue, Reward, RewardInput, RewardPage


def get_catalogue(user_id: UUID) -> Catalogue:
    pending_row = db.session.execute(PENDING_REDEMPTION_SELECT, {"user_id": user_id}).first()
    return Catalogue(
        items=db.session.execute(CATALOGUE_SELECT).all(),
        minimum_xp_cost=MIN_XP_COST,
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


def update_item(item_id: UUID, reward_input: RewardInput) -> Reward:
    """Redemptions that were requested keep their own copy of the terms."""
    item = lock_row(CatalogueItem, item_id)
    assign_columns(item, reward_input)
    return Reward.model_validate(item)


def list_items(query: PageQuery) -> RewardPage:
    """Return active and inactive items, cheapest first."""
    sort_columns = (CatalogueItem.xp_cost, CatalogueItem.id)
    rows = fetch_page(select(CatalogueItem.__table__), sort_columns, query, is_descending=False)
    return RewardPage.model_validate(rows)
