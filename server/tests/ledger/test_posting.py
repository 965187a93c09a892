from contextlib import suppress
from functools import partial

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError

from playlode.ledger.models import LedgerEntry
from playlode.ledger.service import InsufficientBalanceError
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import open_transaction
from tests.helpers.factories import create_player, post_xp, update_user


def test_entry_carries_the_balance_after_it():
    assert post_xp(create_player(xp_balance=100), -30).balance_after == 70


def test_debit_above_the_balance_is_refused():
    with pytest.raises(InsufficientBalanceError, match="xp_balance=100 is below cost=101"):
        post_xp(create_player(xp_balance=100), -101)


def post_in_parallel(player, amounts):
    """Return the amounts that the ledger then holds."""

    def attempt_posting(amount):
        with suppress(InsufficientBalanceError):
            post_xp(player, amount)

    run_in_parallel([partial(attempt_posting, amount) for amount in amounts])
    return [item["amount"] for item in player.get("/ledger?limit=100").json["items"]]


def test_50_parallel_postings_lose_no_credit(player):
    assert post_in_parallel(player, [10, -15] * 25).count(10) == 25


def test_50_parallel_postings_keep_the_balance_equal_to_the_ledger_sum(player):
    posted_amounts = post_in_parallel(player, [10, -15] * 25)

    assert player.get_xp_balance() == sum(posted_amounts) >= 0


def test_database_refuses_a_repeated_event_key():
    player = create_player()
    post_xp(player, 10, event_key="streak:2027-01-06")

    with pytest.raises(IntegrityError, match="event_key"):
        post_xp(player, 10, event_key="streak:2027-01-06")


def test_database_refuses_a_negative_balance():
    with pytest.raises(IntegrityError, match="xp_balance_not_negative"):
        update_user(create_player(), xp_balance=-1)


@pytest.mark.parametrize("statement", [update(LedgerEntry).values(amount=1), delete(LedgerEntry)])
def test_database_refuses_to_change_an_entry(statement):
    create_player(xp_balance=100)

    with pytest.raises(IntegrityError, match="append-only"), open_transaction() as session:
        session.execute(statement)


def test_posting_emits_the_new_balances(events):
    post_xp(create_player(), 10)

    assert events.list_payloads("balanceChanged") == [{"xpBalance": 10, "ticketBalance": 0}]


def test_ended_sign_in_receives_no_balance_event(events):
    player = create_player()
    player.post("/auth/sign-out")

    post_xp(player, 10)

    assert events.list_payloads("balanceChanged") == []
