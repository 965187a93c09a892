import pytest
from sqlalchemy import select

from playlode.arenas.models import Arena
from playlode.daily_tasks.models import Task
from playlode.draws.models import Draw
from playlode.drops.models import Drop
from playlode.operator_console.audit_log import ACTION_DESCRIPTIONS
from tests.helpers.context import open_transaction
from tests.helpers.deletion import erase_account
from tests.helpers.moderation import adjust_balance, restore_player, suspend_player
from tests.helpers.redemptions import GIFT_CARD_FIELDS, approve_redemption, create_redemption
from tests.helpers.statements import count_statements
from tests.helpers.tickets import create_ticket


def list_entries(operator, query=""):
    return operator.get(f"/operator/audit-log?{query}").json["items"]


def list_sentences(operator, query=""):
    return [
        f"{entry['operatorName']} {entry['description']} {entry['target']['name']}"
        for entry in list_entries(operator, query)
    ]


def test_every_operator_write_has_a_description(app):
    operation_ids = {
        operation["operationId"]
        for path, operations in app.api_doc["paths"].items()
        for method, operation in operations.items()
        if path.startswith("/operator/") and method != "get"
    }

    assert set(ACTION_DESCRIPTIONS) == operation_ids


def test_entries_read_as_sentences_newest_first(operator, player):
    operator.post("/operator/catalogue", GIFT_CARD_FIELDS)
    create_ticket(player).send_reply(operator)
    suspend_player(operator, player)

    assert list_sentences(operator) == [
        "Keeper suspended NovaRider",
        "Keeper answered a ticket from NovaRider",
        "Keeper added the reward Gift card",
    ]


def test_target_identifies_the_record_to_open(operator, player):
    redemption_id = create_redemption(player)
    approve_redemption(operator, redemption_id)

    [entry] = list_entries(operator)

    assert entry["target"] == {"kind": "redemption", "id": redemption_id, "name": "NovaRider"}


@pytest.mark.parametrize(
    ("kind", "name_column"),
    [("task", Task.title), ("drop", Drop.title), ("draw", Draw.prize_title), ("arena", Arena.name)],
)
def test_series_has_the_name_of_its_occurrences(app, operator, kind, name_column):
    app.test_cli_runner().invoke(args="content seed")
    with open_transaction() as session:
        series_id, name = session.execute(select(name_column.class_.series_id, name_column)).first()

    operator.post(f"/operator/{kind}s/series/{series_id}/stop")

    assert list_entries(operator)[0]["target"] == {"kind": kind, "id": str(series_id), "name": name}


def test_target_has_its_current_name(operator, player):
    adjust_balance(operator, player, 10)
    player.patch("/me", {"displayName": "Comet"})

    assert list_sentences(operator) == ["Keeper adjusted the balance of Comet"]


def test_erased_target_is_anonymous(operator, player, clock):
    suspend_player(operator, player)
    erase_account(player, clock)

    assert list_sentences(operator) == ["Keeper suspended Former player"]


def test_refused_write_is_not_logged(operator, player):
    restore_player(operator, player)

    assert list_entries(operator) == []


def test_cursor_continues_with_older_entries(operator, player):
    suspend_player(operator, player)
    restore_player(operator, player)

    cursor = operator.get("/operator/audit-log?limit=1").json["nextCursor"]

    assert list_sentences(operator, f"cursor={cursor}") == ["Keeper suspended NovaRider"]


def test_statement_count_does_not_grow_with_entries(operator, player):
    adjust_balance(operator, player, 10)
    expected_count = count_statements(lambda: list_entries(operator))
    approve_redemption(operator, create_redemption(player))
    create_ticket(player).send_reply(operator)

    assert count_statements(lambda: list_entries(operator)) == expected_count


def test_replayed_write_is_logged_once(operator, player):
    adjust_balance(operator, player, 10, idempotency_key="retry")
    adjust_balance(operator, player, 10, idempotency_key="retry")

    assert len(list_entries(operator)) == 1
