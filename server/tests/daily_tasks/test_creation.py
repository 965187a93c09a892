import pytest

from tests.helpers.factories import create_operator, create_player
from tests.helpers.tasks import TASK_BODY, list_tasks


def submit_task(**fields):
    return create_operator().post("/operator/tasks", TASK_BODY | fields)


def test_created_task_is_listed_for_players():
    task_id = submit_task().json["id"]

    assert [task["id"] for task in list_tasks(create_player())] == [task_id]


def test_ticket_reward_defaults_to_0():
    assert submit_task().json["ticketReward"] == 0


def test_title_is_trimmed():
    assert submit_task(title="  Tell a friend ").json["title"] == "Tell a friend"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "   "),
        ("title", "x" * 61),
        ("title", "Share\x00"),
        ("kind", "watchVideo"),
        ("target", 0),
        ("target", 2**31),
        ("xpReward", 0),
        ("xpReward", 10_001),
        ("ticketReward", -1),
        ("ticketReward", 101),
        ("date", "9999-12-31"),
    ],
)
def test_invalid_field_is_named(field_name, value):
    response = submit_task(**{field_name: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])


@pytest.mark.parametrize(("target", "expected_status"), [(3, 201), (4, 422)])
def test_mining_target_is_limited_to_the_runs_that_can_start_in_a_day(target, expected_status):
    assert submit_task(kind="mineOnce", target=target).status_code == expected_status
