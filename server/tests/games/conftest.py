import pytest

from tests.helpers.games import create_game


@pytest.fixture
def game_id():
    return create_game()
