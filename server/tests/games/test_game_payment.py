from datetime import date
from functools import partial

import pytest
from sqlalchemy import select

from playlode.leaderboards.models import WeeklyScore
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import open_transaction
from tests.helpers.factories import create_player, earn_xp
from tests.helpers.games import create_game, play_game, start_session, submit_session, update_game


@pytest.mark.parametrize(("seconds", "expected_xp"), [(0, 0), (59, 0), (60, 5), (71, 5), (252, 21)])
def test_xp_is_the_floor_of_minutes_times_rate(player, game_id, clock, seconds, expected_xp):
    play_game(player, game_id, clock, seconds)

    assert player.get_xp_balance() == expected_xp


def test_15_minutes_pay_the_daily_cap(player, game_id, clock):
    assert play_game(player, game_id, clock, seconds=900)["xpGranted"] == 50


def test_session_after_the_cap_pays_nothing(player, game_id, clock):
    play_game(player, game_id, clock, seconds=900)

    assert play_game(player, game_id, clock, seconds=300)["xpGranted"] == 0


def test_each_game_has_its_own_cap(player, game_id, clock):
    play_game(player, game_id, clock, seconds=900)

    assert play_game(player, create_game(), clock, seconds=300)["xpGranted"] == 25


def test_cap_resets_at_midnight_utc(player, game_id, clock):
    play_game(player, game_id, clock, seconds=900)
    clock.advance_time(hours=11, minutes=45)

    assert play_game(player, game_id, clock, seconds=300)["xpGranted"] == 25


def test_late_submission_uses_the_cap_of_its_start_day(player, game_id, clock):
    play_game(player, game_id, clock, seconds=480)
    session_id = start_session(player, game_id)
    clock.advance_time(days=1)
    play_game(player, game_id, clock, seconds=900)

    assert submit_session(player, session_id, 600).json["xpGranted"] == 10


def test_late_submission_scores_in_the_week_of_its_start(player, game_id, clock):
    clock.advance_time(days=4, hours=11, minutes=58)
    play_game(player, game_id, clock, seconds=240)

    with open_transaction() as session:
        assert session.scalars(select(WeeklyScore.week_start)).all() == [date(2027, 1, 4)]


def test_session_keeps_the_terms_of_its_start(player, game_id, clock):
    session_id = start_session(player, game_id)
    update_game(game_id, xp_per_minute=1, daily_xp_cap=1, active=False)
    clock.advance_time(minutes=4)

    assert submit_session(player, session_id, 240).json["xpGranted"] == 20


def test_cap_lowered_below_the_day_total_deducts_nothing(player, game_id, clock):
    play_game(player, game_id, clock, seconds=480)
    update_game(game_id, daily_xp_cap=10)

    assert play_game(player, game_id, clock, seconds=120)["xpGranted"] == 0


def test_ledger_entry_refers_to_the_session(player, game_id, clock):
    receipt = play_game(player, game_id, clock, seconds=120)

    entry = player.get("/ledger").json["items"][0]

    assert (entry["source"], entry["refId"]) == ("game", receipt["gameSessionId"])


def test_referrer_gets_the_perk(game_id, clock):
    referrer = create_player()
    friend = create_player(referrer=referrer)
    earn_xp(friend, 100)

    play_game(friend, game_id, clock, seconds=480)

    assert referrer.get_xp_balance() == 202


def test_parallel_submissions_of_one_session_pay_once(player, game_id, clock):
    session_id = start_session(player, game_id)
    clock.advance_time(minutes=2)

    run_in_parallel([partial(submit_session, player, session_id, 120)] * 8)

    assert player.get_xp_balance() == 10


def test_parallel_submissions_cannot_pass_the_cap(player, game_id, clock):
    submissions = []
    for _ in range(8):
        submissions.append(partial(submit_session, player, start_session(player, game_id), 240))
        clock.advance_time(minutes=4)

    responses = run_in_parallel(submissions)

    assert sorted(response.json["xpGranted"] for response in responses) == [0] * 5 + [10, 20, 20]
