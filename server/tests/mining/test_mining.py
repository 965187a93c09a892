import pytest
from sqlalchemy import select

from playlode.mining.models import MiningSession, MiningState
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import open_transaction, run_jobs
from tests.helpers.factories import create_player, suspend_user


@pytest.fixture
def miner():
    player = create_player()
    player.post("/mining/start")
    return player


def test_run_ends_after_8_hours():
    assert create_player().post("/mining/start").json["endsAt"] == "2027-01-06T20:00:00Z"


def test_claim_before_the_end_is_refused(miner, clock):
    clock.advance_time(hours=8, seconds=-1)

    assert get_refusal(miner.post("/mining/claim")) == (409, "mining_not_finished")


@pytest.mark.parametrize("elapsed_hours", [8, 8 * 24])
def test_finished_run_pays_80_xp(miner, clock, elapsed_hours):
    clock.advance_time(hours=elapsed_hours)

    assert miner.post("/mining/claim").json["xpGranted"] == 80


def test_start_is_refused_until_the_run_is_claimed(miner, clock):
    clock.advance_time(hours=9)

    assert get_refusal(miner.post("/mining/start")) == (409, "mining_in_progress")


def test_start_is_accepted_after_the_claim(miner, clock):
    clock.advance_time(hours=8)
    miner.post("/mining/claim")

    assert miner.post("/mining/start").status_code == 200


def test_parallel_starts_create_one_run():
    player = create_player()

    responses = run_in_parallel([lambda: player.post("/mining/start")] * 8)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_parallel_claims_pay_once(miner, clock):
    clock.advance_time(hours=8)

    run_in_parallel([lambda: miner.post("/mining/claim")] * 8)

    assert miner.get_xp_balance() == 80


@pytest.mark.parametrize("path", ["/mining/start", "/mining/claim"])
def test_suspended_player_is_refused(miner, path):
    suspend_user(miner)

    assert get_refusal(miner.post(path)) == (403, "account_suspended")


def test_home_reports_a_finished_run_before_the_job_runs(miner, clock):
    clock.advance_time(hours=8)

    assert miner.get("/home").json["mining"]["run"]["state"] == "claimable"


@pytest.mark.parametrize(
    ("elapsed_hours", "expected_state"), [(7, MiningState.RUNNING), (8, MiningState.CLAIMABLE)]
)
def test_job_completes_only_finished_runs(miner, clock, elapsed_hours, expected_state):
    clock.advance_time(hours=elapsed_hours)

    run_jobs()

    with open_transaction() as session:
        assert session.scalar(select(MiningSession.state)) is expected_state
