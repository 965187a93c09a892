"""Access and refresh tokens. Their expiry follows real time, not the application's clock."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Literal
from uuid import UUID

import jwt
from flask import Flask, current_app
from flask_jwt_extended import JWTManager, create_access_token, create_refresh_token

from playlode.accounts.models import SignIn
from playlode.accounts.schemas import TokenPair
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import UnauthorizedError
from playlode.core.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=30)
CLOCK_LEEWAY = timedelta(seconds=5)
"""The tolerated clock difference between the hosts that issue and verify a token."""

_ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    sign_in_id: UUID
    refresh_generation: int


def init_tokens(app: Flask, settings: Settings) -> None:
    app.config.update(
        JWT_ALGORITHM=_ALGORITHM,
        JWT_SECRET_KEY=jwt.Key.load(settings.secret_key.get_secret_value(), _ALGORITHM),
        # Tokens never travel in cookies, so they need no CSRF claim.
        JWT_COOKIE_CSRF_PROTECT=False,
    )
    JWTManager(app)


def issue_tokens(sign_in: SignIn) -> TokenPair:
    """Every claim of the refresh token comes from `sign_in`, so a generation has one token."""
    refresh_claims = {
        **_build_claims(sign_in),
        "jti": f"{sign_in.id}:{sign_in.refresh_generation}",
        "iat": sign_in.refreshed_at,
        "nbf": sign_in.refreshed_at,
        "exp": sign_in.refreshed_at + REFRESH_TOKEN_LIFETIME,
    }
    return TokenPair(
        access_token=issue_access_token(sign_in),
        refresh_token=create_refresh_token(str(sign_in.user_id), additional_claims=refresh_claims),
    )


def issue_access_token(sign_in: SignIn) -> str:
    access_token: str = create_access_token(
        str(sign_in.user_id),
        additional_claims=_build_claims(sign_in),
        expires_delta=ACCESS_TOKEN_LIFETIME,
    )
    return access_token


def verify_token(token: str, expected_type: Literal["access", "refresh"]) -> TokenClaims:
    """Calls PyJWT, because Flask-JWT-Extended's `decode_token` parses a token three times."""
    key = current_app.config["JWT_SECRET_KEY"]
    try:
        claims = jwt.decode(token, key, algorithms=[_ALGORITHM], leeway=CLOCK_LEEWAY)
    except jwt.PyJWTError as error:
        raise UnauthorizedError(
            ErrorCode.TOKEN_INVALID, f"token was rejected with {type(error).__name__}"
        ) from None
    if claims["type"] != expected_type:
        raise UnauthorizedError(
            ErrorCode.TOKEN_INVALID, f"token type={claims['type']}, expected {expected_type}"
        )
    return TokenClaims(sign_in_id=UUID(claims["sid"]), refresh_generation=claims["gen"])


def _build_claims(sign_in: SignIn) -> dict[str, object]:
    return {"sid": str(sign_in.id), "gen": sign_in.refresh_generation}
