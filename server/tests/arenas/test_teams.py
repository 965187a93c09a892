from functools import partial
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from playlode.arenas.models import Arena, Team
from playlode.arenas.service import cancel_arena
from playlode.core.database import lock_row
from tests.helpers.arenas import (
    NEXT_WEEK_START,
    WEEK_END,
    create_arena,
    create_scored_player,
    create_team,
    get_own_team,
    join_team,
    request_team,
)
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel, send_request_between
from tests.helpers.context import open_transaction
from tests.helpers.factories import create_operator, create_player, suspend_user
from tests.helpers.statements import count_statements


@pytest.fixture
def arena_id():
    return create_arena(team_size=3)


@pytest.fixture(params=["create", "join"])
def enter_arena(request, arena_id):
    """Each of the two ways onto a team, as a function of the player."""
    if request.param == "create":
        return partial(request_team, arena_id=arena_id)
    return partial(join_team, team_id=create_team(arena_id, [create_player()]))


def create_teams(arena_id, member_counts):
    for name, member_count in member_counts.items():
        create_team(arena_id, [create_player() for _ in range(member_count)], name)


def list_team_names(page):
    return [team["name"] for team in page["items"]]


def test_entering_makes_the_player_a_member(enter_arena):
    player = create_player()

    team_id = enter_arena(player).json["id"]

    assert get_own_team(player)["id"] == team_id


def test_second_team_in_an_arena_is_refused(arena_id, enter_arena):
    player = create_player()
    create_team(arena_id, [player], "Early Birds")

    assert get_refusal(enter_arena(player)) == (409, "already_in_team")


def test_suspended_player_is_refused(enter_arena):
    player = create_player()
    suspend_user(player)

    assert get_refusal(enter_arena(player)) == (403, "account_suspended")


def test_operator_is_refused(enter_arena):
    assert get_refusal(enter_arena(create_operator())) == (403, "operator_not_eligible")


def test_ended_arena_is_refused_before_the_close_has_run(enter_arena, clock):
    clock.time = WEEK_END

    assert get_refusal(enter_arena(create_player())) == (409, "arena_closed")


def test_future_arena_is_refused():
    arena_id = create_arena(week_start=NEXT_WEEK_START)

    assert get_refusal(request_team(create_player(), arena_id)) == (409, "arena_closed")


@pytest.mark.parametrize("send_request", [request_team, join_team])
def test_unknown_id_is_not_found(send_request):
    assert get_refusal(send_request(create_player(), str(uuid4()))) == (404, "not_found")


def test_name_is_unique_in_an_arena_without_regard_to_case(arena_id):
    request_team(create_player(), arena_id, "Night Owls")

    response = request_team(create_player(), arena_id, " NIGHT  owls")

    assert get_refusal(response) == (409, "team_name_taken")


def test_name_can_be_reused_in_another_arena(arena_id):
    request_team(create_player(), arena_id, "Night Owls")

    assert request_team(create_player(), create_arena(), "Night Owls").status_code == 201


@pytest.mark.parametrize("name", ["ab", "x" * 21, "Owls\u200b", "Playlode Staff"])
def test_invalid_name_is_refused(arena_id, name):
    assert list(request_team(create_player(), arena_id, name).json["fieldErrors"]) == ["name"]


def test_team_records_who_named_it(arena_id):
    creator = create_player()

    create_team(arena_id, [creator, create_player()])

    with open_transaction() as session:
        assert session.scalar(select(Team.named_by_id)) == creator.id


def test_repeated_creation_returns_the_first_team(arena_id):
    send_request = partial(request_team, create_player(), arena_id, idempotency_key="key-1")
    first_team_id = send_request().json["id"]

    assert send_request().json["id"] == first_team_id


def test_last_slot_goes_to_one_of_several_parallel_players(arena_id):
    team_id = create_team(arena_id, [create_player(), create_player()])

    responses = run_in_parallel([partial(join_team, create_player(), team_id) for _ in range(8)])

    assert sorted(map(get_refusal, responses)) == [(200, None)] + [(409, "team_full")] * 7


def test_parallel_joins_put_a_player_on_one_team(arena_id):
    team_ids = [create_team(arena_id, [create_player()], f"Team {index}") for index in range(4)]
    player = create_player()

    responses = run_in_parallel([partial(join_team, player, team_id) for team_id in team_ids])

    assert sorted(map(get_refusal, responses)) == [(200, None)] + [(409, "already_in_team")] * 3


def test_name_goes_to_one_of_several_parallel_players(arena_id):
    responses = run_in_parallel(
        [partial(request_team, create_player(), arena_id) for _ in range(4)]
    )

    assert sorted(map(get_refusal, responses)) == [(201, None)] + [(409, "team_name_taken")] * 3


def test_parallel_new_teams_get_distinct_consecutive_ranks(arena_id, player):
    run_in_parallel(
        [partial(request_team, create_player(), arena_id, f"Team {index}") for index in range(8)]
    )

    standings = player.get(f"/leaderboard/teams?arenaId={arena_id}").json["items"]
    assert [standing["rank"] for standing in standings] == list(range(1, 9))


def test_new_team_that_waits_for_a_cancellation_is_refused(arena_id, player):
    response = send_request_between(
        lambda: lock_row(Arena, UUID(arena_id)),
        lambda: request_team(player, arena_id),
        lambda: cancel_arena(UUID(arena_id)),
    )

    assert get_refusal(response) == (409, "arena_closed")


@pytest.mark.parametrize(
    ("availability", "expected_names"), [("open", ["Pair", "Solo"]), ("full", ["Trio"])]
)
def test_teams_are_listed_by_availability_from_the_fullest(arena_id, availability, expected_names):
    create_teams(arena_id, {"Solo": 1, "Trio": 3, "Pair": 2})

    page = create_player().get(f"/teams?arenaId={arena_id}&availability={availability}").json

    assert list_team_names(page) == expected_names


def test_team_list_shows_live_scores(arena_id):
    create_team(arena_id, [create_scored_player(10), create_scored_player(20)], "Pair")
    create_team(arena_id, [create_scored_player(5)], "Solo")

    page = create_player().get(f"/teams?arenaId={arena_id}").json

    assert [team["score"] for team in page["items"]] == [30, 5]


@pytest.mark.parametrize("path", ["/teams", "/leaderboard/teams"])
def test_cursor_continues_the_list(arena_id, path):
    create_teams(arena_id, {"First": 1, "Second": 1, "Third": 1})
    player = create_player()
    cursor = player.get(f"{path}?arenaId={arena_id}&limit=2").json["nextCursor"]

    page = player.get(f"{path}?arenaId={arena_id}&cursor={cursor}").json

    assert list_team_names(page) == ["Third"]


@pytest.mark.parametrize("path", ["/teams", "/leaderboard/teams"])
def test_team_lists_take_two_statements_after_authentication(arena_id, path):
    create_teams(arena_id, {"First": 2, "Second": 2, "Third": 1})
    player = create_player()

    assert count_statements(lambda: player.get(f"{path}?arenaId={arena_id}")) == 3
