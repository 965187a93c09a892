from collections import Counter
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from playlode.leaderboards.models import WeeklyScore
from playlode.ledger.models import LedgerEntry
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import open_transaction
from tests.helpers.factories import create_operator, create_player, suspend_user
from tests.helpers.prizes import create_drop, grab_drop


@pytest.mark.parametrize(
    ("currency", "expected_balances"),
    [
        ("xp", {"xpBalance": 25, "ticketBalance": 0}),
        ("ticket", {"xpBalance": 0, "ticketBalance": 25}),
    ],
)
def test_grab_pays_the_amount_in_the_drop_currency(currency, expected_balances):
    response = grab_drop(create_player(), create_drop(currency=currency))

    assert response.json["balances"] == expected_balances


@pytest.mark.parametrize(("currency", "expected_score"), [("xp", 25), ("ticket", None)])
def test_only_an_xp_drop_adds_to_the_weekly_score(currency, expected_score):
    grab_drop(create_player(), create_drop(currency=currency))

    with open_transaction() as session:
        assert session.scalar(select(WeeklyScore.xp_earned)) == expected_score


def test_grab_decrements_remaining():
    assert grab_drop(create_player(), create_drop(quantity=50)).json["drop"]["remaining"] == 49


@pytest.mark.parametrize("quantity", [1, 50])
def test_second_grab_is_refused_as_already_claimed(quantity):
    player, drop = create_player(), create_drop(quantity=quantity)
    grab_drop(player, drop)

    assert get_refusal(grab_drop(player, drop)) == (409, "already_claimed")


@pytest.mark.parametrize("elapsed_seconds", [-1, 3600])
def test_grab_outside_the_period_is_refused_without_a_job_run(clock, elapsed_seconds):
    drop = create_drop()
    clock.advance_time(seconds=elapsed_seconds)

    assert get_refusal(grab_drop(create_player(), drop)) == (409, "drop_not_live")


def test_operator_cannot_grab():
    response = grab_drop(create_operator(), create_drop())

    assert get_refusal(response) == (403, "operator_not_eligible")


def test_suspended_player_cannot_grab():
    player = create_player()
    suspend_user(player)

    assert get_refusal(grab_drop(player, create_drop())) == (403, "account_suspended")


def test_unknown_drop_is_not_found():
    assert get_refusal(create_player().post(f"/drops/{uuid4()}/grab")) == (404, "not_found")


def grab_in_parallel(players, drop):
    responses = run_in_parallel([partial(grab_drop, player, drop) for player in players])
    return Counter(map(get_refusal, responses))


def test_last_unit_goes_to_one_of_two_parallel_grabs():
    outcomes = grab_in_parallel([create_player(), create_player()], create_drop(quantity=1))

    assert outcomes == {(200, None): 1, (409, "drop_exhausted"): 1}


def test_parallel_grabs_of_one_player_pay_once():
    outcomes = grab_in_parallel([create_player()] * 8, create_drop())

    assert outcomes == {(200, None): 1, (409, "already_claimed"): 7}


def test_200_parallel_grabs_of_a_drop_of_50_yield_50_grants():
    outcomes = grab_in_parallel([create_player() for _ in range(200)], create_drop(quantity=50))

    assert outcomes == {(200, None): 50, (409, "drop_exhausted"): 150}


def test_parallel_grabs_post_one_ledger_entry_per_unit():
    drop = create_drop(quantity=5)

    grab_in_parallel([create_player() for _ in range(20)], drop)

    with open_transaction() as session:
        assert session.scalar(select(func.count()).where(LedgerEntry.ref_id == drop.id)) == 5
