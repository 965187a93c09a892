from datetime import datetime, timedelta

from sqlalchemy import BindParameter, DateTime, and_, bindparam, func, select

from playlode.core.statements import USER_ID
from playlode.games.models import Game, GameSession
from playlode.games.schemas import GameRecord

_DAY_START: BindParameter[datetime] = bindparam("day_start", type_=DateTime(timezone=True))
_IS_OWN_SESSION = and_(GameSession.user_id == USER_ID, GameSession.game_id == Game.id)

_DAY_XP = select(func.coalesce(func.sum(GameSession.xp_granted), 0)).where(
    _IS_OWN_SESSION,
    GameSession.started_at >= _DAY_START,
    GameSession.started_at < _DAY_START + timedelta(days=1),
)
_BEST_SCORE = select(func.coalesce(func.max(GameSession.score), 0)).where(_IS_OWN_SESSION)
_LAST_START = select(func.max(GameSession.started_at)).where(_IS_OWN_SESSION)

_LISTING_SELECT = select(
    *(getattr(Game, name) for name in GameRecord.model_fields),
    _DAY_XP.label("xp_earned_today"),
    _BEST_SCORE.label("best_score"),
    _LAST_START.label("last_played_at"),
)

ACTIVE_LISTINGS_SELECT = _LISTING_SELECT.where(Game.active).order_by(Game.sequence_number)
LISTING_BY_ID_SELECT = _LISTING_SELECT.where(Game.id == bindparam("game_id"))
