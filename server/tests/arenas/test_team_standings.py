import pytest

from playlode.accounts.models import UserStatus
from tests.helpers.arenas import (
    NEXT_WEEK_START,
    WEEK_END,
    close_week,
    create_arena,
    create_scored_player,
    create_team,
    get_own_team,
)
from tests.helpers.context import run_jobs
from tests.helpers.factories import (
    INELIGIBLE_USER_VALUES,
    create_player,
    earn_xp,
    suspend_user,
    update_user,
)


@pytest.fixture
def arena_id():
    return create_arena()


def create_single_member_teams(arena_id, scores):
    """Return each team's only member, by team name."""
    players = {name: create_scored_player(score) for name, score in scores.items()}
    for name, player in players.items():
        create_team(arena_id, [player], name)
    return players


def list_standings(arena_id):
    teams = create_player().get(f"/leaderboard/teams?arenaId={arena_id}").json["items"]
    return [(team["rank"], team["name"], team["score"]) for team in teams]


def test_own_score_sums_xp_earned_before_and_after_joining(arena_id):
    player = create_scored_player(10)
    create_team(arena_id, [create_scored_player(20), player])

    earn_xp(player, 5)

    assert get_own_team(player)["score"] == 35


def test_xp_of_another_week_adds_nothing(clock):
    player = create_scored_player(10)
    clock.time = WEEK_END

    create_team(create_arena(week_start=NEXT_WEEK_START), [player])

    assert get_own_team(player)["score"] == 0


@pytest.mark.parametrize("column_values", INELIGIBLE_USER_VALUES)
def test_ineligible_member_adds_nothing(arena_id, column_values):
    player, teammate = create_scored_player(10), create_scored_player(20)
    create_team(arena_id, [player, teammate])

    update_user(teammate, **column_values)

    assert get_own_team(player)["score"] == 10


def test_members_are_listed_by_score(arena_id):
    player = create_player()
    create_team(arena_id, [player, create_scored_player(10), create_scored_player(20)])
    create_single_member_teams(arena_id, {"Rivals": 50})

    assert [member["xpEarned"] for member in get_own_team(player)["members"]] == [20, 10, 0]


def test_deleted_member_is_listed_without_a_name(arena_id):
    player, teammate = create_scored_player(10), create_player()
    create_team(arena_id, [player, teammate])

    update_user(teammate, status=UserStatus.DELETION_PENDING)

    assert get_own_team(player)["members"][1]["displayName"] == "Former player"


def test_refresh_ranks_teams_by_score(arena_id):
    create_single_member_teams(arena_id, {"Low": 10, "High": 30, "Middle": 20})

    run_jobs()

    assert list_standings(arena_id) == [(1, "High", 30), (2, "Middle", 20), (3, "Low", 10)]


def test_tie_goes_to_the_older_team(arena_id):
    create_single_member_teams(arena_id, {"Older": 10, "Newer": 10})

    run_jobs()

    assert list_standings(arena_id) == [(1, "Older", 10), (2, "Newer", 10)]


def test_new_team_is_last_until_the_next_refresh(arena_id):
    create_single_member_teams(arena_id, {"Older": 10})
    run_jobs()

    create_single_member_teams(arena_id, {"Newer": 20})

    assert list_standings(arena_id) == [(1, "Older", 10), (2, "Newer", 0)]


def test_own_entry_is_returned_from_beyond_the_page(arena_id):
    players = create_single_member_teams(arena_id, {"High": 30, "Low": 10})
    run_jobs()

    page = players["Low"].get(f"/leaderboard/teams?arenaId={arena_id}&limit=1").json

    assert (page["ownEntry"]["rank"], page["ownEntry"]["name"]) == (2, "Low")


def test_team_ahead_is_the_next_better_one(arena_id):
    players = create_single_member_teams(arena_id, {"Low": 10, "High": 30, "Middle": 20})
    run_jobs()

    assert get_own_team(players["Low"])["teamAhead"]["name"] == "Middle"


def test_leading_team_has_no_team_ahead(arena_id):
    players = create_single_member_teams(arena_id, {"Low": 10, "High": 30})
    run_jobs()

    assert get_own_team(players["High"])["teamAhead"] is None


def test_own_rank_follows_the_live_score(arena_id):
    players = create_single_member_teams(arena_id, {"Low": 10, "High": 30, "Middle": 20})
    run_jobs()

    earn_xp(players["Low"], 15)

    assert get_own_team(players["Low"])["rank"] == 2


def test_closed_standings_ignore_a_later_suspension(arena_id, clock):
    players = create_single_member_teams(arena_id, {"Low": 10, "High": 30})
    close_week(clock)

    suspend_user(players["High"])
    run_jobs()

    assert list_standings(arena_id) == [(1, "High", 30), (2, "Low", 10)]
