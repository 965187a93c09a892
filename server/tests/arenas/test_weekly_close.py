from datetime import timedelta

import pytest
from sqlalchemy import select

from playlode.notifications.models import Notification
from tests.helpers.arenas import (
    CLOSE_TIME,
    WEEK_END,
    close_week,
    create_arena,
    create_scored_player,
    create_team,
    get_leaderboard,
    insert_weekly_scores,
)
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import START_TIME, open_transaction, run_jobs
from tests.helpers.factories import create_player, earn_xp, suspend_user


def list_rewards(player, field_name="totalXp"):
    return [reward[field_name] for reward in player.get("/home").json["weeklyRewards"]]


def list_week_states(player):
    return [week["state"] for week in player.get("/leaderboard/weeks").json["items"]]


def list_notifications():
    with open_transaction() as session:
        return session.execute(select(Notification.title, Notification.body)).all()


def test_top_10_win_500_300_200_and_then_100(clock):
    players = [create_scored_player(score) for score in range(11, 0, -1)]

    close_week(clock)

    assert list(map(list_rewards, players)) == [[500], [300], [200], *[[100]] * 7, []]


@pytest.fixture
def tied_players(clock):
    """The players at ranks 10 and 11, who have the same score."""
    insert_weekly_scores([90] * 9)
    earlier_player = create_scored_player(50)
    clock.advance_time(seconds=1)
    return [earlier_player, create_scored_player(50)]


def test_close_keeps_the_order_of_tied_players(tied_players, clock):
    live_items = get_leaderboard(tied_players[0])["items"]

    close_week(clock)

    assert get_leaderboard(tied_players[0])["items"] == live_items


def test_own_entries_of_tied_players_match_the_list(tied_players, clock):
    close_week(clock)

    own_entries = [get_leaderboard(player)["ownEntry"] for player in tied_players]
    assert own_entries == get_leaderboard(tied_players[0])["items"][9:]


def test_tie_for_rank_10_pays_only_the_earlier_player(tied_players, clock):
    close_week(clock)

    assert list(map(list_rewards, tied_players)) == [[100], []]


def test_payout_skips_a_suspended_player(clock):
    players = [create_scored_player(20), create_scored_player(10)]
    suspend_user(players[0])

    close_week(clock)

    assert list(map(list_rewards, players)) == [[], [500]]


def test_every_member_of_only_the_top_team_wins_100(clock):
    arena_id = create_arena()
    other_player, scored_member, idle_member = (
        create_scored_player(10),
        create_scored_player(20),
        create_player(),
    )
    create_team(arena_id, [other_player], "Rivals")
    create_team(arena_id, [scored_member, idle_member])

    close_week(clock)

    team_rewards = [
        list_rewards(player, "teamXp") for player in (scored_member, idle_member, other_player)
    ]
    assert team_rewards == [[100], [100], [0]]


def test_each_arena_pays_its_top_team(clock):
    player = create_scored_player(10)
    create_team(create_arena(), [player])
    create_team(create_arena(), [player])

    close_week(clock)

    assert list_rewards(player, "teamXp") == [200]


def test_team_with_a_score_of_0_wins_nothing(clock):
    player = create_player()
    create_team(create_arena(), [player])

    close_week(clock)

    assert list_rewards(player) == []


def test_suspended_member_of_the_top_team_wins_nothing(clock):
    member = create_player()
    create_team(create_arena(), [create_scored_player(10), member])
    suspend_user(member)

    close_week(clock)

    assert list_rewards(member) == []


def test_week_is_not_rewarded_before_monday_00_05(clock):
    player = create_scored_player(10)
    clock.time = CLOSE_TIME - timedelta(seconds=1)

    run_jobs()

    assert list_week_states(player)[:2] == ["open", "closed"]


def test_week_is_rewarded_from_monday_00_05(clock):
    player = create_scored_player(10)

    close_week(clock)

    assert list_week_states(player) == ["open", "rewarded"]


def test_late_score_counts_until_the_close(clock):
    insert_weekly_scores([20])
    player = create_scored_player(10)
    clock.time = WEEK_END
    earn_xp(player, 15, score_date=START_TIME.date())

    close_week(clock)

    assert list_rewards(player) == [500]


def test_winner_is_notified_once_of_both_rewards(clock):
    create_team(create_arena(), [create_scored_player(10)])

    close_week(clock)

    assert list_notifications() == [
        ("You won a weekly reward of 600 XP", "Rank 1 and top team! Claim it within 14 days.")
    ]


def test_parallel_closes_reward_once(clock):
    player = create_scored_player(10)
    create_team(create_arena(), [player])
    clock.time = CLOSE_TIME

    run_in_parallel([run_jobs] * 4)

    assert list_rewards(player) == [600]


def test_parallel_closes_notify_once(clock):
    create_team(create_arena(), [create_scored_player(10)])
    clock.time = CLOSE_TIME

    run_in_parallel([run_jobs] * 4)

    assert len(list_notifications()) == 1


def test_late_job_closes_every_overdue_week(clock):
    player = create_scored_player(10)
    clock.time = WEEK_END
    earn_xp(player, 10)
    clock.advance_time(days=8)

    run_jobs()

    assert list_rewards(player, "weekStart") == ["2027-01-04", "2027-01-11"]


def test_claim_period_starts_when_the_close_runs(clock):
    player = create_scored_player(10)
    clock.time = WEEK_END + timedelta(days=8)

    run_jobs()

    assert list_rewards(player, "expiresAt") == ["2027-02-02T00:00:00Z"]


def test_latest_12_weeks_are_listed(clock):
    player = create_scored_player(10)
    clock.advance_time(weeks=15)

    run_jobs()

    assert list_week_states(player) == ["open"] + ["rewarded"] * 11
