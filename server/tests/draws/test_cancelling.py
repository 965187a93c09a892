from playlode.draws import jobs
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import run_jobs
from tests.helpers.factories import create_operator, suspend_user
from tests.helpers.prizes import enter_draw, get_draw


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
