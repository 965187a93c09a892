from playlode.redemptions.catalogue import create_item
from playlode.redemptions.models import CatalogueItem
from playlode.redemptions.schemas import RewardInput
from tests.helpers.context import open_transaction

GIFT_CARD_FIELDS = {
    "type": "giftCard",
    "name": "Gift card",
    "valueCents": 500,
    "currency": "USD",
    "xpCost": 5_000,
}
GIFT_CODE = "7KQD-92MX-4TLP"


def create_catalogue_item(**fields):
    """`fields` are those of `POST /operator/catalogue`."""
    with open_transaction():
        return create_item(RewardInput(**GIFT_CARD_FIELDS | fields))


def redeem_item(player, item, destination="nova@example.com", **request_options):
    body = {"itemId": str(item.id), "destination": destination, "expectedXpCost": item.xp_cost}
    return player.post("/redemptions", body, **request_options)


def create_redemption(player, destination=None, **item_fields):
    """Return the id of a new pending redemption. `player` needs 5,000 XP."""
    item = create_catalogue_item(**item_fields)
    return redeem_item(player, item, destination or player.email).json["id"]


def cancel_redemption(player, redemption_id):
    return player.post(f"/redemptions/{redemption_id}/cancel")


def approve_redemption(operator, redemption_id):
    return operator.post(f"/operator/redemptions/{redemption_id}/approve")


def reject_redemption(operator, redemption_id, reason="The address bounced."):
    return operator.post(f"/operator/redemptions/{redemption_id}/reject", {"reason": reason})


def pay_redemption(operator, redemption_id, reference=GIFT_CODE):
    body = {"fulfilmentReference": reference}
    return operator.post(f"/operator/redemptions/{redemption_id}/pay", body)


def set_xp_cost(item, xp_cost):
    with open_transaction() as session:
        session.get(CatalogueItem, item.id).xp_cost = xp_cost
