import pytest

from tests.helpers.clients import ApiClient, get_refusal
from tests.helpers.factories import create_player
from tests.helpers.registration import verify_email

NEW_PASSWORD = "a new password"


@pytest.fixture
def token(player, mailer):
    return verify_email(mailer, player.email, "passwordReset")


def reset_password(player, token):
    credentials = {"email": player.email, "password": NEW_PASSWORD, "deviceId": player.device_id}
    return ApiClient().post("/auth/password", credentials | {"verificationToken": token})


def test_reset_signs_in(player, token):
    client = ApiClient(reset_password(player, token).json["accessToken"])

    assert client.get("/me").status_code == 200


def test_new_password_is_accepted(player, token):
    reset_password(player, token)

    assert player.create_session(password=NEW_PASSWORD).status_code == 200


def test_old_password_is_refused(player, token):
    reset_password(player, token)

    assert player.create_session().status_code == 401


def test_reset_ends_other_sign_ins(player, token):
    reset_password(player, token)

    assert player.get("/me").status_code == 401


def test_token_is_single_use(player, token):
    reset_password(player, token)

    assert get_refusal(reset_password(player, token)) == (422, "verification_expired")


def test_token_cannot_reset_another_account(token):
    assert get_refusal(reset_password(create_player(), token)) == (422, "verification_expired")
