import pytest

from tests.helpers.clients import get_field_refusal, get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.content import cancel_content, edit_content, format_time
from tests.helpers.factories import create_player
from tests.helpers.prizes import create_draw, create_drop, enter_draw, get_draw, grab_drop


@pytest.fixture
def twice_grabbed_drop():
    drop = create_drop()
    grab_drop(create_player(), drop)
    grab_drop(create_player(), drop)
    return drop


@pytest.fixture
def entered_draw():
    draw = create_draw()
    enter_draw(create_player(ticket_balance=3), draw)
    return draw


def test_quantity_below_the_claims_is_refused(operator, twice_grabbed_drop):
    response = edit_content(operator, "drops", twice_grabbed_drop.id, quantity=1)

    assert get_field_refusal(response) == ("quantity_below_claims", "quantity")


@pytest.mark.parametrize(("quantity", "expected_remaining"), [(2, 0), (80, 78)])
def test_new_quantity_keeps_the_claims(operator, twice_grabbed_drop, quantity, expected_remaining):
    response = edit_content(operator, "drops", twice_grabbed_drop.id, quantity=quantity)

    assert response.json["remaining"] == expected_remaining


def test_reward_of_a_grabbed_drop_is_frozen(operator, twice_grabbed_drop):
    response = edit_content(operator, "drops", twice_grabbed_drop.id, amount=5)

    assert get_field_refusal(response) == ("content_in_use", "amount")


def test_edited_drop_is_broadcast(operator, events):
    edit_content(operator, "drops", create_drop().id, amount=5)

    assert events.list_payloads("dropChanged")[-1]["amount"] == 5


def test_cancelled_drop_cannot_be_grabbed(operator):
    drop = create_drop()
    cancel_content(operator, "drops", drop.id)

    assert get_refusal(grab_drop(create_player(), drop)) == (409, "drop_not_live")


def test_cancelled_drop_is_broadcast_as_closed(operator, events):
    cancel_content(operator, "drops", create_drop().id)

    assert events.list_payloads("dropChanged")[-1]["closesAt"] == "2027-01-06T12:00:00Z"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("prizeTitle", "Small prize"),
        ("prizeXp", 1),
        ("prizeTickets", 1),
        ("ticketCost", 1),
        ("opensAt", format_time(minutes=5)),
        ("closesAt", format_time(hours=2)),
        ("maxEntriesPerUser", 9),
    ],
)
def test_terms_of_an_entered_draw_are_frozen(operator, entered_draw, field_name, value):
    response = edit_content(operator, "draws", entered_draw.id, **{field_name: value})

    assert get_field_refusal(response) == ("draw_has_entries", field_name)


def test_entry_limit_of_an_entered_draw_can_rise(operator, entered_draw, clock):
    clock.advance_time(minutes=1)

    response = edit_content(operator, "draws", entered_draw.id, maxEntriesPerUser=20)

    assert response.json["maxEntriesPerUser"] == 20


def test_edit_keeps_the_seed_of_a_draw(operator):
    draw = create_draw()
    seed_hash = get_draw(operator, draw)["seedHash"]

    assert edit_content(operator, "draws", draw.id, prizeXp=1).json["seedHash"] == seed_hash


def test_entry_that_races_an_edit_pays_the_final_cost(operator):
    player, draw = create_player(ticket_balance=10), create_draw(ticketCost=3)

    run_in_parallel(
        [
            lambda: enter_draw(player, draw),
            lambda: edit_content(operator, "draws", draw.id, ticketCost=5),
        ]
    )

    assert player.get_ticket_balance() == 10 - get_draw(player, draw)["ticketCost"]
