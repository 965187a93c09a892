from uuid import uuid4

from tests.helpers.arenas import create_arena, create_team
from tests.helpers.clients import get_refusal
from tests.helpers.deletion import erase_account
from tests.helpers.factories import create_player
from tests.helpers.moderation import list_player_records
from tests.helpers.redemptions import create_redemption
from tests.helpers.statements import count_statements
from tests.helpers.tickets import create_ticket


def get_detail(operator, player):
    return operator.get(f"/operator/players/{player.id}").json


def list_record_ids(operator, player, list_name):
    return [record["id"] for record in list_player_records(operator, player, list_name)]


def test_detail_has_both_balances(operator, player):
    detail = get_detail(operator, player)

    assert (detail["xpBalance"], detail["ticketBalance"]) == (5_000, 3)


def test_detail_names_the_referrer(operator, player):
    friend = create_player(referrer=player)

    assert get_detail(operator, friend)["referrer"]["displayName"] == "NovaRider"


def test_erased_account_has_no_identity(operator, player, clock):
    erase_account(player, clock)

    detail = get_detail(operator, player)

    assert (detail["displayName"], detail["email"]) == ("Former player", None)


def test_unknown_player_is_not_found(operator):
    assert get_refusal(operator.get(f"/operator/players/{uuid4()}")) == (404, "not_found")


def test_ledger_lists_only_that_players_entries(operator, player):
    create_player(xp_balance=70)

    entries = list_player_records(operator, player, "ledger")

    assert [entry["amount"] for entry in entries] == [3, 5_000]


def test_redemptions_are_listed(operator, player):
    redemption_id = create_redemption(player)

    assert list_record_ids(operator, player, "redemptions") == [redemption_id]


def test_tickets_are_listed(operator, player):
    ticket = create_ticket(player)

    assert list_record_ids(operator, player, "tickets") == [ticket.id]


def test_referred_friends_are_listed(operator, player):
    friend = create_player(referrer=player)

    assert list_record_ids(operator, player, "referrals") == [str(friend.id)]


def test_teams_are_listed(operator, player):
    team_id = create_team(create_arena(), [player])

    assert list_record_ids(operator, player, "teams") == [team_id]


def test_device_lists_the_other_accounts_on_it(operator, player):
    create_player(display_name="Sibling").create_session(deviceId=player.device_id)

    [device] = list_player_records(operator, player, "devices")

    assert [other["displayName"] for other in device["otherPlayers"]] == ["Sibling"]


def test_statement_count_does_not_grow_with_devices(operator, player):
    expected_count = count_statements(lambda: list_player_records(operator, player, "devices"))
    player.create_session(deviceId=create_player().device_id)

    statement_count = count_statements(lambda: list_player_records(operator, player, "devices"))

    assert statement_count == expected_count
