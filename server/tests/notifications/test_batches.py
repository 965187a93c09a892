from playlode.notifications.models import NotificationKind
from playlode.notifications.service import NotificationContent, notify_users
from tests.helpers.context import START_TIME, open_transaction
from tests.helpers.factories import create_player
from tests.helpers.sockets import get_room
from tests.helpers.statements import count_statements

CONTENT = NotificationContent(kind=NotificationKind.DRAW_RESULT, title="Drawn", body="Check it.")


def notify_players(players):
    with open_transaction():
        notify_users([player.id for player in players], CONTENT, START_TIME)


def test_statement_count_does_not_grow_with_the_batch():
    players = [create_player() for _ in range(5)]

    small_batch_count = count_statements(lambda: notify_players(players[:2]))
    large_batch_count = count_statements(lambda: notify_players(players))

    assert large_batch_count == small_batch_count


def test_each_player_receives_the_event_of_their_own_notification(events):
    players = [create_player(), create_player()]

    notify_players(players)

    assert {event.room: [event.payload] for event in events.events} == {
        get_room(player): player.get("/notifications").json["items"] for player in players
    }
