from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, select

from playlode.core.dependencies import get_current_time
from playlode.core.statements import NOW, USER_ID, execute_for_user
from playlode.drops.models import Drop, DropClaim
from playlode.drops.schemas import PlayerDropList, PublicDrop

LISTING_LEAD_TIME = timedelta(hours=24)
"""How long before its opening players see a drop."""

# Upcoming drops are included, so that the app can show one as live the moment it opens.
LISTED_DROPS_SELECT = (
    select(
        *(getattr(Drop, name) for name in PublicDrop.model_fields),
        DropClaim.user_id.is_not(None).label("is_grabbed"),
    )
    .outerjoin(DropClaim, and_(DropClaim.drop_id == Drop.id, DropClaim.user_id == USER_ID))
    .where(~Drop.is_expired, Drop.closes_at > NOW, Drop.opens_at <= NOW + LISTING_LEAD_TIME)
    .order_by(Drop.opens_at, Drop.id)
)


def list_drops(user_id: UUID) -> PlayerDropList:
    rows = execute_for_user(LISTED_DROPS_SELECT, user_id, get_current_time()).all()
    return PlayerDropList(items=rows)
