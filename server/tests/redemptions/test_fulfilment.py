from functools import partial
from uuid import uuid4

import pytest

from playlode.accounts.models import Role
from playlode.redemptions.models import Redemption
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import open_transaction
from tests.helpers.factories import create_operator, suspend_user, update_user
from tests.helpers.redemptions import (
    GIFT_CODE,
    approve_redemption,
    create_redemption,
    pay_redemption,
    reject_redemption,
)


def take_over_redemption(operator, redemption_id, assigned_operator):
    body = {"expectedOperatorId": str(assigned_operator.id)}
    return operator.post(f"/operator/redemptions/{redemption_id}/take-over", body)


def correct_reference(operator, redemption_id, reference="NEW-CODE"):
    body = {"fulfilmentReference": reference}
    return operator.put(f"/operator/redemptions/{redemption_id}/reference", body)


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


def test_takeover_moves_the_right_to_pay(operator, approved_id):
    second_operator = create_operator()

    take_over_redemption(second_operator, approved_id, operator)

    assert pay_redemption(operator, approved_id).status_code == 409
    assert pay_redemption(second_operator, approved_id).status_code == 200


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


def test_approval_and_payment_notify_the_player(paid_id, events):
    notifications = events.list_payloads("notificationCreated")[-2:]

    assert [(item["title"], item["refId"]) for item in notifications] == [
        ("Your reward is approved", paid_id),
        ("Your reward has been sent", paid_id),
    ]


def test_pending_request_cannot_be_paid(operator, pending_id):
    assert get_refusal(pay_redemption(operator, pending_id)) == (409, "redemption_state_changed")


def test_player_reads_the_reference(player, paid_id):
    assert player.get(f"/redemptions/{paid_id}").json["fulfilmentReference"] == GIFT_CODE


def test_operator_reads_the_reference(operator, paid_id):
    assert operator.get(f"/operator/redemptions/{paid_id}").json["fulfilmentReference"] == GIFT_CODE


def test_lists_and_events_omit_the_reference(player, operator, paid_id, events):
    assert GIFT_CODE not in player.get("/redemptions").text
    assert GIFT_CODE not in operator.get("/operator/redemptions?stage=closed").text
    assert GIFT_CODE not in str(events.events)


def test_reference_is_encrypted_at_rest(paid_id):
    with open_transaction() as session:
        assert GIFT_CODE not in session.get(Redemption, paid_id).encrypted_reference


def test_gift_code_is_mailed_to_the_destination(paid_id, mailer):
    [mail] = mailer.mails

    assert mail.recipient == "nova@example.com"
    assert GIFT_CODE in mail.body


def test_payment_reference_is_not_mailed(player, operator, mailer):
    redemption_id = create_redemption(player, type="payment")
    approve_redemption(operator, redemption_id)

    assert pay_redemption(operator, redemption_id).json["state"] == "paid"
    assert mailer.mails == []


def test_correction_replaces_the_reference(player, operator, paid_id):
    correct_reference(operator, paid_id, "NEW-CODE")

    assert player.get(f"/redemptions/{paid_id}").json["fulfilmentReference"] == "NEW-CODE"


def test_repeated_correction_is_mailed_once(operator, paid_id, mailer):
    correct_reference(operator, paid_id)
    correct_reference(operator, paid_id)

    assert [mail.subject for mail in mailer.mails] == [
        "Your Playlode gift code",
        "Your corrected Playlode gift code",
    ]


def test_unpaid_request_has_no_reference_to_correct(operator, approved_id):
    response = correct_reference(operator, approved_id)

    assert get_refusal(response) == (409, "redemption_state_changed")


def test_reference_cannot_be_corrected_after_erasure(operator, paid_id):
    with open_transaction() as session:
        session.get(Redemption, paid_id).destination = None

    assert get_refusal(correct_reference(operator, paid_id)) == (409, "player_not_active")
