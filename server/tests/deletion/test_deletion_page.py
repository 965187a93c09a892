import pytest

from tests.helpers import context
from tests.helpers.clients import get_refusal
from tests.helpers.deletion import delete_account
from tests.helpers.factories import create_operator, create_player
from tests.helpers.registration import request_code

UNKNOWN_EMAIL = "nobody@example.com"


def submit_email(email):
    return context.app.test_client().post("/delete-account", data={"email": email})


def submit_confirmation(email, code, confirmation="DELETE"):
    form = {"email": email, "code": code, "confirmation": confirmation}
    return context.app.test_client().post("/delete-account/confirm", data=form)


def submit_incorrect_code(email):
    submit_email(email)
    return submit_confirmation(email, "wrong")


def submit_email_twice(email):
    submit_email(email)
    return submit_email(email)


def test_mailed_code_deletes_the_account(mailer):
    player = create_player()
    submit_email(player.email)

    submit_confirmation(player.email, mailer.get_latest_code())

    assert get_refusal(player.create_session()) == (403, "account_pending_deletion")


def test_mail_names_the_balance_that_will_be_lost(mailer):
    submit_email(create_player(xp_balance=3_420, ticket_balance=12).email)

    assert "XP: 3,420\nTickets: 12" in mailer.mails[-1].body


def test_repeated_deletion_shows_the_first_erasure_date(clock, mailer):
    player = create_player()
    delete_account(player)
    clock.advance_time(days=5)
    submit_email(player.email)

    assert "3 February 2027" in submit_confirmation(player.email, mailer.get_latest_code()).text


def test_incorrect_confirmation_word_deletes_nothing(mailer):
    player = create_player()
    submit_email(player.email)

    submit_confirmation(player.email, mailer.get_latest_code(), confirmation="yes")

    assert player.get("/me").status_code == 200


def test_password_reset_code_deletes_nothing(mailer):
    player = create_player()
    request_code(player.email, "passwordReset")

    submit_confirmation(player.email, mailer.get_latest_code())

    assert player.get("/me").status_code == 200


def test_5_incorrect_codes_expire_the_code(mailer):
    player = create_player()
    submit_email(player.email)
    for _ in range(5):
        submit_confirmation(player.email, "wrong")

    assert "has expired" in submit_confirmation(player.email, mailer.get_latest_code()).text


def test_last_operator_is_refused(mailer):
    operator = create_operator()
    submit_email(operator.email)

    response = submit_confirmation(operator.email, mailer.get_latest_code())

    assert "at least one operator" in response.text


@pytest.mark.parametrize("submit_form", [submit_email, submit_email_twice, submit_incorrect_code])
def test_response_is_the_same_for_an_unknown_address(submit_form):
    email = create_player().email

    known_response, unknown_response = submit_form(email), submit_form(UNKNOWN_EMAIL)

    assert known_response.status_code == unknown_response.status_code
    assert known_response.text.replace(email, UNKNOWN_EMAIL) == unknown_response.text


def test_unknown_address_gets_no_mail(mailer):
    submit_email(UNKNOWN_EMAIL)

    assert mailer.mails == []


def test_invalid_address_is_shown_as_text():
    assert 'value="&#34;&gt;&lt;b&gt;"' in submit_email('"><b>').text


def test_page_allows_no_script(guest):
    policy = guest.get("/delete-account").content_security_policy

    assert (policy.default_src, policy.script_src) == ("'none'", None)


def test_rate_limit_is_answered_with_a_page(dependencies, monkeypatch):
    monkeypatch.setattr(dependencies.settings, "auth_rate_limit", "1/hour")
    submit_email("first@example.com")

    response = submit_email("second@example.com")

    assert (response.status_code, response.mimetype) == (429, "text/html")
