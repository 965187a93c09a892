from datetime import datetime
from uuid import uuid4

from sqlalchemy import ColumnElement, delete

from playlode.accounts.devices import link_device
from playlode.accounts.models import SignIn, User
from playlode.accounts.schemas import TokenPair
from playlode.accounts.sockets import get_sign_in_room
from playlode.accounts.tokens import issue_tokens, verify_token
from playlode.accounts.users import require_not_deleted
from playlode.core.clock import SystemClock
from playlode.core.database import db
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import UnauthorizedError
from playlode.core.schemas import Acknowledgement
from playlode.core.sockets import SocketEvent, emit_to_room


def start_sign_in(locked_user: User, device_id: str, now: datetime) -> TokenPair:
    require_not_deleted(locked_user)
    link_device(locked_user.id, device_id, now)
    sign_in = SignIn(
        id=uuid4(),
        user_id=locked_user.id,
        device_id=device_id,
        refresh_generation=0,
        refreshed_at=SystemClock().get_time(),
    )
    db.session.add(sign_in)
    return issue_tokens(sign_in)


def rotate_tokens(refresh_token: str) -> TokenPair:
    """Exchange a refresh token for its successor.

    The previous token returns the same successor until that is used, so a lost response signs no
    one out. An older token is treated as a replay attack, which ends the sign-in.
    """
    claims = verify_token(refresh_token, "refresh")
    sign_in = db.session.get(SignIn, claims.sign_in_id, with_for_update=True)
    if sign_in is None:
        raise UnauthorizedError(ErrorCode.TOKEN_INVALID, f"sign_in_id={claims.sign_in_id} ended")
    if claims.refresh_generation < sign_in.refresh_generation - 1:
        end_sign_ins(SignIn.id == sign_in.id)
        raise UnauthorizedError(
            ErrorCode.TOKEN_INVALID,
            f"refresh_generation={claims.refresh_generation} was replayed",
            commits_transaction=True,
        )
    if claims.refresh_generation == sign_in.refresh_generation:
        sign_in.refresh_generation += 1
        sign_in.refreshed_at = SystemClock().get_time()
    return issue_tokens(sign_in)


def end_sign_ins(*conditions: ColumnElement[bool]) -> None:
    """Delete the matching sign-ins. `accountChanged` makes their apps refetch and get a 401."""
    for sign_in_id in db.session.scalars(delete(SignIn).where(*conditions).returning(SignIn.id)):
        emit_to_room(get_sign_in_room(sign_in_id), SocketEvent.ACCOUNT_CHANGED, Acknowledgement())
