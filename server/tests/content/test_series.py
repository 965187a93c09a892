import pytest

from tests.helpers.clients import get_field_refusal, get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.content import (
    SCHEDULED_BODIES,
    cancel_content,
    create_content,
    edit_content,
    edit_series,
    format_time,
    list_content,
    start_series,
    stop_series,
)
from tests.helpers.context import run_jobs
from tests.helpers.factories import create_player


def list_values(operator, segment, field_name, view="current"):
    return [item[field_name] for item in list_content(operator, segment, view)]


def test_daily_series_is_created_14_days_ahead(operator):
    start_series(operator, "tasks")

    assert list_values(operator, "tasks", "date") == [f"2027-01-{day:02}" for day in range(6, 21)]


def test_weekly_series_keeps_its_weekday_and_time(operator):
    start_series(operator, "draws", "weekly")

    assert list_values(operator, "draws", "closesAt") == [
        "2027-01-06T13:00:00Z",
        "2027-01-13T13:00:00Z",
        "2027-01-20T13:00:00Z",
    ]


def test_each_draw_of_a_series_has_its_own_seed(operator):
    start_series(operator, "draws", "weekly")

    draw_ids = list_values(operator, "draws", "id")

    assert len({operator.get(f"/draws/{draw_id}").json["seedHash"] for draw_id in draw_ids}) == 3


@pytest.mark.parametrize("segment", SCHEDULED_BODIES)
def test_players_see_only_the_live_occurrence_of_a_weekly_series(operator, segment):
    start_series(operator, segment, "weekly")

    assert len(create_player().get(f"/{segment}").json["items"]) == 1


def test_parallel_jobs_create_each_occurrence_once(operator, clock):
    start_series(operator, "tasks")
    clock.advance_time(days=2)

    run_in_parallel([run_jobs] * 3)

    assert list_values(operator, "tasks", "date") == [f"2027-01-{day:02}" for day in range(8, 23)]


def test_cancelled_occurrence_is_not_created_again(operator, clock):
    start_series(operator, "tasks")
    last_task = list_content(operator, "tasks")[-1]
    cancel_content(operator, "tasks", last_task["id"])
    clock.advance_time(days=1)

    run_jobs()

    assert list_values(operator, "tasks", "date")[-2:] == ["2027-01-19", "2027-01-21"]


def test_periods_that_ended_during_an_outage_are_not_filled(operator, clock):
    start_series(operator, "tasks")
    clock.advance_time(days=20)

    run_jobs()

    assert list_values(operator, "tasks", "date", "past")[0] == "2027-01-20"


def test_period_that_opened_during_an_outage_is_filled(operator, clock):
    start_series(operator, "drops")
    clock.advance_time(days=20, minutes=30)

    run_jobs()

    assert list_values(operator, "drops", "status")[0] == "live"


@pytest.mark.parametrize(
    ("segment", "field_name"),
    [("tasks", "xpReward"), ("drops", "amount"), ("draws", "prizeXp"), ("arenas", "teamSize")],
)
def test_series_edit_changes_only_occurrences_that_have_not_opened(operator, segment, field_name):
    series_id = start_series(operator, segment, "weekly", **{field_name: 10})

    edit_series(operator, segment, series_id, **{field_name: 7})

    assert list_values(operator, segment, field_name) == [10, 7, 7]


def test_series_edit_applies_to_occurrences_that_are_created_later(operator, clock):
    series_id = start_series(operator, "drops")
    edit_series(operator, "drops", series_id, amount=7)
    clock.advance_time(days=20)

    run_jobs()

    assert set(list_values(operator, "drops", "amount")) == {7}


def test_series_edit_moves_each_occurrence_within_its_own_week(operator):
    series_id = start_series(operator, "tasks", "weekly")

    edit_series(operator, "tasks", series_id, date="2027-03-05")

    assert list_values(operator, "tasks", "date") == ["2027-01-06", "2027-01-15", "2027-01-22"]


def test_series_edit_cancels_an_occurrence_whose_new_hours_have_passed(operator):
    series_id = start_series(
        operator, "drops", opensAt=format_time(hours=4), closesAt=format_time(hours=5)
    )

    edit_series(
        operator, "drops", series_id, opensAt=format_time(hours=-3), closesAt=format_time(hours=-2)
    )

    assert list_values(operator, "drops", "opensAt")[0] == "2027-01-07T09:00:00Z"


def test_edit_of_one_occurrence_changes_no_other(operator):
    start_series(operator, "drops", "weekly")

    edit_content(operator, "drops", list_values(operator, "drops", "id")[0], amount=7)

    assert list_values(operator, "drops", "amount") == [7, 25, 25]


def test_series_edit_without_a_prize_is_refused_when_no_occurrence_is_left_to_edit(operator):
    series_id = start_series(operator, "draws", "weekly")
    for draw_id in list_values(operator, "draws", "id"):
        cancel_content(operator, "draws", draw_id)

    response = edit_series(operator, "draws", series_id, prizeXp=0)

    assert get_field_refusal(response) == ("validation_failed", "prizeXp")


@pytest.mark.parametrize("segment", SCHEDULED_BODIES)
def test_stopping_a_series_keeps_only_its_live_occurrence(operator, segment):
    stop_series(operator, segment, start_series(operator, segment, "weekly"))

    assert list_values(operator, segment, "status") == ["live"]


def test_stopped_series_creates_nothing(operator, clock):
    stop_series(operator, "tasks", start_series(operator, "tasks"))
    clock.advance_time(days=2)

    run_jobs()

    assert list_content(operator, "tasks") == []


def test_stopped_series_cannot_be_edited(operator):
    series_id = start_series(operator, "tasks")
    stop_series(operator, "tasks", series_id)

    assert get_refusal(edit_series(operator, "tasks", series_id)) == (409, "content_ended")


def test_series_of_another_content_type_is_not_found(operator):
    series_id = start_series(operator, "tasks")

    assert get_refusal(edit_series(operator, "drops", series_id)) == (404, "not_found")


def test_content_longer_than_its_period_cannot_repeat(operator):
    response = create_content(operator, "drops", repeat="daily", closesAt=format_time(hours=25))

    assert get_field_refusal(response) == ("validation_failed", "repeat")
