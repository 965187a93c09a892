from datetime import timedelta

from playlode.draws import service as draw_service
from playlode.draws.schemas import DrawRequest
from playlode.drops import service as drop_service
from playlode.drops.schemas import DropRequest
from tests.helpers.context import START_TIME, open_transaction

DROP_BODY = {
    "title": "Evening drop",
    "currency": "xp",
    "amount": 25,
    "quantity": 50,
    "opensAt": START_TIME.isoformat(),
    "closesAt": (START_TIME + timedelta(hours=1)).isoformat(),
}

DRAW_BODY = {
    "prizeTitle": "Weekend jackpot",
    "prizeXp": 2500,
    "ticketCost": 3,
    "maxEntriesPerUser": 10,
    "closesAt": (START_TIME + timedelta(hours=1)).isoformat(),
}


def create_drop(**overrides):
    """Return a drop that is live for the next hour. `overrides` are camelCase request fields."""
    with open_transaction():
        return drop_service.create_drop(DropRequest.model_validate(DROP_BODY | overrides))


def create_draw(**overrides):
    """Return a draw that is open for the next hour. `overrides` are camelCase request fields."""
    with open_transaction():
        return draw_service.create_draw(DrawRequest.model_validate(DRAW_BODY | overrides))


def grab_drop(player, drop):
    return player.post(f"/drops/{drop.id}/grab")


def enter_draw(player, draw, entry_count=1, **options):
    return player.post(f"/draws/{draw.id}/enter", {"entryCount": entry_count}, **options)


def get_draw(player, draw):
    return player.get(f"/draws/{draw.id}").json
