from functools import partial

import pytest
from sqlalchemy import select

from playlode.accounts.models import UserStatus
from playlode.leaderboards.models import WeeklyScore
from playlode.ledger.models import EARNED_SOURCES, LedgerEntry, LedgerSource
from playlode.notifications.models import Notification, NotificationKind
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import open_transaction
from tests.helpers.factories import create_player, earn_xp, post_xp, suspend_user, update_user

INACTIVE_STATUSES = [UserStatus.SUSPENDED, UserStatus.DELETION_PENDING, UserStatus.ERASED]
UNEARNED_SOURCES = [
    LedgerSource.DRAW,
    LedgerSource.ARENA,
    LedgerSource.REFUND,
    LedgerSource.ADJUSTMENT,
]


def list_amounts(player, source):
    statement = select(LedgerEntry.amount).filter_by(user_id=player.id, source=source)
    with open_transaction() as session:
        return session.scalars(statement).all()


list_bonuses = partial(list_amounts, source=LedgerSource.REFERRAL)
list_perks = partial(list_amounts, source=LedgerSource.REFERRAL_PERK)


def test_no_bonus_is_paid_below_100_xp(referrer, referee):
    earn_xp(referee, 99)

    assert list_bonuses(referrer) == list_bonuses(referee) == []


@pytest.mark.parametrize("source", EARNED_SOURCES)
def test_reaching_100_earned_xp_pays_both_200_xp(referrer, referee, source):
    earn_xp(referee, 99)

    earn_xp(referee, 1, source)

    assert list_bonuses(referrer) == list_bonuses(referee) == [200]


@pytest.mark.parametrize("source", UNEARNED_SOURCES)
def test_unearned_xp_does_not_count_toward_the_bonus(referee, source):
    post_xp(referee, 500, source)

    earn_xp(referee, 99)

    assert list_bonuses(referee) == []


def test_referral_xp_does_not_count_toward_the_bonus(referrer, referee):
    earn_xp(create_player(referrer=referee), 100)

    earn_xp(referee, 99)

    assert list_bonuses(referrer) == []


def test_referral_xp_adds_no_weekly_score(referee):
    earn_xp(referee, 100)
    earn_xp(referee, 40)

    with open_transaction() as session:
        scores = session.execute(select(WeeklyScore.user_id, WeeklyScore.xp_earned)).all()
    assert scores == [(referee.id, 140)]


def test_bonus_notifies_both_users(referrer, referee):
    earn_xp(referee, 100)

    statement = select(Notification.user_id).filter_by(kind=NotificationKind.REFERRAL_BONUS)
    with open_transaction() as session:
        assert sorted(session.scalars(statement)) == sorted([referrer.id, referee.id])


def test_claim_that_pays_the_bonus_reports_the_balance_with_it(referee):
    earn_xp(referee, 90)

    assert referee.post("/streak/claim").json["balances"]["xpBalance"] == 300


def test_parallel_grants_pay_the_bonus_once(referrer, referee):
    run_in_parallel([lambda: earn_xp(referee, 100)] * 8)

    assert list_bonuses(referrer) == list_bonuses(referee) == [200]


def test_grant_that_pays_the_bonus_pays_no_perk(referrer, referee):
    earn_xp(referee, 1_000)

    assert list_perks(referrer) == []


def test_grant_below_the_threshold_pays_no_perk(referrer, referee):
    earn_xp(referee, 80)

    assert list_perks(referrer) == []


@pytest.mark.parametrize(
    ("source", "expected_perks"),
    [
        (LedgerSource.GAME, [2]),
        (LedgerSource.TASK, [2]),
        (LedgerSource.MINING, [2]),
        (LedgerSource.STREAK, []),
        (LedgerSource.DROP, []),
    ],
)
def test_only_game_task_and_mining_xp_pay_a_perk(referrer, referee, source, expected_perks):
    earn_xp(referee, 100)

    earn_xp(referee, 40, source)

    assert list_perks(referrer) == expected_perks


@pytest.mark.parametrize(("xp_amount", "expected_perks"), [(19, []), (20, [1]), (39, [1])])
def test_perk_is_floored(referrer, referee, xp_amount, expected_perks):
    earn_xp(referee, 100)

    earn_xp(referee, xp_amount)

    assert list_perks(referrer) == expected_perks


def test_perk_costs_the_referee_nothing(referee):
    earn_xp(referee, 100)

    earn_xp(referee, 40)

    assert referee.get_xp_balance() == 100 + 200 + 40


def test_perk_is_paid_only_to_the_direct_referrer(referrer, referee):
    indirect_referee = create_player(referrer=referee)
    earn_xp(referee, 100)
    earn_xp(indirect_referee, 100)

    earn_xp(indirect_referee, 1_000)

    assert (list_perks(referee), list_perks(referrer)) == ([50], [])


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
def test_referee_of_an_inactive_referrer_gets_the_bonus(referrer, referee, status):
    update_user(referrer, status=status)

    earn_xp(referee, 100)

    assert list_bonuses(referee) == [200]


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
def test_inactive_referrer_gets_no_bonus(referrer, referee, status):
    update_user(referrer, status=status)

    earn_xp(referee, 100)

    assert list_bonuses(referrer) == []


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
def test_inactive_referrer_gets_no_perk(referrer, referee, status):
    earn_xp(referee, 100)
    update_user(referrer, status=status)

    earn_xp(referee, 40)

    assert list_perks(referrer) == []


@pytest.fixture
def restored_referrer(referrer, referee):
    """Was suspended when `referee` reached the bonus threshold."""
    suspend_user(referrer)
    earn_xp(referee, 100)
    update_user(referrer, status=UserStatus.ACTIVE)
    return referrer


def test_restored_referrer_gets_perks(restored_referrer, referee):
    earn_xp(referee, 40)

    assert list_perks(restored_referrer) == [2]


def test_restored_referrer_does_not_get_the_missed_bonus(restored_referrer, referee):
    earn_xp(referee, 40)

    assert list_bonuses(restored_referrer) == []


def test_parallel_perks_from_several_referees_are_all_paid(referrer):
    referees = [create_player(referrer=referrer) for _ in range(8)]
    for referee in referees:
        earn_xp(referee, 100)

    run_in_parallel([partial(earn_xp, referee, 40) for referee in referees])

    assert referrer.get_xp_balance() == 8 * (200 + 2)


def test_chain_of_referrers_earns_in_parallel_without_a_deadlock():
    chain = [create_player()]
    for _ in range(7):
        chain.append(create_player(referrer=chain[-1]))

    for _ in range(4):
        run_in_parallel([partial(earn_xp, player, 100) for player in chain])

    assert [list_perks(player) for player in chain[:-1]] == [[5, 5, 5]] * 7
