import pytest

from tests.helpers.factories import create_player
from tests.helpers.prizes import create_draw, enter_draw


@pytest.fixture
def draw():
    """Costs 3 tickets an entry, allows 10 entries, pays 2,500 XP and closes in an hour."""
    return create_draw()


@pytest.fixture
def entrant(draw):
    """Holds the numbers 1 and 2 of `draw`, and 4 of their 10 tickets."""
    player = create_player(ticket_balance=10)
    enter_draw(player, draw, 2)
    return player


@pytest.fixture
def entrants(draw):
    """Three players who hold the numbers 1, 2 and 3 of `draw`, in that order."""
    players = [create_player(ticket_balance=3) for _ in range(3)]
    for player in players:
        enter_draw(player, draw)
    return players
