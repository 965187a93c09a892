import pytest

from tests.helpers.factories import create_player


@pytest.fixture
def referrer():
    return create_player()


@pytest.fixture
def referee(referrer):
    return create_player(referrer=referrer)
