import json
from dataclasses import astuple
from datetime import UTC, datetime, timedelta

import pytest
import requests

from dev.demo.accounts import list_demo_logins
from dev.processes import (
    API_COMMAND,
    BEAT_COMMAND,
    WAIT_TIMEOUT_SECONDS,
    WORKER_COMMAND,
    execute_command,
)
from dev.settings import SERVER_DIRECTORY
from playlode.core.settings import Settings
from tests.production.deployment import (
    GRANT_COMMAND,
    MIGRATE_COMMAND,
    PLAYER_IDENTITY,
    SEED_COMMAND,
    VERIFY_COMMAND,
    execute_successfully,
)

DEPLOYMENT_PAGE = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()
SERVICE_COMMANDS = [API_COMMAND, WORKER_COMMAND, BEAT_COMMAND]
ADMIN_COMMANDS = [MIGRATE_COMMAND, SEED_COMMAND, GRANT_COMMAND, VERIFY_COMMAND]


def receive_payloads(socket, event_name):
    while True:
        name, payload = socket.receive(WAIT_TIMEOUT_SECONDS)
        if name == event_name:
            yield payload


def list_log_entries(api):
    """Leave out gunicorn's own lines, which are text."""
    lines = api.process.log_path.read_text().splitlines()
    return [json.loads(line) for line in lines if not line.startswith("[")]


def list_statuses_past_rate_limit(guest, path):
    """Send one empty request more than the limit allows, each claiming another address."""
    return [
        guest.post(path, {}, extra_headers={"X-Forwarded-For": f"192.0.2.{index}"}).status_code
        for index in range(31)
    ]


@pytest.mark.parametrize("command", SERVICE_COMMANDS + ADMIN_COMMANDS)
def test_command_is_the_documented_one(command):
    assert command in DEPLOYMENT_PAGE.splitlines()


def test_every_setting_is_documented():
    variables = [name.upper() for name in Settings.model_fields]

    assert [name for name in variables if f"`{name}`" not in DEPLOYMENT_PAGE] == []


def test_api_runs_two_workers(api):
    assert len(api.process.list_children()) == 2


def test_sign_up_with_the_mailed_code_creates_the_account(player):
    assert player.get("/me").json()["displayName"] == PLAYER_IDENTITY.display_name


@pytest.mark.usefixtures("player")
def test_mail_comes_from_the_support_address(mailbox):
    message = mailbox.latest_messages[PLAYER_IDENTITY.email]

    assert message["From"] == "Playlode <help@playlode.example>"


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
    output = execute_successfully(runner, VERIFY_COMMAND)

    assert output == "Every balance equals the sum of its ledger entries.\n"


def test_proxy_refuses_cleartext(guest):
    response = requests.get(f"{guest.url.replace('https:', 'http:')}/service-info")

    assert response.status_code == 400


def test_api_refuses_cleartext(api):
    assert requests.get(f"{api.url}/service-info").status_code == 403


def test_api_refuses_a_cleartext_socket(api):
    assert requests.get(f"{api.url}/socket.io/?EIO=4&transport=websocket").status_code == 403


@pytest.mark.parametrize("path", ["/service-info", "/me", "/delete-account", "/unknown"])
def test_response_has_the_security_headers(guest, path):
    headers = guest.get(path).headers

    assert headers["Strict-Transport-Security"] == "max-age=31536000; includeSubDomains"
    assert headers["Content-Security-Policy"].startswith("default-src 'none'")
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["X-Frame-Options"] == "DENY"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["Cache-Control"] == "no-store"


def test_rate_limit_ignores_the_address_that_a_client_claims(guest):
    statuses = list_statuses_past_rate_limit(guest, "/auth/display-name/check")

    assert statuses == [422] * 30 + [429]


def test_request_id_of_a_response_finds_its_log_entry(api, player):
    request_id = player.get("/home").headers["X-Request-Id"]

    [entry] = [entry for entry in list_log_entries(api) if entry.get("requestId") == request_id]

    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/home", 200)


def test_logs_hold_no_personal_data_or_token(runner, player, operator):
    operator.get(f"/operator/redemptions?search={PLAYER_IDENTITY.email}").raise_for_status()
    private_values = [*astuple(PLAYER_IDENTITY), player.access_token, player.refresh_token]

    logs = "".join(path.read_text() for path in runner.log_directory.iterdir())

    assert "/operator/redemptions" in logs
    assert [value for value in private_values if value in logs] == []


def test_logs_hold_no_address_of_a_rate_limited_client(api, guest):
    assert 429 in list_statuses_past_rate_limit(guest, "/auth/referral-code/check")

    assert "127.0.0.1" not in str(list_log_entries(api))


@pytest.mark.parametrize("path", ["/dev/clock", "/dev/logins", "/dev/mail", "/dev/users"])
def test_dev_route_does_not_exist(guest, path):
    assert guest.get(path).status_code == 404


@pytest.mark.parametrize("login", list_demo_logins(), ids=lambda login: login.label)
def test_demo_login_does_not_exist(guest, login):
    assert guest.post("/auth/session", login.model_dump()).status_code == 401


@pytest.mark.parametrize("variable", ["SECRET_KEY", "ENCRYPTION_KEY"])
def test_api_refuses_to_start_without_a_secret(runner, variable):
    environment = runner.build_environment() | {"API_BIND": "127.0.0.1:0", "WEB_CONCURRENCY": "1"}
    del environment[variable]

    result = execute_command(API_COMMAND, environment)

    assert result.returncode != 0
    assert f"{variable.lower()}\n  Field required" in result.stderr
