from functools import partial
from uuid import uuid4

import pytest

from playlode.accounts.models import Role
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.factories import create_operator, suspend_user, update_user
from tests.helpers.redemptions import (
    approve_redemption,
    pay_redemption,
    reject_redemption,
)


def take_over_redemption(operator, redemption_id, assigned_operator):
    body = {"expectedOperatorId": str(assigned_operator.id)}
    return operator.post(f"/operator/redemptions/{redemption_id}/take-over", body)


def list_outcomes(responses):
    return sorted(get_refusal(response) for response in responses)


def test_request_records_the_time_of_each_step(operator, pending_id, clock):
    clock.advance_time(hours=1)
    approve_redemption(operator, pending_id)
    clock.advance_time(hours=1)

    redemption = pay_redemption(operator, pending_id).json

    assert [redemption[name] for name in ("createdAt", "approvedAt", "closedAt")] == [
        "2027-01-06T12:00:00Z",
        "2027-01-06T13:00:00Z",
        "2027-01-06T14:00:00Z",
    ]


def test_unknown_request_is_not_found(operator):
    assert get_refusal(approve_redemption(operator, uuid4())) == (404, "not_found")


def test_approval_is_refused_while_the_player_is_suspended(player, operator, pending_id):
    suspend_user(player)

    assert get_refusal(approve_redemption(operator, pending_id)) == (409, "player_not_active")


def test_operator_cannot_approve_their_own_request(player, pending_id):
    update_user(player, role=Role.OPERATOR)

    assert get_refusal(approve_redemption(player, pending_id)) == (403, "operator_not_eligible")


@pytest.mark.parametrize("send_action", [approve_redemption, reject_redemption])
def test_second_of_two_parallel_decisions_is_refused(pending_id, send_action):
    actions = [partial(send_action, create_operator(), pending_id) for _ in range(2)]

    outcomes = list_outcomes(run_in_parallel(actions))

    assert outcomes == [(200, None), (409, "redemption_state_changed")]


def test_parallel_payment_and_rejection_have_one_outcome(operator, approved_id):
    responses = run_in_parallel(
        [
            partial(pay_redemption, operator, approved_id),
            partial(reject_redemption, operator, approved_id),
        ]
    )

    assert list_outcomes(responses) == [(200, None), (409, "redemption_state_changed")]


@pytest.mark.parametrize("send_action", [pay_redemption, reject_redemption])
def test_only_the_assigned_operator_closes_an_approved_request(approved_id, send_action):
    response = send_action(create_operator(), approved_id)

    assert get_refusal(response) == (409, "redemption_assigned_elsewhere")


def test_operator_can_pay_after_taking_over(operator, approved_id):
    second_operator = create_operator()
    take_over_redemption(second_operator, approved_id, operator)

    assert pay_redemption(second_operator, approved_id).status_code == 200


def test_previous_operator_cannot_pay_after_a_takeover(operator, approved_id):
    take_over_redemption(create_operator(), approved_id, operator)

    response = pay_redemption(operator, approved_id)

    assert get_refusal(response) == (409, "redemption_assigned_elsewhere")


def test_second_of_two_parallel_takeovers_is_refused(operator, approved_id):
    responses = run_in_parallel(
        [partial(take_over_redemption, create_operator(), approved_id, operator) for _ in range(2)]
    )

    assert list_outcomes(responses) == [(200, None), (409, "redemption_assigned_elsewhere")]


@pytest.mark.parametrize("fixture_name", ["pending_id", "approved_id"])
def test_rejection_refunds_the_cost(request, player, operator, fixture_name):
    reject_redemption(operator, request.getfixturevalue(fixture_name))

    assert player.get_xp_balance() == 6_000


def test_history_shows_the_reason_of_a_rejection(player, operator, pending_id):
    reject_redemption(operator, pending_id, "The address bounced.")

    [redemption] = player.get("/redemptions").json["items"]
    assert (redemption["state"], redemption["reason"]) == ("rejected", "The address bounced.")


def test_rejection_needs_a_reason(operator, pending_id):
    assert get_refusal(reject_redemption(operator, pending_id, "  ")) == (422, "validation_failed")


def test_rejection_notifies_the_player(operator, pending_id, events):
    reject_redemption(operator, pending_id)

    assert events.list_payloads("notificationCreated")[-1]["title"] == "Your request was rejected"


def test_approval_notifies_the_player(approved_id, events):
    item = events.list_payloads("notificationCreated")[-1]

    assert (item["title"], item["refId"]) == ("Your reward is approved", approved_id)


def test_payment_notifies_the_player(paid_id, events):
    item = events.list_payloads("notificationCreated")[-1]

    assert (item["title"], item["refId"]) == ("Your reward has been sent", paid_id)


def test_pending_request_cannot_be_paid(operator, pending_id):
    assert get_refusal(pay_redemption(operator, pending_id)) == (409, "redemption_state_changed")
