"""The Socket.IO server: the handshake, and the wrapper around every event."""

from collections.abc import Iterable
from contextlib import nullcontext
from typing import Any
from wsgiref.types import WSGIEnvironment

import socketio.exceptions
from flask import Flask
from flask_socketio import SocketIO
from structlog.contextvars import bind_contextvars

from lineflock.accounts.authentication import (
    authenticate_token,
    create_unauthorized_error,
    get_active_user,
)
from lineflock.database import enable_autocommit
from lineflock.errors import ApiError, ErrorResponse, convert_exception
from lineflock.realtime.connections import Connection
from lineflock.realtime.events import EventBlueprint, SocketEvent
from lineflock.realtime.packets import JsonPacket
from lineflock.realtime.room_manager import RoomManager
from lineflock.realtime.transport import MAX_UNHANDLED_BYTES, TransportMiddleware, current_socket


def is_api_origin(origin: str | None, environ: WSGIEnvironment) -> bool:
    """Phones send the API's own address as their origin. A proxy may have ended their TLS."""
    host = environ.get("HTTP_HOST")
    return origin in (f"https://{host}", f"http://{host}")


SERVER_OPTIONS: dict[str, Any] = {
    "async_mode": "gevent",
    # Handle the events of one socket in the order in which they were sent.
    "async_handlers": False,
    "transports": ["websocket"],
    "cors_allowed_origins": is_api_origin,
    "serializer": JsonPacket,
    "max_http_buffer_size": MAX_UNHANDLED_BYTES,
}


def authenticate_socket(sid: str, auth: object) -> Connection:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        raise create_unauthorized_error()
    enable_autocommit()
    session = authenticate_token(token)
    user = get_active_user(session)
    return Connection(sid, session.id, user.id, user.username, user.cursor_color)


class EventDispatcher:
    """Runs handlers in an application context, which costs less than a request context."""

    def __init__(self, app: Flask, events: dict[str, SocketEvent]) -> None:
        self._app = app
        self._events = events
        self.connections: dict[str, Connection] = {}

    def handle_connect(self, sid: str, _environ: object, auth: object) -> None:
        try:
            with self._app.app_context():
                self.connections[sid] = authenticate_socket(sid, auth)
        except Exception as error:
            refusal = convert_exception(error)
            raise socketio.exceptions.ConnectionRefusedError(
                refusal.message, refusal.to_response()
            ) from error
        if bounded_socket := current_socket.get():
            bounded_socket.complete_handshake()
            bind_contextvars(socket_id=sid, user_id=str(self.connections[sid].user_id))

    def handle_disconnect(self, sid: str, _reason: str) -> None:
        self.connections.pop(sid, None)

    def handle_event(self, event_name: str, sid: str, data: object = None, *_: object) -> object:
        """Return the acknowledgement, which describes the error when the handler raises one."""
        bounded_socket = current_socket.get()
        with bounded_socket.throttle_event() if bounded_socket else nullcontext():
            try:
                return self._run_handler(event_name, sid, data)
            except Exception as error:
                return convert_exception(error).to_response()

    def _run_handler(self, event_name: str, sid: str, data: object) -> object:
        # `JsonPacket` replaces the data of an unusable packet with the error to report.
        if isinstance(data, ErrorResponse):
            return data
        if event_name not in self._events:
            raise ApiError(404, "unknown_event", "The server has no event of this name.")
        with self._app.app_context():
            return self._events[event_name].run_handler(self.connections[sid], data)


def init_realtime(app: Flask, blueprints: Iterable[EventBlueprint]) -> None:
    events = {name: event for blueprint in blueprints for name, event in blueprint.events.items()}
    dispatcher = EventDispatcher(app, events)
    SocketIO(app, **(SERVER_OPTIONS | {"client_manager": RoomManager()} | app.config["SOCKETIO"]))
    server = app.extensions["socketio"].server
    server.on("connect", dispatcher.handle_connect)
    server.on("disconnect", dispatcher.handle_disconnect)
    server.on("*", dispatcher.handle_event)
    transport = TransportMiddleware(app.wsgi_app)
    app.wsgi_app = transport  # type: ignore[method-assign]
    app.extensions.update(
        socket_events=events, connections=dispatcher.connections, transport=transport
    )
