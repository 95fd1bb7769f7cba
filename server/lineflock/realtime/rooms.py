"""The Socket.IO room of each drawing."""

from uuid import UUID

from lineflock.drawings.models import Role
from lineflock.realtime.connections import Connection, get_socket_server
from lineflock.realtime.packets import serialize_payload

NAMESPACE = "/"


def get_room_name(drawing_id: UUID) -> str:
    return f"drawing:{drawing_id}"


def enter_room(connection: Connection, drawing_id: UUID, role: Role) -> None:
    get_socket_server().enter_room(connection.sid, get_room_name(drawing_id))
    connection.room_roles[drawing_id] = role


def leave_room(connection: Connection, drawing_id: UUID) -> None:
    get_socket_server().leave_room(connection.sid, get_room_name(drawing_id))
    connection.room_roles.pop(drawing_id, None)


def broadcast_event(drawing_id: UUID, event_name: str, payload: object) -> None:
    """Send `payload`, a pydantic model or JSON data, to the drawing's room in every process."""
    get_socket_server().emit(event_name, serialize_payload(payload), to=get_room_name(drawing_id))


def count_room_sockets(drawing_id: UUID) -> int:
    """Count the room's sockets in this process."""
    sockets = get_socket_server().manager.get_participants(NAMESPACE, get_room_name(drawing_id))
    return len(list(sockets))
