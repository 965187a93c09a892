from tests.helpers.factories import create_player
from tests.helpers.prizes import create_drop, grab_drop
from tests.helpers.statements import count_statements


def list_titles(player):
    return [drop["title"] for drop in player.get("/drops").json["items"]]


def test_drop_is_listed_from_24_hours_before_it_opens():
    create_drop(title="Near", opensAt="2027-01-07T12:00:00Z", closesAt="2027-01-08T00:00:00Z")
    create_drop(title="Far", opensAt="2027-01-07T12:00:01Z", closesAt="2027-01-08T00:00:00Z")

    assert list_titles(create_player()) == ["Near"]


def test_closed_drop_is_not_listed_without_a_job_run(clock):
    create_drop()
    clock.advance_time(hours=1)

    assert list_titles(create_player()) == []


def test_drop_is_marked_grabbed_only_for_the_player_who_grabbed():
    players = [create_player(), create_player()]
    grab_drop(players[0], create_drop())

    drops = [player.get("/drops").json["items"][0] for player in players]

    assert [drop["isGrabbed"] for drop in drops] == [True, False]


def test_home_lists_the_live_drop():
    drop = create_drop()

    assert [item["id"] for item in create_player().get("/home").json["drops"]] == [str(drop.id)]


def test_statement_count_does_not_grow_with_the_drops():
    player = create_player()
    empty_list_count = count_statements(lambda: player.get("/drops"))
    for _ in range(3):
        grab_drop(player, create_drop())

    assert count_statements(lambda: player.get("/drops")) == empty_list_count
