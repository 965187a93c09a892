from tests.helpers.arenas import create_arena, create_team, get_own_team
from tests.helpers.clients import get_refusal
from tests.helpers.deletion import erase_account
from tests.helpers.factories import create_player
from tests.helpers.moderation import rename_player


def rename_team(operator, team_id, name):
    return operator.post(f"/operator/teams/{team_id}/rename", {"name": name})


def test_player_gets_the_new_name(operator, player):
    rename_player(operator, player, "Comet")

    assert player.get("/me").json["displayName"] == "Comet"


def test_new_name_is_sent_to_the_open_app(operator, player, events):
    rename_player(operator, player, "Comet")

    assert len(events.list_payloads("accountChanged")) == 1


def test_taken_display_name_is_refused(operator, player):
    assert get_refusal(rename_player(operator, player, "KEEPER")) == (409, "display_name_taken")


def test_erased_account_cannot_be_given_a_name(operator, player, clock):
    erase_account(player, clock)

    assert get_refusal(rename_player(operator, player, "Comet")) == (409, "player_status_changed")


def test_team_gets_the_new_name(operator, player):
    rename_team(operator, create_team(create_arena(), [player]), "Early Birds")

    assert get_own_team(player)["name"] == "Early Birds"


def test_team_name_taken_in_the_arena_is_refused(operator, player):
    arena_id = create_arena()
    create_team(arena_id, [create_player()], "Early Birds")

    response = rename_team(operator, create_team(arena_id, [player]), "early birds")

    assert get_refusal(response) == (409, "team_name_taken")
