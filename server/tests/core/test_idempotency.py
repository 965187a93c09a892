from tests.helpers.clients import get_refusal
from tests.helpers.context import run_jobs
from tests.helpers.factories import create_player, earn_xp
from tests.helpers.redemptions import create_catalogue_item, redeem_item
from tests.helpers.tickets import submit_ticket


def test_key_is_refused_with_another_body(player):
    submit_ticket(player, idempotency_key="key")

    response = submit_ticket(player, idempotency_key="key", subject="Another subject")

    assert get_refusal(response) == (422, "idempotency_key_reused")


def test_key_of_another_player_replays_nothing(player):
    submit_ticket(create_player(), idempotency_key="key")

    assert submit_ticket(player, idempotency_key="key").json["userId"] == str(player.id)


def test_key_of_a_refused_request_can_be_used_again(player):
    item = create_catalogue_item()
    redeem_item(player, item, idempotency_key="key")
    earn_xp(player, 5_000)

    assert redeem_item(player, item, idempotency_key="key").status_code == 201


def test_job_purges_a_key_after_14_days(player, clock):
    first_id = submit_ticket(player, idempotency_key="key").json["id"]
    clock.advance_time(days=14, seconds=1)

    run_jobs()

    assert submit_ticket(player, idempotency_key="key").json["id"] != first_id
