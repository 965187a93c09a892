import pytest

from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.deletion import delete_account
from tests.helpers.factories import create_operator
from tests.helpers.moderation import list_player_records, restore_player, suspend_player


def test_suspended_player_reads_the_reason(operator, player):
    suspend_player(operator, player, "Scripted taps")

    assert player.get("/me").json["suspensionReason"] == "Scripted taps"


def test_suspended_player_cannot_earn(operator, player):
    suspend_player(operator, player)

    assert get_refusal(player.post("/streak/claim")) == (403, "account_suspended")


def test_restored_player_can_earn(operator, player):
    suspend_player(operator, player)
    restore_player(operator, player)

    assert player.post("/streak/claim").json["xpGranted"] == 10


def test_each_status_change_is_sent_to_the_open_app(operator, player, events):
    suspend_player(operator, player)
    restore_player(operator, player)

    assert len(events.list_payloads("accountChanged")) == 2


def test_history_keeps_each_reason_newest_first(operator, player):
    suspend_player(operator, player, "Scripted taps")
    restore_player(operator, player, "A mistake")

    changes = list_player_records(operator, player, "status-changes")

    assert [(change["operatorName"], change["status"], change["reason"]) for change in changes] == [
        ("Keeper", "active", "A mistake"),
        ("Keeper", "suspended", "Scripted taps"),
    ]


@pytest.mark.parametrize("change_status", [suspend_player, restore_player])
def test_blank_reason_is_refused(operator, player, change_status):
    assert list(change_status(operator, player, "   ").json["fieldErrors"]) == ["reason"]


def test_second_suspension_is_refused(operator, player):
    suspend_player(operator, player)

    assert get_refusal(suspend_player(operator, player)) == (409, "player_status_changed")


def test_restoring_does_not_undo_a_deletion(operator, player):
    suspend_player(operator, player)
    delete_account(player)

    assert get_refusal(restore_player(operator, player)) == (409, "player_status_changed")


def test_last_operator_cannot_be_suspended(operator):
    assert get_refusal(suspend_player(operator, operator)) == (409, "last_operator")


def test_operators_who_suspend_each_other_leave_one_active(operator):
    other_operator = create_operator()

    run_in_parallel(
        [
            lambda: suspend_player(operator, other_operator),
            lambda: suspend_player(other_operator, operator),
        ]
    )

    statuses = {user.get("/me").json["status"] for user in (operator, other_operator)}
    assert statuses == {"active", "suspended"}
