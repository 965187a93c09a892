import pytest

from playlode.accounts.models import UserStatus
from tests.helpers.arenas import (
    WEEK_END,
    WEEK_START,
    close_week,
    create_scored_player,
    get_leaderboard,
    insert_weekly_scores,
)
from tests.helpers.context import run_jobs
from tests.helpers.factories import (
    INELIGIBLE_USER_VALUES,
    create_player,
    earn_xp,
    suspend_user,
    update_user,
)
from tests.helpers.statements import count_statements


def get_own_rank(player):
    return get_leaderboard(player)["ownEntry"]["rank"]


def list_ranked_scores(player):
    return [(item["rank"], item["xpEarned"]) for item in get_leaderboard(player)["items"]]


def test_players_are_listed_by_score_without_waiting_for_a_job():
    insert_weekly_scores([20, 30, 10])

    assert list_ranked_scores(create_player()) == [(1, 30), (2, 20), (3, 10)]


def test_week_defaults_to_the_current_one():
    assert create_player().get("/leaderboard/players").json["weekStart"] == WEEK_START


def test_new_week_starts_empty(clock):
    player = create_scored_player(10)
    clock.time = WEEK_END

    assert player.get("/leaderboard/players").json["items"] == []


@pytest.mark.parametrize("week_start", ["2027-01-05", "0001-01-01", "9999-12-27", "monday"])
def test_invalid_week_start_is_refused(week_start):
    response = create_player().get(f"/leaderboard/players?weekStart={week_start}")

    assert list(response.json["fieldErrors"]) == ["weekStart"]


def test_tie_goes_to_the_player_who_reached_the_score_first(clock):
    later_player, earlier_player = create_scored_player(10), create_scored_player(30)
    clock.advance_time(seconds=1)
    earn_xp(later_player, 20)

    assert [get_own_rank(earlier_player), get_own_rank(later_player)] == [1, 2]


def test_player_without_earned_xp_is_unranked():
    assert get_leaderboard(create_player(xp_balance=500))["ownEntry"] is None


@pytest.mark.parametrize("column_values", INELIGIBLE_USER_VALUES)
def test_ineligible_user_is_not_listed(column_values):
    update_user(create_scored_player(50), **column_values)

    assert list_ranked_scores(create_scored_player(10)) == [(1, 10)]


def test_list_ends_at_rank_100():
    insert_weekly_scores([50] * 101)

    assert list_ranked_scores(create_player())[-1] == (100, 50)


def test_tied_players_below_the_top_100_share_a_rank():
    insert_weekly_scores([50] * 100 + [40] * 4)
    players = [create_scored_player(30), create_scored_player(30), create_scored_player(20)]
    run_jobs()

    assert [get_own_rank(player) for player in players] == [105, 105, 107]


def test_player_who_loses_the_tie_for_rank_100_has_rank_101(clock):
    insert_weekly_scores([50] * 100)
    clock.advance_time(seconds=1)
    player = create_scored_player(50)
    run_jobs()

    assert get_own_rank(player) == 101


def test_rank_below_the_top_100_follows_the_live_score():
    insert_weekly_scores([50] * 100 + [40, 30, 20])
    player = create_scored_player(10)
    run_jobs()

    earn_xp(player, 25)

    assert get_own_rank(player) == 102


def test_suspended_player_below_the_top_100_is_unranked():
    insert_weekly_scores([50] * 100)
    player = create_scored_player(10)
    suspend_user(player)

    assert get_leaderboard(player)["ownEntry"] is None


def test_player_count_includes_only_ranked_players():
    insert_weekly_scores([50] * 103)
    suspend_user(create_scored_player(10))
    run_jobs()

    assert get_leaderboard(create_player())["playerCount"] == 103


def test_closed_week_ignores_a_later_suspension(clock):
    winner, second_player = create_scored_player(20), create_scored_player(10)
    close_week(clock)

    suspend_user(winner)

    assert list_ranked_scores(second_player) == [(1, 20), (2, 10)]


def test_player_restored_after_the_close_stays_unranked(clock):
    insert_weekly_scores([50] * 100)
    player = create_scored_player(90)
    suspend_user(player)
    close_week(clock)

    update_user(player, status=UserStatus.ACTIVE)

    assert get_leaderboard(player)["ownEntry"] is None


def test_closed_week_hides_the_name_of_a_deleted_player(clock):
    winner = create_scored_player(20)
    close_week(clock)

    update_user(winner, status=UserStatus.DELETION_PENDING)

    assert get_leaderboard(create_player())["items"][0]["displayName"] == "Former player"


def test_closed_week_keeps_ranks_below_the_top_100(clock):
    insert_weekly_scores([50] * 102)
    player = create_scored_player(10)

    close_week(clock)

    assert get_own_rank(player) == 103


def test_leaderboard_takes_one_statement_after_authentication():
    insert_weekly_scores([50] * 102)
    player = create_scored_player(10)

    assert count_statements(lambda: get_leaderboard(player)) == 2
