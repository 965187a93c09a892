from urllib.parse import urlencode

import pytest

from playlode.operator_console import player_search
from tests.helpers.factories import create_player, update_user


def search_players(operator, search):
    return operator.get(f"/operator/players?{urlencode({'search': search})}").json


def search_names(operator, search):
    return [item["displayName"] for item in search_players(operator, search)["items"]]


@pytest.mark.parametrize("search", ["n", "NOVA", " novarider ", "\uff2eova"])
def test_start_of_a_name_matches_as_typed(operator, player, search):
    assert search_names(operator, search) == ["NovaRider"]


def test_email_matches_in_any_letter_case(operator, player):
    assert search_names(operator, f" {player.email.upper()} ") == ["NovaRider"]


def test_referral_code_matches_in_lower_case_with_spaces(operator, player):
    assert search_names(operator, " ".join(player.referral_code.lower())) == ["NovaRider"]


@pytest.mark.parametrize("search", ["%", "_ova", "Rider", "\\", "@", "\u200b", "\x07"])
def test_other_text_matches_nothing(operator, player, search):
    assert search_names(operator, search) == []


def test_player_who_matches_twice_is_listed_once(operator, player):
    update_user(player, referral_code="NOVARIDER")

    assert search_names(operator, "NovaRider") == ["NovaRider"]


def test_empty_search_lists_the_newest_account_first(operator, clock):
    clock.advance_time(minutes=1)
    create_player(display_name="Newcomer")

    assert search_names(operator, "") == ["Newcomer", "Keeper"]


@pytest.fixture
def truncated_result(operator, player, monkeypatch):
    monkeypatch.setattr(player_search, "MAX_RESULT_COUNT", 1)
    create_player(display_name="Nova")
    return search_players(operator, "nova")


def test_truncated_result_keeps_the_exact_name(truncated_result):
    assert [item["displayName"] for item in truncated_result["items"]] == ["Nova"]


def test_truncated_result_is_flagged(truncated_result):
    assert truncated_result["isTruncated"]
