import pytest

from tests.helpers.clients import get_field_refusal, get_refusal
from tests.helpers.content import SCHEDULED_BODIES, cancel_content, create_content, edit_content
from tests.helpers.games import GAME_BODY, create_game
from tests.helpers.redemptions import GIFT_CARD_FIELDS, create_catalogue_item


@pytest.mark.parametrize("segment", SCHEDULED_BODIES)
@pytest.mark.parametrize("change_content", [edit_content, cancel_content])
def test_ended_content_cannot_change(operator, clock, segment, change_content):
    content_id = create_content(operator, segment).json["id"]
    clock.advance_time(days=5)

    assert get_refusal(change_content(operator, segment, content_id)) == (409, "content_ended")


@pytest.mark.parametrize("segment", SCHEDULED_BODIES)
def test_cancelled_content_cannot_be_edited(operator, segment):
    content_id = create_content(operator, segment).json["id"]
    cancel_content(operator, segment, content_id)

    assert get_refusal(edit_content(operator, segment, content_id)) == (409, "content_ended")


def test_item_cannot_be_edited_to_under_5000_xp(operator):
    item = create_catalogue_item()

    response = operator.put(f"/operator/catalogue/{item.id}", GIFT_CARD_FIELDS | {"xpCost": 4_999})

    assert get_field_refusal(response) == ("validation_failed", "xpCost")


def test_game_cannot_be_edited_to_an_http_address(operator):
    body = GAME_BODY | {"url": "http://games.example/gems"}

    response = operator.put(f"/operator/games/{create_game()}", body)

    assert get_field_refusal(response) == ("validation_failed", "url")
