import pytest

from tests.support.games import create_game


@pytest.fixture
def game_id():
    return create_game()
