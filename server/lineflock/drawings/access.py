"""The authorization check that every route and socket event shares."""

from typing import NamedTuple, Protocol
from uuid import UUID

from sqlalchemy import Uuid, and_, bindparam, select, update

from lineflock.accounts.models import User
from lineflock.database import db
from lineflock.drawings.models import Drawing, Participant, ParticipantStatus, Role
from lineflock.errors import ApiError

DRAWING_ID = bindparam("requested_drawing_id", type_=Uuid)
IS_LIVE_DRAWING = and_(Drawing.id == DRAWING_ID, Drawing.deleted_at.is_(None))

SELECT_DRAWING = select(Drawing).where(IS_LIVE_DRAWING).execution_options(populate_existing=True)
# Unlike SELECT FOR UPDATE, this writes a new row version, by which `lock_log` detects a change.
LOCK_DRAWING = (
    update(Drawing)
    .where(IS_LIVE_DRAWING)
    .values(participant_count=Drawing.participant_count)
    .returning(Drawing)
    .execution_options(populate_existing=True, synchronize_session=False)
)
SELECT_PARTICIPANT = (
    select(Participant)
    .where(Participant.drawing_id == bindparam("drawing_id"))
    .where(Participant.user_id == bindparam("user_id"))
    .execution_options(populate_existing=True)
)


class Membership(Protocol):
    @property
    def role(self) -> Role | None: ...

    @property
    def status(self) -> ParticipantStatus | None: ...


class Access(NamedTuple):
    drawing: Drawing
    role: Role


def create_drawing_not_found_error() -> ApiError:
    return ApiError(404, "drawing_not_found", "The drawing does not exist or was deleted.")


def create_participant_removed_error() -> ApiError:
    return ApiError(403, "participant_removed", "The owner removed the user from the drawing.")


def load_drawing(drawing_id: UUID, *, lock: bool = False) -> Drawing:
    """Return a live drawing. With `lock`, hold its row lock until the transaction ends."""
    statement = LOCK_DRAWING if lock else SELECT_DRAWING
    drawing = db.session.scalar(statement, {DRAWING_ID.key: drawing_id})
    if drawing is None:
        raise create_drawing_not_found_error()
    return drawing


def check_role(participant: Membership | None, minimum_role: Role) -> Role:
    """Return the role of an active `participant` who has at least `minimum_role`, or raise 403."""
    if (
        participant is None
        or participant.role is None
        or participant.status is ParticipantStatus.LEFT
    ):
        raise ApiError(403, "not_participant", "The user is not a participant of the drawing.")
    if participant.status is ParticipantStatus.REMOVED:
        raise create_participant_removed_error()
    if minimum_role is Role.OWNER and participant.role is not Role.OWNER:
        raise ApiError(403, "owner_only", "The action requires the role owner.")
    if minimum_role is Role.EDITOR and participant.role is Role.VIEWER:
        raise ApiError(403, "view_only", "The role viewer cannot edit the drawing.")
    return participant.role


def check_access(
    user: User, drawing_id: UUID, minimum_role: Role = Role.VIEWER, *, lock: bool = False
) -> Access:
    """Raise 404 or 403 unless `user` has at least `minimum_role` in a live drawing.

    Writers pass `lock`, so that the result holds until they commit.
    """
    drawing = load_drawing(drawing_id, lock=lock)
    participant = db.session.scalar(
        SELECT_PARTICIPANT, {"drawing_id": drawing_id, "user_id": user.id}
    )
    return Access(drawing, check_role(participant, minimum_role))
