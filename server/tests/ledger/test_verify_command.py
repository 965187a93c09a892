import pytest

from tests.helpers.factories import create_player, update_user


def test_command_succeeds_when_balances_match(app):
    create_player(xp_balance=50)

    assert app.test_cli_runner().invoke(args="ledger verify").exit_code == 0


@pytest.fixture
def mismatched_player(player):
    update_user(player, xp_balance=5)
    yield player
    update_user(player, xp_balance=0)


@pytest.mark.usefixtures("mismatched_player")
def test_command_fails_when_a_balance_differs(app):
    assert app.test_cli_runner().invoke(args="ledger verify").exit_code == 1


def test_command_names_the_user_whose_balance_differs(app, mismatched_player):
    assert str(mismatched_player.id) in app.test_cli_runner().invoke(args="ledger verify").output
