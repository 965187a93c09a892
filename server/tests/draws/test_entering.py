from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import select

from playlode.daily_tasks.models import TaskActivity, TaskKind
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import open_transaction
from tests.helpers.factories import create_operator, create_player, suspend_user
from tests.helpers.prizes import create_draw, enter_draw, get_draw


def test_4_entries_at_cost_3_are_refused_with_10_tickets(draw):
    response = enter_draw(create_player(ticket_balance=10), draw, 4)

    assert get_refusal(response) == (422, "insufficient_tickets")


def test_3_entries_at_cost_3_leave_1_of_10_tickets(draw):
    response = enter_draw(create_player(ticket_balance=10), draw, 3)

    assert response.json["balances"]["ticketBalance"] == 1


def test_refused_entry_takes_no_numbers(draw, entrant):
    enter_draw(entrant, draw, 2)

    assert get_draw(entrant, draw)["totalEntryCount"] == 2


def test_numbers_continue_from_the_previous_entry(draw, entrant):
    response = enter_draw(create_player(ticket_balance=9), draw, 3)

    assert response.json["newNumbers"] == {"firstNumber": 3, "lastNumber": 5}


def test_player_sees_only_their_own_numbers(draw, entrant):
    enter_draw(create_player(ticket_balance=3), draw)
    enter_draw(entrant, draw)

    assert get_draw(entrant, draw)["ownNumbers"] == [
        {"firstNumber": 1, "lastNumber": 2},
        {"firstNumber": 4, "lastNumber": 4},
    ]


def test_limit_counts_earlier_entries(draw):
    player = create_player(ticket_balance=100)
    enter_draw(player, draw, 8)

    assert get_refusal(enter_draw(player, draw, 3)) == (422, "entry_limit_exceeded")


@pytest.mark.parametrize("entry_count", [0, -1, 1.5, 2**63, None])
def test_invalid_entry_count_is_refused(draw, entrant, entry_count):
    assert get_refusal(enter_draw(entrant, draw, entry_count)) == (422, "validation_failed")


@pytest.mark.parametrize("elapsed_hours", [-1, 1, 8 * 24])
def test_entry_outside_the_period_is_refused_without_a_job_run(draw, entrant, clock, elapsed_hours):
    clock.advance_time(hours=elapsed_hours)

    assert get_refusal(enter_draw(entrant, draw)) == (422, "draw_closed")


def test_operator_cannot_enter(draw):
    response = enter_draw(create_operator(ticket_balance=3), draw)

    assert get_refusal(response) == (403, "operator_not_eligible")


def test_suspended_player_cannot_enter(draw, entrant):
    suspend_user(entrant)

    assert get_refusal(enter_draw(entrant, draw)) == (403, "account_suspended")


def test_unknown_draw_cannot_be_entered():
    response = create_player().post(f"/draws/{uuid4()}/enter", {"entryCount": 1})

    assert get_refusal(response) == (404, "not_found")


def test_repeated_request_returns_the_first_receipt(draw):
    player = create_player(ticket_balance=10)
    first_response = enter_draw(player, draw, idempotency_key="entry")

    second_response = enter_draw(player, draw, idempotency_key="entry")

    assert (second_response.status_code, second_response.json) == (200, first_response.json)


def test_ledger_entry_refers_to_the_draw(draw, entrant):
    entry = entrant.get("/ledger").json["items"][0]

    assert (entry["amount"], entry["source"], entry["refId"]) == (-6, "draw", str(draw.id))


def test_each_entry_counts_as_task_activity(entrant):
    with open_transaction() as session:
        activity = session.scalars(select(TaskActivity)).one()

    assert (activity.kind, activity.amount) == (TaskKind.ENTER_DRAW, 2)


def test_parallel_entries_never_pass_the_limit(draw):
    player = create_player(ticket_balance=100)

    run_in_parallel([partial(enter_draw, player, draw, 3)] * 8)

    assert get_draw(player, draw)["ownEntryCount"] == 9


def test_parallel_entries_in_several_draws_never_pass_the_balance():
    player = create_player(ticket_balance=10)

    responses = run_in_parallel([partial(enter_draw, player, create_draw()) for _ in range(8)])

    assert sorted(response.status_code for response in responses) == [200] * 3 + [422] * 5


def test_parallel_players_get_distinct_consecutive_numbers(draw):
    players = [create_player(ticket_balance=3) for _ in range(8)]

    responses = run_in_parallel([partial(enter_draw, player, draw) for player in players])

    numbers = [response.json["newNumbers"]["firstNumber"] for response in responses]
    assert sorted(numbers) == list(range(1, 9))
