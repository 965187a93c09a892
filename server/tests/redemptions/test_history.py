from tests.helpers.clients import get_refusal
from tests.helpers.factories import create_player
from tests.helpers.redemptions import (
    cancel_redemption,
    create_redemption,
)
from tests.helpers.statements import count_statements


def create_cancelled_redemptions(player, count):
    return [cancel_redemption(player, create_redemption(player)).json["id"] for _ in range(count)]


def test_another_player_cannot_read_the_request(paid_id):
    assert get_refusal(create_player().get(f"/redemptions/{paid_id}")) == (404, "not_found")


def test_history_omits_requests_of_other_players(pending_id):
    assert create_player().get("/redemptions").json["items"] == []


def test_history_is_paged_newest_first(player):
    redemption_ids = create_cancelled_redemptions(player, 3)

    first_page = player.get("/redemptions?limit=2").json
    second_page = player.get(f"/redemptions?cursor={first_page['nextCursor']}").json

    items = first_page["items"] + second_page["items"]
    assert [item["id"] for item in items] == redemption_ids[::-1]


def test_history_takes_one_statement_after_authentication(player):
    create_cancelled_redemptions(player, 3)

    assert count_statements(lambda: player.get("/redemptions")) == 2
