from playlode.accounts.models import UserStatus
from tests.helpers.clients import ApiClient, get_refusal
from tests.helpers.context import START_TIME
from tests.helpers.factories import create_player, suspend_user, update_user

INCORRECT_PASSWORD = "incorrect password"


def test_sign_in_returns_a_working_access_token():
    player = create_player()

    client = ApiClient(player.create_session().json["accessToken"])

    assert client.get("/me").json["id"] == str(player.id)


def test_email_is_accepted_in_any_case_with_spaces():
    player = create_player()

    assert player.create_session(email=f" {player.email.upper()} ").status_code == 200


def test_incorrect_password_is_refused():
    response = create_player().create_session(password=INCORRECT_PASSWORD)

    assert get_refusal(response) == (401, "credentials_invalid")


def test_unknown_address_is_refused_like_an_incorrect_password():
    player = create_player()

    response = player.create_session(email="unknown@example.com")

    assert response.json == player.create_session(password=INCORRECT_PASSWORD).json


def create_locked_out_player():
    player = create_player()
    for _ in range(10):
        player.create_session(password=INCORRECT_PASSWORD)
    return player


def test_10_failures_block_the_correct_password():
    assert get_refusal(create_locked_out_player().create_session()) == (429, "too_many_attempts")


def test_lockout_ends_after_15_minutes(clock):
    player = create_locked_out_player()
    clock.advance_time(minutes=15)

    assert player.create_session().status_code == 200


def link_three_accounts(device_id):
    players = [create_player() for _ in range(3)]
    for player in players:
        player.create_session(deviceId=device_id)
    return players


def test_fourth_account_on_a_device_is_refused():
    link_three_accounts("shared")

    response = create_player().create_session(deviceId="shared")

    assert get_refusal(response) == (403, "device_limit_reached")


def test_linked_account_signs_in_on_a_full_device():
    assert link_three_accounts("shared")[0].create_session(deviceId="shared").status_code == 200


def test_sign_in_of_a_suspended_player_returns_the_reason():
    player = create_player()
    suspend_user(player)

    assert player.create_session().json["user"]["suspensionReason"] == "Automated play"


def test_pending_deletion_is_refused_with_the_erasure_time():
    player = create_player()
    update_user(player, status=UserStatus.DELETION_PENDING, erases_at=START_TIME)

    body = player.create_session().json

    assert (body["code"], body["erasesAt"]) == ("account_pending_deletion", "2027-01-06T12:00:00Z")


def test_requests_over_the_rate_limit_are_refused(dependencies, monkeypatch):
    monkeypatch.setattr(dependencies.settings, "auth_rate_limit", "1/hour")
    player = create_player()
    player.create_session()

    assert get_refusal(player.create_session()) == (429, "rate_limited")
