import re
from functools import partial

import pytest

from playlode.accounts.models import User
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import open_transaction
from tests.helpers.deletion import delete_account
from tests.helpers.factories import create_player
from tests.helpers.registration import register_account, submit_registration, verify_email


def test_registration_returns_the_new_account(mailer):
    response = register_account(mailer, displayName="Nova", avatarKey="avatar-05")

    expected_fields = {"displayName": "Nova", "avatarKey": "avatar-05", "xpBalance": 0}
    assert expected_fields.items() <= response.json["user"].items()


def test_referral_code_has_8_unambiguous_characters(mailer):
    referral_code = register_account(mailer).json["user"]["referralCode"]

    assert re.fullmatch("[A-HJ-NP-Z2-9]{8}", referral_code)


def test_token_of_another_address_is_refused(mailer):
    response = submit_registration(verify_email(mailer), email="other@example.com")

    assert get_refusal(response) == (422, "verification_expired")


def test_token_expires_after_30_minutes(mailer, clock):
    token = verify_email(mailer)
    clock.advance_time(minutes=30)

    assert get_refusal(submit_registration(token)) == (422, "verification_expired")


def test_repeated_registration_signs_in(mailer):
    token = verify_email(mailer)
    user_id = submit_registration(token).json["user"]["id"]

    assert submit_registration(token).json["user"]["id"] == user_id


def test_refusal_is_equal_for_known_and_unknown_addresses():
    known_response = submit_registration("forged", email=create_player().email)

    assert known_response.json == submit_registration("forged").json


def test_registration_requires_consent(mailer):
    response = register_account(mailer, termsAccepted=False)

    assert list(response.json["fieldErrors"]) == ["registration.termsAccepted"]


@pytest.mark.parametrize("password", ["a" * 7, "a" * 129])
def test_password_length_is_bounded(mailer, password):
    assert list(register_account(mailer, password=password).json["fieldErrors"]) == ["password"]


def test_password_is_stored_as_an_argon2id_hash(mailer):
    user_id = register_account(mailer).json["user"]["id"]

    with open_transaction() as session:
        assert session.get(User, user_id).password_hash.startswith("$argon2id$")


def test_display_name_is_unique_without_regard_to_case(mailer):
    create_player(display_name="Nova")

    assert get_refusal(register_account(mailer, displayName="NOVA")) == (409, "display_name_taken")


def test_refused_registration_keeps_its_token_usable(mailer):
    create_player(display_name="Nova")
    token = verify_email(mailer)
    submit_registration(token, displayName="Nova")

    assert submit_registration(token, displayName="Nova2").status_code == 200


@pytest.mark.parametrize(("name", "is_available"), [("nova", False), ("Nova2", True)])
def test_display_name_check_reports_availability(guest, name, is_available):
    create_player(display_name="Nova")

    response = guest.post("/auth/display-name/check", {"displayName": name})

    assert response.json == {"isAvailable": is_available}


def test_referral_code_is_accepted_in_lower_case_with_spaces(mailer):
    referrer = create_player()

    response = register_account(mailer, referralCode=f" {referrer.referral_code.lower()} ")

    with open_transaction() as session:
        assert session.get(User, response.json["user"]["id"]).referred_by_id == referrer.id


def test_unknown_referral_code_is_refused(mailer):
    response = register_account(mailer, referralCode="AAAAAAAA")

    assert get_refusal(response) == (422, "referral_code_unknown")


def test_referral_code_is_refused_on_its_owners_device(mailer):
    owner = create_player()

    response = register_account(mailer, referralCode=owner.referral_code, device_id=owner.device_id)

    assert get_refusal(response) == (422, "referral_code_own")


def test_referral_code_of_a_deleted_account_is_refused(player, mailer):
    delete_account(player)

    response = register_account(mailer, referralCode=player.referral_code)

    assert get_refusal(response) == (422, "referral_code_unknown")


def test_referral_code_check_returns_the_offer(guest):
    body = {"referralCode": create_player().referral_code, "deviceId": "new-device"}

    response = guest.post("/auth/referral-code/check", body)

    assert response.json == {"thresholdXp": 100, "bonusXp": 200}


def test_parallel_registrations_put_3_accounts_on_a_device(mailer):
    emails = [f"user{index}@example.com" for index in range(6)]
    actions = [partial(submit_registration, verify_email(mailer, email), email) for email in emails]

    statuses = [response.status_code for response in run_in_parallel(actions)]

    assert sorted(statuses) == [200] * 3 + [403] * 3
