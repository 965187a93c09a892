import pytest

from tests.helpers.factories import create_player, earn_xp


def list_amounts(page):
    return [item["amount"] for item in page["items"]]


def test_pages_list_each_entry_once_newest_first():
    player = create_player()
    for amount in (1, 2, 3):
        earn_xp(player, amount)

    first_page = player.get("/ledger?limit=2").json
    second_page = player.get(f"/ledger?limit=2&cursor={first_page['nextCursor']}").json

    assert (list_amounts(first_page), list_amounts(second_page)) == ([3, 2], [1])


def test_last_page_has_no_cursor():
    assert create_player(xp_balance=5).get("/ledger?limit=1").json["nextCursor"] is None


def test_forged_cursor_is_refused():
    assert list(create_player().get("/ledger?cursor=forged").json["fieldErrors"]) == ["cursor"]


@pytest.mark.parametrize(
    ("query", "expected_amounts"),
    [("currency=ticket", [3]), ("direction=credit", [3, 50]), ("direction=debit", [])],
)
def test_filter_selects_matching_entries(query, expected_amounts):
    player = create_player(xp_balance=50, ticket_balance=3)

    assert list_amounts(player.get(f"/ledger?{query}").json) == expected_amounts


def test_entry_is_readable_by_its_owner():
    player = create_player(xp_balance=50)
    [item] = player.get("/ledger").json["items"]

    assert player.get(f"/ledger/{item['id']}").json == item


def test_entry_of_another_player_is_not_found():
    [item] = create_player(xp_balance=50).get("/ledger").json["items"]

    assert create_player().get(f"/ledger/{item['id']}").status_code == 404
