"""Entries that wait for the draw's lock while the draw or the time changes."""

from playlode.core.database import lock_row
from playlode.draws.models import Draw
from playlode.draws.schemas import DrawRequest
from playlode.draws.service import cancel_draw, update_draw
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import send_request_between
from tests.helpers.factories import create_player
from tests.helpers.prizes import DRAW_BODY, enter_draw


def enter_during(player, draw, change):
    return send_request_between(
        lambda: lock_row(Draw, draw.id), lambda: enter_draw(player, draw), change
    )


def test_entry_that_waits_past_the_closing_time_is_refused(draw, entrant, clock):
    response = enter_during(entrant, draw, lambda: clock.advance_time(hours=1))

    assert get_refusal(response) == (422, "draw_closed")


def test_entry_that_waits_for_a_cancellation_is_refused(draw, entrant):
    response = enter_during(entrant, draw, lambda: cancel_draw(draw.id))

    assert get_refusal(response) == (422, "draw_closed")


def test_entry_that_waits_for_a_cancellation_costs_nothing(draw, entrant):
    enter_during(entrant, draw, lambda: cancel_draw(draw.id))

    assert entrant.get_ticket_balance() == 4


def test_first_entry_that_waits_for_an_edit_pays_the_new_cost(draw):
    player = create_player(ticket_balance=10)
    request = DrawRequest.model_validate(DRAW_BODY | {"ticketCost": 5})

    enter_during(player, draw, lambda: update_draw(draw.id, request))

    assert player.get_ticket_balance() == 5
