import pytest

from playlode.ledger.models import LedgerSource
from tests.helpers.factories import create_player, earn_xp, post_xp
from tests.helpers.redemptions import create_redemption, reject_redemption


@pytest.fixture
def established_player(clock):
    """A player who raises no risk flag."""
    player = create_player()
    earn_xp(player, 5_000)
    clock.advance_time(days=7)
    return player


def get_risk_flags(operator, redemption_id):
    risk_flags = operator.get(f"/operator/redemptions/{redemption_id}").json["riskFlags"]
    return {flag["kind"]: flag["value"] for flag in risk_flags}


def test_own_earlier_use_of_a_destination_is_not_flagged(operator, established_player):
    reject_redemption(operator, create_redemption(established_player))

    assert get_risk_flags(operator, create_redemption(established_player)) == {}


def test_destination_of_another_account_is_flagged(operator, established_player):
    create_redemption(create_player(xp_balance=5_000), "NOVA@example.com")
    redemption_id = create_redemption(established_player, "nova@example.com")

    assert get_risk_flags(operator, redemption_id) == {"sharedDestination": 2}


def test_shared_device_is_flagged(operator, established_player):
    create_player().create_session(deviceId=established_player.device_id)

    assert get_risk_flags(operator, create_redemption(established_player)) == {"sharedDevice": 2}


def test_account_under_7_days_old_is_flagged(operator, established_player, clock):
    clock.advance_time(seconds=-1)

    assert get_risk_flags(operator, create_redemption(established_player)) == {"newAccount": 6}


@pytest.mark.parametrize(
    ("referral_xp", "expected_flags"), [(5_000, {}), (5_001, {"unearnedXp": 51})]
)
def test_referral_xp_is_flagged_above_half(
    operator, established_player, referral_xp, expected_flags
):
    post_xp(established_player, referral_xp, LedgerSource.REFERRAL)

    assert get_risk_flags(operator, create_redemption(established_player)) == expected_flags
