"""Transport security of the production entry, which runs behind a TLS proxy."""

from collections.abc import Iterable
from http import HTTPStatus
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, Response
from werkzeug.middleware.proxy_fix import ProxyFix

from playlode.core.error_codes import ErrorCode
from playlode.core.error_handlers import build_error_response
from playlode.core.errors import ErrorBody

# A route that serves a page or a static file sets its own policy and caching.
DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'",
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000; includeSubDomains",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
}


def enforce_https(app: Flask, trusted_proxy_count: int) -> None:
    """Refuse in WSGI middleware, because Socket.IO requests never reach Flask's own hooks."""
    https_app = _refuse_cleartext(app.wsgi_app)
    app.wsgi_app = ProxyFix(https_app, x_for=trusted_proxy_count, x_proto=1)  # type: ignore[method-assign]
    app.after_request(_add_default_headers)


def _refuse_cleartext(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Refuse instead of redirecting, which would let a client keep sending tokens over HTTP."""
    body = ErrorBody(code=ErrorCode.BAD_REQUEST, message="scheme=http, expected https")
    refusal = build_error_response(body, HTTPStatus.FORBIDDEN)

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        # A load balancer checks health without going through the proxy.
        if environ["wsgi.url_scheme"] == "https" or environ["PATH_INFO"] == "/health":
            return wsgi_app(environ, start_response)
        return refusal(environ, start_response)

    return handle_request


def _add_default_headers(response: Response) -> Response:
    present_names = set(response.headers.keys())
    response.headers.extend(
        item for item in DEFAULT_HEADERS.items() if item[0] not in present_names
    )
    return response
