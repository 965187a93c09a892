import pytest

from tests.helpers.clients import get_refusal
from tests.helpers.factories import create_player, suspend_user


@pytest.mark.parametrize("name", ["Zoë", "李小龍", "محمد", "Night Owl", "Badminton", "x" * 20])
def test_valid_display_name_is_stored_as_entered(name):
    assert create_player().patch("/me", {"displayName": name}).json["displayName"] == name


def test_display_name_is_trimmed():
    assert create_player().patch("/me", {"displayName": " Nova "}).json["displayName"] == "Nova"


@pytest.mark.parametrize(
    "name",
    ["ab", "x" * 21, "   ", "No\u200bva", "\u2800" * 3, "No\x00va", "TheAdmin", "Play_lode"],
)
def test_invalid_display_name_is_refused(name):
    response = create_player().patch("/me", {"displayName": name})

    assert list(response.json["fieldErrors"]) == ["displayName"]


def test_full_width_form_of_a_taken_name_is_refused():
    create_player(display_name="Nova")

    response = create_player().patch("/me", {"displayName": "Ｎｏｖａ"})

    assert get_refusal(response) == (409, "display_name_taken")


def test_avatar_changes_without_the_name():
    player = create_player()

    player.patch("/me", {"avatarKey": "avatar-07"})

    account = player.get("/me").json
    assert (account["avatarKey"], account["displayName"]) == ("avatar-07", player.display_name)


def test_suspended_player_cannot_change_the_name(player):
    suspend_user(player)

    assert get_refusal(player.patch("/me", {"displayName": "Comet"})) == (403, "account_suspended")


def test_suspended_player_can_change_the_avatar(player):
    suspend_user(player)

    response = player.patch("/me", {"displayName": player.display_name, "avatarKey": "avatar-07"})

    assert response.json["avatarKey"] == "avatar-07"
