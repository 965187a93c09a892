"""Private socket events. Each sign-in has its own room."""

from uuid import UUID

from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import exc, select

from playlode.accounts.guards import authenticate_token
from playlode.accounts.models import Role, SignIn, User, UserStatus
from playlode.core.database import db
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import UnauthorizedError
from playlode.core.schemas import ApiModel
from playlode.core.sockets import SocketEvent, emit_to_room
from playlode.core.statements import USER_ID
from playlode.core.transactions import run_transaction

_SIGN_IN_IDS_SELECT = select(SignIn.id).where(SignIn.user_id == USER_ID)
_OPERATOR_SIGN_IN_IDS_SELECT = (
    select(SignIn.id).join(User).where(User.role == Role.OPERATOR, User.status == UserStatus.ACTIVE)
)


def accept_connection(auth: object = None) -> None:
    """Admit a socket whose handshake carries `{"token": <access token>}`."""
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        with run_transaction():
            principal = authenticate_token(str(token))
    except UnauthorizedError as error:
        raise SocketRefusedError(error.body.code) from None
    except (exc.OperationalError, exc.TimeoutError) as error:
        # An unhandled error would leave the handshake unanswered, and the app would never retry.
        raise SocketRefusedError(ErrorCode.SERVICE_UNAVAILABLE) from error
    join_room(get_sign_in_room(principal.sign_in_id))


def get_sign_in_room(sign_in_id: UUID) -> str:
    return f"signIn:{sign_in_id}"


def emit_to_user(user_id: UUID, event: SocketEvent, payload: ApiModel) -> None:
    """Send an event, after the commit, to the sign-ins that the user has now."""
    for sign_in_id in db.session.scalars(_SIGN_IN_IDS_SELECT, {"user_id": user_id}):
        emit_to_room(get_sign_in_room(sign_in_id), event, payload)


def emit_to_operators(event: SocketEvent, payload: ApiModel) -> None:
    """Send an event, after the commit, to the sign-ins of the active operators."""
    for sign_in_id in db.session.scalars(_OPERATOR_SIGN_IN_IDS_SELECT):
        emit_to_room(get_sign_in_room(sign_in_id), event, payload)
