import pytest

from tests.helpers.factories import create_player
from tests.helpers.statements import count_statements
from tests.helpers.tasks import claim_task, create_task, list_tasks


def test_task_is_listed_with_its_rewards_and_expiry():
    task = create_task(ticketReward=2)

    assert list_tasks(create_player()) == [
        {
            "id": str(task.id),
            "title": "Share your code",
            "kind": "share",
            "target": 1,
            "xpReward": 20,
            "ticketReward": 2,
            "date": "2027-01-06",
            "progress": 0,
            "claimed": False,
            "expiresAt": "2027-01-09T00:00:00Z",
        }
    ]


def test_list_resets_at_the_next_utc_midnight():
    assert create_player().get("/tasks").json["resetsAt"] == "2027-01-07T00:00:00Z"


def test_future_task_is_not_listed():
    create_task(date="2027-01-07")

    assert list_tasks(create_player()) == []


def test_incomplete_task_leaves_the_list_after_its_date(sharer, clock):
    create_task(target=2)

    clock.advance_time(hours=12)

    assert list_tasks(sharer) == []


@pytest.mark.parametrize(("offset_seconds", "expected_count"), [(-1, 1), (0, 0)])
def test_completed_task_is_listed_for_two_days_after_its_date(
    sharer, clock, offset_seconds, expected_count
):
    create_task()

    clock.advance_time(days=2, hours=12, seconds=offset_seconds)

    assert len(list_tasks(sharer)) == expected_count


def test_earlier_task_is_listed_as_claimed_on_the_day_of_the_claim(sharer, clock):
    task = create_task()
    clock.advance_time(days=1)

    claim_task(sharer, task)

    assert [item["claimed"] for item in list_tasks(sharer)] == [True]


def test_claimed_task_leaves_the_list_on_the_next_day(sharer, clock):
    claim_task(sharer, create_task())

    clock.advance_time(days=1)

    assert list_tasks(sharer) == []


def test_claim_of_another_player_is_not_shown(sharer):
    claim_task(sharer, create_task())

    assert [item["claimed"] for item in list_tasks(create_player())] == [False]


def test_tasks_are_ordered_by_newest_date_then_by_creation(sharer, clock):
    create_task(title="Yesterday")
    create_task(title="Older", date="2027-01-07")
    clock.advance_time(days=1)
    create_task(title="Newer", date="2027-01-07")

    assert [item["title"] for item in list_tasks(sharer)] == ["Older", "Newer", "Yesterday"]


def test_home_contains_the_task_list(sharer):
    claim_task(sharer, create_task())
    create_task(kind="mineOnce")

    assert sharer.get("/home").json["tasks"] == sharer.get("/tasks").json


def test_list_takes_one_statement_after_authentication(sharer):
    for _ in range(5):
        create_task()

    assert count_statements(lambda: sharer.get("/tasks")) == 2
