from tests.helpers.clients import get_refusal
from tests.helpers.factories import create_player


def unlink_device(operator, player, device_id):
    return operator.post(f"/operator/players/{player.id}/unlink-device", {"deviceId": device_id})


def test_sign_in_on_the_device_ends(operator, player):
    unlink_device(operator, player, player.device_id)

    assert get_refusal(player.get("/me")) == (401, "token_invalid")


def test_sign_in_on_another_device_continues(operator, player):
    other_client = player.sign_in_on_device("second-device")

    unlink_device(operator, player, player.device_id)

    assert other_client.get("/me").status_code == 200


def test_other_account_on_the_device_stays_signed_in(operator, player):
    other_client = create_player().sign_in_on_device(player.device_id)

    unlink_device(operator, player, player.device_id)

    assert other_client.get("/me").status_code == 200


def test_full_device_accepts_another_account(operator, player):
    create_player().sign_in_on_device(player.device_id)
    create_player().sign_in_on_device(player.device_id)

    unlink_device(operator, player, player.device_id)

    assert create_player().create_session(deviceId=player.device_id).status_code == 200


def test_another_players_device_is_not_found(operator, player):
    response = unlink_device(operator, player, create_player().device_id)

    assert get_refusal(response) == (404, "not_found")
