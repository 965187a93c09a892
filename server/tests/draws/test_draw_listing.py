from uuid import uuid4

import pytest

from playlode.accounts.models import UserStatus
from tests.helpers.clients import get_refusal
from tests.helpers.context import run_jobs
from tests.helpers.factories import create_player, update_user
from tests.helpers.prizes import create_draw, enter_draw
from tests.helpers.statements import count_statements


def list_titles(page):
    return [draw["prizeTitle"] for draw in page["items"]]


def test_draw_is_not_listed_before_it_opens():
    create_draw(opensAt="2027-01-06T12:30:00Z")

    assert create_player().get("/draws").json["items"] == []


def test_drawn_draw_leaves_the_current_list(draw, clock):
    clock.advance_time(hours=1)
    run_jobs()

    assert create_player().get("/draws").json["items"] == []


def test_past_draws_are_paged_newest_first(clock):
    for hour in (13, 14, 15):
        create_draw(prizeTitle=f"Draw {hour}", closesAt=f"2027-01-06T{hour}:00:00Z")
        clock.advance_time(hours=1)
        run_jobs()
    player = create_player()

    first_page = player.get("/draws/past?limit=2").json
    second_page = player.get(f"/draws/past?limit=2&cursor={first_page['nextCursor']}").json

    assert list_titles(first_page) == ["Draw 15", "Draw 14"]
    assert list_titles(second_page) == ["Draw 13"]


def test_winner_name_is_hidden_once_deletion_is_requested(entrant, clock):
    clock.advance_time(hours=1)
    run_jobs()
    update_user(entrant, status=UserStatus.DELETION_PENDING)

    [past_draw] = create_player().get("/draws/past").json["items"]

    assert past_draw["winner"]["displayName"] == "Former player"


def test_unknown_draw_is_not_found():
    assert get_refusal(create_player().get(f"/draws/{uuid4()}")) == (404, "not_found")


def test_home_lists_only_the_draws_that_the_player_entered(draw, entrant):
    enter_draw(create_player(ticket_balance=3), create_draw())

    assert entrant.get("/home").json["enteredDraws"] == [
        {"id": str(draw.id), "prizeTitle": "Weekend jackpot", "closesAt": "2027-01-06T13:00:00Z"}
    ]


def test_home_omits_an_entered_draw_that_has_closed(entrant, clock):
    clock.advance_time(hours=1)

    assert entrant.get("/home").json["enteredDraws"] == []


@pytest.mark.parametrize(("path", "elapsed_hours"), [("/draws", 0), ("/draws/past", 1)])
def test_statement_count_does_not_grow_with_the_draws(clock, path, elapsed_hours):
    player = create_player(ticket_balance=9)
    empty_list_count = count_statements(lambda: player.get(path))
    for _ in range(3):
        enter_draw(player, create_draw())
    clock.advance_time(hours=elapsed_hours)
    run_jobs()

    assert count_statements(lambda: player.get(path)) == empty_list_count
