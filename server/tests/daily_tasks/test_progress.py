import pytest

from playlode.daily_tasks.models import TaskKind
from playlode.daily_tasks.queries import list_play_tasks
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import START_TIME, open_transaction
from tests.helpers.factories import create_player, suspend_user
from tests.helpers.tasks import create_task, list_tasks, record_activity


def get_progress(player):
    [task] = list_tasks(player)
    return task["progress"]


def test_reported_share_counts(player):
    create_task(kind="share")

    player.post("/tasks/share")

    assert get_progress(player) == 1


def test_suspended_player_cannot_report_a_share(player):
    suspend_user(player)

    assert get_refusal(player.post("/tasks/share")) == (403, "account_suspended")


def test_mining_start_counts(player):
    create_task(kind="mineOnce")

    player.post("/mining/start")

    assert get_progress(player) == 1


def test_refused_mining_start_does_not_count(player):
    create_task(kind="mineOnce", target=2)
    player.post("/mining/start")

    player.post("/mining/start")

    assert get_progress(player) == 1


@pytest.mark.parametrize(("played_seconds", "expected_progress"), [(59, 0), (60, 1), (179, 2)])
def test_play_time_counts_in_whole_minutes(player, played_seconds, expected_progress):
    create_task(kind="playMinutes", target=10)

    record_activity(player, TaskKind.PLAY_MINUTES, played_seconds)

    assert get_progress(player) == expected_progress


def test_play_seconds_are_summed_before_flooring(player):
    create_task(kind="playMinutes", target=10)

    record_activity(player, TaskKind.PLAY_MINUTES, 90)
    record_activity(player, TaskKind.PLAY_MINUTES, 90)

    assert get_progress(player) == 3


def test_progress_stops_at_the_target(player):
    create_task(kind="enterDraw", target=2)

    record_activity(player, TaskKind.ENTER_DRAW, 5)

    assert get_progress(player) == 2


def test_activity_before_the_task_was_created_counts(player):
    player.post("/tasks/share")

    create_task(kind="share")

    assert get_progress(player) == 1


def test_activity_of_another_kind_does_not_count(player):
    create_task(kind="enterDraw")

    player.post("/tasks/share")

    assert get_progress(player) == 0


def test_activity_of_another_player_does_not_count(player):
    create_task(kind="share")

    create_player().post("/tasks/share")

    assert get_progress(player) == 0


def test_activity_of_the_previous_day_does_not_count(player, clock):
    create_task(kind="share", date="2027-01-07")
    player.post("/tasks/share")

    clock.advance_time(hours=12)

    assert get_progress(player) == 0


def test_parallel_activity_is_all_counted(player):
    create_task(kind="enterDraw", target=20)

    run_in_parallel([lambda: record_activity(player, TaskKind.ENTER_DRAW)] * 8)

    assert get_progress(player) == 8


def test_play_tasks_are_those_of_the_given_day_and_kind(player):
    create_task(title="Play 10 minutes", kind="playMinutes", target=10)
    create_task(kind="playMinutes", date="2027-01-07")
    create_task(kind="share")
    record_activity(player, TaskKind.PLAY_MINUTES, 240)

    with open_transaction():
        [task] = list_play_tasks(player.id, START_TIME.date())

    assert (task.title, task.progress, task.target) == ("Play 10 minutes", 4, 10)
