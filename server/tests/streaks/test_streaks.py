from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import START_TIME
from tests.helpers.factories import create_player, suspend_user

LOS_ANGELES = ZoneInfo("America/Los_Angeles")


def create_player_with_streak(streak_day, days_since_claim):
    last_streak_date = START_TIME.date() - timedelta(days=days_since_claim)
    return create_player(streak_day=streak_day, last_streak_date=last_streak_date)


def claim_streak(player):
    claim = player.post("/streak/claim").json
    return claim["streakDay"], claim["xpGranted"]


def test_first_claim_is_day_1_for_10_xp():
    assert claim_streak(create_player()) == (1, 10)


def test_second_claim_on_the_same_day_is_refused():
    player = create_player()
    claim_streak(player)

    assert get_refusal(player.post("/streak/claim")) == (409, "already_claimed")


def test_claim_on_the_next_day_extends_the_streak():
    assert claim_streak(create_player_with_streak(3, days_since_claim=1)) == (4, 40)


def test_claim_after_missed_day_resets_streak_day_to_1():
    assert claim_streak(create_player_with_streak(3, days_since_claim=2)) == (1, 10)


def test_bonus_is_capped_at_100_xp():
    assert claim_streak(create_player_with_streak(10, days_since_claim=1)) == (11, 100)


def test_parallel_claims_pay_once():
    player = create_player()

    responses = run_in_parallel([lambda: player.post("/streak/claim")] * 8)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def claim_twice_across_a_dst_change(player, clock):
    """Both claims are in one UTC day. Return the second response."""
    clock.time = datetime(2027, 3, 13, 23, tzinfo=LOS_ANGELES).astimezone(UTC)
    claim_streak(player)
    clock.time = datetime(2027, 3, 14, 9, tzinfo=LOS_ANGELES).astimezone(UTC)
    return player.post("/streak/claim")


def test_second_claim_across_a_dst_change_is_refused(player, clock):
    assert get_refusal(claim_twice_across_a_dst_change(player, clock)) == (409, "already_claimed")


def test_second_claim_across_a_dst_change_keeps_the_streak_day(player, clock):
    claim_twice_across_a_dst_change(player, clock)

    assert player.get("/me").json["streakDay"] == 1


def test_consecutive_local_days_that_skip_a_utc_day_reset_the_streak(clock):
    player = create_player()
    clock.time = datetime(2027, 1, 11, 9, tzinfo=LOS_ANGELES).astimezone(UTC)
    claim_streak(player)
    clock.time = datetime(2027, 1, 12, 18, tzinfo=LOS_ANGELES).astimezone(UTC)

    assert claim_streak(player) == (1, 10)


def test_suspended_player_cannot_claim():
    player = create_player()
    suspend_user(player)

    assert get_refusal(player.post("/streak/claim")) == (403, "account_suspended")


def test_home_reports_a_broken_streak_as_day_0():
    assert create_player_with_streak(3, days_since_claim=2).get("/home").json["streak"]["day"] == 0


def test_home_reports_the_deadline_of_the_next_claim():
    streak = create_player_with_streak(3, days_since_claim=0).get("/home").json["streak"]

    assert streak["nextClaimClosesAt"] == "2027-01-08T00:00:00Z"


def test_home_lists_the_block_of_seven_days_that_contains_the_streak_day():
    streak = create_player_with_streak(8, days_since_claim=0).get("/home").json["streak"]

    assert [step["day"] for step in streak["steps"]] == list(range(8, 15))
