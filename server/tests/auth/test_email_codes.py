from sqlalchemy import func, select

from playlode.accounts.models import EmailCode
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import open_transaction, run_jobs
from tests.helpers.factories import create_player
from tests.helpers.registration import request_code, submit_code

INCORRECT_CODE = "incorrect"


def test_request_is_accepted():
    assert request_code().status_code == 202


def test_address_with_a_non_ascii_local_part_is_refused():
    assert list(request_code("josé@example.com").json["fieldErrors"]) == ["email"]


def test_code_pasted_with_spaces_is_accepted(mailer):
    request_code()
    code = mailer.get_latest_code()

    assert submit_code(f" {code[:3]} {code[3:]}\n").status_code == 200


def test_incorrect_code_is_refused():
    request_code()

    assert get_refusal(submit_code(INCORRECT_CODE)) == (422, "code_incorrect")


def test_code_expires_after_10_minutes(mailer, clock):
    request_code()
    clock.advance_time(minutes=10)

    assert get_refusal(submit_code(mailer.get_latest_code())) == (422, "code_expired")


def test_code_is_single_use(mailer):
    request_code()
    submit_code(mailer.get_latest_code())

    assert get_refusal(submit_code(mailer.get_latest_code())) == (422, "code_expired")


def test_code_is_refused_for_another_purpose(mailer):
    request_code()

    assert submit_code(mailer.get_latest_code(), purpose="passwordReset").status_code == 422


def test_parallel_submissions_get_5_attempts_in_total():
    request_code()

    responses = run_in_parallel([lambda: submit_code(INCORRECT_CODE)] * 12)

    assert [response.json["code"] for response in responses].count("code_incorrect") == 5


def test_resend_within_60_seconds_is_refused(clock):
    request_code()
    clock.advance_time(seconds=59)

    assert get_refusal(request_code()) == (429, "code_resend_too_soon")


def test_20_failed_attempts_in_a_day_block_a_correct_code(mailer, clock):
    for _ in range(4):
        request_code()
        for _ in range(5):
            submit_code(INCORRECT_CODE)
        clock.advance_time(seconds=60)
    request_code()

    assert get_refusal(submit_code(mailer.get_latest_code())) == (429, "too_many_attempts")


def test_registration_with_known_address_mails_a_notice(mailer):
    request_code(create_player().email)

    assert [mail.subject for mail in mailer.mails] == ["You already have a Playlode account"]


def test_password_reset_for_unknown_address_mails_nothing(mailer):
    request_code(purpose="passwordReset")

    assert mailer.mails == []


def test_responses_are_equal_for_known_and_unknown_addresses():
    def list_responses(email):
        responses = [
            request_code(email, "passwordReset"),
            request_code(email, "passwordReset"),
            submit_code(INCORRECT_CODE, email, "passwordReset"),
        ]
        return [(response.status_code, response.json) for response in responses]

    assert list_responses(create_player().email) == list_responses("unknown@example.com")


def test_job_purges_codes_after_a_day(clock):
    request_code()
    clock.advance_time(days=1)

    run_jobs()

    with open_transaction() as session:
        assert session.scalar(select(func.count()).select_from(EmailCode)) == 0
