from functools import partial
from uuid import uuid4

import pytest

from playlode.accounts.models import UserStatus
from tests.helpers.arenas import create_arena, create_team
from tests.helpers.clients import get_refusal
from tests.helpers.concurrency import run_in_parallel
from tests.helpers.factories import create_player, update_user
from tests.helpers.tickets import TicketClient, submit_ticket


@pytest.fixture
def reported_player():
    return create_player(display_name="RudeName")


@pytest.fixture
def report(player, reported_player):
    return TicketClient(report_name(player, userId=reported_player.id).json["id"], player)


def report_name(player, **target):
    return player.post("/name-reports", {"reason": "offensive", **target})


def report_players(reporter, player_count):
    for _ in range(player_count):
        report_name(reporter, userId=create_player().id)


def test_report_joins_the_queue(report, operator):
    assert [item["id"] for item in operator.get("/operator/tickets").json["items"]] == [report.id]


def test_reason_is_the_first_message(report, operator):
    assert report.list_bodies(operator) == ["This name is offensive or hateful."]


def test_report_shows_the_current_display_name(report, reported_player, operator):
    reported_player.patch("/me", {"displayName": "PoliteName"})

    assert report.get_detail(operator)["reportedUser"]["name"] == "PoliteName"


def test_report_shows_the_team_name(player, reported_player):
    team_id = create_team(create_arena(), [reported_player], name="Rude Team")

    assert report_name(player, teamId=team_id).json["reportedTeam"]["name"] == "Rude Team"


def test_report_hides_the_name_of_a_deleted_player(report, reported_player, actor):
    update_user(reported_player, status=UserStatus.DELETION_PENDING)

    assert "RudeName" not in str(report.get_detail(actor))


def test_reported_player_cannot_see_the_report(report, reported_player):
    assert get_refusal(reported_player.get(f"/tickets/{report.id}")) == (404, "not_found")


def test_repeated_reports_of_one_name_share_a_ticket(player, reported_player):
    responses = run_in_parallel([partial(report_name, player, userId=reported_player.id)] * 3)

    assert len({response.json["id"] for response in responses}) == 1


def test_name_can_be_reported_again_after_the_close(report, player, reported_player, operator):
    report.close_as(operator)

    assert report_name(player, userId=reported_player.id).json["id"] != report.id


def test_sixth_unclosed_report_is_refused(player, reported_player):
    report_players(player, 5)

    assert get_refusal(report_name(player, userId=reported_player.id)) == (
        409,
        "ticket_limit_reached",
    )


def test_reports_do_not_count_toward_the_ticket_limit(player):
    report_players(player, 5)

    assert submit_ticket(player).status_code == 201


def test_own_name_is_refused(player):
    assert get_refusal(report_name(player, userId=player.id)) == (422, "validation_failed")


@pytest.mark.parametrize("field_name", ["userId", "teamId"])
def test_unknown_target_is_not_found(player, field_name):
    assert get_refusal(report_name(player, **{field_name: uuid4()})) == (404, "not_found")


@pytest.mark.parametrize("field_names", [[], ["userId", "teamId"]])
def test_report_needs_exactly_one_target(player, field_names):
    target = dict.fromkeys(field_names, uuid4())

    assert get_refusal(report_name(player, **target)) == (422, "validation_failed")
