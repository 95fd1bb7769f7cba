"""The end of a drawing's log, which each client compares with its own every few seconds."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select

from lineflock.database import db
from lineflock.drawings.access import (
    DRAWING_ID,
    IS_LIVE_DRAWING,
    check_role,
    create_drawing_not_found_error,
)
from lineflock.drawings.models import Drawing, Role
from lineflock.drawings.session_access import (
    SESSION_ACCESS_COLUMN,
    SessionAccess,
    get_active_session,
)
from lineflock.errors import ApiError
from lineflock.operations.models import Operation

SELECT_HEAD = select(
    Drawing.sequence_number,
    Drawing.last_server_time,
    SESSION_ACCESS_COLUMN,
).where(IS_LIVE_DRAWING)


SESSIONS_ADAPTER = TypeAdapter(list[SessionAccess])


class LogHead(NamedTuple):
    drawing_id: UUID
    sequence_number: int
    last_server_time: datetime
    reader_role: Role


def read_head(session_id: UUID, drawing_id: UUID) -> LogHead:
    """Raise 404, 401 or 403 unless the session's user is a participant of a live drawing."""
    parameters = {DRAWING_ID.key: drawing_id, "session_ids": [session_id]}
    row = db.session.connection().execute(SELECT_HEAD, parameters).first()
    if row is None:
        raise create_drawing_not_found_error()
    sessions = SESSIONS_ADAPTER.validate_python(row.sessions)
    role = check_role(get_active_session(sessions, session_id), Role.VIEWER)
    return LogHead(drawing_id, row.sequence_number, row.last_server_time, role)


def check_log_contains(
    head: LogHead, sequence_number: int | None, server_time: datetime | None
) -> None:
    """Raise 409 when a client has confirmed an operation that the log lost in a restore."""
    if not sequence_number:
        return
    logged_time: datetime | None = head.last_server_time
    if sequence_number != head.sequence_number:
        logged_time = db.session.scalar(
            select(Operation.server_time).where(
                Operation.drawing_id == head.drawing_id,
                Operation.sequence_number == sequence_number,
            )
        )
    if logged_time is None or server_time not in (None, logged_time):
        message = f"The log has no operation with sequenceNumber {sequence_number} and serverTime."
        raise ApiError(409, "log_diverged", message)
