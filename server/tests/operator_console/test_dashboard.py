from sqlalchemy import update

from playlode.operator_console.jobs import refresh_hourly_totals
from playlode.operator_console.models import HourlyTotal
from tests.helpers import context
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.context import open_transaction, run_jobs
from tests.helpers.factories import earn_xp
from tests.helpers.moderation import adjust_balance
from tests.helpers.redemptions import create_catalogue_item, create_redemption, reject_redemption
from tests.helpers.tickets import create_ticket


def refresh_totals():
    with context.app.app_context():
        refresh_hourly_totals()


def get_dashboard(operator):
    return operator.get("/operator/dashboard").json


def get_refreshed_dashboard(operator):
    refresh_totals()
    return get_dashboard(operator)


def test_redemption_count_does_not_wait_for_the_job(operator, player):
    create_redemption(player)

    assert get_dashboard(operator)["redemptionQueue"]["openCount"] == 1


def test_ticket_count_does_not_wait_for_the_job(operator, player):
    create_ticket(player)

    assert get_dashboard(operator)["ticketQueue"]["waitingCount"] == 1


def test_refresh_time_is_that_of_the_last_scheduled_run(operator, clock):
    run_jobs()
    clock.advance_time(minutes=5)

    assert get_dashboard(operator)["refreshedAt"] == "2027-01-06T12:00:00Z"


def test_issued_xp_is_listed_for_14_days_ending_today(operator, player, clock):
    clock.advance_time(days=2)
    earn_xp(player, 40)

    days = get_refreshed_dashboard(operator)["days"]

    assert [day["issuedXp"] for day in days] == [0] * 11 + [5_000, 0, 40]


def test_request_counts_as_redeemed_xp(operator, player):
    create_redemption(player)

    assert get_refreshed_dashboard(operator)["days"][-1]["redeemedXp"] == 5_000


def test_refund_is_not_issued_xp(operator, player):
    reject_redemption(operator, create_redemption(player))

    assert get_refreshed_dashboard(operator)["days"][-1]["issuedXp"] == 5_000


def test_operators_are_not_active_players(operator, player):
    player.post("/streak/claim")
    operator.post("/streak/claim")

    assert get_refreshed_dashboard(operator)["days"][-1]["activePlayerCount"] == 1


def test_outstanding_xp_equals_the_balances_across_runs(operator, player, clock):
    refresh_totals()
    earn_xp(player, 40)
    clock.advance_time(days=30)
    adjust_balance(operator, player, -1_000)

    assert get_refreshed_dashboard(operator)["outstandingXp"] == 4_040


def test_cost_uses_the_best_value_active_item_of_each_currency(operator, player):
    create_catalogue_item(valueCents=500, xpCost=5_000)
    create_catalogue_item(valueCents=1_200, xpCost=10_000)
    create_catalogue_item(valueCents=9_000, xpCost=5_000, active=False)
    create_catalogue_item(valueCents=700, xpCost=5_000, currency="JPY")

    assert get_refreshed_dashboard(operator)["outstandingCosts"] == [
        {"currency": "USD", "valueCents": 600},
        {"currency": "JPY", "valueCents": 700},
    ]


def test_entry_that_commits_after_its_hour_was_summed_is_counted(operator, player, clock):
    refresh_totals()
    clock.advance_time(seconds=-1)
    earn_xp(player, 40)
    clock.advance_time(minutes=1)

    assert get_refreshed_dashboard(operator)["outstandingXp"] == 5_040


def test_past_hours_are_not_summed_again(operator, player, clock):
    clock.advance_time(hours=2)
    refresh_totals()
    with open_transaction() as session:
        session.execute(update(HourlyTotal).values(net_xp=1))

    assert get_refreshed_dashboard(operator)["outstandingXp"] == 1


def test_parallel_runs_count_each_entry_once(operator, player):
    run_in_parallel([refresh_totals] * 2)

    assert get_dashboard(operator)["outstandingXp"] == 5_000
