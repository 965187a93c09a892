from playlode.ledger.models import LedgerSource
from tests.helpers.factories import create_operator, create_player, earn_xp
from tests.helpers.games import create_game, play_game
from tests.helpers.redemptions import (
    approve_redemption,
    create_redemption,
    pay_redemption,
    reject_redemption,
)
from tests.helpers.statements import count_statements


def get_figures(player):
    return player.get("/me/figures").json


def test_figures_exclude_other_players(clock):
    play_game(create_player(referrer=create_player()), create_game(), clock, seconds=120)

    assert get_figures(create_player()) == {
        "sourceTotals": [],
        "playedSeconds": 0,
        "friendCount": 0,
        "paidRedemptionCount": 0,
    }


def test_source_total_sums_its_entries(player):
    earn_xp(player, 30, LedgerSource.GAME)
    earn_xp(player, 20, LedgerSource.GAME)

    assert get_figures(player)["sourceTotals"] == [{"source": "game", "xpAmount": 50}]


def test_source_totals_are_listed_largest_first(player):
    earn_xp(player, 50, LedgerSource.GAME)
    earn_xp(player, 80, LedgerSource.MINING)

    assert get_figures(player)["sourceTotals"] == [
        {"source": "mining", "xpAmount": 80},
        {"source": "game", "xpAmount": 50},
    ]


def test_source_totals_exclude_spending_refunds_and_adjustments():
    player = create_player(xp_balance=5_000)
    reject_redemption(create_operator(), create_redemption(player))

    assert get_figures(player)["sourceTotals"] == []


def test_played_seconds_sum_every_session(clock):
    player, game_id = create_player(), create_game()
    play_game(player, game_id, clock, seconds=120)
    play_game(player, game_id, clock, seconds=30)

    assert get_figures(player)["playedSeconds"] == 150


def test_friend_count_counts_referees():
    player = create_player()
    create_player(referrer=player)

    assert get_figures(player)["friendCount"] == 1


def test_only_paid_redemptions_are_counted():
    player, operator = create_player(xp_balance=10_000), create_operator()
    paid_id = create_redemption(player)
    approve_redemption(operator, paid_id)
    pay_redemption(operator, paid_id)
    create_redemption(player)

    assert get_figures(player)["paidRedemptionCount"] == 1


def test_figures_take_one_statement_after_authentication():
    player = create_player()

    assert count_statements(lambda: get_figures(player)) == 2
