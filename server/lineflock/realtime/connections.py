"""The authenticated sockets of this process."""

from dataclasses import dataclass, field
from uuid import UUID

import socketio
from flask import current_app

from lineflock.accounts.authentication import get_active_user, load_sessions
from lineflock.accounts.models import User
from lineflock.drawings.models import Role
from lineflock.realtime.token_bucket import TokenBucket

PRESENCE_EVENTS_PER_SECOND = 10


@dataclass
class Connection:
    """One socket. `revalidate_sockets` refreshes the fields that mirror the database."""

    sid: str
    session_id: UUID
    user_id: UUID
    username: str | None
    cursor_color: str
    # The user's role in each drawing whose room the socket has joined.
    room_roles: dict[UUID, Role] = field(default_factory=dict)
    presence_bucket: TokenBucket = field(
        default_factory=lambda: TokenBucket(PRESENCE_EVENTS_PER_SECOND)
    )

    def load_user(self) -> User:
        """Return the user. Raise 401 for a revoked session, and 403 for a suspended user."""
        return get_active_user(load_sessions([self.session_id]).get(self.session_id))


def get_socket_server() -> socketio.Server:
    return current_app.extensions["socketio"].server


def get_connections() -> dict[str, Connection]:
    """Return this process's connections by `sid`."""
    connections: dict[str, Connection] = current_app.extensions["connections"]
    return connections
