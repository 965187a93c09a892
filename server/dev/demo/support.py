from dataclasses import dataclass
from uuid import UUID

from dev.demo.simulation import Simulation
from playlode.accounts.models import Role
from playlode.core.pagination import PageQuery
from playlode.ledger.models import Currency
from playlode.ledger.queries import list_entries
from playlode.ledger.schemas import LedgerQuery
from playlode.redemptions.service import list_redemptions
from playlode.support import service
from playlode.support.models import TicketCategory
from playlode.support.rules import ReportReason
from playlode.support.schemas import NameReportRequest, TicketRequest


@dataclass(frozen=True, kw_only=True)
class DemoThread:
    login_name: str
    remaining_step_count: int
    category: TicketCategory
    subject: str
    bodies: list[str]
    """The player writes the first; after that the two sides alternate."""
    is_closed: bool = False


DEMO_THREADS = [
    DemoThread(
        login_name="player",
        remaining_step_count=26,
        category=TicketCategory.ACCOUNT,
        subject="Moving to a new phone",
        bodies=[
            "I'm getting a new phone next week. Will I keep my XP and my streak?",
            "Yes, both are kept with your account. Just sign in on the new phone.",
            "Perfect, thank you!",
        ],
        is_closed=True,
    ),
    DemoThread(
        login_name="saver",
        remaining_step_count=12,
        category=TicketCategory.OTHER,
        subject="How are draw winners picked?",
        bodies=[
            "I've entered a few draws now. How do I know that they're fair?",
            "Each draw's secret is sealed before anyone enters. Open a past draw to check it.",
        ],
    ),
    DemoThread(
        login_name="player",
        remaining_step_count=3,
        category=TicketCategory.REWARDS,
        subject="Does this count for the leaderboard?",
        bodies=[
            "My balance has grown faster than my weekly score. Is some XP not being counted?",
            "Nothing is missing. XP from games, tasks, mining, streaks and drops counts toward "
            "your weekly score. Prizes and referral bonuses only add to your balance.",
        ],
    ),
    DemoThread(
        login_name="suspended",
        remaining_step_count=2,
        category=TicketCategory.ACCOUNT,
        subject="Please review my suspension",
        bodies=["My brother and I both top up our mum's phone. We're two different people."],
    ),
    DemoThread(
        login_name="saver",
        remaining_step_count=1,
        category=TicketCategory.REDEMPTION,
        subject="Help with my reward",
        bodies=[
            "Where can I follow what happens to this request?",
            "Open Wallet, then Requests. Every step is listed there with its time.",
            "Found it. Can I send my next one somewhere else?",
        ],
    ),
]

NAME_REPORT_REMAINING_STEP_COUNT = 4


def simulate_support(simulation: Simulation) -> None:
    for thread in DEMO_THREADS:
        if thread.remaining_step_count == simulation.remaining_step_count:
            _create_thread(simulation, thread)
    if simulation.remaining_step_count == NAME_REPORT_REMAINING_STEP_COUNT:
        request = NameReportRequest(
            reason=ReportReason.IMPERSONATION, user_id=simulation.player_ids[-1]
        )
        with simulation.run_action():
            service.report_name(simulation.login_ids["player"], request)


def _create_thread(simulation: Simulation, thread: DemoThread) -> None:
    user_id = simulation.login_ids[thread.login_name]
    with simulation.run_action():
        ticket_id = service.create_ticket(user_id, _build_request(user_id, thread))
    for index, body in enumerate(thread.bodies[1:]):
        send_reply = service.reply_as_player if index % 2 else service.reply_as_operator
        simulation.clock.advance_time(minutes=7)
        with simulation.run_action():
            send_reply(ticket_id, body)
    if thread.is_closed:
        with simulation.run_action():
            service.close_ticket(ticket_id, Role.PLAYER)


def _build_request(user_id: UUID, thread: DemoThread) -> TicketRequest:
    """Link the player's newest record that fits the category."""
    request = TicketRequest(category=thread.category, subject=thread.subject, body=thread.bodies[0])
    if thread.category is TicketCategory.REWARDS:
        ledger_query = LedgerQuery(currency=Currency.XP, direction="credit", limit=1)
        request.ledger_entry_id = list_entries(user_id, ledger_query).items[0].id
    if thread.category is TicketCategory.REDEMPTION:
        redemptions = list_redemptions(user_id, PageQuery(limit=1)).items
        request.redemption_id = redemptions[0].id if redemptions else None
    return request
