import pytest

from tests.support.factories import create_player
from tests.support.games import create_game


@pytest.fixture
def player():
    return create_player()


@pytest.fixture
def game_id():
    return create_game()
