"""Socket.IO over Redis, so that API processes and workers reach every connected app."""

from enum import StrEnum

from flask import Flask
from flask_socketio import SocketIO
from socketio import RedisManager

from playlode.core.schemas import ApiModel
from playlode.core.settings import Settings
from playlode.core.transactions import run_after_commit

# In seconds, and short, because requests must succeed while Redis does not answer.
REDIS_TIMEOUTS = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}

socketio = SocketIO()


class SocketEvent(StrEnum):
    """Each payload is a response schema of the HTTP API."""

    BALANCE_CHANGED = "balanceChanged"
    ACCOUNT_CHANGED = "accountChanged"
    NOTIFICATION_CREATED = "notificationCreated"
    DROP_CHANGED = "dropChanged"
    DRAW_CHANGED = "drawChanged"
    TICKET_CHANGED = "ticketChanged"


def init_sockets(app: Flask, settings: Settings) -> None:
    socketio.init_app(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        # WebSocket alone needs no sticky routing between API processes.
        transports=["websocket"],
        # A connection is authorized by its token, never by a cookie, so its origin is irrelevant.
        cors_allowed_origins="*",
        client_manager=create_redis_manager(settings),
    )


def create_redis_manager(settings: Settings) -> RedisManager:
    return RedisManager(
        settings.redis_url,
        channel=f"{settings.redis_namespace}:sockets",
        redis_options=REDIS_TIMEOUTS,
    )


def emit_to_all(event: SocketEvent, payload: ApiModel) -> None:
    """Send a public event after the commit."""
    run_after_commit(lambda: socketio.emit(event.value, payload.model_dump(mode="json")))


def emit_to_room(room: str, event: SocketEvent, payload: ApiModel) -> None:
    """Send an event to one room after the commit."""
    run_after_commit(lambda: socketio.emit(event.value, payload.model_dump(mode="json"), to=room))
