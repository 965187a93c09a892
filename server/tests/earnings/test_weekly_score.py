from datetime import date

import pytest
from sqlalchemy import select

from playlode.leaderboards.models import ClosedWeek, WeeklyScore
from playlode.ledger.models import LedgerSource
from tests.helpers.context import START_TIME, open_transaction
from tests.helpers.factories import create_player, earn_xp

CURRENT_WEEK = date(2027, 1, 4)
PREVIOUS_WEEK = date(2026, 12, 28)


def list_scores():
    with open_transaction() as session:
        return session.execute(select(WeeklyScore.week_start, WeeklyScore.xp_earned)).all()


def test_earned_xp_accumulates_in_the_current_week():
    player = create_player()

    earn_xp(player, 10)
    earn_xp(player, 15)

    assert list_scores() == [(CURRENT_WEEK, 25)]


def test_prize_cannot_be_granted_as_earned_xp():
    with pytest.raises(ValueError, match="source=draw"):
        earn_xp(create_player(), 10, LedgerSource.DRAW)


def test_adjustment_adds_no_score():
    create_player(xp_balance=500)

    assert list_scores() == []


def test_score_goes_to_the_week_of_the_score_date():
    earn_xp(create_player(), 10, score_date=date(2027, 1, 3))

    assert list_scores() == [(PREVIOUS_WEEK, 10)]


@pytest.fixture
def closed_week():
    with open_transaction() as session:
        session.add(ClosedWeek(week_start=PREVIOUS_WEEK, closed_at=START_TIME))
    return PREVIOUS_WEEK


def test_xp_of_a_closed_week_is_paid(player, closed_week):
    earn_xp(player, 10, score_date=closed_week)

    assert player.get_xp_balance() == 10


def test_xp_of_a_closed_week_adds_no_score(player, closed_week):
    earn_xp(player, 10, score_date=closed_week)

    assert list_scores() == []
