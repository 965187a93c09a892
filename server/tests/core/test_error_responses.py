import pytest

from playlode.home import service
from tests.helpers.clients import get_refusal
from tests.helpers.factories import create_player


def test_unknown_path_gets_the_error_body(guest):
    assert get_refusal(guest.get("/unknown")) == (404, "not_found")


def test_body_over_64_kib_is_refused(guest):
    response = guest.post("/auth/session", {"email": "a" * 64 * 1024})

    assert get_refusal(response) == (413, "payload_too_large")


@pytest.mark.parametrize("body", ["{", "[" * 30_000], ids=["unclosed", "deeply nested"])
def test_malformed_json_is_refused(app, body):
    response = app.test_client().post("/auth/session", data=body, content_type="application/json")

    assert get_refusal(response) == (422, "validation_failed")


def test_unpaired_surrogate_is_refused():
    response = create_player().create_session(deviceId="\ud800")

    assert list(response.json["fieldErrors"]) == ["deviceId"]


def test_unexpected_exception_reveals_no_detail(monkeypatch):
    def raise_error(user_id):
        raise RuntimeError("internal detail")

    monkeypatch.setattr(service, "get_home", raise_error)

    response = create_player().get("/home")

    assert get_refusal(response) == (500, "internal_error")
    assert "internal detail" not in response.text
