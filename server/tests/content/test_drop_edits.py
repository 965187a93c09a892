import pytest

from tests.helpers.clients import get_field_refusal, get_refusal
from tests.helpers.content import cancel_content, edit_content
from tests.helpers.factories import create_player
from tests.helpers.prizes import create_drop, grab_drop


@pytest.fixture
def twice_grabbed_drop():
    drop = create_drop()
    grab_drop(create_player(), drop)
    grab_drop(create_player(), drop)
    return drop


def test_quantity_below_the_claims_is_refused(operator, twice_grabbed_drop):
    response = edit_content(operator, "drops", twice_grabbed_drop.id, quantity=1)

    assert get_field_refusal(response) == ("quantity_below_claims", "quantity")


@pytest.mark.parametrize(("quantity", "expected_remaining"), [(2, 0), (80, 78)])
def test_new_quantity_keeps_the_claims(operator, twice_grabbed_drop, quantity, expected_remaining):
    response = edit_content(operator, "drops", twice_grabbed_drop.id, quantity=quantity)

    assert response.json["remaining"] == expected_remaining


def test_reward_of_a_grabbed_drop_is_frozen(operator, twice_grabbed_drop):
    response = edit_content(operator, "drops", twice_grabbed_drop.id, amount=5)

    assert get_field_refusal(response) == ("content_in_use", "amount")


def test_edited_drop_is_broadcast(operator, events):
    edit_content(operator, "drops", create_drop().id, amount=5)

    assert events.list_payloads("dropChanged")[-1]["amount"] == 5


def test_cancelled_drop_cannot_be_grabbed(operator):
    drop = create_drop()
    cancel_content(operator, "drops", drop.id)

    assert get_refusal(grab_drop(create_player(), drop)) == (409, "drop_not_live")


def test_cancelled_drop_is_broadcast_as_closed(operator, events):
    cancel_content(operator, "drops", create_drop().id)

    assert events.list_payloads("dropChanged")[-1]["closesAt"] == "2027-01-06T12:00:00Z"
