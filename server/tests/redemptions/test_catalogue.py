import pytest

from playlode.redemptions.seed import seed_catalogue
from tests.helpers.context import open_transaction
from tests.helpers.redemptions import GIFT_CARD_FIELDS, create_catalogue_item


def list_items(player):
    return player.get("/catalogue").json["items"]


def test_created_item_is_listed(player, operator):
    item = operator.post("/operator/catalogue", GIFT_CARD_FIELDS).json

    assert list_items(player) == [GIFT_CARD_FIELDS | {"id": item["id"], "active": True}]


@pytest.mark.parametrize(
    "invalid_fields",
    [{"xpCost": 4_999}, {"valueCents": 0}, {"valueCents": 2**31}, {"currency": "$"}, {"name": " "}],
)
def test_invalid_item_is_refused(operator, invalid_fields):
    response = operator.post("/operator/catalogue", GIFT_CARD_FIELDS | invalid_fields)

    assert response.json["fieldErrors"].keys() == invalid_fields.keys()


def test_items_are_listed_cheapest_first(player):
    create_catalogue_item(xpCost=9_500)
    create_catalogue_item(xpCost=5_000)

    assert [item["xpCost"] for item in list_items(player)] == [5_000, 9_500]


def test_inactive_item_is_not_listed(player):
    create_catalogue_item(active=False)

    assert list_items(player) == []


def test_catalogue_reports_the_pending_request(player, pending_id):
    assert player.get("/catalogue").json["pendingRedemption"]["id"] == pending_id


def test_repeated_seeding_adds_the_default_items_once(player):
    for _ in range(2):
        with open_transaction():
            seed_catalogue()

    assert len(list_items(player)) == 6
