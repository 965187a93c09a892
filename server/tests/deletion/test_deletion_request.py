from functools import partial

import pytest

from playlode.accounts.models import User
from playlode.redemptions.models import Redemption, RedemptionState
from tests.helpers.arenas import get_leaderboard
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import open_transaction
from tests.helpers.deletion import delete_account
from tests.helpers.factories import create_operator, create_player, earn_xp, suspend_user
from tests.helpers.redemptions import approve_redemption, create_redemption, pay_redemption
from tests.helpers.registration import request_code, submit_registration


def get_stored_xp_balance(user):
    with open_transaction() as session:
        return session.get(User, user.id).xp_balance


def test_deletion_schedules_erasure_for_day_28():
    assert delete_account(create_player()).json == {"erasesAt": "2027-02-03T12:00:00Z"}


@pytest.mark.parametrize("body", [{}, {"confirmation": "delete"}])
def test_deletion_requires_the_confirmation_word(body):
    assert get_refusal(create_player().delete("/me", body)) == (422, "validation_failed")


def test_deletion_ends_the_sign_in_on_another_device():
    player = create_player()
    other_device = player.sign_in_on_device("tablet")

    delete_account(player)

    assert get_refusal(other_device.get("/me")) == (401, "token_invalid")


def test_sign_in_after_deletion_is_refused():
    player = create_player()

    delete_account(player)

    assert get_refusal(player.create_session()) == (403, "account_pending_deletion")


def test_suspended_player_can_delete_the_account():
    player = create_player()
    suspend_user(player)

    assert delete_account(player).status_code == 200


def test_deletion_cancels_a_pending_redemption():
    player = create_player(xp_balance=5_000)
    redemption_id = create_redemption(player)

    delete_account(player)

    with open_transaction() as session:
        assert session.get(Redemption, redemption_id).state is RedemptionState.CANCELLED


def test_parallel_deletions_refund_a_pending_redemption_once():
    player = create_player(xp_balance=5_000)
    create_redemption(player)

    run_in_parallel([partial(delete_account, player)] * 4)

    assert get_stored_xp_balance(player) == 5_000


def test_approved_redemption_can_be_paid_after_deletion():
    player, operator = create_player(xp_balance=5_000), create_operator()
    redemption_id = create_redemption(player)
    approve_redemption(operator, redemption_id)

    delete_account(player)

    assert pay_redemption(operator, redemption_id).json["state"] == "paid"


def test_deletion_stops_referral_perks():
    referrer = create_player()
    friend = create_player(referrer=referrer)
    earn_xp(friend, 100)

    delete_account(referrer)
    earn_xp(friend, 40)

    assert get_stored_xp_balance(referrer) == 200


def test_deleted_player_leaves_the_leaderboard():
    player = create_player()
    earn_xp(player, 50)

    delete_account(player)

    assert get_leaderboard(create_player())["items"] == []


def register_deleted_friend_again(referrer):
    friend = create_player(referrer=referrer)
    earn_xp(friend, 100)
    delete_account(friend)
    return submit_registration(
        "any-token", friend.email, friend.password, referralCode=referrer.referral_code
    )


def test_address_cannot_register_again_before_erasure(player):
    assert get_refusal(register_deleted_friend_again(player)) == (403, "account_pending_deletion")


def test_registering_again_before_erasure_pays_no_second_referral_bonus(player):
    register_deleted_friend_again(player)

    assert player.get_xp_balance() == 200


def test_address_gets_no_registration_code_before_erasure(mailer):
    player = create_player()
    delete_account(player)

    request_code(player.email)

    assert mailer.mails[-1].subject == "You already have a Playlode account"


def test_last_active_operator_cannot_be_deleted():
    suspend_user(create_operator())

    assert get_refusal(delete_account(create_operator())) == (409, "last_operator")


def test_operators_who_delete_in_parallel_leave_one_operator():
    operators = [create_operator() for _ in range(4)]

    responses = run_in_parallel([partial(delete_account, operator) for operator in operators])

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 409]
