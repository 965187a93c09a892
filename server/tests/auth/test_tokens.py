from datetime import timedelta

import jwt

from playlode.accounts import tokens
from tests.helpers.clients import ApiClient, get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.factories import create_player


def refresh_tokens(refresh_token):
    return ApiClient(refresh_token).post("/auth/refresh")


def test_refresh_rotates_the_refresh_token():
    player = create_player()

    assert refresh_tokens(player.refresh_token).json["refreshToken"] != player.refresh_token


def test_previous_refresh_token_returns_the_same_successor():
    player = create_player()

    responses = run_in_parallel([lambda: refresh_tokens(player.refresh_token)] * 5)

    assert len({response.json["refreshToken"] for response in responses}) == 1


def test_replay_after_the_successor_was_used_ends_the_sign_in():
    player = create_player()
    successor = refresh_tokens(player.refresh_token).json["refreshToken"]
    latest_access_token = refresh_tokens(successor).json["accessToken"]

    refresh_tokens(player.refresh_token)

    assert get_refusal(ApiClient(latest_access_token).get("/me")) == (401, "token_invalid")


def test_access_token_cannot_refresh():
    assert refresh_tokens(create_player().access_token).status_code == 401


def test_refresh_token_is_not_an_access_token():
    assert ApiClient(create_player().refresh_token).get("/me").status_code == 401


def test_malformed_token_is_refused():
    assert get_refusal(ApiClient("not.a.token").get("/me")) == (401, "token_invalid")


def test_token_signed_with_another_key_is_refused():
    claims = jwt.decode(create_player().access_token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("another-secret-key-of-sufficient-length", "HS256"))

    assert get_refusal(ApiClient(token).get("/me")) == (401, "token_invalid")


def test_expired_access_token_is_refused(monkeypatch):
    monkeypatch.setattr(tokens, "ACCESS_TOKEN_LIFETIME", timedelta(minutes=-1))

    assert create_player().get("/me").status_code == 401


def test_advancing_the_clock_expires_no_token(clock):
    player = create_player()
    clock.advance_time(days=60)

    assert player.get("/me").status_code == 200


def test_sign_out_applies_from_the_next_request():
    player = create_player()

    player.post("/auth/sign-out")

    assert player.get("/me").status_code == 401


def test_sign_out_invalidates_the_refresh_token():
    player = create_player()

    player.post("/auth/sign-out")

    assert refresh_tokens(player.refresh_token).status_code == 401


def test_sign_out_leaves_other_sign_ins_active():
    player = create_player()
    other_client = player.sign_in_on_device(player.device_id)

    player.post("/auth/sign-out")

    assert other_client.get("/me").status_code == 200
