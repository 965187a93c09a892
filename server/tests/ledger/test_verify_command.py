from tests.helpers.factories import create_player, update_user


def test_command_succeeds_when_balances_match(app):
    create_player(xp_balance=50)

    assert app.test_cli_runner().invoke(args="ledger verify").exit_code == 0


def test_command_fails_and_names_a_user_whose_balance_differs(app):
    player = create_player()
    update_user(player, xp_balance=5)

    result = app.test_cli_runner().invoke(args="ledger verify")

    update_user(player, xp_balance=0)
    assert result.exit_code == 1
    assert str(player.id) in result.output
