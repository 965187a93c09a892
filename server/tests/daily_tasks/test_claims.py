from uuid import uuid4

from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.factories import create_player, earn_xp, suspend_user
from tests.helpers.tasks import claim_task, create_task


def test_claim_pays_the_xp_and_the_tickets(sharer):
    task = create_task(xpReward=20, ticketReward=2)

    assert claim_task(sharer, task).json == {
        "xpGranted": 20,
        "ticketsGranted": 2,
        "balances": {"xpBalance": 20, "ticketBalance": 2},
    }


def test_claim_without_a_ticket_reward_posts_one_entry_for_the_task(sharer):
    task = create_task()

    claim_task(sharer, task)

    [entry] = sharer.get("/ledger").json["items"]
    assert (entry["source"], entry["refId"]) == ("task", str(task.id))


def test_task_xp_pays_the_referral_perk():
    referrer = create_player()
    referee = create_player(referrer=referrer)
    earn_xp(referee, 100)
    referee.post("/tasks/share")

    claim_task(referee, create_task(xpReward=60))

    assert referrer.get_xp_balance() == 200 + 3


def test_one_activity_completes_every_task_of_its_kind(sharer):
    claim_task(sharer, create_task(xpReward=20))
    claim_task(sharer, create_task(xpReward=30))

    assert sharer.get_xp_balance() == 50


def test_incomplete_task_is_refused(sharer):
    assert get_refusal(claim_task(sharer, create_task(target=2))) == (409, "task_incomplete")


def test_repeated_claim_is_refused(sharer):
    task = create_task()
    claim_task(sharer, task)

    assert get_refusal(claim_task(sharer, task)) == (409, "already_claimed")


def test_only_one_of_parallel_claims_is_accepted(sharer):
    task = create_task(ticketReward=2)

    responses = run_in_parallel([lambda: claim_task(sharer, task)] * 8)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_claim_is_accepted_until_two_days_after_the_date(sharer, clock):
    task = create_task()
    clock.advance_time(days=2, hours=12, seconds=-1)

    assert claim_task(sharer, task).status_code == 200


def test_expired_claim_is_refused(sharer, clock):
    task = create_task()
    clock.advance_time(days=2, hours=12)

    assert get_refusal(claim_task(sharer, task)) == (409, "claim_expired")


def test_future_task_is_not_found(sharer):
    assert get_refusal(claim_task(sharer, create_task(date="2027-01-07"))) == (404, "not_found")


def test_unknown_task_is_not_found(sharer):
    assert get_refusal(sharer.post(f"/tasks/{uuid4()}/claim")) == (404, "not_found")


def test_suspended_player_is_refused(sharer):
    suspend_user(sharer)

    assert get_refusal(claim_task(sharer, create_task())) == (403, "account_suspended")
