import hashlib
from itertools import count
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from playlode.draws import settlement
from playlode.draws.models import Draw, DrawState
from playlode.draws.rules import select_winning_number
from playlode.leaderboards.models import WeeklyScore
from playlode.notifications.models import Notification
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import open_transaction, run_jobs
from tests.helpers.factories import INELIGIBLE_USER_VALUES, create_player, suspend_user, update_user
from tests.helpers.prizes import create_draw, enter_draw, get_draw


def close_draws(clock):
    clock.advance_time(hours=1)
    run_jobs()


def list_notification_titles(draw):
    with open_transaction() as session:
        return sorted(session.scalars(select(Notification.title).filter_by(ref_id=draw.id)))


def test_draw_stays_open_until_its_closing_time(draw, entrant, clock):
    clock.advance_time(hours=1, seconds=-1)
    run_jobs()

    assert get_draw(entrant, draw)["state"] == "open"


def test_draw_is_closed_at_its_closing_time_without_a_job_run(draw, entrant, clock):
    clock.advance_time(hours=1)

    assert get_draw(entrant, draw)["state"] == "closed"


def test_seed_is_secret_until_the_result(draw, entrant, clock, events):
    clock.advance_time(hours=1)

    responses = [entrant.get(path).text for path in ("/draws", f"/draws/{draw.id}", "/home")]

    assert draw.seed.hex() not in str([responses, events.events])


def test_published_seed_matches_the_hash_shown_while_open(draw, entrant, clock):
    seed_hash = get_draw(entrant, draw)["seedHash"]

    close_draws(clock)

    assert hashlib.sha256(bytes.fromhex(get_draw(entrant, draw)["seed"])).hexdigest() == seed_hash


def test_winning_number_follows_the_published_formula(draw, entrants, clock):
    expected_number = select_winning_number(draw.seed, draw.id, total_entry_count=3, attempt=0)

    close_draws(clock)

    assert get_draw(entrants[0], draw)["winningNumber"] == expected_number


def test_owner_of_the_winning_number_wins(draw, entrants, clock):
    close_draws(clock)

    result = get_draw(entrants[0], draw)
    assert result["winner"]["displayName"] == entrants[result["winningNumber"] - 1].display_name


def test_winner_is_credited_both_prizes_without_a_claim(clock):
    player = create_player(ticket_balance=3)
    enter_draw(player, create_draw(prizeXp=300, prizeTickets=25))

    close_draws(clock)

    assert (player.get_xp_balance(), player.get_ticket_balance()) == (300, 25)


def test_prize_does_not_add_to_the_weekly_score(entrant, clock):
    close_draws(clock)

    with open_transaction() as session:
        assert session.scalars(select(WeeklyScore)).all() == []


@pytest.mark.parametrize("column_values", INELIGIBLE_USER_VALUES)
def test_attempts_continue_to_the_first_eligible_number(clock, column_values):
    draw = create_draw(ticketCost=1, maxEntriesPerUser=999)
    ineligible_player, player = create_player(ticket_balance=999), create_player(ticket_balance=1)
    enter_draw(ineligible_player, draw, 999)
    enter_draw(player, draw)
    update_user(ineligible_player, **column_values)
    expected_attempt = next(
        attempt
        for attempt in count()
        if select_winning_number(draw.seed, draw.id, 1000, attempt) == 1000
    )

    close_draws(clock)

    result = get_draw(player, draw)
    assert (result["winnerId"], result["attemptCount"]) == (str(player.id), expected_attempt + 1)


def test_draw_without_entries_has_no_winner(draw, clock):
    close_draws(clock)

    result = get_draw(create_player(), draw)
    assert (result["state"], result["winner"]) == ("drawn", None)


def test_draw_without_an_eligible_entry_has_no_winner(draw, entrant, clock):
    suspend_user(entrant)

    close_draws(clock)

    result = get_draw(entrant, draw)
    assert (result["state"], result["winner"]) == ("drawn", None)


def test_player_suspended_during_the_selection_is_not_paid(entrant, clock, monkeypatch):
    lock_user = settlement.lock_user

    def suspend_before_locking(user_id):
        suspend_user(entrant)
        return lock_user(user_id)

    monkeypatch.setattr(settlement, "lock_user", suspend_before_locking)

    close_draws(clock)

    assert entrant.get_xp_balance() == 0


def test_each_state_change_is_broadcast(entrant, clock, events):
    close_draws(clock)

    states = [payload["state"] for payload in events.list_payloads("drawChanged")]
    assert states == ["open", "closed", "drawn"]


def test_parallel_job_runs_pay_the_prize_once(entrant, clock):
    clock.advance_time(hours=1)

    run_in_parallel([run_jobs] * 4)

    assert entrant.get_xp_balance() == 2500


def test_parallel_job_runs_notify_each_entrant_once(draw, entrants, clock):
    clock.advance_time(hours=1)

    run_in_parallel([run_jobs] * 4)

    assert list_notification_titles(draw) == [
        "Weekend jackpot has been drawn",
        "Weekend jackpot has been drawn",
        "You won Weekend jackpot!",
    ]


@pytest.mark.parametrize(("run_count", "expected_count"), [(1, 2), (2, 3)])
def test_each_run_notifies_the_next_batch(
    draw, entrants, clock, monkeypatch, run_count, expected_count
):
    """`expected_count` includes the winner, who is in no batch."""
    monkeypatch.setattr(settlement, "NOTIFICATION_BATCH_SIZE", 1)
    clock.advance_time(hours=1)

    for _ in range(run_count):
        run_jobs()

    assert len(list_notification_titles(draw)) == expected_count


def test_run_after_eight_days_without_a_worker_pays_the_prize(entrant, clock):
    clock.advance_time(days=8)

    run_jobs()

    assert entrant.get_xp_balance() == 2500


@pytest.fixture
def failed_payment(entrant, clock, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(settlement, "post_entry", Mock(side_effect=ConnectionError))
        with pytest.raises(ExceptionGroup):
            close_draws(clock)


def test_failed_payment_leaves_the_draw_closed(failed_payment):
    with open_transaction() as session:
        assert session.scalar(select(Draw.state)) is DrawState.CLOSED


def test_run_after_a_failed_payment_pays_the_prize(entrant, failed_payment):
    run_jobs()

    assert entrant.get_xp_balance() == 2500
