from playlode.redemptions.models import CatalogueItem
from tests.helpers.clients import get_refusal
from tests.helpers.context import open_transaction
from tests.helpers.factories import create_player, earn_xp
from tests.helpers.redemptions import create_catalogue_item, reject_redemption


def get_goal(player):
    return player.get("/home").json["goal"]


def pin_goal(player, item):
    return player.put("/goal", {"itemId": str(item.id)})


def list_daily_xp(player):
    return [day["xpGained"] for day in player.get("/xp-chart").json["days"]]


def test_empty_catalogue_gives_no_goal(player):
    assert get_goal(player) is None


def test_goal_defaults_to_the_cheapest_item(player):
    pin_goal(create_player(), create_catalogue_item(xpCost=9_500))
    create_catalogue_item(xpCost=5_000)

    assert get_goal(player)["xpCost"] == 5_000


def test_goal_is_the_item_that_was_pinned_last(player):
    pin_goal(player, create_catalogue_item(xpCost=5_000))
    pin_goal(player, create_catalogue_item(xpCost=9_500))

    assert get_goal(player)["xpCost"] == 9_500


def test_deactivated_goal_is_replaced_by_the_cheapest_item(player):
    create_catalogue_item(xpCost=5_000)
    pinned_item = create_catalogue_item(xpCost=9_500)
    pin_goal(player, pinned_item)

    with open_transaction() as session:
        session.get(CatalogueItem, pinned_item.id).active = False

    assert get_goal(player)["xpCost"] == 5_000


def test_inactive_item_cannot_be_pinned(player):
    response = pin_goal(player, create_catalogue_item(active=False))

    assert get_refusal(response) == (409, "item_unavailable")


def test_first_day_has_no_pace(player):
    create_catalogue_item()
    earn_xp(player, 100)

    assert get_goal(player)["xpPerDay"] is None


def test_pace_of_a_new_account_counts_only_its_own_days(player, clock):
    create_catalogue_item()
    earn_xp(player, 300)
    clock.advance_time(days=2)

    assert get_goal(player)["xpPerDay"] == 100


def test_pace_is_the_average_of_the_last_7_days(player, clock):
    create_catalogue_item()
    earn_xp(player, 9_000)
    clock.advance_time(days=7)
    earn_xp(player, 700)

    assert get_goal(player)["xpPerDay"] == 100


def test_week_without_xp_has_no_pace(player, clock):
    create_catalogue_item()
    clock.advance_time(days=7)

    assert get_goal(player)["xpPerDay"] is None


def test_chart_sums_xp_by_utc_day(player, clock):
    earn_xp(player, 10)
    clock.advance_time(hours=12, seconds=-1)
    earn_xp(player, 20)
    clock.advance_time(seconds=1)
    earn_xp(player, 40)
    clock.advance_time(days=5, hours=23)

    assert list_daily_xp(player) == [30, 40, 0, 0, 0, 0, 0]


def test_chart_omits_adjustments_charges_and_refunds(player, operator, pending_id):
    reject_redemption(operator, pending_id)

    assert list_daily_xp(player) == [0] * 7
