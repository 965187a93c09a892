from tests.support.clients import ApiClient, get_refusal
from tests.support.factories import create_player


def unlink_device(operator, player, device_id):
    return operator.post(f"/operator/players/{player.id}/unlink-device", {"deviceId": device_id})


def sign_in(player, device_id):
    return ApiClient(player.create_session(deviceId=device_id).json["accessToken"])


def test_sign_in_on_the_device_ends(operator, player):
    unlink_device(operator, player, player.device_id)

    assert get_refusal(player.get("/me")) == (401, "token_invalid")


def test_sign_in_on_another_device_continues(operator, player):
    tablet = sign_in(player, "second-device")

    unlink_device(operator, player, player.device_id)

    assert tablet.get("/me").status_code == 200


def test_other_account_on_the_device_stays_signed_in(operator, player):
    sibling = sign_in(create_player(), player.device_id)

    unlink_device(operator, player, player.device_id)

    assert sibling.get("/me").status_code == 200


def test_full_device_accepts_another_account(operator, player):
    sign_in(create_player(), player.device_id)
    sign_in(create_player(), player.device_id)

    unlink_device(operator, player, player.device_id)

    assert create_player().create_session(deviceId=player.device_id).status_code == 200


def test_another_players_device_is_not_found(operator, player):
    response = unlink_device(operator, player, create_player().device_id)

    assert get_refusal(response) == (404, "not_found")
