from playlode.draws import jobs
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import run_jobs
from tests.helpers.factories import create_operator, create_player, suspend_user
from tests.helpers.prizes import create_draw, enter_draw, get_draw
from tests.helpers.sockets import get_room


def cancel_draw(draw):
    return create_operator().post(f"/operator/draws/{draw.id}/cancel")


def test_parallel_job_runs_refund_the_tickets_once(draw, entrant):
    cancel_draw(draw)

    run_in_parallel([run_jobs] * 4)

    assert entrant.get_ticket_balance() == 10


def test_suspended_entrant_is_refunded(draw, entrant):
    suspend_user(entrant)
    cancel_draw(draw)

    run_jobs()

    assert entrant.get_ticket_balance() == 10


def test_each_run_refunds_the_next_batch(draw, entrants, monkeypatch):
    monkeypatch.setattr(jobs, "REFUND_BATCH_SIZE", 1)
    cancel_draw(draw)

    run_jobs()
    run_jobs()

    assert sorted(player.get_ticket_balance() for player in entrants) == [0, 3, 3]


def test_one_run_refunds_every_chunk_of_its_batch(draw, entrants, monkeypatch):
    monkeypatch.setattr(jobs, "REFUND_CHUNK_SIZE", 2)
    cancel_draw(draw)

    run_jobs()

    assert [player.get_ticket_balance() for player in entrants] == [3, 3, 3]


def test_entrant_of_two_cancelled_draws_is_refunded_the_cost_of_each(draw, entrant):
    other_draw = create_draw(ticketCost=1)
    enter_draw(entrant, other_draw)
    cancel_draw(draw)
    cancel_draw(other_draw)

    run_jobs()

    assert entrant.get_ticket_balance() == 10


def test_each_refunded_entrant_receives_their_own_balance(draw, entrant, events):
    other_entrant = create_player(ticket_balance=3)
    enter_draw(other_entrant, draw)
    cancel_draw(draw)
    events.events.clear()

    run_jobs()

    balance_events = [event for event in events.events if event.name == "balanceChanged"]
    assert {event.room: event.payload["ticketBalance"] for event in balance_events} == {
        get_room(entrant): 10,
        get_room(other_entrant): 3,
    }


def test_entrant_is_notified_of_the_refund(draw, entrant, events):
    cancel_draw(draw)

    run_jobs()

    [notification] = events.list_payloads("notificationCreated")
    assert notification["title"] == "Weekend jackpot was cancelled"
    assert notification["refId"] == str(draw.id)


def test_cancelled_draw_refuses_entries(draw, entrant):
    cancel_draw(draw)

    assert get_refusal(enter_draw(entrant, draw)) == (422, "draw_closed")


def test_cancelled_draw_is_never_drawn(draw, entrant, clock):
    cancel_draw(draw)
    clock.advance_time(hours=1)

    run_jobs()

    assert get_draw(entrant, draw)["state"] == "cancelled"


def test_draw_cannot_be_cancelled_after_its_closing_time(draw, clock):
    clock.advance_time(hours=1)

    assert get_refusal(cancel_draw(draw)) == (409, "content_ended")


def test_draw_cannot_be_cancelled_twice(draw):
    cancel_draw(draw)

    assert get_refusal(cancel_draw(draw)) == (409, "content_ended")
