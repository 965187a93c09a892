import pytest

from tests.helpers.clients import get_refusal

FILE_PATHS = [
    "dist/orbit/index.html",
    "dist/orbit/cover.png",
    "dist/assets/main-a1b2.js",
    "outside.txt",
]


@pytest.fixture(autouse=True)
def games_directory(tmp_path, dependencies, monkeypatch):
    for file_path in FILE_PATHS:
        (tmp_path / file_path).parent.mkdir(parents=True, exist_ok=True)
        (tmp_path / file_path).write_text(f"content of {file_path}")
    monkeypatch.setattr(dependencies.settings, "games_directory", tmp_path / "dist")


def test_page_is_served_without_a_token(guest):
    assert guest.get("/games/orbit/index.html").text == "content of dist/orbit/index.html"


def test_page_may_load_only_its_own_origin(guest):
    assert guest.get("/games/orbit/index.html").headers["Content-Security-Policy"] == (
        "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; "
        "img-src 'self' data:"
    )


def test_page_is_revalidated(guest):
    assert guest.get("/games/orbit/index.html").headers["Cache-Control"] == "no-cache"


def test_cover_is_cached_for_a_day(guest):
    assert guest.get("/games/orbit/cover.png").headers["Cache-Control"] == "public, max-age=86400"


def test_hashed_asset_is_cached_for_a_year(guest):
    response = guest.get("/games/assets/main-a1b2.js")

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


@pytest.mark.parametrize("file_path", ["orbit", "orbit/missing.js", "../outside.txt", "orbit%00"])
def test_path_that_is_no_game_file_is_not_found(guest, file_path):
    assert get_refusal(guest.get(f"/games/{file_path}")) == (404, "not_found")
