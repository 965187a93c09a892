import pytest

from tests.helpers.factories import create_operator, create_player
from tests.helpers.prizes import DROP_BODY


def test_drop_created_by_an_operator_is_listed():
    drop = create_operator().post("/operator/drops", DROP_BODY).json

    assert create_player().get("/drops").json["items"] == [drop | {"isGrabbed": False}]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "  "),
        ("title", "x" * 61),
        ("currency", "gold"),
        ("amount", 0),
        ("quantity", 2**31),
        ("closesAt", DROP_BODY["opensAt"]),
    ],
)
def test_invalid_drop_field_is_named(field_name, value):
    response = create_operator().post("/operator/drops", DROP_BODY | {field_name: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])
