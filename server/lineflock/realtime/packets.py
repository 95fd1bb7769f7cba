"""The Socket.IO packet serializer."""

from typing import Any

import orjson
from pydantic import BaseModel
from socketio import packet

from lineflock.errors import ApiError
from lineflock.serialization import parse_json

MAX_PAYLOAD_BYTES = 512 * 1024
# The packet type, acknowledgement id and event name around the payload.
MAX_HEADER_BYTES = 64

INVALID_PACKET_EVENT = "invalid-packet"
LIFECYCLE_EVENTS = ("connect", "disconnect")


def serialize_model(model: BaseModel) -> orjson.Fragment:
    return orjson.Fragment(model.model_dump_json())


class JsonCodec:
    """Serializes pydantic models too, and embeds an `orjson.Fragment` without parsing it."""

    @staticmethod
    def dumps(value: object, **_options: object) -> str:
        return orjson.dumps(value, default=serialize_model).decode()

    loads = staticmethod(parse_json)


def is_client_event(data: object) -> bool:
    """python-socketio would pass a client's event named "connect" to the lifecycle handler."""
    match data:
        case [str(event_name), *_]:
            return event_name not in LIFECYCLE_EVENTS
        case _:
            return False


class JsonPacket(packet.Packet):  # type: ignore[misc]
    """Decodes an unusable event as `INVALID_PACKET_EVENT`, so that it is still acknowledged."""

    json = JsonCodec
    uses_binary_events = False
    allow_binary_packets = False
    data: Any

    def decode(self, encoded_packet: str) -> None:
        try:
            super().decode(encoded_packet)
        except ValueError as error:
            self._reject(ApiError(400, "malformed_packet", f"The packet is malformed: {error}"))
            return
        if len(encoded_packet) > MAX_PAYLOAD_BYTES + MAX_HEADER_BYTES:
            message = f"The limit on an event's payload is {MAX_PAYLOAD_BYTES // 1024} KB."
            self._reject(ApiError(413, "payload_too_large", message))
        elif self.packet_type == packet.EVENT and not is_client_event(self.data):
            self._reject(ApiError(400, "malformed_packet", "The event name is invalid."))

    def _reject(self, error: ApiError) -> None:
        self.packet_type = packet.EVENT
        self.data = [INVALID_PACKET_EVENT, error]
