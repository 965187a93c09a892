from dataclasses import dataclass

from tests.helpers.clients import UserClient

TICKET_FIELDS = {
    "category": "rewards",
    "subject": "Missing game XP",
    "body": "I played for ten minutes and got nothing.",
}


@dataclass
class TicketClient:
    """Calls the player's routes as `owner`, and the operator's routes as any other `actor`."""

    id: str
    owner: UserClient

    def get_path(self, actor):
        return f"/tickets/{self.id}" if actor is self.owner else f"/operator/tickets/{self.id}"

    def get_detail(self, actor):
        return actor.get(self.get_path(actor)).json

    def get_state(self):
        return self.get_detail(self.owner)["state"]

    def list_bodies(self, actor):
        page = actor.get(f"{self.get_path(actor)}/messages").json
        return [message["body"] for message in page["items"]]

    def send_reply(self, actor, body="Thank you.", **options):
        return actor.post(f"{self.get_path(actor)}/messages", {"body": body}, **options)

    def close_as(self, actor):
        return actor.post(f"{self.get_path(actor)}/close")

    def reopen_as(self, actor):
        return actor.post(f"{self.get_path(actor)}/reopen")


def submit_ticket(player, *, idempotency_key=None, **fields):
    return player.post("/tickets", TICKET_FIELDS | fields, idempotency_key=idempotency_key)


def create_ticket(player, **fields):
    return TicketClient(submit_ticket(player, **fields).json["id"], player)
