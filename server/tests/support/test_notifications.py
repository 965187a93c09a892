import pytest
from sqlalchemy import select

from playlode.notifications.models import Notification
from tests.helpers.context import open_transaction
from tests.helpers.factories import create_player, suspend_user
from tests.helpers.sockets import get_room
from tests.helpers.tickets import TicketClient, create_ticket


def list_notifications(user):
    with open_transaction() as session:
        statement = select(Notification).filter_by(user_id=user.id).order_by("sequence_number")
        return session.scalars(statement).all()


def list_titles(user):
    return [notification.title for notification in list_notifications(user)]


def get_ticket_event_rooms(events):
    return {event.room for event in events.events if event.name == "ticketChanged"}


def test_new_ticket_notifies_operators(ticket, operator):
    [notification] = list_notifications(operator)

    assert (notification.kind, str(notification.ref_id)) == ("operatorTicket", ticket.id)


def test_operator_reply_notifies_the_player(ticket, player, operator):
    ticket.send_reply(operator)

    [notification] = list_notifications(player)
    assert (notification.kind, str(notification.ref_id)) == ("ticketReply", ticket.id)


def test_reply_to_an_answer_notifies_operators(ticket, player, operator):
    ticket.send_reply(operator)

    ticket.send_reply(player)

    assert list_titles(operator)[-1] == "New reply on a ticket"


def test_follow_up_on_an_open_ticket_notifies_no_one(ticket, player, operator):
    ticket.send_reply(player)

    assert list_titles(operator) == ["New support ticket"]


def test_reopening_notifies_operators(ticket, player, operator):
    ticket.close_as(player)

    ticket.reopen_as(player)

    assert list_titles(operator)[-1] == "Ticket reopened"


def test_repeated_close_by_an_operator_notifies_the_player_once(ticket, player, operator):
    ticket.close_as(operator)
    ticket.close_as(operator)

    assert list_titles(player) == ["Support closed your ticket"]


def test_player_is_not_notified_of_their_own_close(ticket, player):
    ticket.close_as(player)

    assert list_titles(player) == []


def test_notifications_hold_no_typed_text(player, operator):
    ticket = create_ticket(player, subject="PRIVATE subject", body="PRIVATE question")
    ticket.send_reply(operator, "PRIVATE answer")
    ticket.send_reply(player, "PRIVATE reply")

    notifications = [*list_notifications(player), *list_notifications(operator)]

    assert ["PRIVATE" in item.title + item.body for item in notifications] == [False] * 3


@pytest.mark.parametrize(
    ("change_ticket", "expected_state"),
    [(TicketClient.send_reply, "answered"), (TicketClient.close_as, "closed")],
)
def test_change_emits_the_new_state(ticket, operator, events, change_ticket, expected_state):
    change_ticket(ticket, operator)

    assert events.list_payloads("ticketChanged")[-1]["state"] == expected_state


def test_reopening_emits_the_open_state(ticket, player, events):
    ticket.close_as(player)

    ticket.reopen_as(player)

    assert events.list_payloads("ticketChanged")[-1]["state"] == "open"


def test_event_reaches_only_the_owner_and_operators(player, operator, events):
    create_player()

    create_ticket(player)

    assert get_ticket_event_rooms(events) == {get_room(player), get_room(operator)}


def test_event_skips_a_suspended_operator(player, operator, events):
    suspend_user(operator)

    create_ticket(player)

    assert get_ticket_event_rooms(events) == {get_room(player)}
