from functools import partial

from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.factories import create_operator, create_player, suspend_user
from tests.helpers.redemptions import (
    GIFT_CARD_FIELDS,
    approve_redemption,
    create_catalogue_item,
    create_redemption,
    redeem_item,
    set_xp_cost,
)


def test_request_is_pending(player):
    response = redeem_item(player, create_catalogue_item())

    assert (response.status_code, response.json["state"]) == (201, "pending")


def test_request_deducts_the_cost(player, pending_id):
    assert player.get_xp_balance() == 1_000


def test_charge_refers_to_the_request(player, pending_id):
    entry = player.get("/ledger").json["items"][0]

    assert (entry["source"], entry["refId"]) == ("redemption", pending_id)


def test_request_below_the_cost_is_refused():
    response = redeem_item(create_player(xp_balance=4_999), create_catalogue_item())

    assert get_refusal(response) == (422, "insufficient_xp")


def test_refused_request_is_not_stored():
    player = create_player(xp_balance=4_999)

    redeem_item(player, create_catalogue_item())

    assert player.get("/redemptions").json["items"] == []


def test_second_request_is_refused_while_one_is_pending(player, pending_id):
    response = redeem_item(player, create_catalogue_item())

    assert get_refusal(response) == (409, "redemption_already_pending")


def test_second_request_is_accepted_once_the_first_is_approved(operator):
    player = create_player(xp_balance=10_000)
    approve_redemption(operator, create_redemption(player))

    assert redeem_item(player, create_catalogue_item()).status_code == 201


def test_parallel_requests_create_one_redemption():
    player = create_player(xp_balance=30_000)

    responses = run_in_parallel([partial(redeem_item, player, create_catalogue_item())] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def redeem_in_parallel_with_one_key(player):
    send_request = partial(redeem_item, player, create_catalogue_item(), idempotency_key="key")
    return run_in_parallel([send_request] * 3)


def test_requests_with_one_idempotency_key_return_one_redemption(player):
    responses = redeem_in_parallel_with_one_key(player)

    assert len({response.json["id"] for response in responses}) == 1


def test_requests_with_one_idempotency_key_charge_once():
    player = create_player(xp_balance=30_000)

    redeem_in_parallel_with_one_key(player)

    assert player.get_xp_balance() == 25_000


def test_changed_price_is_refused(player):
    item = create_catalogue_item()
    set_xp_cost(item, 5_500)

    assert get_refusal(redeem_item(player, item)) == (409, "price_changed")


def test_changed_price_charges_nothing(player):
    item = create_catalogue_item()
    set_xp_cost(item, 5_500)

    redeem_item(player, item)

    assert player.get_xp_balance() == 6_000


def test_request_keeps_the_terms_of_an_edited_item(player, operator):
    item = create_catalogue_item()
    redemption_id = redeem_item(player, item).json["id"]
    new_terms = {"name": "Voucher", "valueCents": 100, "xpCost": 9_000}

    operator.put(f"/operator/catalogue/{item.id}", GIFT_CARD_FIELDS | new_terms)

    assert player.get(f"/redemptions/{redemption_id}").json.items() >= GIFT_CARD_FIELDS.items()


def test_inactive_item_is_refused(player):
    response = redeem_item(player, create_catalogue_item(active=False))

    assert get_refusal(response) == (409, "item_unavailable")


def test_suspended_player_cannot_redeem(player):
    suspend_user(player)

    assert get_refusal(redeem_item(player, create_catalogue_item())) == (403, "account_suspended")


def test_operator_cannot_redeem():
    response = redeem_item(create_operator(xp_balance=6_000), create_catalogue_item())

    assert get_refusal(response) == (403, "operator_not_eligible")


def test_request_notifies_operators(operator, player, events):
    redemption_id = create_redemption(player)

    [notification] = events.list_payloads("notificationCreated")
    assert (notification["kind"], notification["refId"]) == ("operatorRedemption", redemption_id)
