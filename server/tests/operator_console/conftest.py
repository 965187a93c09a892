import pytest

from tests.helpers.factories import create_operator, create_player


@pytest.fixture
def operator():
    return create_operator(display_name="Keeper")


@pytest.fixture
def player():
    return create_player(display_name="NovaRider", xp_balance=5_000, ticket_balance=3)
