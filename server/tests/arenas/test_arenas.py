import pytest

from tests.helpers.arenas import (
    NEXT_WEEK_START,
    WEEK_START,
    create_arena,
    create_scored_player,
    create_team,
    get_own_team,
)
from tests.helpers.factories import create_operator, create_player
from tests.helpers.statements import count_statements

ARENA_FIELDS = {"name": "Crystal Cup", "weekStart": WEEK_START, "teamSize": 5}


def test_operator_creates_an_arena_that_is_open_until_monday():
    arena = create_operator().post("/operator/arenas", ARENA_FIELDS).json

    expected_fields = ARENA_FIELDS | {"state": "open", "endsAt": "2027-01-11T00:00:00Z"}
    assert arena.items() >= expected_fields.items()


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("name", "x" * 61),
        ("weekStart", "2027-01-05"),
        ("weekStart", "2026-12-28"),
        ("teamSize", 0),
        ("teamSize", 51),
    ],
)
def test_invalid_arena_field_is_refused(field_name, value):
    response = create_operator().post("/operator/arenas", ARENA_FIELDS | {field_name: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])


def test_only_arenas_of_the_current_week_are_listed():
    arena_id = create_arena()
    create_arena(week_start=NEXT_WEEK_START)

    assert [item["id"] for item in create_player().get("/arenas").json["items"]] == [arena_id]


def test_player_without_a_team_has_no_own_team():
    create_team(create_arena(), [create_player()])

    assert get_own_team(create_player()) is None


def test_each_arena_shows_its_own_team():
    player = create_player()
    team_names = {create_arena(): "Night Owls", create_arena(): "Early Birds"}
    for arena_id, name in team_names.items():
        create_team(arena_id, [player], name)

    arenas = player.get("/arenas").json["items"]

    assert {arena["id"]: arena["ownTeam"]["name"] for arena in arenas} == team_names


@pytest.mark.parametrize("path", ["/arenas", "/leaderboard/weeks"])
def test_arena_lists_take_one_statement_after_authentication(path):
    members = [create_scored_player(10), create_scored_player(20)]
    create_team(create_arena(), members)
    create_team(create_arena(), members)

    assert count_statements(lambda: members[0].get(path)) == 2
