import pytest

from tests.helpers.factories import create_player
from tests.helpers.redemptions import approve_redemption, create_redemption, pay_redemption


@pytest.fixture
def player():
    return create_player(xp_balance=6_000)


@pytest.fixture
def pending_id(player):
    return create_redemption(player, "nova@example.com")


@pytest.fixture
def approved_id(operator, pending_id):
    approve_redemption(operator, pending_id)
    return pending_id


@pytest.fixture
def paid_id(operator, approved_id):
    pay_redemption(operator, approved_id)
    return approved_id
