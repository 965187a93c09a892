"""Transport security of the production entry, which runs behind a TLS proxy."""

from flask import Flask, Response, request
from werkzeug.middleware.proxy_fix import ProxyFix

from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ForbiddenError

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
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=trusted_proxy_count, x_proto=1)  # type: ignore[method-assign]
    app.before_request(_refuse_cleartext_request)
    app.after_request(_add_default_headers)


def _refuse_cleartext_request() -> None:
    """Refuse instead of redirecting, which would let a client keep sending tokens in the clear."""
    # A load balancer checks health without going through the proxy.
    if not request.is_secure and request.path != "/health":
        raise ForbiddenError(ErrorCode.BAD_REQUEST, f"scheme={request.scheme}, expected https")


def _add_default_headers(response: Response) -> Response:
    present_names = set(response.headers.keys())
    response.headers.extend(
        item for item in DEFAULT_HEADERS.items() if item[0] not in present_names
    )
    return response
