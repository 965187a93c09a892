import pytest

from tests.helpers.content import (
    SCHEDULED_BODIES,
    cancel_content,
    create_content,
    format_time,
    list_content,
    start_series,
)
from tests.helpers.games import GAME_BODY
from tests.helpers.redemptions import GIFT_CARD_FIELDS
from tests.helpers.statements import count_statements

BODIES = SCHEDULED_BODIES | {
    "games": GAME_BODY,
    "catalogue": GIFT_CARD_FIELDS,
}


@pytest.mark.parametrize("segment", BODIES)
def test_pages_list_each_record_once(operator, segment):
    path = f"/operator/{segment}"
    created_ids = [operator.post(path, BODIES[segment]).json["id"] for _ in range(3)]

    first_page = operator.get(f"{path}?limit=2").json
    second_page = operator.get(f"{path}?limit=2&cursor={first_page['nextCursor']}").json

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(created_ids)


@pytest.mark.parametrize("segment", BODIES)
def test_retried_creation_adds_one_record(operator, segment):
    for _ in range(2):
        operator.post(f"/operator/{segment}", BODIES[segment], idempotency_key="retried")

    assert len(list_content(operator, segment)) == 1


def test_creations_without_an_idempotency_key_each_add_a_record(app, operator):
    headers = {"Authorization": f"Bearer {operator.access_token}"}

    for _ in range(2):
        app.test_client().post("/operator/tasks", json=BODIES["tasks"], headers=headers)

    assert len(list_content(operator, "tasks")) == 2


def create_deactivated_record(operator, segment):
    record = operator.post(f"/operator/{segment}", BODIES[segment]).json | {"active": False}
    operator.put(f"/operator/{segment}/{record['id']}", record)
    return record


@pytest.mark.parametrize("segment", ["games", "catalogue"])
def test_deactivated_record_is_listed_for_operators(operator, segment):
    record = create_deactivated_record(operator, segment)

    assert list_content(operator, segment) == [record]


@pytest.mark.parametrize("segment", ["games", "catalogue"])
def test_deactivated_record_is_not_listed_for_players(operator, player, segment):
    create_deactivated_record(operator, segment)

    assert player.get(f"/{segment}").json["items"] == []


def test_past_view_lists_ended_and_cancelled_content_latest_first(operator, clock):
    create_content(operator, "drops")
    later_drop = create_content(
        operator, "drops", opensAt=format_time(days=1), closesAt=format_time(days=2)
    )
    cancel_content(operator, "drops", later_drop.json["id"])
    clock.advance_time(hours=1)

    assert [drop["status"] for drop in list_content(operator, "drops", "past")] == [
        "cancelled",
        "ended",
    ]


def test_repeating_view_lists_the_next_occurrence_of_each_series(operator):
    start_series(operator, "tasks")
    create_content(operator, "tasks", date="2027-01-09")

    assert [task["date"] for task in list_content(operator, "tasks", "repeating")] == ["2027-01-07"]


def test_statement_count_does_not_grow_with_the_list(operator):
    create_content(operator, "drops")
    expected_count = count_statements(lambda: list_content(operator, "drops"))
    create_content(operator, "drops", repeat="daily")

    assert count_statements(lambda: list_content(operator, "drops")) == expected_count
