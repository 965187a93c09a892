from dataclasses import dataclass
from uuid import UUID

from dev.demo.simulation import Simulation
from playlode.accounts.models import User
from playlode.accounts.users import REFERRAL_CODE_ALPHABET, lock_user
from playlode.core.database import get_row
from playlode.core.pagination import PageQuery
from playlode.ledger.models import LedgerSource
from playlode.ledger.service import Posting, post_entry
from playlode.redemptions.catalogue import get_catalogue
from playlode.redemptions.fulfilment import approve_redemption, pay_redemption, reject_redemption
from playlode.redemptions.models import RedemptionState, RewardType
from playlode.redemptions.schemas import RedemptionRequest
from playlode.redemptions.service import cancel_redemption, create_redemption, list_redemptions

SHARED_PHONE_NUMBER = "+12015550123"
REJECTION_REASON = "This number isn't on a prepaid plan, so it can't be topped up. Try a gift card."


@dataclass(frozen=True)
class DemoRequest:
    """Made `age_steps` before the last step, decided one step later and paid one after that."""

    requester: str | int
    """The name of a test login, or an index into `Simulation.player_ids`."""
    age_steps: int
    reward_type: RewardType
    final_state: RedemptionState
    destination: str | None = None
    """Defaults to the requester's e-mail address."""
    operator_login: str = "operator"


DEMO_REQUESTS = [
    DemoRequest("saver", 36, RewardType.PAYMENT, RedemptionState.PAID, "@gemsaver"),
    DemoRequest(5, 33, RewardType.GIFT_CARD, RedemptionState.PAID),
    DemoRequest(9, 29, RewardType.TOP_UP, RedemptionState.PAID, SHARED_PHONE_NUMBER),
    DemoRequest("saver", 26, RewardType.GIFT_CARD, RedemptionState.CANCELLED),
    DemoRequest(14, 22, RewardType.TOP_UP, RedemptionState.PAID, SHARED_PHONE_NUMBER),
    DemoRequest("saver", 18, RewardType.TOP_UP, RedemptionState.REJECTED, "+12025550147"),
    DemoRequest(18, 15, RewardType.PAYMENT, RedemptionState.PAID),
    DemoRequest("saver", 11, RewardType.GIFT_CARD, RedemptionState.PAID),
    DemoRequest("player", 8, RewardType.GIFT_CARD, RedemptionState.PAID),
    DemoRequest(23, 3, RewardType.GIFT_CARD, RedemptionState.APPROVED, operator_login="operator2"),
    DemoRequest("saver", 2, RewardType.GIFT_CARD, RedemptionState.APPROVED),
    DemoRequest(5, 2, RewardType.GIFT_CARD, RedemptionState.PENDING),
    DemoRequest(27, 1, RewardType.TOP_UP, RedemptionState.PENDING, SHARED_PHONE_NUMBER),
    DemoRequest(32, 0, RewardType.PAYMENT, RedemptionState.PENDING),
]


def simulate_redemptions(simulation: Simulation) -> None:
    if simulation.step_index == 0:
        with simulation.run_action():
            _fund_player_login(simulation)

    for request in DEMO_REQUESTS:
        elapsed_step_count = request.age_steps - simulation.remaining_step_count
        if elapsed_step_count == 0:
            _create_request(simulation, request)
        elif elapsed_step_count == 1 and request.final_state is not RedemptionState.PENDING:
            _resolve_request(simulation, request)
        elif elapsed_step_count == 2 and request.final_state is RedemptionState.PAID:
            _pay_request(simulation, request)


def _fund_player_login(simulation: Simulation) -> None:
    """Two weeks of play do not pay for the `player` login's gift card."""
    posting = Posting(
        amount=5_000,
        source=LedgerSource.ADJUSTMENT,
        event_key="demoRedemptionFunds",
        description="Opening balance",
    )
    post_entry(lock_user(simulation.login_ids["player"]), posting, simulation.clock.get_time())


def _create_request(simulation: Simulation, request: DemoRequest) -> None:
    user_id = _get_requester_id(simulation, request)
    with simulation.run_action():
        items = get_catalogue(user_id).items
        item = next(item for item in items if item.type is request.reward_type)
        body = RedemptionRequest(
            item_id=item.id,
            destination=request.destination or get_row(User, user_id).email,
            expected_xp_cost=item.xp_cost,
        )
        create_redemption(user_id, body)


def _resolve_request(simulation: Simulation, request: DemoRequest) -> None:
    user_id = _get_requester_id(simulation, request)
    operator_id = simulation.login_ids[request.operator_login]
    with simulation.run_action():
        redemption_id = _get_latest_redemption_id(user_id)
        if request.final_state is RedemptionState.CANCELLED:
            cancel_redemption(user_id, redemption_id)
        elif request.final_state is RedemptionState.REJECTED:
            reject_redemption(operator_id, redemption_id, REJECTION_REASON)
        else:
            approve_redemption(operator_id, redemption_id)


def _pay_request(simulation: Simulation, request: DemoRequest) -> None:
    groups = ["".join(simulation.random.choices(REFERRAL_CODE_ALPHABET, k=4)) for _ in range(3)]
    operator_id = simulation.login_ids[request.operator_login]
    with simulation.run_action():
        redemption_id = _get_latest_redemption_id(_get_requester_id(simulation, request))
        pay_redemption(operator_id, redemption_id, "-".join(groups))


def _get_requester_id(simulation: Simulation, request: DemoRequest) -> UUID:
    if isinstance(request.requester, str):
        return simulation.login_ids[request.requester]
    return simulation.player_ids[request.requester]


def _get_latest_redemption_id(user_id: UUID) -> UUID:
    return list_redemptions(user_id, PageQuery(limit=1)).items[0].id
