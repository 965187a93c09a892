from sqlalchemy import select

from playlode.ledger.models import LedgerEntry, LedgerSource
from playlode.redemptions.models import Redemption, RedemptionState
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import open_transaction, run_jobs
from tests.helpers.deletion import delete_account, erase_account
from tests.helpers.factories import create_operator, create_player
from tests.helpers.redemptions import approve_redemption, create_redemption
from tests.helpers.registration import register_account


def test_account_is_kept_until_day_28(clock):
    player = create_player()
    delete_account(player)

    clock.advance_time(days=28, seconds=-1)
    run_jobs()

    assert get_refusal(player.create_session()) == (403, "account_pending_deletion")


def test_erased_account_is_unknown_at_sign_in(clock):
    player = create_player()

    erase_account(player, clock)

    assert get_refusal(player.create_session()) == (401, "credentials_invalid")


def test_erased_address_can_register_again(player, clock, mailer):
    erase_account(player, clock)

    assert register_account(mailer, player.email).json["user"]["id"] != str(player.id)


def test_erased_display_name_can_be_registered_again(player, clock, mailer):
    erase_account(player, clock)

    assert register_account(mailer, displayName=player.display_name).status_code == 200


def test_erasure_rejects_an_approved_redemption(clock):
    player = create_player(xp_balance=5_000)
    redemption_id = create_redemption(player)
    approve_redemption(create_operator(), redemption_id)

    erase_account(player, clock)

    with open_transaction() as session:
        assert session.get(Redemption, redemption_id).state is RedemptionState.REJECTED


def test_operator_can_open_the_redemption_of_an_erased_player(clock):
    player = create_player(xp_balance=5_000)
    redemption_id = create_redemption(player)

    erase_account(player, clock)

    assert create_operator().get(f"/operator/redemptions/{redemption_id}").status_code == 200


def test_parallel_erasure_jobs_refund_once(clock):
    player = create_player(xp_balance=5_000)
    approve_redemption(create_operator(), create_redemption(player))
    delete_account(player)
    clock.advance_time(days=28)

    run_in_parallel([run_jobs, run_jobs])

    with open_transaction() as session:
        refunds = session.scalars(select(LedgerEntry.amount).filter_by(source=LedgerSource.REFUND))
        assert refunds.all() == [5_000]
