"""The Socket.IO packet serializer."""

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


def serialize_payload(payload: object) -> dict[str, str]:
    """Serialize an event's `payload` ahead of `JsonPacket.encode`, which embeds the text.

    Every process parses every message on Redis, and a string costs far less than its objects.
    """
    return {"serialized_payload": JsonCodec.dumps(payload)}


def create_malformed_packet_error(reason: object) -> ApiError:
    return ApiError(400, "malformed_packet", f"The packet is malformed: {reason}")


def is_client_packet(packet_type: int, data: object) -> bool:
    match packet_type, data:
        case packet.EVENT, [str(event_name), *_]:
            # python-socketio would pass an event named "connect" to the lifecycle handler.
            return event_name not in LIFECYCLE_EVENTS
        case _:
            return packet_type in (packet.CONNECT, packet.DISCONNECT)


class JsonPacket(packet.Packet):  # type: ignore[misc]
    """Decodes an unusable packet as an event, so that it is throttled and acknowledged."""

    json = JsonCodec
    uses_binary_events = False
    allow_binary_packets = False
    packet_type: int
    data: object

    def encode(self) -> object:
        match self.data:
            case [str(event_name), {"serialized_payload": str(text)}]:
                self.data = [event_name, orjson.Fragment(text)]
        return super().encode()

    def decode(self, encoded_packet: object) -> None:
        try:
            self._decode_client_packet(encoded_packet)
        except ApiError as error:
            self.packet_type = packet.EVENT
            self.data = [INVALID_PACKET_EVENT, error.to_response()]

    def _decode_client_packet(self, encoded_packet: object) -> None:
        if not isinstance(encoded_packet, str):
            raise create_malformed_packet_error("it is not text")
        try:
            super().decode(encoded_packet)
        except ValueError as error:
            raise create_malformed_packet_error(error) from error
        if len(encoded_packet) > MAX_PAYLOAD_BYTES + MAX_HEADER_BYTES:
            message = f"The limit on an event's payload is {MAX_PAYLOAD_BYTES // 1024} KB."
            raise ApiError(413, "payload_too_large", message)
        if not is_client_packet(self.packet_type, self.data):
            raise create_malformed_packet_error("its type or event name is invalid")
