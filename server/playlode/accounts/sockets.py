"""Private socket events. Each sign-in has its own room."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import bindparam, exc, select

from playlode.accounts.guards import authenticate_token
from playlode.accounts.models import SignIn, User
from playlode.accounts.queries import IS_ACTIVE_OPERATOR
from playlode.core.database import db
from playlode.core.error_codes import ErrorCode
from playlode.core.errors import UnauthorizedError
from playlode.core.schemas import ApiModel
from playlode.core.sockets import SocketEvent, emit_to_room
from playlode.core.statements import execute_statement
from playlode.core.transactions import run_transaction

SIGN_IN_IDS_SELECT = select(SignIn.id).where(SignIn.user_id == bindparam("recipient_id"))
_OPERATOR_SIGN_IN_IDS_SELECT = select(SignIn.id).join(User).where(IS_ACTIVE_OPERATOR)


def accept_connection(auth: object = None) -> None:
    """Accept a socket whose handshake carries `{"token": <access token>}`."""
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


def emit_to_sign_ins(sign_in_ids: Iterable[UUID], event: SocketEvent, payload: ApiModel) -> None:
    """Send an event after the commit. The caller selected `sign_in_ids` in this transaction."""
    for sign_in_id in sign_in_ids:
        emit_to_room(get_sign_in_room(sign_in_id), event, payload)


def emit_to_user(user_id: UUID, event: SocketEvent, payload: ApiModel) -> None:
    """Send an event, after the commit, to the sign-ins that the user has now."""
    sign_in_ids = execute_statement(SIGN_IN_IDS_SELECT, {"recipient_id": user_id}).scalars()
    emit_to_sign_ins(sign_in_ids, event, payload)


def emit_to_users(event: SocketEvent, payloads_by_user_id: Mapping[UUID, ApiModel]) -> None:
    """Like `emit_to_user` for each user, with one statement for all of them."""
    statement = select(SignIn.id, SignIn.user_id).where(SignIn.user_id.in_(payloads_by_user_id))
    for sign_in_id, user_id in db.session.execute(statement):
        emit_to_sign_ins([sign_in_id], event, payloads_by_user_id[user_id])


def emit_to_operators(event: SocketEvent, payload: ApiModel) -> None:
    """Send an event, after the commit, to the sign-ins of the active operators."""
    emit_to_sign_ins(db.session.scalars(_OPERATOR_SIGN_IN_IDS_SELECT), event, payload)
