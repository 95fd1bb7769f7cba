from lineflock.database import commit_transaction
from lineflock.drawings.access import check_access, load_drawing
from lineflock.drawings.schemas import DrawingHead, DrawingHeadRequest, DrawingReference
from lineflock.operations.queries import check_log_contains
from lineflock.realtime.connections import Connection
from lineflock.realtime.events import EventBlueprint
from lineflock.realtime.revalidation import KickedEvent, revalidate_rooms
from lineflock.realtime.rooms import enter_room, leave_room

events = EventBlueprint(DrawingHead, KickedEvent)


@events.on("drawing:join")
def join_drawing_room(connection: Connection, payload: DrawingHeadRequest) -> DrawingHead:
    """Take no row lock: joins that waited for a long revert would use up the connection pool."""
    drawing, role = check_access(connection.load_user(), payload.drawing_id)
    check_log_contains(drawing, payload.sequence_number, payload.server_time)
    enter_room(connection, drawing.id, role)
    # A removal or an operation can have committed between the check and the entry.
    revalidate_rooms([connection])
    return DrawingHead.model_validate(load_drawing(drawing.id))


@events.on("drawing:head")
def get_drawing_head(connection: Connection, payload: DrawingHeadRequest) -> DrawingHead:
    drawing = check_access(connection.load_user(), payload.drawing_id).drawing
    check_log_contains(drawing, payload.sequence_number, payload.server_time)
    # On a rollback, psycopg would discard the prepared statements that operations rely on.
    commit_transaction()
    return DrawingHead.model_validate(drawing)


@events.on("drawing:leave")
def leave_drawing_room(connection: Connection, payload: DrawingReference) -> DrawingHead:
    leave_room(connection, payload.drawing_id)
    drawing = check_access(connection.load_user(), payload.drawing_id).drawing
    return DrawingHead.model_validate(drawing)
