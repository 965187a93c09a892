from functools import partial

import pytest

from playlode.accounts.users import lock_user
from playlode.redemptions.service import cancel_pending_redemption, reject_open_redemptions
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import START_TIME, open_transaction
from tests.helpers.factories import create_player
from tests.helpers.redemptions import (
    approve_redemption,
    cancel_redemption,
    create_catalogue_item,
    redeem_item,
    set_xp_cost,
)


def test_player_cancels_a_pending_request(player, pending_id):
    assert cancel_redemption(player, pending_id).json["state"] == "cancelled"


def test_cancelling_refunds_the_cost_that_was_charged(player):
    item = create_catalogue_item()
    redemption_id = redeem_item(player, item).json["id"]
    set_xp_cost(item, 9_000)

    cancel_redemption(player, redemption_id)

    assert player.get_xp_balance() == 6_000


def test_only_one_of_parallel_cancellations_is_accepted(player, pending_id):
    responses = run_in_parallel([partial(cancel_redemption, player, pending_id)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_parallel_cancellations_refund_once(player, pending_id):
    run_in_parallel([partial(cancel_redemption, player, pending_id)] * 3)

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


@pytest.mark.parametrize(
    ("close_redemptions", "fixture_name", "expected_state"),
    [
        (cancel_pending_redemption, "pending_id", "cancelled"),
        (cancel_pending_redemption, "approved_id", "approved"),
        (reject_open_redemptions, "approved_id", "rejected"),
        (reject_open_redemptions, "paid_id", "paid"),
    ],
)
def test_each_deletion_step_closes_only_its_own_states(
    request, player, close_redemptions, fixture_name, expected_state
):
    redemption_id = request.getfixturevalue(fixture_name)

    with open_transaction():
        close_redemptions(lock_user(player.id), START_TIME)

    assert player.get(f"/redemptions/{redemption_id}").json["state"] == expected_state


@pytest.mark.parametrize(
    ("close_redemptions", "fixture_name", "expected_balance"),
    [
        (cancel_pending_redemption, "pending_id", 6_000),
        (cancel_pending_redemption, "approved_id", 1_000),
        (reject_open_redemptions, "approved_id", 6_000),
        (reject_open_redemptions, "paid_id", 1_000),
    ],
)
def test_each_deletion_step_refunds_only_the_requests_that_it_closes(
    request, player, close_redemptions, fixture_name, expected_balance
):
    request.getfixturevalue(fixture_name)

    with open_transaction():
        close_redemptions(lock_user(player.id), START_TIME)

    assert player.get_xp_balance() == expected_balance
