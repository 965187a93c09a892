import pytest

from tests.helpers.clients import get_field_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.content import edit_content, format_time
from tests.helpers.factories import create_player
from tests.helpers.prizes import create_draw, enter_draw, get_draw


@pytest.fixture
def entered_draw():
    draw = create_draw()
    enter_draw(create_player(ticket_balance=3), draw)
    return draw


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
