from lineflock.database import commit_transaction
from lineflock.drawings.access import check_access
from lineflock.drawings.schemas import DrawingHead, DrawingHeadRequest, DrawingReference
from lineflock.operations.queries import check_log_contains
from lineflock.realtime.connections import Connection
from lineflock.realtime.events import EventBlueprint
from lineflock.realtime.revalidation import KickedEvent
from lineflock.realtime.rooms import enter_room, leave_room

events = EventBlueprint(DrawingHead, KickedEvent)


@events.on("drawing:join")
def join_drawing_room(connection: Connection, payload: DrawingHeadRequest) -> DrawingHead:
    # The lock keeps a removal or an operation from committing between the check and the entry.
    drawing, role = check_access(connection.load_user(), payload.drawing_id, lock=True)
    check_log_contains(drawing, payload.sequence_number, payload.server_time)
    enter_room(connection, drawing.id, role)
    commit_transaction()
    return DrawingHead.model_validate(drawing)


@events.on("drawing:head")
def get_drawing_head(connection: Connection, payload: DrawingHeadRequest) -> DrawingHead:
    drawing = check_access(connection.load_user(), payload.drawing_id).drawing
    check_log_contains(drawing, payload.sequence_number, payload.server_time)
    return DrawingHead.model_validate(drawing)


@events.on("drawing:leave")
def leave_drawing_room(connection: Connection, payload: DrawingReference) -> DrawingHead:
    leave_room(connection, payload.drawing_id)
    drawing = check_access(connection.load_user(), payload.drawing_id).drawing
    return DrawingHead.model_validate(drawing)
