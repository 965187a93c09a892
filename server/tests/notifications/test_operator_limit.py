import pytest

from tests.helpers.factories import create_operator, create_player
from tests.helpers.redemptions import cancel_redemption, create_redemption
from tests.helpers.tickets import create_ticket


@pytest.fixture
def player():
    return create_player(xp_balance=5_000)


def count_notifications(user):
    return user.get("/home").json["inbox"]["unreadCount"]


def reopen_ticket_repeatedly(player):
    ticket = create_ticket(player)
    for _ in range(10):
        ticket.close_as(player)
        ticket.reopen_as(player)
    return ticket


def create_tickets_repeatedly(player):
    for _ in range(11):
        create_ticket(player).close_as(player)


def create_redemptions_repeatedly(player):
    for _ in range(11):
        cancel_redemption(player, create_redemption(player))


@pytest.mark.parametrize(
    "send_requests",
    [reopen_ticket_repeatedly, create_tickets_repeatedly, create_redemptions_repeatedly],
)
def test_one_player_notifies_each_operator_at_most_10_times(player, send_requests):
    operators = [create_operator(), create_operator()]

    send_requests(player)

    assert list(map(count_notifications, operators)) == [10, 10]


def test_limit_ends_after_a_day(player, operator, clock):
    reopen_ticket_repeatedly(player)
    clock.advance_time(days=1)

    create_ticket(player)

    assert count_notifications(operator) == 11


def test_limit_does_not_affect_another_player(player, operator):
    reopen_ticket_repeatedly(player)

    create_ticket(create_player())

    assert count_notifications(operator) == 11


def test_reply_to_an_answer_is_not_limited(player, operator):
    ticket = reopen_ticket_repeatedly(player)
    ticket.send_reply(operator)

    ticket.send_reply(player)

    assert count_notifications(operator) == 11


def test_ticket_over_the_limit_still_joins_the_queue(player, operator):
    ticket = reopen_ticket_repeatedly(player)

    assert [item["id"] for item in operator.get("/operator/tickets").json["items"]] == [ticket.id]
