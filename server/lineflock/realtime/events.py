"""Declaration of socket events."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, TypeVar, get_type_hints

import gevent
from flask import current_app
from pydantic import BaseModel, ValidationError

from lineflock.errors import convert_validation_error
from lineflock.realtime.connections import Connection
from lineflock.realtime.transport import current_socket

logger = logging.getLogger(__name__)

Handler = TypeVar("Handler", bound=Callable[[Connection, Any], object])


def call_after_acknowledgement(callback: Callable[[], None]) -> None:
    """Run `callback` once the current event's handler has returned and its answer is written."""
    # A test client has no socket, and runs no event loop.
    if current_socket.get() is None:
        callback()
        return
    app_context = current_app.app_context()

    def run_callback() -> None:
        try:
            with app_context:
                callback()
        except Exception:
            logger.exception("A callback failed after its event's acknowledgement")

    # Unlike `spawn`, a timer also lets the socket's writer run first.
    gevent.spawn_later(0, run_callback)


@dataclass(frozen=True)
class SocketEvent:
    payload_model: type[BaseModel]
    handler: Callable[[Connection, Any], object]

    def run_handler(self, connection: Connection, data: object) -> object:
        """Validate `data`, run the handler and return its acknowledgement."""
        try:
            payload = self.payload_model.model_validate(data)
        except ValidationError as error:
            raise convert_validation_error(error) from error
        return self.handler(connection, payload)


class EventBlueprint:
    """The socket events of one feature.

    `output_models` are its acknowledgements and broadcasts, for the OpenAPI document.
    """

    def __init__(self, *output_models: type[BaseModel]) -> None:
        self.output_models = output_models
        self.events: dict[str, SocketEvent] = {}

    def on(self, event_name: str) -> Callable[[Handler], Handler]:
        """Register `handler(connection, payload)`. The annotation of `payload` is its model."""

        def register_handler(handler: Handler) -> Handler:
            self.events[event_name] = SocketEvent(get_type_hints(handler)["payload"], handler)
            return handler

        return register_handler
