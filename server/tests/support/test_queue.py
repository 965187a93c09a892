import pytest
from sqlalchemy import insert

from playlode.accounts.models import UserStatus
from playlode.support.models import SupportTicket
from tests.helpers.context import START_TIME, open_transaction
from tests.helpers.factories import create_player, suspend_user, update_user
from tests.helpers.statements import count_statements
from tests.helpers.tickets import create_ticket


@pytest.fixture
def newer_ticket(ticket, clock):
    clock.advance_time(minutes=1)
    newer_ticket = create_ticket(create_player())
    clock.advance_time(minutes=1)
    return newer_ticket


def list_queued_ids(operator, query=""):
    return [item["id"] for item in operator.get(f"/operator/tickets?{query}").json["items"]]


def test_longest_wait_is_first(operator, ticket, newer_ticket):
    assert list_queued_ids(operator) == [ticket.id, newer_ticket.id]


def test_follow_up_keeps_the_queue_position(operator, player, ticket, newer_ticket):
    ticket.send_reply(player)

    assert list_queued_ids(operator) == [ticket.id, newer_ticket.id]


def test_reply_to_an_answer_starts_a_new_wait(operator, player, ticket, newer_ticket):
    ticket.send_reply(operator)

    ticket.send_reply(player)

    assert list_queued_ids(operator) == [newer_ticket.id, ticket.id]


def test_queue_is_filtered_by_state(operator, ticket, newer_ticket):
    ticket.send_reply(operator)

    assert list_queued_ids(operator, "state=answered") == [ticket.id]


def test_most_recently_closed_is_first(operator, ticket, newer_ticket, clock):
    ticket.close_as(operator)
    clock.advance_time(minutes=1)
    newer_ticket.close_as(operator)

    assert list_queued_ids(operator, "state=closed") == [newer_ticket.id, ticket.id]


def test_cursor_continues_the_queue(operator, newer_ticket):
    cursor = operator.get("/operator/tickets?limit=1").json["nextCursor"]

    assert list_queued_ids(operator, f"cursor={cursor}") == [newer_ticket.id]


def test_each_item_names_its_player(operator, player, newer_ticket):
    items = operator.get("/operator/tickets").json["items"]

    names = [item["player"]["displayName"] for item in items]
    assert names == [player.display_name, newer_ticket.owner.display_name]


def test_statement_count_is_constant(operator, ticket):
    expected_count = count_statements(lambda: operator.get("/operator/tickets"))
    create_ticket(create_player())

    assert count_statements(lambda: operator.get("/operator/tickets")) == expected_count


def test_summary_covers_only_open_tickets(operator, ticket, newer_ticket):
    ticket.send_reply(operator)

    assert operator.get("/operator/tickets/summary").json == {
        "waitingCount": 1,
        "isCountCapped": False,
        "oldestWaitingSince": "2027-01-06T12:01:00Z",
    }


def test_summary_stops_counting_at_1000(operator, player):
    times = dict.fromkeys(["created_at", "updated_at", "state_changed_at"], START_TIME)
    row = {"user_id": player.id, "category": "other", "subject": "Hello", "state": "open", **times}
    with open_transaction() as session:
        session.execute(insert(SupportTicket), [row] * 1001)

    summary = operator.get("/operator/tickets/summary").json

    assert (summary["waitingCount"], summary["isCountCapped"]) == (1000, True)


def test_empty_queue_has_no_oldest_ticket(operator):
    assert operator.get("/operator/tickets/summary").json["oldestWaitingSince"] is None


def test_review_has_the_suspension_reason(operator, player, ticket):
    suspend_user(player)

    assert ticket.get_detail(operator)["player"]["suspensionReason"] == "Automated play"


def test_review_hides_the_name_of_a_deleted_player(operator, player, ticket):
    update_user(player, status=UserStatus.DELETION_PENDING)

    assert ticket.get_detail(operator)["player"]["displayName"] == "Former player"
