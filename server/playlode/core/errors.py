from datetime import datetime
from http import HTTPStatus
from typing import ClassVar
from uuid import UUID

from playlode.core.error_codes import ErrorCode
from playlode.core.schemas import ApiModel


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str
    field_errors: dict[str, str] | None = None
    erases_at: datetime | None = None
    """Set with `account_pending_deletion`."""


class ApiError(Exception):
    """A 4xx response. `field_name` is the camelCase request field that caused it, if any.

    The transaction is rolled back unless `commits_transaction` is set, which is for errors that
    must be persisted, such as a failed password attempt.
    """

    status: ClassVar[HTTPStatus]

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field_name: str | None = None,
        commits_transaction: bool = False,
    ) -> None:
        super().__init__(message)
        field_errors = {field_name: message} if field_name else None
        self.body = ErrorBody(code=code, message=message, field_errors=field_errors)
        self.commits_transaction = commits_transaction


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, message)


class RowNotFoundError(NotFoundError):
    def __init__(self, model: type, row_id: UUID) -> None:
        super().__init__(f"{model.__name__} id={row_id} does not exist")


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class UnprocessableError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class TooManyRequestsError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
