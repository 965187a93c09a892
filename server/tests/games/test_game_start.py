from uuid import uuid4

from tests.helpers.clients import get_refusal
from tests.helpers.factories import suspend_user
from tests.helpers.games import create_game, play_game


def test_start_returns_the_terms_of_the_session(player, game_id, clock):
    play_game(player, game_id, clock, seconds=120)

    terms = player.post(f"/games/{game_id}/start").json

    assert (terms["xpPerMinute"], terms["dailyXpCap"], terms["xpEarnedToday"]) == (5, 50, 10)


def test_repeated_start_returns_the_first_session(player, game_id):
    first_response = player.post(f"/games/{game_id}/start", idempotency_key="key")
    second_response = player.post(f"/games/{game_id}/start", idempotency_key="key")

    assert second_response.json["gameSessionId"] == first_response.json["gameSessionId"]


def test_inactive_game_is_refused(player):
    response = player.post(f"/games/{create_game(active=False)}/start")

    assert get_refusal(response) == (409, "game_inactive")


def test_unknown_game_is_refused(player):
    assert get_refusal(player.post(f"/games/{uuid4()}/start")) == (404, "not_found")


def test_suspended_player_cannot_start(player, game_id):
    suspend_user(player)

    assert get_refusal(player.post(f"/games/{game_id}/start")) == (403, "account_suspended")
