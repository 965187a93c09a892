import pytest

from tests.helpers.factories import create_operator


def post_game(**overrides):
    fields = {"title": "Orbit Hop", "url": "https://games.example/orbit", "xpPerMinute": 5}
    return create_operator().post("/operator/games", fields | overrides)


def test_created_game_is_listed(player):
    game_id = post_game().json["id"]

    assert [game["id"] for game in player.get("/games").json["items"]] == [game_id]


def test_daily_cap_defaults_to_50():
    assert post_game().json["dailyXpCap"] == 50


@pytest.mark.parametrize(
    ("url", "expected_url"),
    [
        ("/games/gem-merge/index.html", "/games/gem-merge/index.html"),
        (" HTTPS://Games.Example:443/play?level=1 ", "https://games.example/play?level=1"),
    ],
)
def test_url_is_https_or_a_server_path(url, expected_url):
    assert post_game(url=url).json["url"] == expected_url


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("url", "http://games.example"),
        ("url", "javascript:void(0)"),
        ("url", "//games.example"),
        ("url", "/\\games.example"),
        ("url", "https://name:secret@games.example"),
        ("url", ""),
        ("coverUrl", "http://games.example/cover.png"),
        ("title", " "),
        ("title", "x" * 61),
        ("xpPerMinute", 0),
        ("xpPerMinute", 1001),
        ("dailyXpCap", 0),
        ("dailyXpCap", 100_001),
    ],
)
def test_invalid_value_names_the_field(field_name, value):
    assert list(post_game(**{field_name: value}).json["fieldErrors"]) == [field_name]
