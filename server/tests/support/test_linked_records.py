from uuid import uuid4

import pytest

from tests.helpers.clients import get_refusal
from tests.helpers.factories import create_player
from tests.helpers.moderation import adjust_balance
from tests.helpers.redemptions import (
    GIFT_CODE,
    approve_redemption,
    create_redemption,
    pay_redemption,
)
from tests.helpers.tickets import create_ticket, submit_ticket


@pytest.fixture
def player():
    return create_player(xp_balance=6_000)


@pytest.fixture
def record_ids(player):
    return {
        "ledgerEntryId": player.get("/ledger").json["items"][0]["id"],
        "redemptionId": create_redemption(player),
    }


def test_either_side_sees_the_linked_ledger_entry(player, record_ids, actor):
    ticket = create_ticket(player, ledgerEntryId=record_ids["ledgerEntryId"])

    assert ticket.get_detail(actor)["ledgerEntry"]["amount"] == 6_000


def test_linked_adjustment_includes_its_reason(player, operator, actor):
    entry_id = adjust_balance(operator, player, 50, reason="For the outage.").json["id"]

    ticket = create_ticket(player, ledgerEntryId=entry_id)

    assert ticket.get_detail(actor)["ledgerEntry"]["adjustmentReason"] == "For the outage."


def test_either_side_sees_the_current_state_of_the_redemption(player, operator, record_ids, actor):
    ticket = create_ticket(player, redemptionId=record_ids["redemptionId"])

    approve_redemption(operator, record_ids["redemptionId"])

    assert ticket.get_detail(actor)["redemption"]["state"] == "approved"


def test_fulfilment_reference_is_not_returned(player, operator, record_ids, actor):
    ticket = create_ticket(player, redemptionId=record_ids["redemptionId"])
    approve_redemption(operator, record_ids["redemptionId"])
    pay_redemption(operator, record_ids["redemptionId"])

    redemption = ticket.get_detail(actor)["redemption"]

    assert redemption["state"] == "paid"
    assert GIFT_CODE not in str(redemption)


@pytest.mark.usefixtures("record_ids")
def test_ticket_without_a_link_has_no_record(ticket, player):
    detail = ticket.get_detail(player)

    assert (detail["ledgerEntry"], detail["redemption"]) == (None, None)


@pytest.mark.parametrize("field_name", ["ledgerEntryId", "redemptionId"])
def test_another_players_record_is_not_found(record_ids, field_name):
    response = submit_ticket(create_player(), **{field_name: record_ids[field_name]})

    assert get_refusal(response) == (404, "not_found")


@pytest.mark.parametrize("field_name", ["ledgerEntryId", "redemptionId"])
def test_unknown_record_is_not_found(player, field_name):
    assert get_refusal(submit_ticket(player, **{field_name: uuid4()})) == (404, "not_found")


def test_two_links_are_refused(player, record_ids):
    assert get_refusal(submit_ticket(player, **record_ids)) == (422, "validation_failed")
