"""Access and refresh tokens. Their expiry follows real time, not the application's clock."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Literal
from uuid import UUID

from flask_jwt_extended import create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from playlode.accounts.models import SignIn
from playlode.accounts.schemas import TokenPair
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=30)


@dataclass(frozen=True)
class TokenClaims:
    sign_in_id: UUID
    refresh_generation: int


def issue_tokens(sign_in: SignIn) -> TokenPair:
    """Every claim of the refresh token comes from `sign_in`, so a generation has one token."""
    subject = str(sign_in.user_id)
    claims = {"sid": str(sign_in.id), "gen": sign_in.refresh_generation}
    refresh_claims = {
        **claims,
        "jti": f"{sign_in.id}:{sign_in.refresh_generation}",
        "iat": sign_in.refreshed_at,
        "nbf": sign_in.refreshed_at,
        "exp": sign_in.refreshed_at + REFRESH_TOKEN_LIFETIME,
    }
    return TokenPair(
        access_token=create_access_token(
            subject, additional_claims=claims, expires_delta=ACCESS_TOKEN_LIFETIME
        ),
        refresh_token=create_refresh_token(subject, additional_claims=refresh_claims),
    )


def verify_token(token: str, expected_type: Literal["access", "refresh"]) -> TokenClaims:
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError(
            ErrorCode.TOKEN_INVALID, f"token was rejected with {type(error).__name__}"
        ) from None
    if claims["type"] != expected_type:
        raise UnauthorizedError(
            ErrorCode.TOKEN_INVALID, f"token type={claims['type']}, expected {expected_type}"
        )
    return TokenClaims(sign_in_id=UUID(claims["sid"]), refresh_generation=claims["gen"])
