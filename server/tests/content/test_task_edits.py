import pytest

from playlode.daily_tasks.models import TaskKind
from tests.helpers.clients import get_field_refusal, get_refusal
from tests.helpers.content import cancel_content, create_content, edit_content
from tests.helpers.factories import create_player
from tests.helpers.tasks import claim_task, create_task, list_tasks, record_activity


def test_task_dated_in_the_past_is_refused(operator):
    response = create_content(operator, "tasks", date="2027-01-05")

    assert get_field_refusal(response) == ("validation_failed", "date")


def test_task_cannot_be_moved_to_the_past(operator):
    task = create_task(date="2027-01-07")

    response = edit_content(operator, "tasks", task.id, date="2027-01-05")

    assert get_field_refusal(response) == ("validation_failed", "date")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("kind", "mineOnce"),
        ("date", "2027-01-07"),
        ("target", 2),
        ("xpReward", 19),
        ("ticketReward", 0),
    ],
)
def test_live_task_cannot_be_downgraded(operator, field_name, value):
    task = create_task(ticketReward=1)

    response = edit_content(operator, "tasks", task.id, **{"ticketReward": 1, field_name: value})

    assert get_field_refusal(response) == ("content_in_use", field_name)


def test_live_task_can_pay_more(operator):
    edit_content(operator, "tasks", create_task().id, xpReward=50)

    assert list_tasks(create_player())[0]["xpReward"] == 50


def test_cancelled_task_leaves_the_list_of_a_player_who_has_not_completed_it(operator):
    cancel_content(operator, "tasks", create_task().id)

    assert list_tasks(create_player()) == []


@pytest.mark.parametrize("later_share_count", [0, 2])
def test_player_who_completed_a_task_before_its_cancellation_keeps_the_reward(
    operator, later_share_count
):
    player, task = create_player(), create_task()
    player.post("/tasks/share")
    cancel_content(operator, "tasks", task.id)
    for _ in range(later_share_count):
        player.post("/tasks/share")

    assert claim_task(player, task).json["xpGranted"] == 20


def test_task_cancelled_before_any_progress_cannot_be_completed(operator):
    player, task = create_player(), create_task()
    cancel_content(operator, "tasks", task.id)

    player.post("/tasks/share")
    player.post("/tasks/share")

    assert get_refusal(claim_task(player, task)) == (404, "not_found")


def test_task_cancelled_after_partial_progress_cannot_be_completed(operator):
    player, task = create_player(), create_task(kind="playMinutes", target=10)
    record_activity(player, TaskKind.PLAY_MINUTES, 599)
    cancel_content(operator, "tasks", task.id)

    record_activity(player, TaskKind.PLAY_MINUTES, 1)

    assert get_refusal(claim_task(player, task)) == (404, "not_found")
