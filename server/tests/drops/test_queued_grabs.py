"""Grabs that wait for the drop's lock while the drop or the time changes."""

import pytest

from playlode.core.database import lock_row
from playlode.drops.models import Drop
from playlode.drops.schemas import DropRequest
from playlode.drops.service import cancel_drop, update_drop
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import send_request_between
from tests.helpers.factories import create_player
from tests.helpers.prizes import DROP_BODY, create_drop, grab_drop


@pytest.fixture
def grabbed_drop():
    drop = create_drop()
    grab_drop(create_player(), drop)
    return drop


def grab_during(player, drop, change):
    return send_request_between(
        lambda: lock_row(Drop, drop.id), lambda: grab_drop(player, drop), change
    )


def edit_drop(drop, **overrides):
    update_drop(drop.id, DropRequest.model_validate(DROP_BODY | overrides))


def test_grab_that_waits_past_the_closing_time_is_refused(player, grabbed_drop, clock):
    response = grab_during(player, grabbed_drop, lambda: clock.advance_time(hours=1))

    assert get_refusal(response) == (409, "drop_not_live")


def test_grab_that_waits_for_a_cancellation_is_refused(player, grabbed_drop):
    response = grab_during(player, grabbed_drop, lambda: cancel_drop(grabbed_drop.id))

    assert get_refusal(response) == (409, "drop_not_live")


def test_grab_that_waits_for_a_cancellation_pays_nothing(player, grabbed_drop):
    grab_during(player, grabbed_drop, lambda: cancel_drop(grabbed_drop.id))

    assert player.get_xp_balance() == 0


def test_grab_that_waits_until_nothing_remains_is_refused(player, grabbed_drop):
    response = grab_during(player, grabbed_drop, lambda: edit_drop(grabbed_drop, quantity=1))

    assert get_refusal(response) == (409, "drop_exhausted")


def test_first_grab_that_waits_for_an_edit_pays_the_new_amount(player):
    drop = create_drop(amount=25)

    grab_during(player, drop, lambda: edit_drop(drop, amount=5))

    assert player.get_xp_balance() == 5
