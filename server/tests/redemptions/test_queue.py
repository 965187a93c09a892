from urllib.parse import urlencode

import pytest

from playlode.ledger.models import LedgerSource
from tests.helpers.factories import create_player, earn_xp
from tests.helpers.redemptions import approve_redemption, create_redemption, reject_redemption
from tests.helpers.statements import count_statements


def create_request(destination=None, **item_fields):
    return create_redemption(create_player(xp_balance=5_000), destination, **item_fields)


def list_queue_ids(operator, **parameters):
    page = operator.get(f"/operator/redemptions?{urlencode(parameters)}").json
    return [item["id"] for item in page["items"]]


def get_review(operator, redemption_id):
    return operator.get(f"/operator/redemptions/{redemption_id}").json


def test_pending_requests_are_listed_oldest_first(operator):
    redemption_ids = [create_request(), create_request()]

    assert list_queue_ids(operator) == redemption_ids


def test_approved_request_is_not_in_the_pending_stage(operator, approved_id):
    assert list_queue_ids(operator, stage="pending") == []


def test_approved_request_is_in_the_approved_stage(operator, approved_id):
    assert list_queue_ids(operator, stage="approved") == [approved_id]


def test_closed_requests_are_listed_most_recently_closed_first(operator, clock):
    first_id, second_id = create_request(), create_request()
    reject_redemption(operator, second_id)
    clock.advance_time(minutes=1)
    reject_redemption(operator, first_id)

    assert list_queue_ids(operator, stage="closed") == [first_id, second_id]


@pytest.mark.parametrize("search", ["amar", " AMARA ", "Ａｍａｒａ", "Gifts@exa"])
def test_search_matches_the_start_of_a_name_or_destination(operator, pending_id, search):
    player = create_player(display_name="Amara", xp_balance=5_000)
    redemption_id = create_redemption(player, "gifts@example.com")

    assert list_queue_ids(operator, search=search) == [redemption_id]


def test_search_treats_wildcards_as_text(operator, pending_id):
    assert list_queue_ids(operator, search="%_%") == []


def test_search_that_is_not_a_valid_name_matches_nothing(operator, pending_id):
    assert list_queue_ids(operator, search="no\u200bva") == []


def test_statement_count_does_not_grow_with_the_queue(operator, pending_id):
    expected_count = count_statements(lambda: list_queue_ids(operator))
    create_request()
    create_request()

    assert count_statements(lambda: list_queue_ids(operator)) == expected_count


def test_totals_sum_open_requests_per_currency(operator, paid_id, clock):
    clock.advance_time(hours=1)
    approve_redemption(operator, create_request(valueCents=500))
    clock.advance_time(hours=1)
    create_request(valueCents=1_000)
    create_request(valueCents=700, currency="JPY")

    assert operator.get("/operator/redemptions/totals").json == {
        "openCount": 3,
        "oldestCreatedAt": "2027-01-06T13:00:00Z",
        "amountsDue": [
            {"currency": "USD", "valueCents": 1_500},
            {"currency": "JPY", "valueCents": 700},
        ],
    }


def test_review_names_the_player(player, operator, approved_id):
    assert get_review(operator, approved_id)["player"]["displayName"] == player.display_name


def test_review_names_the_assigned_operator(operator, approved_id):
    assert get_review(operator, approved_id)["operatorName"] == operator.display_name


def test_review_counts_earlier_paid_requests(player, operator, paid_id):
    earn_xp(player, 4_000)

    assert get_review(operator, create_redemption(player))["earlierPaidCount"] == 1


def test_xp_by_source_omits_charges_and_refunds(player, operator, pending_id):
    earn_xp(player, 80, LedgerSource.MINING)
    reject_redemption(operator, pending_id)

    assert get_review(operator, pending_id)["xpBySource"] == [
        {"source": "adjustment", "xp": 6_000},
        {"source": "mining", "xp": 80},
    ]
