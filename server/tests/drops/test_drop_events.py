from tests.helpers.context import run_jobs
from tests.helpers.factories import create_player
from tests.helpers.prizes import create_drop, grab_drop


def grab_repeatedly(drop, grab_count):
    for _ in range(grab_count):
        grab_drop(create_player(), drop)


def list_sent_counts(events):
    return [payload["remaining"] for payload in events.list_payloads("dropChanged")]


def test_new_drop_is_broadcast(events):
    create_drop(quantity=50)

    assert list_sent_counts(events) == [50]


def test_drop_that_is_not_yet_listed_is_not_broadcast(events):
    create_drop(opensAt="2027-01-10T12:00:00Z", closesAt="2027-01-10T13:00:00Z")

    assert list_sent_counts(events) == []


def test_burst_of_grabs_sends_one_event(events):
    grab_repeatedly(create_drop(quantity=50), 4)

    assert list_sent_counts(events) == [50, 49]


def test_grab_after_half_a_second_sends_the_count_again(events, clock):
    drop = create_drop(quantity=50)
    grab_repeatedly(drop, 2)
    clock.advance_time(milliseconds=500)

    grab_repeatedly(drop, 1)

    assert list_sent_counts(events) == [50, 49, 47]


def test_last_grab_is_always_broadcast(events):
    grab_repeatedly(create_drop(quantity=3), 3)

    assert list_sent_counts(events) == [3, 2, 0]


def test_job_sends_the_withheld_count_once(events):
    grab_repeatedly(create_drop(quantity=50), 3)

    run_jobs()
    run_jobs()

    assert list_sent_counts(events) == [50, 49, 47]


def test_expiry_is_broadcast_once(events, clock):
    create_drop()
    events.events.clear()
    clock.advance_time(hours=1)

    run_jobs()
    run_jobs()

    assert len(events.list_payloads("dropChanged")) == 1
