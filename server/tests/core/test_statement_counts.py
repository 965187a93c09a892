"""For the lists whose own feature's tests do not count statements."""

import pytest

from tests.helpers.factories import create_operator, create_player, earn_xp
from tests.helpers.redemptions import create_catalogue_item
from tests.helpers.statements import count_statements

ITEM_FACTORIES = {
    "/ledger": lambda user: earn_xp(user, 10),
    "/catalogue": lambda user: create_catalogue_item(),
    "/operator/players": lambda user: create_player(),
}


@pytest.mark.parametrize("path", ITEM_FACTORIES)
def test_statement_count_does_not_grow_with_the_list(path):
    user = create_operator()
    short_list_count = count_statements(lambda: user.get(path).json["items"])
    for _ in range(3):
        ITEM_FACTORIES[path](user)

    assert count_statements(lambda: user.get(path).json["items"]) == short_list_count
