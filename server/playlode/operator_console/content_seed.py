"""The content with which a new service starts."""

from datetime import date, timedelta

from sqlalchemy import exists, select

from playlode.arenas.schemas import ArenaRequest
from playlode.arenas.service import ARENA_CONTENT
from playlode.core.clock import get_day_start, get_week_start
from playlode.core.database import acquire_advisory_lock, db
from playlode.core.dependencies import get_current_time
from playlode.daily_tasks.models import TaskKind
from playlode.daily_tasks.schemas import TaskRequest
from playlode.daily_tasks.service import TASK_CONTENT
from playlode.draws.schemas import DrawRequest
from playlode.draws.service import DRAW_CONTENT
from playlode.drops.schemas import DropRequest
from playlode.drops.service import DROP_CONTENT
from playlode.games.seed import seed_games
from playlode.ledger.models import Currency
from playlode.recurrence.models import Frequency, Series
from playlode.recurrence.rules import PERIOD_DURATIONS, TermsT, get_period_start
from playlode.recurrence.service import ContentType, start_series
from playlode.redemptions.seed import seed_catalogue

DAILY_DRAW_TITLE = "Daily draw"
JACKPOT_TITLE = "Weekly jackpot"

_TASKS = [
    {"title": "Play 10 minutes", "kind": TaskKind.PLAY_MINUTES, "target": 10, "xp_reward": 30},
    {"title": "Mine once", "kind": TaskKind.MINE_ONCE, "xp_reward": 10, "ticket_reward": 2},
    {"title": "Share your code", "kind": TaskKind.SHARE, "xp_reward": 20},
    {"title": "Enter a draw", "kind": TaskKind.ENTER_DRAW, "xp_reward": 15},
]

_DROP_DURATION = timedelta(hours=8)
_DROPS = [
    {"title": "Crystal drop", "currency": Currency.XP, "amount": 25, "quantity": 50},
    {"title": "Ticket drop", "currency": Currency.TICKET, "amount": 2, "quantity": 100},
    {"title": "Power drop", "currency": Currency.XP, "amount": 40, "quantity": 60},
]

_DRAWS = [
    (Frequency.DAILY, {"prize_title": DAILY_DRAW_TITLE, "prize_xp": 300, "ticket_cost": 1}),
    (Frequency.WEEKLY, {"prize_title": JACKPOT_TITLE, "prize_xp": 2_500, "ticket_cost": 3}),
    (Frequency.WEEKLY, {"prize_title": "Ticket storm", "prize_tickets": 25, "ticket_cost": 2}),
]


def seed_content() -> None:
    """Add what an earlier call has not added. An operator's edits and stops are kept."""
    acquire_advisory_lock("contentSeed")
    today = get_current_time().date()
    seed_games()
    seed_catalogue()
    _seed_tasks(today)
    _seed_drops(today)
    _seed_draws(today)
    _seed_arena(today)


def _seed_tasks(today: date) -> None:
    for fields in _TASKS:
        task = TaskRequest.model_validate({"target": 1, "date": today} | fields)
        _seed_series(TASK_CONTENT, task.title, task, Frequency.DAILY)


def _seed_drops(today: date) -> None:
    """Each drop opens as the previous one closes, so that one is live at any hour."""
    for index, fields in enumerate(_DROPS):
        opens_at = get_day_start(today) + _DROP_DURATION * index
        window = {"opens_at": opens_at, "closes_at": opens_at + _DROP_DURATION}
        drop = DropRequest.model_validate(fields | window)
        _seed_series(DROP_CONTENT, drop.title, drop, Frequency.DAILY)


def _seed_draws(today: date) -> None:
    for frequency, fields in _DRAWS:
        opens_at = get_day_start(get_period_start(get_day_start(today), frequency))
        window = {"opens_at": opens_at, "closes_at": opens_at + PERIOD_DURATIONS[frequency]}
        draw = DrawRequest.model_validate(fields | window | {"max_entries_per_user": 10})
        _seed_series(DRAW_CONTENT, draw.prize_title, draw, frequency)


def _seed_arena(today: date) -> None:
    arena = ArenaRequest(name="Crystal Cup", week_start=get_week_start(today), team_size=5)
    _seed_series(ARENA_CONTENT, arena.name, arena, Frequency.WEEKLY)


def _seed_series(
    content_type: ContentType[TermsT], seed_key: str, terms: TermsT, frequency: Frequency
) -> None:
    if not db.session.scalar(select(exists().where(Series.seed_key == seed_key))):
        start_series(content_type, terms, frequency).seed_key = seed_key
