from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select, tuple_
from sqlalchemy.orm import joinedload

from lineflock.accounts.authentication import lock_user
from lineflock.accounts.models import User
from lineflock.accounts.services import check_has_username
from lineflock.database import db
from lineflock.drawings.access import (
    Access,
    check_access,
    create_drawing_not_found_error,
    create_participant_removed_error,
    load_drawing,
)
from lineflock.drawings.models import (
    MAX_PARTICIPANT_COUNT,
    Drawing,
    Participant,
    ParticipantStatus,
    Role,
    Visibility,
)
from lineflock.drawings.services import announce_drawing_update
from lineflock.errors import ApiError
from lineflock.moderation.blocks import check_not_blocked
from lineflock.pagination import decode_cursor, split_page
from lineflock.participants.schemas import (
    JoinRequest,
    ParticipantPage,
    ParticipantQuery,
    serialize_participant,
)
from lineflock.rate_limits import RateLimit
from lineflock.realtime.revalidation import revalidate_sockets
from lineflock.schemas import Timestamp

WRONG_CODE_RATE_LIMIT = RateLimit("wrong join codes", "10 per minute")

PAGE_SIZE = 100
CURSOR_ADAPTER = TypeAdapter(tuple[Timestamp, UUID])


def lock_drawing_by_code(user: User, code: str | None) -> Drawing:
    """`user` must be locked, so that simultaneous guesses cannot pass the rate limit together."""
    WRONG_CODE_RATE_LIMIT.check_quota(user.id)
    drawing = db.session.scalar(
        select(Drawing)
        .where(Drawing.join_code == code, Drawing.deleted_at.is_(None))
        .with_for_update(key_share=True)
    )
    if drawing is None:
        WRONG_CODE_RATE_LIMIT.consume_quota(user.id)
        raise ApiError(404, "invalid_join_code", "code is not the join code of any drawing.")
    return drawing


def lock_community_drawing(drawing_id: UUID) -> Drawing:
    drawing = load_drawing(drawing_id, lock=True)
    if drawing.visibility is not Visibility.COMMUNITY:
        raise create_drawing_not_found_error()
    return drawing


def join_drawing(user: User, request: JoinRequest) -> Access:
    """Make `user` an active participant. A returning participant keeps their role."""
    check_has_username(user)
    lock_user(user)
    if request.drawing_id is None:
        drawing = lock_drawing_by_code(user, request.code)
    else:
        drawing = lock_community_drawing(request.drawing_id)

    participant = db.session.get(Participant, (drawing.id, user.id))
    if participant is None:
        participant = Participant(
            drawing_id=drawing.id, user_id=user.id, role=drawing.newcomer_role
        )
    elif participant.status is ParticipantStatus.ACTIVE:
        return Access(drawing, participant.role)
    elif participant.status is ParticipantStatus.REMOVED:
        has_newer_code = request.code not in (None, participant.removal_join_code)
        if not has_newer_code:
            raise create_participant_removed_error()

    check_not_blocked(drawing, user)
    if drawing.participant_count >= MAX_PARTICIPANT_COUNT:
        message = f"The limit on participants in a drawing is {MAX_PARTICIPANT_COUNT}."
        raise ApiError(409, "drawing_full", message)
    participant.status = ParticipantStatus.ACTIVE
    participant.removal_join_code = None
    db.session.add(participant)
    drawing.participant_count += 1
    announce_drawing_update(drawing)
    return Access(drawing, participant.role)


def list_participants(user: User, drawing_id: UUID, query: ParticipantQuery) -> ParticipantPage:
    check_access(user, drawing_id, Role.OWNER if query.include_former else Role.VIEWER)
    statement = (
        select(Participant)
        .where(Participant.drawing_id == drawing_id)
        .options(joinedload(Participant.user))
        .order_by(Participant.joined_at, Participant.user_id)
        .limit(PAGE_SIZE + 1)
    )
    if not query.include_former:
        statement = statement.where(Participant.status == ParticipantStatus.ACTIVE)
    if query.cursor is not None:
        last_key = decode_cursor(query.cursor, CURSOR_ADAPTER)
        statement = statement.where(tuple_(Participant.joined_at, Participant.user_id) > last_key)
    rows, next_cursor = split_page(
        db.session.scalars(statement).all(), PAGE_SIZE, lambda row: (row.joined_at, row.user_id)
    )
    items = [serialize_participant(row) for row in rows]
    return ParticipantPage(items=items, next_cursor=next_cursor)


def load_participant(drawing: Drawing, user_id: UUID) -> Participant:
    """Return a current or former participant other than the owner."""
    participant = db.session.get(Participant, (drawing.id, user_id))
    if participant is None:
        raise ApiError(404, "participant_not_found", f"userId {user_id} never joined the drawing.")
    if participant.role is Role.OWNER:
        raise ApiError(409, "owner_is_permanent", "The owner cannot leave or take another role.")
    return participant


def set_participant_role(user: User, drawing_id: UUID, user_id: UUID, role: Role) -> Participant:
    drawing = check_access(user, drawing_id, Role.OWNER, lock=True).drawing
    participant = load_participant(drawing, user_id)
    participant.role = role
    revalidate_sockets(user_id)
    announce_drawing_update(drawing)
    return participant


def end_participation(
    drawing: Drawing, participant: Participant, status: ParticipantStatus
) -> None:
    """Give a participant of a locked `drawing` the `status` LEFT or REMOVED."""
    if participant.status is ParticipantStatus.ACTIVE:
        drawing.participant_count -= 1
    participant.status = status
    if status is ParticipantStatus.REMOVED:
        participant.removal_join_code = drawing.join_code
    revalidate_sockets(participant.user_id)
    announce_drawing_update(drawing)


def remove_participant(user: User, drawing_id: UUID, user_id: UUID) -> None:
    """Let the owner remove a participant, or a participant leave."""
    is_leaving = user_id == user.id
    minimum_role = Role.VIEWER if is_leaving else Role.OWNER
    drawing = check_access(user, drawing_id, minimum_role, lock=True).drawing
    status = ParticipantStatus.LEFT if is_leaving else ParticipantStatus.REMOVED
    end_participation(drawing, load_participant(drawing, user_id), status)
