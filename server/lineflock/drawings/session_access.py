"""The access of sessions to a drawing, as a column that saves its statement a round trip."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from lineflock.accounts.authentication import IS_LISTED_SESSION, check_user_active
from lineflock.accounts.models import User, UserSession
from lineflock.database import aggregate_as_json
from lineflock.drawings.access import DRAWING_ID
from lineflock.drawings.models import Participant, ParticipantStatus, Role


@dataclass
class SessionAccess:
    session_id: UUID
    user_id: str
    username: str | None
    is_suspended: bool
    # Both are None for a user who never joined the drawing.
    role: Role | None
    status: ParticipantStatus | None


# A `SessionAccess` for each valid session in the parameter `session_ids`.
SESSION_ACCESS_COLUMN = aggregate_as_json(
    select(
        UserSession.id.label("session_id"),
        UserSession.user_id,
        User.username,
        User.suspended_at.is_not(None).label("is_suspended"),
        Participant.role,
        Participant.status,
    )
    .join_from(UserSession, User)
    .outerjoin(
        Participant, (Participant.drawing_id == DRAWING_ID) & (Participant.user_id == User.id)
    )
    .where(IS_LISTED_SESSION)
).label("sessions")


def get_active_session(sessions: Iterable[SessionAccess], session_id: UUID) -> SessionAccess:
    """Return the entry of `session_id`. Raise 401 for none, and 403 for a suspended user."""
    matches = (access for access in sessions if access.session_id == session_id)
    return check_user_active(next(matches, None))
