"""The players and the content of the fault run, created through the services."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from dev.schemas import DevUser, DevUserRequest
from dev.users import create_dev_user
from playlode.core.dependencies import get_current_time
from playlode.core.transactions import run_transaction
from playlode.draws import service as draw_service
from playlode.draws.entries import enter_draw
from playlode.draws.schemas import DrawRequest
from playlode.drops.schemas import DropRequest
from playlode.drops.service import create_drop
from playlode.earnings.service import grant_earned_xp, lock_earner
from playlode.ledger.models import Currency, LedgerSource
from playlode.ledger.service import Posting
from playlode.redemptions.catalogue import create_item
from playlode.redemptions.models import RewardType
from playlode.redemptions.rules import MIN_XP_COST
from playlode.redemptions.schemas import RewardInput

DROP_XP = 25
ITEM_XP_COST = MIN_XP_COST
DRAW_TICKET_COST = 3
DRAW_PRIZE_XP = 2_500


@dataclass(frozen=True)
class Content:
    drop_id: UUID
    draw_id: UUID
    item_id: UUID


def create_content() -> Content:
    now = get_current_time()
    duration = timedelta(days=1)
    drop_request = DropRequest(
        title="Drop",
        currency=Currency.XP,
        amount=DROP_XP,
        quantity=1_000_000,
        opens_at=now,
        closes_at=now + duration,
    )
    item_request = RewardInput(
        type=RewardType.GIFT_CARD,
        name="Gift card",
        value_cents=500,
        currency="USD",
        xp_cost=ITEM_XP_COST,
    )
    with run_transaction():
        return Content(
            drop_id=create_drop(drop_request).id,
            draw_id=_create_draw(duration),
            item_id=create_item(item_request).id,
        )


def create_player() -> DevUser:
    """Return a player who can afford one redemption and one draw entry."""
    with run_transaction():
        return create_dev_user(
            DevUserRequest(xp_balance=ITEM_XP_COST, ticket_balance=DRAW_TICKET_COST)
        )


def create_closing_draw(entrant_count: int) -> UUID:
    """Return a draw that is due in a few seconds."""
    entrants = [create_player() for _ in range(entrant_count)]
    with run_transaction():
        draw_id = _create_draw(timedelta(seconds=5))
        for entrant in entrants:
            enter_draw(entrant.user.id, draw_id, entry_count=1)
    return draw_id


def create_weekly_scores(week_start: date, player_count: int) -> None:
    players = [create_player() for _ in range(player_count)]
    with run_transaction():
        for amount, player in enumerate(players, start=1):
            posting = Posting(
                amount=amount, source=LedgerSource.GAME, event_key="game", description="Game"
            )
            earner = lock_earner(player.user.id)
            grant_earned_xp(earner, posting, get_current_time(), score_date=week_start)


def _create_draw(duration: timedelta) -> UUID:
    request = DrawRequest(
        prize_title="Draw",
        prize_xp=DRAW_PRIZE_XP,
        ticket_cost=DRAW_TICKET_COST,
        max_entries_per_user=10,
        closes_at=get_current_time() + duration,
    )
    return draw_service.create_draw(request).id
