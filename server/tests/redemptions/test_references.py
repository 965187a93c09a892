from playlode.redemptions.models import Redemption
from tests.helpers.clients import get_refusal
from tests.helpers.context import open_transaction
from tests.helpers.redemptions import (
    GIFT_CODE,
    approve_redemption,
    create_redemption,
    pay_redemption,
)


def correct_reference(operator, redemption_id, reference="NEW-CODE"):
    body = {"fulfilmentReference": reference}
    return operator.put(f"/operator/redemptions/{redemption_id}/reference", body)


def test_player_reads_the_reference(player, paid_id):
    assert player.get(f"/redemptions/{paid_id}").json["fulfilmentReference"] == GIFT_CODE


def test_operator_reads_the_reference(operator, paid_id):
    assert operator.get(f"/operator/redemptions/{paid_id}").json["fulfilmentReference"] == GIFT_CODE


def test_history_omits_the_reference(player, paid_id):
    assert GIFT_CODE not in player.get("/redemptions").text


def test_queue_omits_the_reference(operator, paid_id):
    assert GIFT_CODE not in operator.get("/operator/redemptions?stage=closed").text


def test_socket_events_omit_the_reference(paid_id, events):
    assert GIFT_CODE not in str(events.events)


def test_reference_is_encrypted_at_rest(paid_id):
    with open_transaction() as session:
        assert GIFT_CODE not in session.get(Redemption, paid_id).encrypted_reference


def test_gift_code_is_mailed_to_the_destination(paid_id, mailer):
    [mail] = mailer.mails

    assert mail.recipient == "nova@example.com"
    assert GIFT_CODE in mail.body


def test_payment_reference_is_not_mailed(player, operator, mailer):
    redemption_id = create_redemption(player, type="payment")
    approve_redemption(operator, redemption_id)

    assert pay_redemption(operator, redemption_id).json["state"] == "paid"
    assert mailer.mails == []


def test_correction_replaces_the_reference(player, operator, paid_id):
    correct_reference(operator, paid_id, "NEW-CODE")

    assert player.get(f"/redemptions/{paid_id}").json["fulfilmentReference"] == "NEW-CODE"


def test_repeated_correction_is_mailed_once(operator, paid_id, mailer):
    correct_reference(operator, paid_id)
    correct_reference(operator, paid_id)

    assert [mail.subject for mail in mailer.mails] == [
        "Your Playlode gift code",
        "Your corrected Playlode gift code",
    ]


def test_unpaid_request_has_no_reference_to_correct(operator, approved_id):
    response = correct_reference(operator, approved_id)

    assert get_refusal(response) == (409, "redemption_state_changed")


def test_reference_cannot_be_corrected_after_erasure(operator, paid_id):
    with open_transaction() as session:
        session.get(Redemption, paid_id).destination = None

    assert get_refusal(correct_reference(operator, paid_id)) == (409, "player_not_active")
