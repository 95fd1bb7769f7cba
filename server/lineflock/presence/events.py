from lineflock.database import get_current_time
from lineflock.drawings.access import check_access
from lineflock.drawings.models import Role
from lineflock.errors import ApiError
from lineflock.presence.schemas import PresenceBroadcast, PresenceEntry, PresenceUpdate
from lineflock.presence.services import queue_entry
from lineflock.realtime.connections import Connection
from lineflock.realtime.events import EventBlueprint
from lineflock.schemas import format_timestamp

events = EventBlueprint(PresenceBroadcast)


@events.on("presence")
def update_presence(connection: Connection, payload: PresenceUpdate) -> None:
    """Relay a cursor. Joining the room was authorized, so a room member costs no query."""
    if not connection.presence_bucket.take_token():
        return
    role = connection.room_roles.get(payload.drawing_id)
    if role is None:
        check_access(connection.load_user(), payload.drawing_id)
        raise ApiError(409, "room_not_joined", "Send drawing:join before presence.")
    if connection.username is None:
        raise ApiError(403, "username_required", "The socket has no username yet.")
    queue_entry(
        PresenceEntry(
            drawingId=payload.drawing_id,
            userId=connection.user_id,
            username=connection.username,
            color=connection.cursor_color,
            x=payload.x,
            y=payload.y,
            lastSeen=format_timestamp(get_current_time()),
            stroke=None if role is Role.VIEWER else payload.stroke,
        )
    )
