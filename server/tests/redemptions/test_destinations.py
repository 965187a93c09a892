import pytest

from tests.helpers.redemptions import create_catalogue_item, redeem_item


def check_destination(player, reward_type, destination):
    body = {"type": reward_type, "destination": destination}
    return player.post("/redemptions/destination/check", body)


@pytest.mark.parametrize(
    ("reward_type", "destination", "expected_destination"),
    [
        ("giftCard", " Nova+gifts@EXAMPLE.com ", "Nova+gifts@example.com"),
        ("giftCard", "nova@bücher.de", "nova@bücher.de"),
        ("topUp", "+1 (201) 555-0123", "+12015550123"),
        ("topUp", "+44 (0)7400 123456", "+447400123456"),
        ("topUp", "\u202a+1\u00a0201\u2011555\u20110123\u202c", "+12015550123"),
        ("topUp", "tel:+91-81234-56789", "+918123456789"),
        ("topUp", "＋８１ ９０ １２３４ ５６７８", "+819012345678"),
        ("payment", "  $Nova  ", "$Nova"),
        ("payment", "n" * 64, "n" * 64),
    ],
)
def test_destination_is_normalized(player, reward_type, destination, expected_destination):
    response = check_destination(player, reward_type, destination)

    assert response.json == {"destination": expected_destination}


@pytest.mark.parametrize(
    ("reward_type", "destination"),
    [
        ("giftCard", "nova@example"),
        ("giftCard", "josé@example.com"),
        ("giftCard", "nova@example.com\nBcc: ren@example.com"),
        ("topUp", "201 555 0123"),
        ("topUp", "+1 201 555"),
        ("topUp", ""),
        ("payment", " ab "),
        ("payment", "n" * 65),
        ("payment", "no\x00va"),
        ("payment", "no\ud800va"),
    ],
)
def test_invalid_destination_is_refused(player, reward_type, destination):
    response = redeem_item(player, create_catalogue_item(type=reward_type), destination)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["destination"])


def test_request_stores_the_normalized_destination(player):
    response = redeem_item(player, create_catalogue_item(type="topUp"), "+1 (201) 555-0123")

    assert response.json["destination"] == "+12015550123"
