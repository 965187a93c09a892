from tests.helpers.arenas import NEXT_WEEK_START, create_arena, create_team, join_team, request_team
from tests.helpers.clients import get_field_refusal, get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.content import cancel_content, edit_content
from tests.helpers.factories import create_player


def create_arena_with_team():
    """Return the ids of an arena for teams of 3, and of its team of 2."""
    arena_id = create_arena(team_size=3)
    return arena_id, create_team(arena_id, [create_player(), create_player()])


def test_team_size_below_a_team_is_refused(operator):
    arena_id, _ = create_arena_with_team()

    response = edit_content(operator, "arenas", arena_id, teamSize=1)

    assert get_field_refusal(response) == ("team_size_below_members", "teamSize")


def test_team_size_can_equal_the_largest_team(operator):
    arena_id, _ = create_arena_with_team()

    assert edit_content(operator, "arenas", arena_id, teamSize=2).json["teamSize"] == 2


def test_join_conflicts_with_a_parallel_team_size_reduction(operator):
    arena_id, team_id = create_arena_with_team()
    player = create_player()

    responses = run_in_parallel(
        [
            lambda: join_team(player, team_id),
            lambda: edit_content(operator, "arenas", arena_id, teamSize=2),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_arena_with_a_team_cannot_move_to_another_week(operator):
    arena_id, _ = create_arena_with_team()

    response = edit_content(operator, "arenas", arena_id, weekStart=NEXT_WEEK_START)

    assert get_field_refusal(response) == ("content_in_use", "weekStart")


def test_arena_with_a_team_cannot_be_cancelled(operator):
    arena_id, _ = create_arena_with_team()

    assert get_refusal(cancel_content(operator, "arenas", arena_id)) == (409, "content_in_use")


def test_cancelled_arena_is_not_listed_for_players(operator):
    cancel_content(operator, "arenas", create_arena())

    assert create_player().get("/arenas").json["items"] == []


def test_cancelled_arena_accepts_no_team(operator):
    arena_id = create_arena()
    cancel_content(operator, "arenas", arena_id)

    assert get_refusal(request_team(create_player(), arena_id)) == (409, "arena_closed")
