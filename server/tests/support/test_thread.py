from functools import partial
from uuid import uuid4

import pytest

from playlode.accounts.models import UserStatus
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.factories import create_player, suspend_user, update_user
from tests.helpers.statements import count_statements
from tests.helpers.tickets import create_ticket

THREAD_ROUTES = [
    ("GET", ""),
    ("GET", "/messages"),
    ("POST", "/messages"),
    ("POST", "/close"),
    ("POST", "/reopen"),
]


def test_operator_reply_marks_the_ticket_answered(ticket, operator):
    ticket.send_reply(operator)

    assert ticket.get_state() == "answered"


def test_player_reply_reopens_an_answered_ticket(ticket, player, operator):
    ticket.send_reply(operator)

    ticket.send_reply(player)

    assert ticket.get_state() == "open"


def test_suspended_player_replies(ticket, player):
    suspend_user(player)

    assert ticket.send_reply(player).status_code == 201


def test_either_side_closes_a_ticket(ticket, actor):
    assert ticket.close_as(actor).json["state"] == "closed"


def test_either_side_reopens_a_ticket(ticket, player, actor):
    ticket.close_as(player)

    assert ticket.reopen_as(actor).json["state"] == "open"


def test_reopening_an_answered_ticket_changes_nothing(ticket, player, operator):
    ticket.send_reply(operator)

    assert ticket.reopen_as(player).json["state"] == "answered"


def test_reply_to_a_closed_ticket_is_refused(ticket, player, actor):
    ticket.close_as(player)

    assert get_refusal(ticket.send_reply(actor)) == (409, "ticket_closed")


def test_parallel_replies_do_not_undo_a_close(ticket, player, operator):
    run_in_parallel([partial(ticket.close_as, player), *[partial(ticket.send_reply, operator)] * 4])

    assert ticket.get_state() == "closed"


def test_repeated_reply_is_stored_once(ticket, actor):
    run_in_parallel([partial(ticket.send_reply, actor, "Any news?", idempotency_key="key")] * 2)

    assert ticket.list_bodies(actor).count("Any news?") == 1


@pytest.mark.parametrize("body", [" \n ", "x" * 2001], ids=["blank", "too-long"])
def test_invalid_reply_is_refused(ticket, actor, body):
    assert get_refusal(ticket.send_reply(actor, body)) == (422, "validation_failed")


def test_reply_to_a_deleted_player_is_refused(ticket, player, operator):
    update_user(player, status=UserStatus.DELETION_PENDING)

    assert get_refusal(ticket.send_reply(operator)) == (409, "player_not_active")


def test_operator_closes_the_ticket_of_a_deleted_player(ticket, player, operator):
    update_user(player, status=UserStatus.DELETION_PENDING)

    assert ticket.close_as(operator).json["state"] == "closed"


def test_messages_are_listed_newest_first(ticket, player, operator, actor):
    ticket.send_reply(operator, "Which game?")
    ticket.send_reply(player, "Gem Merge")

    assert ticket.list_bodies(actor)[:2] == ["Gem Merge", "Which game?"]


def test_cursor_continues_with_older_messages(ticket, player):
    ticket.send_reply(player, "Older")
    ticket.send_reply(player, "Newer")
    path = f"/tickets/{ticket.id}/messages?limit=1"

    second_page = player.get(f"{path}&cursor={player.get(path).json['nextCursor']}").json

    assert [message["body"] for message in second_page["items"]] == ["Older"]


def test_list_starts_with_the_latest_activity(ticket, player, operator, clock):
    clock.advance_time(minutes=1)
    newer_ticket = create_ticket(player)
    clock.advance_time(minutes=1)

    ticket.send_reply(operator)

    listed_ids = [item["id"] for item in player.get("/tickets").json["items"]]
    assert listed_ids == [ticket.id, newer_ticket.id]


def test_list_has_the_last_message_of_each_ticket(ticket, player, operator):
    ticket.send_reply(operator, "Which game?")
    create_ticket(player, body="Another question")

    items = player.get("/tickets").json["items"]

    assert {item["lastMessage"]["body"] for item in items} == {"Which game?", "Another question"}


def test_list_omits_other_players_tickets(ticket):
    assert create_player().get("/tickets").json["items"] == []


def test_list_statement_count_is_constant(ticket, player):
    expected_count = count_statements(lambda: player.get("/tickets"))
    create_ticket(player)

    assert count_statements(lambda: player.get("/tickets")) == expected_count


@pytest.mark.parametrize(("method", "suffix"), THREAD_ROUTES)
def test_another_players_ticket_is_not_found(ticket, method, suffix):
    path = f"/tickets/{ticket.id}{suffix}"

    response = create_player().send_request(method, path, {"body": "Hello"})

    assert get_refusal(response) == (404, "not_found")


@pytest.mark.parametrize("prefix", ["/tickets", "/operator/tickets"])
@pytest.mark.parametrize(("method", "suffix"), THREAD_ROUTES)
def test_unknown_ticket_is_not_found(operator, prefix, method, suffix):
    response = operator.send_request(method, f"{prefix}/{uuid4()}{suffix}", {"body": "Hello"})

    assert get_refusal(response) == (404, "not_found")
