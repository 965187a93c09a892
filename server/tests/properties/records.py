"""Each function creates a private record of `owner` and returns its id."""

from playlode.notifications.models import NotificationKind
from playlode.notifications.service import NotificationContent, notify_user
from tests.helpers.context import START_TIME, open_transaction
from tests.helpers.games import create_game, start_session, submit_session
from tests.helpers.redemptions import create_redemption
from tests.helpers.tickets import create_ticket


def create_game_session_id(owner):
    session_id = start_session(owner, create_game())
    submit_session(owner, session_id, played_seconds=0)
    return session_id


def create_ledger_entry_id(owner):
    owner.post("/streak/claim")
    return owner.get("/ledger").json["items"][0]["id"]


def create_notification_id(owner):
    content = NotificationContent(kind=NotificationKind.TICKET_REPLY, title="Reply", body="Hello")
    with open_transaction():
        notify_user(owner.id, content, START_TIME)
    return owner.get("/notifications").json["items"][0]["id"]


def create_redemption_id(owner):
    return create_redemption(owner)


def create_ticket_id(owner):
    return create_ticket(owner).id


def create_closed_ticket_id(owner):
    return create_ticket(owner).close_as(owner).json["id"]
