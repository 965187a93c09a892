import pytest

from tests.helpers.factories import create_player


@pytest.fixture
def sharer():
    """A player who has shared once today, which completes the default task of `create_task`."""
    player = create_player()
    player.post("/tasks/share")
    return player
