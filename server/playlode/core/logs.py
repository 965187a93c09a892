"""One JSON object per line on standard output, without personal data or tokens."""

import json
import logging
import secrets
import sys
import time
import traceback
from datetime import UTC, datetime

from flask import Flask, Response, g, has_request_context, request

logger = logging.getLogger("playlode.requests")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            **getattr(record, "fields", {}),
        }
        if has_request_context():
            entry["requestId"] = g.get("request_id")
        if record.exc_info and record.exc_info[1]:
            # The arguments of the message, like the exception's text, can contain user input.
            entry["message"] = str(record.msg)
            entry["exception"] = _serialize_exception(record.exc_info[1])
        else:
            entry["message"] = record.getMessage()
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    # At INFO, Flask-Limiter logs the address of each client that it refuses.
    logging.getLogger("flask-limiter").setLevel(logging.WARNING)
    # Without a level, each of these adds a plain-text handler of its own.
    logging.getLogger("engineio.server").setLevel(logging.ERROR)
    logging.getLogger("socketio.server").setLevel(logging.ERROR)


def log_requests(app: Flask) -> None:
    app.url_value_preprocessor(_start_request)
    app.after_request(_log_response)


def _start_request(_endpoint: object, _path_values: object) -> None:
    """Runs before every `before_request` function, any of which can refuse the request."""
    g.request_id = secrets.token_hex(8)
    g.request_start_seconds = time.perf_counter()


def _log_response(response: Response) -> Response:
    """Log the route's pattern, because a path or a query string can identify a person."""
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "durationMs": round((time.perf_counter() - g.request_start_seconds) * 1000, 1),
    }
    logger.info("request", extra={"fields": fields})
    response.headers["X-Request-Id"] = g.request_id
    return response


def _serialize_exception(error: BaseException) -> dict[str, object]:
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "notes": getattr(error, "__notes__", []),
        "stack": [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
        "causes": [_serialize_exception(cause) for cause in causes if cause is not None],
    }
