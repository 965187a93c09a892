"""Every id that a player's route takes names either a private record or a shared one."""

import json
from collections.abc import Callable
from dataclasses import dataclass

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.helpers.clients import get_refusal
from tests.helpers.factories import create_operator, create_player
from tests.helpers.tickets import TICKET_FIELDS
from tests.properties import records

OPENAPI_DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())


@dataclass(frozen=True)
class PrivateId:
    create_id: Callable
    other_body_fields: dict | None = None


PRIVATE_IDS = {
    "GET /game-sessions/{id} id": PrivateId(records.create_game_session_id),
    "GET /ledger/{id} id": PrivateId(records.create_ledger_entry_id),
    "GET /redemptions/{id} id": PrivateId(records.create_redemption_id),
    "GET /tickets/{id} id": PrivateId(records.create_ticket_id),
    "GET /tickets/{id}/messages id": PrivateId(records.create_ticket_id),
    "POST /game-sessions gameSessionId": PrivateId(
        records.create_game_session_id, {"playedSeconds": 60, "score": 0}
    ),
    "POST /notifications/{id}/read id": PrivateId(records.create_notification_id),
    "POST /redemptions/{id}/cancel id": PrivateId(records.create_redemption_id),
    "POST /tickets ledgerEntryId": PrivateId(records.create_ledger_entry_id, TICKET_FIELDS),
    "POST /tickets redemptionId": PrivateId(records.create_redemption_id, TICKET_FIELDS),
    "POST /tickets/{id}/close id": PrivateId(records.create_ticket_id),
    "POST /tickets/{id}/messages id": PrivateId(records.create_ticket_id, {"body": "Any news?"}),
    "POST /tickets/{id}/reopen id": PrivateId(records.create_closed_ticket_id),
}

SHARED_IDS = {
    "GET /draws/{id} id",
    "GET /leaderboard/teams arenaId",
    "GET /teams arenaId",
    "POST /draws/{id}/enter id",
    "POST /drops/{id}/grab id",
    "POST /games/{id}/start id",
    "POST /name-reports teamId",
    "POST /name-reports userId",
    "POST /redemptions itemId",
    "POST /tasks/{id}/claim id",
    "POST /teams arenaId",
    "POST /teams/{id}/join id",
    "PUT /goal itemId",
}


def list_id_names(node, name=None):
    """Return the name of each UUID parameter or property under a node of the OpenAPI document."""
    match node:
        case {"format": "uuid"}:
            return [name]
        case {"$ref": reference}:
            children = [(name, OPENAPI_DOCUMENT["components"]["schemas"][reference.split("/")[-1]])]
        case {"in": "path", "name": parameter_name}:
            return [parameter_name]
        case {"name": parameter_name, "schema": schema}:
            children = [(parameter_name, schema)]
        case {"properties": properties}:
            children = properties.items()
        case dict():
            children = [(name, child) for child in node.values()]
        case list():
            children = [(name, child) for child in node]
        case _:
            children = []
    return [id_name for key, child in children for id_name in list_id_names(child, key)]


def send_id(client, id_input, record_id):
    method, path, name = id_input.split()
    body = PRIVATE_IDS[id_input].other_body_fields
    if name == "id":
        return client.send_request(method, path.format(id=record_id), body)
    return client.send_request(method, path, body | {name: record_id})


@pytest.fixture
def owner():
    return create_player(xp_balance=5_000)


def test_every_id_is_classified_as_private_or_shared():
    id_inputs = {
        f"{method.upper()} {path} {name}"
        for path, operations in OPENAPI_DOCUMENT["paths"].items()
        if not path.startswith("/operator/")
        for method, operation in operations.items()
        for name in list_id_names([operation.get("parameters"), operation.get("requestBody")])
    }

    assert id_inputs == PRIVATE_IDS.keys() | SHARED_IDS


@pytest.mark.parametrize("id_input", PRIVATE_IDS)
def test_own_id_is_accepted(owner, id_input):
    record_id = PRIVATE_IDS[id_input].create_id(owner)

    assert send_id(owner, id_input, record_id).status_code in (200, 201)


@pytest.mark.parametrize("create_other_user", [create_player, create_operator])
@pytest.mark.parametrize("id_input", PRIVATE_IDS)
def test_another_players_id_is_not_found(owner, id_input, create_other_user):
    record_id = PRIVATE_IDS[id_input].create_id(owner)

    assert get_refusal(send_id(create_other_user(), id_input, record_id)) == (404, "not_found")
