"""Authentication of requests. Each one queries PostgreSQL, so no sign-in or role is stale."""

from dataclasses import dataclass
from typing import ClassVar
from uuid import UUID

from flask import g, request
from sqlalchemy import bindparam, select

from playlode.accounts.models import Role, SignIn, User
from playlode.accounts.tokens import verify_token
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import UnauthorizedError
from playlode.core.router import READ_METHODS, Router
from playlode.core.statements import execute_statement
from playlode.core.transactions import enable_autocommit

_PRINCIPAL_SELECT = (
    select(User.id, User.role).join(SignIn).where(SignIn.id == bindparam("sign_in_id"))
)


@dataclass(frozen=True)
class Principal:
    user_id: UUID
    sign_in_id: UUID
    role: Role


class UserRouter(Router):
    """Routes for any signed-in user. Services check suspension, under the user's lock."""

    security: ClassVar[list[dict[str, list[str]]]] = [{"bearerToken": []}]

    def __init__(self, name: str) -> None:
        super().__init__(name)
        self.blueprint.before_request(self._guard_request)

    def authorize_principal(self, principal: Principal) -> None:
        """Raise if `principal` may not use these routes. Subclasses can restrict it."""

    def _guard_request(self) -> None:
        if request.method in READ_METHODS:
            enable_autocommit()
        # Flask answers OPTIONS itself, without calling the handler.
        if request.method != "OPTIONS":
            g.principal = authenticate_token(get_bearer_token())
            self.authorize_principal(g.principal)


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError(ErrorCode.TOKEN_INVALID, "Authorization has no bearer token")
    return authorization.token


def authenticate_token(access_token: str) -> Principal:
    sign_in_id = verify_token(access_token, "access").sign_in_id
    row = execute_statement(_PRINCIPAL_SELECT, {"sign_in_id": sign_in_id}).first()
    if row is None:
        raise UnauthorizedError(ErrorCode.TOKEN_INVALID, f"sign_in_id={sign_in_id} ended")
    return Principal(user_id=row.id, sign_in_id=sign_in_id, role=row.role)


def get_principal() -> Principal:
    principal: Principal = g.principal
    return principal


def get_current_user_id() -> UUID:
    return get_principal().user_id
