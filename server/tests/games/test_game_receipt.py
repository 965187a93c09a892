import pytest

from tests.helpers.clients import get_refusal
from tests.helpers.factories import create_player
from tests.helpers.games import play_game, start_session, submit_session
from tests.helpers.tasks import create_task


def test_receipt_shows_what_the_cap_removed(player, game_id, clock):
    play_game(player, game_id, clock, seconds=420)

    receipt = play_game(player, game_id, clock, seconds=252)

    assert (receipt["xpBeforeCap"], receipt["xpGranted"]) == (21, 15)


@pytest.mark.parametrize(("score", "expected"), [(99, False), (100, False), (101, True)])
def test_personal_best_needs_a_higher_score(player, game_id, clock, score, expected):
    play_game(player, game_id, clock, seconds=10, score=100)

    assert play_game(player, game_id, clock, 10, score)["isPersonalBest"] is expected


def test_score_does_not_change_xp(player, game_id, clock):
    assert play_game(player, game_id, clock, seconds=120, score=2**53 - 1)["xpGranted"] == 10


def test_task_progress_adds_up_the_counted_seconds_of_the_day(player, game_id, clock):
    create_task(kind="playMinutes", target=10)
    play_game(player, game_id, clock, seconds=40)
    session_id = start_session(player, game_id)
    clock.advance_time(seconds=140)

    [task] = submit_session(player, session_id, 3600).json["tasks"]

    assert (task["progress"], task["target"]) == (3, 10)


def test_receipt_lists_only_the_play_tasks_of_its_day(player, game_id, clock):
    create_task(title="Play today", kind="playMinutes")
    create_task(title="Play tomorrow", kind="playMinutes", date="2027-01-07")
    create_task(title="Mine today", kind="mineOnce")
    session_id = start_session(player, game_id)
    clock.advance_time(days=1)

    tasks = submit_session(player, session_id, 120).json["tasks"]

    assert [task["title"] for task in tasks] == ["Play today"]


def test_repeated_submission_returns_the_stored_receipt(player, game_id, clock):
    receipt = play_game(player, game_id, clock, seconds=120, score=64)
    clock.advance_time(days=3)

    assert submit_session(player, receipt["gameSessionId"], 600, score=999).json == receipt


def test_receipt_can_be_reopened(player, game_id, clock):
    receipt = play_game(player, game_id, clock, seconds=120, score=64)
    play_game(player, game_id, clock, seconds=120, score=128)

    assert player.get(f"/game-sessions/{receipt['gameSessionId']}").json == receipt


def test_receipt_of_another_player_is_not_found(player, game_id, clock):
    session_id = play_game(create_player(), game_id, clock, seconds=120)["gameSessionId"]

    assert get_refusal(player.get(f"/game-sessions/{session_id}")) == (404, "not_found")


def test_running_session_has_no_receipt(player, game_id):
    session_id = start_session(player, game_id)

    assert get_refusal(player.get(f"/game-sessions/{session_id}")) == (404, "not_found")
