from datetime import UTC, datetime, timedelta

import pytest

from dev.processes import (
    WAIT_TIMEOUT_SECONDS,
)
from tests.production.clients import PLAYER_IDENTITY
from tests.production.commands import (
    VERIFY_COMMAND,
    execute_checked_command,
)


def receive_payloads(socket, event_name):
    while True:
        name, payload = socket.receive(WAIT_TIMEOUT_SECONDS)
        if name == event_name:
            yield payload


def test_api_runs_two_workers(api):
    assert len(api.process.list_children()) == 2


def test_sign_up_with_the_mailed_code_creates_the_account(player):
    assert player.get("/me").json()["displayName"] == PLAYER_IDENTITY.display_name


@pytest.mark.parametrize("path", ["/games", "/tasks", "/catalogue"])
def test_seeded_content_is_listed(player, path):
    assert player.get(path).json()["items"] != []


def test_earning_sends_the_new_balance_over_the_socket(player, player_socket):
    xp_granted = player.post("/streak/claim").json()["xpGranted"]

    balances = next(receive_payloads(player_socket, "balanceChanged"))

    assert balances == {"xpBalance": xp_granted, "ticketBalance": 0}


def test_beat_and_the_worker_close_a_due_draw(operator, player_socket):
    closes_at = datetime.now(UTC) + timedelta(seconds=5)
    draw_request = {
        "prizeTitle": "Launch draw",
        "prizeXp": 100,
        "ticketCost": 1,
        "maxEntriesPerUser": 1,
        "closesAt": closes_at.isoformat(),
    }
    draw_id = operator.post("/operator/draws", draw_request).json()["id"]

    draws = receive_payloads(player_socket, "drawChanged")

    assert next(draw["id"] for draw in draws if draw["state"] == "drawn") == draw_id


@pytest.mark.usefixtures("player")
def test_ledger_verification_passes(runner):
    output = execute_checked_command(runner, VERIFY_COMMAND)

    assert output == "Every balance equals the sum of its ledger entries.\n"
