"""The authorization check that every route and socket event shares."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from lineflock.accounts.models import User
from lineflock.database import db
from lineflock.drawings.models import Drawing, Participant, ParticipantStatus, Role
from lineflock.errors import ApiError


class Access(NamedTuple):
    drawing: Drawing
    role: Role


def create_drawing_not_found_error() -> ApiError:
    return ApiError(404, "drawing_not_found", "The drawing does not exist or was deleted.")


def create_participant_removed_error() -> ApiError:
    return ApiError(403, "participant_removed", "The owner removed the user from the drawing.")


def load_drawing(drawing_id: UUID, *, lock: bool = False) -> Drawing:
    """Return a live drawing. With `lock`, hold its row lock until the transaction ends."""
    drawing = db.session.get(
        Drawing,
        drawing_id,
        with_for_update={"key_share": True} if lock else None,
        populate_existing=True,
    )
    if drawing is None or drawing.deleted_at is not None:
        raise create_drawing_not_found_error()
    return drawing


def load_participants(drawing_id: UUID, user_ids: Collection[UUID]) -> dict[UUID, Participant]:
    participants = db.session.scalars(
        select(Participant)
        .where(Participant.drawing_id == drawing_id, Participant.user_id.in_(user_ids))
        .execution_options(populate_existing=True)
    )
    return {participant.user_id: participant for participant in participants}


def check_role(participant: Participant | None, minimum_role: Role) -> Role:
    """Return the role of an active `participant` who has at least `minimum_role`, or raise 403."""
    if participant is None or participant.status is ParticipantStatus.LEFT:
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
    participant = load_participants(drawing_id, [user.id]).get(user.id)
    return Access(drawing, check_role(participant, minimum_role))
