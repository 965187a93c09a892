from functools import partial

import pytest

from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.factories import suspend_user
from tests.helpers.tickets import TICKET_FIELDS, create_ticket, submit_ticket


def create_tickets(player, ticket_count):
    return [create_ticket(player) for _ in range(ticket_count)]


def test_new_ticket_is_open(player):
    assert submit_ticket(player).json["state"] == "open"


def test_body_is_the_first_message(ticket, player):
    assert ticket.list_bodies(player) == [TICKET_FIELDS["body"]]


def test_suspended_player_creates_a_ticket(player):
    suspend_user(player)

    assert submit_ticket(player).status_code == 201


@pytest.mark.parametrize(
    ("field_name", "length"), [("subject", 5), ("subject", 80), ("body", 10), ("body", 2000)]
)
def test_text_at_a_length_limit_is_accepted(player, field_name, length):
    assert submit_ticket(player, **{field_name: "é" * length}).status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("category", "billing"),
        ("subject", "Help"),
        ("subject", "  Help  "),
        ("subject", "x" * 81),
        ("body", "x" * 9),
        pytest.param("body", "x" * 2001, id="body-too-long"),
        ("body", "A NUL character: \x00"),
        ("body", "A lone surrogate: \ud800"),
    ],
)
def test_invalid_field_is_named(player, field_name, value):
    assert list(submit_ticket(player, **{field_name: value}).json["fieldErrors"]) == [field_name]


def test_repeated_request_returns_the_first_ticket(player):
    first_id = submit_ticket(player, idempotency_key="key").json["id"]

    assert submit_ticket(player, idempotency_key="key").json["id"] == first_id


def test_sixth_unclosed_ticket_is_refused(player):
    create_tickets(player, 5)

    assert get_refusal(submit_ticket(player)) == (409, "ticket_limit_reached")


def test_answered_ticket_counts_toward_the_limit(player, operator):
    create_tickets(player, 5)[0].send_reply(operator)

    assert get_refusal(submit_ticket(player)) == (409, "ticket_limit_reached")


def test_closed_ticket_does_not_count_toward_the_limit(player):
    create_tickets(player, 5)[0].close_as(player)

    assert submit_ticket(player).status_code == 201


def test_parallel_requests_stop_at_the_limit(player):
    responses = run_in_parallel([partial(submit_ticket, player)] * 8)

    assert sorted(response.status_code for response in responses) == [201] * 5 + [409] * 3


def test_player_cannot_reopen_past_the_limit(ticket, player):
    ticket.close_as(player)
    create_tickets(player, 5)

    assert get_refusal(ticket.reopen_as(player)) == (409, "ticket_limit_reached")


def test_operator_reopens_past_the_limit(ticket, player, operator):
    ticket.close_as(player)
    create_tickets(player, 5)

    assert ticket.reopen_as(operator).json["state"] == "open"
