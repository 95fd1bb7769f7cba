"""Socket.IO client managers that frame an event once for all of its recipients.

python-socketio queues an event for each recipient, whose writer greenlet then copies it into a
WebSocket frame. In a full room that costs several times as much as the writes themselves.
"""

from contextlib import suppress

import socketio
from engineio import packet as engine_packet
from socketio import packet
from wsproto import ConnectionType
from wsproto.connection import Connection
from wsproto.events import TextMessage

from lineflock.realtime.packets import JsonPacket
from lineflock.realtime.transport import SOCKET_ENVIRON_KEY


def encode_frame(event_name: str, payload: object) -> bytes:
    """A server's frames are neither masked nor compressed, so one frame suits every socket."""
    event = JsonPacket(packet.EVENT, [event_name, payload]).encode()
    message = engine_packet.Packet(engine_packet.MESSAGE, event).encode()
    return Connection(ConnectionType.SERVER).send(TextMessage(message))


class RoomManager(socketio.Manager):  # type: ignore[misc]
    """Delivers events to the sockets of this process."""

    def emit(self, event: str, data: object, namespace: str, room: str, **options: object) -> None:
        if options.get("skip_sid") or options.get("callback"):
            raise NotImplementedError("RoomManager supports neither skip_sid nor callback.")
        frame = encode_frame(event, data)
        for sid, _ in self.get_participants(namespace, room):
            if bounded_socket := self.server.get_environ(sid).get(SOCKET_ENVIRON_KEY):
                # The reader of a broken socket disconnects it.
                with suppress(OSError):
                    bounded_socket.sendall(frame)
            else:
                # A test client has no socket.
                super().emit(event, data, namespace, room=sid)


class RedisRoomManager(socketio.RedisManager, RoomManager):  # type: ignore[misc]
    """Also relays events through Redis. Each process delivers them with `RoomManager.emit`."""
