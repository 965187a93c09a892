import json
from dataclasses import astuple

from tests.production.clients import PLAYER_IDENTITY, exceed_rate_limit


def list_log_entries(api):
    """Exclude gunicorn's own lines, which are not JSON."""
    lines = api.process.log_path.read_text().splitlines()
    return [json.loads(line) for line in lines if not line.startswith("[")]


def test_request_id_of_a_response_finds_its_log_entry(api, player):
    request_id = player.get("/home").headers["X-Request-Id"]

    [entry] = [entry for entry in list_log_entries(api) if entry.get("requestId") == request_id]

    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/home", 200)


def test_logs_hold_no_personal_data_or_token(runner, player, operator):
    operator.get(f"/operator/redemptions?search={PLAYER_IDENTITY.email}").raise_for_status()
    private_values = [*astuple(PLAYER_IDENTITY), player.access_token, player.refresh_token]

    logs = runner.read_logs()

    assert "/operator/redemptions" in logs
    assert [value for value in private_values if value in logs] == []


def test_logs_hold_no_address_of_a_rate_limited_client(api, guest):
    assert 429 in exceed_rate_limit(guest, "/auth/referral-code/check")

    assert "127.0.0.1" not in str(list_log_entries(api))
