"""The invariants of every account, after any sequence of actions."""

from dataclasses import dataclass
from itertools import accumulate

from sqlalchemy import select

from playlode.accounts.models import User, UserStatus
from playlode.draws.models import Draw, DrawEntry, DrawState
from playlode.leaderboards.models import WeeklyScore
from playlode.ledger.models import EARNED_SOURCES, Currency, LedgerEntry, LedgerSource
from playlode.redemptions.models import Redemption, RedemptionState
from playlode.referrals.rules import BONUS_THRESHOLD_XP, BONUS_XP
from tests.helpers.context import open_transaction

REFUNDED_STATES = {RedemptionState.CANCELLED, RedemptionState.REJECTED}


@dataclass(frozen=True)
class AccountSnapshot:
    user: User
    entries: list
    redemptions: list
    draw_entries: list
    weekly_scores: list

    def list_entries(self, **column_values):
        return [
            entry
            for entry in self.entries
            if all(getattr(entry, name) == value for name, value in column_values.items())
        ]

    def list_amounts(self, **column_values):
        return [entry.amount for entry in self.list_entries(**column_values)]

    def sum_earned_xp(self):
        xp_entries = self.list_entries(currency=Currency.XP)
        return sum(entry.amount for entry in xp_entries if entry.source in EARNED_SOURCES)


def take_snapshot(user_id):
    entries = select(LedgerEntry.__table__).filter_by(user_id=user_id).order_by("sequence_number")
    draw_entries = select(DrawEntry, Draw).filter_by(user_id=user_id).join(Draw)
    with open_transaction() as session:
        return AccountSnapshot(
            user=session.get_one(User, user_id),
            entries=session.execute(entries).all(),
            redemptions=session.scalars(select(Redemption).filter_by(user_id=user_id)).all(),
            draw_entries=session.execute(draw_entries).all(),
            weekly_scores=session.scalars(select(WeeklyScore).filter_by(user_id=user_id)).all(),
        )


def check_account(account, previous):
    _check_balances_equal_ledger_sums(account)
    _check_each_entry_carries_the_running_balance(account)
    _check_redemptions_are_charged_and_refunded_once(account)
    _check_draws_keep_their_tickets_unless_cancelled(account)
    _check_only_the_winner_gets_a_draws_prize(account)
    _check_weekly_scores_add_up_to_earned_xp(account)
    _check_referral_bonus_follows_the_threshold(account)
    _check_entries_are_only_appended(account, previous)
    _check_inactive_player_neither_earns_nor_spends(account, previous)


def _check_balances_equal_ledger_sums(account):
    assert account.user.xp_balance == sum(account.list_amounts(currency=Currency.XP))
    assert account.user.ticket_balance == sum(account.list_amounts(currency=Currency.TICKET))


def _check_each_entry_carries_the_running_balance(account):
    for currency in Currency:
        balances = [entry.balance_after for entry in account.list_entries(currency=currency)]
        assert balances == list(accumulate(account.list_amounts(currency=currency)))
        assert min(balances) >= 0


def _check_redemptions_are_charged_and_refunded_once(account):
    for redemption in account.redemptions:
        cost = redemption.xp_cost
        expected_amounts = [-cost, cost] if redemption.state in REFUNDED_STATES else [-cost]
        assert account.list_amounts(ref_id=redemption.id) == expected_amounts


def _check_draws_keep_their_tickets_unless_cancelled(account):
    for entry, draw in account.draw_entries:
        is_refunded = draw.state is DrawState.CANCELLED and entry.is_settled
        expected_sum = 0 if is_refunded else -entry.count * draw.ticket_cost
        assert sum(account.list_amounts(ref_id=draw.id, currency=Currency.TICKET)) == expected_sum


def _check_only_the_winner_gets_a_draws_prize(account):
    for _, draw in account.draw_entries:
        expected_amounts = [draw.prize_xp] if draw.winner_id == account.user.id else []
        assert account.list_amounts(ref_id=draw.id, currency=Currency.XP) == expected_amounts


def _check_weekly_scores_add_up_to_earned_xp(account):
    assert sum(score.xp_earned for score in account.weekly_scores) == account.sum_earned_xp()


def _check_referral_bonus_follows_the_threshold(account):
    is_due = account.user.referred_by_id and account.sum_earned_xp() >= BONUS_THRESHOLD_XP
    bonuses = account.list_amounts(event_key=f"referral:{account.user.id}")
    assert bonuses == ([BONUS_XP] if is_due else [])


def _check_entries_are_only_appended(account, previous):
    assert account.entries[: len(previous.entries)] == previous.entries


def _check_inactive_player_neither_earns_nor_spends(account, previous):
    if previous.user.status is not UserStatus.ACTIVE:
        new_sources = {entry.source for entry in account.entries[len(previous.entries) :]}
        assert new_sources <= {LedgerSource.REFUND, LedgerSource.ADJUSTMENT}
