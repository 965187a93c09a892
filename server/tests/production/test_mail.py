import pytest

from tests.helpers.redemptions import (
    GIFT_CARD_FIELDS,
    GIFT_CODE,
    approve_redemption,
    pay_redemption,
)
from tests.production.clients import PLAYER_IDENTITY, Identity, register_account

REDEEMER_IDENTITY = Identity("ren@example.com", "Ren Opal", "phone-of-ren")
GIFT_DESTINATION = "gifts@example.com"


@pytest.fixture(scope="module")
def approved_id(guest, mailbox, operator):
    redeemer = register_account(guest, mailbox, REDEEMER_IDENTITY)
    redeemer_id = redeemer.get("/me").json()["id"]
    adjustment = {"currency": "xp", "amount": 5_000, "reason": "Opening balance"}
    operator.post(f"/operator/players/{redeemer_id}/adjustments", adjustment).raise_for_status()
    item_id = operator.post("/operator/catalogue", GIFT_CARD_FIELDS).json()["id"]
    request = {"itemId": item_id, "destination": GIFT_DESTINATION, "expectedXpCost": 5_000}
    redemption_id = redeemer.post("/redemptions", request).json()["id"]
    approve_redemption(operator, redemption_id).raise_for_status()
    return redemption_id


@pytest.fixture(scope="module")
def retried_mail_body(mailbox, operator, approved_id):
    """The API's attempt fails, and so does the worker's first."""
    mailbox.pending_failure_counts[GIFT_DESTINATION] = 2
    pay_redemption(operator, approved_id).raise_for_status()
    return mailbox.wait_for_body(GIFT_DESTINATION)


@pytest.mark.usefixtures("player")
def test_mail_comes_from_the_support_address(mailbox):
    message = mailbox.latest_messages[PLAYER_IDENTITY.email]

    assert message["From"] == "Playlode <help@playlode.example>"


def test_international_domain_is_encoded_with_idna_2008(guest, mailbox):
    guest.post("/auth/codes", {"email": "nova@straße.example.com", "purpose": "registration"})

    assert "create your account" in mailbox.wait_for_body("nova@xn--strae-oqa.example.com")


def test_gift_code_is_delivered_after_an_smtp_outage(retried_mail_body):
    assert GIFT_CODE in retried_mail_body


@pytest.mark.usefixtures("retried_mail_body")
@pytest.mark.parametrize("private_value", [GIFT_DESTINATION, GIFT_CODE])
def test_failed_delivery_logs_no_private_value(runner, private_value):
    assert private_value not in runner.read_logs()
