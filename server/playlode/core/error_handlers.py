"""Converts every exception to a response with an `ErrorBody`."""

import logging
from http import HTTPStatus

from flask import Flask, Response
from pydantic import ValidationError
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException

from playlode.core.error_codes import ErrorCode
from playlode.core.errors import ApiError, ErrorBody

logger = logging.getLogger(__name__)

_ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.RATE_LIMITED,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(exc.OperationalError, _handle_database_outage)
    app.register_error_handler(exc.TimeoutError, _handle_database_outage)


def handle_validation_error(error: ValidationError) -> Response:
    field_errors = {
        ".".join(map(str, detail["loc"])) or "body": detail["msg"] for detail in error.errors()
    }
    body = ErrorBody(
        code=ErrorCode.VALIDATION_FAILED,
        message=f"invalid fields: {', '.join(field_errors)}",
        field_errors=field_errors,
    )
    return build_error_response(body, HTTPStatus.UNPROCESSABLE_ENTITY)


def _handle_api_error(error: ApiError) -> Response:
    return build_error_response(error.body, error.status)


def _handle_http_exception(error: HTTPException) -> Response:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    code = _ERROR_CODES_BY_STATUS.get(status, ErrorCode.BAD_REQUEST)
    body = ErrorBody(code=code, message=error.description or error.name)
    response = build_error_response(body, status)
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def _handle_database_outage(error: exc.SQLAlchemyError) -> Response:
    logger.error("database request failed", exc_info=error)
    body = ErrorBody(code=ErrorCode.SERVICE_UNAVAILABLE, message="the database is unavailable")
    return build_error_response(body, HTTPStatus.SERVICE_UNAVAILABLE)


def build_error_response(body: ErrorBody, status: int) -> Response:
    return Response(body.model_dump_json(exclude_none=True), status, mimetype="application/json")
