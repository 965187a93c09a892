import pytest

from tests.support.factories import create_operator, create_player
from tests.support.tickets import create_ticket


@pytest.fixture
def player():
    return create_player()


@pytest.fixture
def operator():
    return create_operator()


@pytest.fixture
def ticket(player, operator):
    return create_ticket(player)


@pytest.fixture(params=["player", "operator"])
def actor(request):
    return request.getfixturevalue(request.param)
