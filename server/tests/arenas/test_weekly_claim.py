import pytest

from tests.helpers.arenas import (
    claim_reward,
    close_week,
    create_arena,
    create_scored_player,
    create_team,
)
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.factories import create_player, suspend_user


@pytest.fixture
def winner(clock):
    """Earned 10 XP, which won rank 1 and the arena."""
    player = create_scored_player(10)
    create_team(create_arena(), [player])
    close_week(clock)
    return player


def list_reward_states(player):
    weeks = player.get("/leaderboard/weeks").json["items"]
    return [week["reward"]["state"] for week in weeks if week["reward"]]


def test_one_claim_collects_the_player_and_team_rewards(winner):
    assert claim_reward(winner).json["xpGranted"] == 600


def test_ledger_entry_describes_the_reward(winner):
    claim_reward(winner)

    entry = winner.get("/ledger").json["items"][0]
    assert (entry["source"], entry["description"]) == (
        "arena",
        "Weekly reward: rank 1 and top team",
    )


def test_reward_adds_no_weekly_score(winner):
    claim_reward(winner)

    assert winner.get("/leaderboard/players").json["items"] == []


def test_second_claim_is_refused(winner):
    claim_reward(winner)

    assert get_refusal(claim_reward(winner)) == (409, "already_claimed")


def test_parallel_claims_pay_once(winner):
    responses = run_in_parallel([lambda: claim_reward(winner)] * 8)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_claim_in_the_last_second_is_accepted(winner, clock):
    clock.advance_time(days=14, seconds=-1)

    assert claim_reward(winner).status_code == 200


def test_claim_after_14_days_is_refused(winner, clock):
    clock.advance_time(days=14)

    assert get_refusal(claim_reward(winner)) == (409, "claim_expired")


@pytest.mark.usefixtures("winner")
def test_player_cannot_claim_the_reward_of_another():
    assert get_refusal(claim_reward(create_player())) == (404, "not_found")


def test_suspended_winner_is_refused(winner):
    suspend_user(winner)

    assert get_refusal(claim_reward(winner)) == (403, "account_suspended")


def test_home_omits_a_claimed_reward(winner):
    claim_reward(winner)

    assert winner.get("/home").json["weeklyRewards"] == []


def test_home_omits_an_expired_reward(winner, clock):
    clock.advance_time(days=14)

    assert winner.get("/home").json["weeklyRewards"] == []


@pytest.mark.parametrize(("elapsed_days", "expected_state"), [(13, "claimable"), (14, "expired")])
def test_week_reports_an_unclaimed_reward(winner, clock, elapsed_days, expected_state):
    clock.advance_time(days=elapsed_days)

    assert list_reward_states(winner) == [expected_state]


def test_week_reports_a_claimed_reward(winner):
    claim_reward(winner)

    assert list_reward_states(winner) == ["claimed"]
