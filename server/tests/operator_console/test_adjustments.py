import pytest

from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.deletion import delete_account
from tests.helpers.moderation import adjust_balance, suspend_player


def test_positive_amount_adds_xp(operator, player):
    adjust_balance(operator, player, 250)

    assert player.get_xp_balance() == 5_250


def test_negative_amount_deducts_tickets(operator, player):
    adjust_balance(operator, player, -3, currency="ticket")

    assert player.get_ticket_balance() == 0


def test_receipt_has_the_reason_outside_the_description(operator, player):
    entry_id = adjust_balance(operator, player, 250, reason="Sorry, Nova").json["id"]

    entry = player.get(f"/ledger/{entry_id}").json

    assert (entry["description"], entry["adjustmentReason"]) == ("Added by support", "Sorry, Nova")


def test_repeated_key_adjusts_once(operator, player):
    adjust_balance(operator, player, 250, idempotency_key="retry")
    adjust_balance(operator, player, 250, idempotency_key="retry")

    assert player.get_xp_balance() == 5_250


def test_deduction_below_zero_is_refused(operator, player):
    assert get_refusal(adjust_balance(operator, player, -5_001)) == (422, "insufficient_xp")


def test_parallel_deductions_cannot_overdraw(operator, player):
    responses = run_in_parallel([lambda: adjust_balance(operator, player, -3_000)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 422]


def test_own_balance_is_refused(operator):
    assert get_refusal(adjust_balance(operator, operator, 250)) == (403, "operator_not_eligible")


def test_suspended_players_balance_can_be_adjusted(operator, player):
    suspend_player(operator, player)

    assert adjust_balance(operator, player, -5_000).json["balanceAfter"] == 0


def test_deleted_account_is_refused(operator, player):
    delete_account(player)

    assert get_refusal(adjust_balance(operator, player, 250)) == (409, "player_status_changed")


@pytest.mark.parametrize("amount", [0, 1.5, True, 1_000_001, -1_000_001])
def test_invalid_amount_is_refused(operator, player, amount):
    assert list(adjust_balance(operator, player, amount).json["fieldErrors"]) == ["amount"]
