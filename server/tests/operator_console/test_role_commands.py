import pytest

from tests.helpers.factories import create_operator, suspend_user


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["operators", *arguments])


def test_grant_authorizes_the_current_sign_in(run_command, player):
    run_command("grant", player.email.upper())

    assert player.get("/operator/dashboard").status_code == 200


def test_grant_is_sent_to_the_open_app(run_command, player, events):
    run_command("grant", player.email)

    assert len(events.list_payloads("accountChanged")) == 1


def test_grant_names_an_unknown_address(run_command):
    result = run_command("grant", "nobody@example.com")

    assert result.exit_code == 1
    assert "no account has email=nobody@example.com" in result.output


def test_grant_refuses_a_malformed_address(run_command):
    assert "Invalid value for 'EMAIL'" in run_command("grant", "nobody").output


def test_grant_refuses_a_suspended_account(run_command, player):
    suspend_user(player)

    assert "status=suspended" in run_command("grant", player.email).output


def test_revoke_denies_access_to_operator_routes(run_command, operator):
    create_operator()

    run_command("revoke", operator.email)

    assert operator.get("/operator/dashboard").status_code == 403


def test_revoke_refuses_the_last_operator(run_command, operator):
    assert "only active operator" in run_command("revoke", operator.email).output
