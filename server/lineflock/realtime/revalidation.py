"""Applies sign-out, suspension, removal and deletion to open sockets.

The database is the only source of truth. A notification merely tells each process to compare its
sockets with the database at once; a periodic comparison covers a notification that was lost.
"""

import logging
import time
from collections.abc import Sequence
from typing import Literal, NoReturn
from uuid import UUID

from flask import Flask
from sqlalchemy import func, select, text
from sqlalchemy.orm import joinedload

from lineflock.accounts.authentication import load_sessions
from lineflock.database import call_after_commit, db
from lineflock.drawings.models import Participant, ParticipantStatus
from lineflock.realtime.connections import Connection, get_connections, get_socket_server
from lineflock.realtime.rooms import leave_room
from lineflock.schemas import ResponseModel

logger = logging.getLogger(__name__)

NOTIFICATION_CHANNEL = "access_changed"
REVALIDATION_INTERVAL_SECONDS = 10
RETRY_DELAY_SECONDS = 1

KickReason = Literal["removed", "deleted"]


class KickedEvent(ResponseModel):
    drawing_id: UUID
    reason: KickReason


def revalidate_sockets(subject_id: UUID) -> None:
    """After the commit, recheck the sockets of a user or a drawing in every process."""
    db.session.execute(select(func.pg_notify(NOTIFICATION_CHANNEL, str(subject_id))))
    call_after_commit(revalidate_subject, subject_id)


def revalidate_subject(subject_id: UUID) -> None:
    revalidate_connections(
        [
            connection
            for connection in get_connections().values()
            if connection.user_id == subject_id or subject_id in connection.room_roles
        ]
    )


def revalidate_connections(connections: Sequence[Connection]) -> None:
    if connections:
        revalidate_rooms(connections)
        revalidate_sessions(connections)


def revalidate_sessions(connections: Sequence[Connection]) -> None:
    sessions = load_sessions({connection.session_id for connection in connections})
    for connection in connections:
        session = sessions.get(connection.session_id)
        if session is None or session.user.is_suspended:
            get_socket_server().disconnect(connection.sid, ignore_queue=True)
        else:
            connection.username = session.user.username


def revalidate_rooms(connections: Sequence[Connection]) -> None:
    memberships = [
        (connection, drawing_id)
        for connection in connections
        for drawing_id in connection.room_roles
    ]
    rows = db.session.scalars(
        select(Participant)
        .where(
            Participant.drawing_id.in_({drawing_id for _, drawing_id in memberships}),
            Participant.user_id.in_({connection.user_id for connection, _ in memberships}),
        )
        .options(joinedload(Participant.drawing))
        .execution_options(populate_existing=True)
    )
    participants = {(row.drawing_id, row.user_id): row for row in rows}
    for connection, drawing_id in memberships:
        # The socket can have left the room while the query ran.
        if drawing_id not in connection.room_roles:
            continue
        participant = participants.get((drawing_id, connection.user_id))
        if participant is None or participant.drawing.deleted_at is not None:
            kick_connection(connection, drawing_id, "deleted")
        elif participant.status is ParticipantStatus.REMOVED:
            kick_connection(connection, drawing_id, "removed")
        elif participant.status is ParticipantStatus.LEFT:
            leave_room(connection, drawing_id)
        else:
            connection.room_roles[drawing_id] = participant.role


def kick_connection(connection: Connection, drawing_id: UUID, reason: KickReason) -> None:
    leave_room(connection, drawing_id)
    event = KickedEvent(drawing_id=drawing_id, reason=reason)
    get_socket_server().emit("kicked", event, to=connection.sid, ignore_queue=True)


def listen_for_access_changes(app: Flask) -> NoReturn:
    with app.app_context():
        engine = db.engine
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as listener:
        listener.execute(text(f"LISTEN {NOTIFICATION_CHANNEL}"))
        receive_notifications = listener.connection.notifies
        # A listening connection must not return to the pool.
        listener.detach()
        while True:
            with app.app_context():
                revalidate_connections(list(get_connections().values()))
            for notification in receive_notifications(timeout=REVALIDATION_INTERVAL_SECONDS):
                with app.app_context():
                    revalidate_subject(UUID(notification.payload))


def monitor_access(app: Flask) -> NoReturn:
    """Run in a greenlet of each process that serves sockets."""
    while True:
        try:
            listen_for_access_changes(app)
        except Exception:
            logger.exception("Socket revalidation failed; retrying")
            time.sleep(RETRY_DELAY_SECONDS)
