"""Serves the first-party games. They are public files, because the web view gets no token."""

from flask import Response, send_from_directory
from flask_openapi3.blueprint import APIBlueprint

from playlode.core.dependencies import get_settings

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; img-src 'self' data:"
)

blueprint = APIBlueprint("game_files", __name__)


@blueprint.route("/games/<path:file_path>")
def get_game_file(file_path: str) -> Response:
    response = send_from_directory(get_settings().games_directory.absolute(), file_path)
    response.headers["Cache-Control"] = _get_cache_policy(file_path)
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def _get_cache_policy(file_path: str) -> str:
    """The build puts a content hash in the name of each file under `assets/`."""
    if file_path.startswith("assets/"):
        return "public, max-age=31536000, immutable"
    if file_path.endswith("/cover.png"):
        return "public, max-age=86400"
    return "no-cache"
