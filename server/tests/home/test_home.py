from tests.helpers.factories import create_player
from tests.helpers.statements import count_statements


def test_home_reports_the_server_time():
    assert create_player().get("/home").json["serverTime"] == "2027-01-06T12:00:00Z"


def test_home_contains_the_account():
    player = create_player(xp_balance=120, ticket_balance=3)

    assert player.get("/home").json["user"] == player.get("/me").json


def test_home_takes_one_statement_after_authentication():
    player = create_player()

    assert count_statements(lambda: player.get("/home")) == 2
