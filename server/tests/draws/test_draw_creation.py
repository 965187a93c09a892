import pytest

from tests.helpers.factories import create_operator, create_player
from tests.helpers.prizes import DRAW_BODY


def test_draw_created_by_an_operator_is_listed():
    draw = create_operator().post("/operator/draws", DRAW_BODY).json

    items = create_player().get("/draws").json["items"]

    assert items == [draw | {"ownEntryCount": 0, "ownNumbers": []}]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("prizeTitle", ""),
        ("prizeXp", None),
        ("prizeXp", 2**31),
        ("ticketCost", 0),
        ("maxEntriesPerUser", 0),
        ("closesAt", "2027-01-06T12:00:00Z"),
    ],
)
def test_invalid_draw_field_is_named(field_name, value):
    response = create_operator().post("/operator/draws", DRAW_BODY | {field_name: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])
