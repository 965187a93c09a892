import pytest

from tests.helpers.tickets import create_ticket


@pytest.fixture
def ticket(player, operator):
    return create_ticket(player)


@pytest.fixture(params=["player", "operator"])
def actor(request):
    return request.getfixturevalue(request.param)
