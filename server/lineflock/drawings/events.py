from lineflock.database import enable_autocommit
from lineflock.drawings.schemas import DrawingHead, DrawingHeadRequest, DrawingReference
from lineflock.operations.head import check_log_contains, read_head
from lineflock.realtime.connections import Connection
from lineflock.realtime.events import EventBlueprint
from lineflock.realtime.revalidation import KickedEvent, revalidate_rooms
from lineflock.realtime.rooms import enter_room, leave_room

events = EventBlueprint(DrawingHead, KickedEvent)


@events.on("drawing:join")
def join_drawing_room(connection: Connection, payload: DrawingHeadRequest) -> DrawingHead:
    """Take no row lock: joins that waited for a long revert would use up the connection pool."""
    enable_autocommit()
    head = read_head(connection.session_id, payload.drawing_id)
    check_log_contains(head, payload.sequence_number, payload.server_time)
    enter_room(connection, payload.drawing_id, head.reader_role)
    # A removal or an operation can have committed between the check and the entry.
    revalidate_rooms([connection])
    return DrawingHead.model_validate(read_head(connection.session_id, payload.drawing_id))


@events.on("drawing:head")
def get_drawing_head(connection: Connection, payload: DrawingHeadRequest) -> DrawingHead:
    enable_autocommit()
    head = read_head(connection.session_id, payload.drawing_id)
    check_log_contains(head, payload.sequence_number, payload.server_time)
    return DrawingHead.model_validate(head)


@events.on("drawing:leave")
def leave_drawing_room(connection: Connection, payload: DrawingReference) -> DrawingHead:
    leave_room(connection, payload.drawing_id)
    enable_autocommit()
    return DrawingHead.model_validate(read_head(connection.session_id, payload.drawing_id))
