from playlode.games.seed import seed_games
from tests.helpers.context import open_transaction
from tests.helpers.factories import create_player
from tests.helpers.games import create_game, play_game
from tests.helpers.statements import count_statements


def list_games(player):
    return player.get("/games").json["items"]


def test_list_has_active_games_in_creation_order(player):
    create_game(title="Zebra Run")
    create_game(title="Retired", active=False)
    create_game(title="Apple Drop")

    assert [game["title"] for game in list_games(player)] == ["Zebra Run", "Apple Drop"]


def test_list_sums_the_xp_of_today_only(player, game_id, clock):
    play_game(player, game_id, clock, seconds=480)
    clock.advance_time(days=1)
    play_game(player, game_id, clock, seconds=120)
    play_game(player, game_id, clock, seconds=60)

    assert list_games(player)[0]["xpEarnedToday"] == 15


def test_list_has_the_best_score(player, game_id, clock):
    play_game(player, game_id, clock, seconds=10, score=512)
    play_game(player, game_id, clock, seconds=10, score=64)

    assert list_games(player)[0]["bestScore"] == 512


def test_list_ignores_the_sessions_of_other_players(player, game_id, clock):
    play_game(create_player(), game_id, clock, seconds=120, score=512)

    [game] = list_games(player)

    assert (game["xpEarnedToday"], game["bestScore"], game["lastPlayedAt"]) == (0, 0, None)


def test_caps_reset_at_the_next_midnight_utc(player):
    assert player.get("/games").json["capsResetAt"] == "2027-01-07T00:00:00Z"


def test_statement_count_does_not_grow_with_the_list(player, game_id):
    one_game_count = count_statements(lambda: list_games(player))
    for _ in range(5):
        create_game()

    assert count_statements(lambda: list_games(player)) == one_game_count


def test_seeding_twice_adds_the_four_games_once(player):
    for _ in range(2):
        with open_transaction():
            seed_games()

    titles = [game["title"] for game in list_games(player)]

    assert titles == ["Gem Merge", "Sky Stack", "Neon Snake", "Brick Burst"]
