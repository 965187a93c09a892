import pytest
from sqlalchemy import exists, select

from playlode.accounts.models import User
from playlode.daily_tasks.models import TaskKind
from tests.helpers.content import SCHEDULED_BODIES, list_content, stop_series
from tests.helpers.context import open_transaction, run_jobs
from tests.helpers.factories import create_player
from tests.helpers.tasks import list_tasks


def run_seed_command(app):
    app.test_cli_runner().invoke(args=["content", "seed"], catch_exceptions=False)


@pytest.fixture(autouse=True)
def seed_content(app, isolate_test):
    run_seed_command(app)


def list_all_content(operator):
    return [
        list_content(operator, segment) for segment in ["games", "catalogue", *SCHEDULED_BODIES]
    ]


def list_titles(player, path, field_name):
    return sorted(item[field_name] for item in player.get(path).json["items"])


def test_seed_adds_every_content_type(operator):
    assert all(list_all_content(operator))


def test_seed_adds_no_account():
    with open_transaction() as session:
        assert not session.scalar(select(exists(User)))


def test_seed_adds_a_task_of_each_kind():
    assert {task["kind"] for task in list_tasks(create_player())} == set(TaskKind)


def test_new_player_earns_tickets_by_mining():
    player = create_player()
    player.post("/mining/start")

    for task in list_tasks(player):
        player.post(f"/tasks/{task['id']}/claim")

    assert player.get_ticket_balance() == 2


def test_second_run_changes_nothing(app, operator):
    expected_content = list_all_content(operator)

    run_seed_command(app)

    assert list_all_content(operator) == expected_content


def test_second_run_does_not_restart_a_stopped_series(app, operator):
    stop_series(operator, "arenas", list_content(operator, "arenas")[0]["series"]["id"])

    run_seed_command(app)

    assert list_content(operator, "arenas", "repeating") == []


def test_one_drop_is_live_at_any_hour(operator, clock):
    live_counts = []
    for _ in range(24):
        clock.advance_time(hours=1)
        live_counts.append(
            [drop["status"] for drop in list_content(operator, "drops")].count("live")
        )

    assert live_counts == [1] * 24


def test_each_of_30_days_without_an_operator_has_all_content_once(clock):
    player = create_player()
    daily_content = []

    for _ in range(30):
        clock.advance_time(days=1)
        run_jobs()
        daily_content.append(
            {
                "tasks": list_titles(player, "/tasks", "title"),
                "drops": list_titles(player, "/drops", "title"),
                "draws": list_titles(player, "/draws", "prizeTitle"),
                "arenas": list_titles(player, "/arenas", "name"),
            }
        )

    expected_content = {
        "tasks": ["Enter a draw", "Mine once", "Play 10 minutes", "Share your code"],
        # The live drop, and the three that open in the next 24 hours.
        "drops": ["Crystal drop", "Power drop", "Ticket drop", "Ticket drop"],
        "draws": ["Daily draw", "Ticket storm", "Weekly jackpot"],
        "arenas": ["Crystal Cup"],
    }
    assert daily_content == [expected_content] * 30
