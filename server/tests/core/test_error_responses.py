from unittest.mock import Mock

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


@pytest.fixture
def exception_response(player, monkeypatch):
    monkeypatch.setattr(service, "get_home", Mock(side_effect=RuntimeError("internal detail")))
    return player.get("/home")


def test_unexpected_exception_gets_the_error_body(exception_response):
    assert get_refusal(exception_response) == (500, "internal_error")


def test_unexpected_exception_reveals_no_detail(exception_response):
    assert "internal detail" not in exception_response.text
