from functools import partial

import pytest

from playlode.accounts.users import lock_user
from playlode.redemptions.models import CatalogueItem
from playlode.redemptions.service import cancel_pending_redemption, reject_open_redemptions
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import START_TIME, open_transaction
from tests.helpers.factories import create_operator, create_player, suspend_user
from tests.helpers.redemptions import (
    GIFT_CARD_FIELDS,
    approve_redemption,
    cancel_redemption,
    create_catalogue_item,
    create_redemption,
    redeem_item,
)
from tests.helpers.statements import count_statements


def create_cancelled_redemptions(player, count):
    return [cancel_redemption(player, create_redemption(player)).json["id"] for _ in range(count)]


def set_xp_cost(item, xp_cost):
    with open_transaction() as session:
        session.get(CatalogueItem, item.id).xp_cost = xp_cost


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


def test_requests_with_one_idempotency_key_charge_once():
    player = create_player(xp_balance=30_000)
    send_request = partial(redeem_item, player, create_catalogue_item(), idempotency_key="key")

    responses = run_in_parallel([send_request] * 3)

    assert len({response.json["id"] for response in responses}) == 1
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


def test_player_cancels_a_pending_request(player, pending_id):
    assert cancel_redemption(player, pending_id).json["state"] == "cancelled"


def test_cancelling_refunds_the_cost_that_was_charged(player):
    item = create_catalogue_item()
    redemption_id = redeem_item(player, item).json["id"]
    set_xp_cost(item, 9_000)

    cancel_redemption(player, redemption_id)

    assert player.get_xp_balance() == 6_000


def test_parallel_cancellations_refund_once(player, pending_id):
    responses = run_in_parallel([partial(cancel_redemption, player, pending_id)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert player.get_xp_balance() == 6_000


def test_approved_request_cannot_be_cancelled(player, approved_id):
    assert get_refusal(cancel_redemption(player, approved_id)) == (409, "redemption_state_changed")


def test_parallel_cancellation_and_approval_have_one_outcome(player, operator, pending_id):
    responses = run_in_parallel(
        [
            partial(cancel_redemption, player, pending_id),
            partial(approve_redemption, operator, pending_id),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_another_player_cannot_cancel_the_request(pending_id):
    assert get_refusal(cancel_redemption(create_player(), pending_id)) == (404, "not_found")


def test_another_player_cannot_read_the_request(paid_id):
    assert get_refusal(create_player().get(f"/redemptions/{paid_id}")) == (404, "not_found")


def test_history_omits_requests_of_other_players(pending_id):
    assert create_player().get("/redemptions").json["items"] == []


def test_history_is_paged_newest_first(player):
    redemption_ids = create_cancelled_redemptions(player, 3)

    first_page = player.get("/redemptions?limit=2").json
    second_page = player.get(f"/redemptions?cursor={first_page['nextCursor']}").json

    items = first_page["items"] + second_page["items"]
    assert [item["id"] for item in items] == redemption_ids[::-1]


def test_history_takes_one_statement_after_authentication(player):
    create_cancelled_redemptions(player, 3)

    assert count_statements(lambda: player.get("/redemptions")) == 2


@pytest.mark.parametrize(
    ("close_redemptions", "fixture_name", "expected_state", "expected_balance"),
    [
        (cancel_pending_redemption, "pending_id", "cancelled", 6_000),
        (cancel_pending_redemption, "approved_id", "approved", 1_000),
        (reject_open_redemptions, "approved_id", "rejected", 6_000),
        (reject_open_redemptions, "paid_id", "paid", 1_000),
    ],
)
def test_account_deletion_refunds_only_the_requests_that_it_closes(
    request, player, close_redemptions, fixture_name, expected_state, expected_balance
):
    redemption_id = request.getfixturevalue(fixture_name)

    with open_transaction():
        close_redemptions(lock_user(player.id), START_TIME)

    assert player.get(f"/redemptions/{redemption_id}").json["state"] == expected_state
    assert player.get_xp_balance() == expected_balance
