from playlode.notifications.models import NotificationKind
from playlode.notifications.service import NotificationContent, notify_operators, notify_user
from tests.helpers.clients import get_refusal
from tests.helpers.context import START_TIME, open_transaction
from tests.helpers.factories import create_operator, create_player, suspend_user
from tests.helpers.statements import count_statements


def build_content(title="Support replied"):
    return NotificationContent(kind=NotificationKind.TICKET_REPLY, title=title, body="Read it.")


def create_notified_player(titles):
    player = create_player()
    with open_transaction():
        for title in titles:
            notify_user(player.id, build_content(title), START_TIME)
    return player


def list_items(user):
    return user.get("/notifications").json["items"]


def list_titles(items):
    return [item["title"] for item in items]


def get_summary(user):
    return user.get("/home").json["inbox"]


def test_pages_list_each_notification_once_newest_first():
    player = create_notified_player(["A", "B", "C"])

    first_page = player.get("/notifications?limit=2").json
    second_page = player.get(f"/notifications?limit=2&cursor={first_page['nextCursor']}").json

    assert list_titles(first_page["items"] + second_page["items"]) == ["C", "B", "A"]


def test_inbox_omits_notifications_of_other_players():
    create_notified_player(["A"])

    assert list_items(create_player()) == []


def test_home_omits_notifications_of_other_players():
    create_notified_player(["A"])

    assert get_summary(create_player()) == {"unreadCount": 0, "latestItems": []}


def test_inbox_takes_one_statement_after_authentication():
    player = create_notified_player(["A"] * 10)

    assert count_statements(lambda: list_items(player)) == 2


def test_socket_event_carries_the_inbox_item(events):
    player = create_notified_player(["A"])

    assert events.list_payloads("notificationCreated") == list_items(player)


def test_socket_event_waits_for_the_commit(events):
    player = create_player()

    with open_transaction():
        notify_user(player.id, build_content(), START_TIME)

        assert events.list_payloads("notificationCreated") == []


def test_operator_notification_reaches_only_active_operators():
    users = [create_operator(), create_operator(), create_player()]
    suspend_user(users[1])

    with open_transaction():
        notify_operators(build_content(), START_TIME)

    assert [len(list_items(user)) for user in users] == [1, 0, 0]


def test_marking_one_read_leaves_the_others_unread():
    player = create_notified_player(["A", "B"])

    player.post(f"/notifications/{list_items(player)[0]['id']}/read")

    assert [item["isRead"] for item in list_items(player)] == [True, False]


def test_marking_read_twice_succeeds():
    player = create_notified_player(["A"])
    path = f"/notifications/{list_items(player)[0]['id']}/read"
    player.post(path)

    assert player.post(path).status_code == 200


def test_notification_of_another_player_cannot_be_marked_read():
    [item] = list_items(create_notified_player(["A"]))

    response = create_player().post(f"/notifications/{item['id']}/read")

    assert get_refusal(response) == (404, "not_found")


def test_marking_all_read_clears_the_unread_count():
    player = create_notified_player(["A", "B"])

    player.post("/notifications/read")

    assert get_summary(player)["unreadCount"] == 0


def test_marking_all_read_leaves_other_inboxes_unread():
    player = create_notified_player(["A", "B"])

    create_player().post("/notifications/read")

    assert get_summary(player)["unreadCount"] == 2


def test_unread_count_stops_at_100():
    assert get_summary(create_notified_player(["A"] * 101))["unreadCount"] == 100


def test_home_carries_the_three_latest_notifications():
    player = create_notified_player(["A", "B", "C", "D"])

    assert list_titles(get_summary(player)["latestItems"]) == ["D", "C", "B"]
