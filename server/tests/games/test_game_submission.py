from functools import partial

import pytest

from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.factories import create_player, suspend_user
from tests.helpers.games import create_game, play_game, start_session, submit_session


def test_forged_duration_counts_only_the_server_time(player, game_id, clock):
    session_id = start_session(player, game_id)
    clock.advance_time(seconds=90)

    assert submit_session(player, session_id, 3600).json["countedSeconds"] == 90


def test_paused_time_is_not_counted(player, game_id, clock):
    session_id = start_session(player, game_id)
    clock.advance_time(minutes=32)

    assert submit_session(player, session_id, 120).json["countedSeconds"] == 120


def test_session_over_an_hour_counts_as_60_minutes(player, clock):
    game_id = create_game(dailyXpCap=1000)

    assert play_game(player, game_id, clock, seconds=5400)["xpGranted"] == 300


def test_next_start_ends_the_running_session(player, game_id, clock):
    session_id = start_session(player, game_id)
    clock.advance_time(minutes=2)
    start_session(player, create_game())
    clock.advance_time(minutes=8)

    assert submit_session(player, session_id, 600).json["countedSeconds"] == 120


def test_start_by_another_player_ends_nothing(player, game_id, clock):
    session_id = start_session(player, game_id)
    start_session(create_player(), game_id)
    clock.advance_time(minutes=2)

    assert submit_session(player, session_id, 120).json["countedSeconds"] == 120


def test_sessions_started_in_parallel_count_the_time_once(player, clock):
    starts = [partial(start_session, player, create_game()) for _ in range(4)]
    session_ids = run_in_parallel(starts)
    clock.advance_time(minutes=4)

    for session_id in session_ids:
        submit_session(player, session_id, 240)

    assert player.get_xp_balance() == 20


def test_submission_is_accepted_for_48_hours(player, game_id, clock):
    session_id = start_session(player, game_id)
    clock.advance_time(hours=48)

    assert submit_session(player, session_id, 120).json["xpGranted"] == 10


def test_submission_after_48_hours_is_refused(player, game_id, clock):
    session_id = start_session(player, game_id)
    clock.advance_time(hours=48, seconds=1)

    assert get_refusal(submit_session(player, session_id, 120)) == (409, "game_session_expired")


def test_session_of_another_player_is_refused(player, game_id):
    session_id = start_session(create_player(), game_id)

    assert get_refusal(submit_session(player, session_id, 120)) == (404, "not_found")


def test_suspended_player_cannot_submit(player, game_id):
    session_id = start_session(player, game_id)
    suspend_user(player)

    assert get_refusal(submit_session(player, session_id, 120)) == (403, "account_suspended")


@pytest.mark.parametrize("played_seconds", [-1, 1.5, 10**12, "long", None])
def test_invalid_duration_names_the_field(player, game_id, played_seconds):
    response = submit_session(player, start_session(player, game_id), played_seconds)

    assert list(response.json["fieldErrors"]) == ["playedSeconds"]


@pytest.mark.parametrize("score", [-1, 2**53])
def test_score_out_of_range_names_the_field(player, game_id, score):
    response = submit_session(player, start_session(player, game_id), 120, score)

    assert list(response.json["fieldErrors"]) == ["score"]
