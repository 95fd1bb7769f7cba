"""Reports wait for an operator: no number of them changes an account or a drawing."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from lineflock.accounts.authentication import lock_user
from lineflock.accounts.models import User
from lineflock.chat.models import ChatMessage
from lineflock.community.services import load_visible_drawing
from lineflock.database import db
from lineflock.drawings.access import check_access, load_drawing
from lineflock.drawings.models import Participant
from lineflock.errors import ApiError, create_field_error
from lineflock.moderation.models import Report, ReportSubjectType
from lineflock.moderation.schemas import CreateReportRequest
from lineflock.moderation.users import load_named_user
from lineflock.rate_limits import RateLimit

REPORT_RATE_LIMIT = RateLimit("reports", "30 per hour")


class Subject(NamedTuple):
    user_id: UUID | None
    drawing_id: UUID | None
    text: str | None


def create_report(user: User, request: CreateReportRequest) -> None:
    """Store a report, unless `user` already has an open one about the same subject."""
    lock_user(user)
    subject = load_subject(user, request)
    REPORT_RATE_LIMIT.consume_quota(user.id)
    statement = insert(Report).values(
        reporter_id=user.id,
        reported_user_id=subject.user_id,
        subject_type=request.subject_type,
        subject_id=request.subject_id,
        drawing_id=subject.drawing_id,
        subject_text=subject.text,
        reason=request.reason,
        details=request.details or "",
    )
    db.session.execute(statement.on_conflict_do_nothing())


def load_subject(user: User, request: CreateReportRequest) -> Subject:
    match request.subject_type:
        case ReportSubjectType.DRAWING:
            return load_drawing_subject(user, request.subject_id)
        case ReportSubjectType.MESSAGE:
            return load_message_subject(user, request.drawing_id, request.subject_id)
        case ReportSubjectType.USER:
            reported_user = load_named_user(request.subject_id)
            return Subject(reported_user.id, request.drawing_id, reported_user.username)


def load_drawing_subject(user: User, drawing_id: UUID) -> Subject:
    # An owner cannot prevent a report by removing or blocking the participant who saw the drawing.
    has_joined = db.session.get(Participant, (drawing_id, user.id)) is not None
    drawing = load_drawing(drawing_id) if has_joined else load_visible_drawing(user, drawing_id)
    return Subject(drawing.owner_id, drawing.id, drawing.title)


def load_message_subject(user: User, drawing_id: UUID | None, message_id: UUID) -> Subject:
    if drawing_id is None:
        raise create_field_error("drawingId", "is required when subjectType is message")
    check_access(user, drawing_id)
    message = db.session.get(ChatMessage, (drawing_id, message_id))
    if message is None:
        raise ApiError(404, "message_not_found", "The drawing has no message with this id.")
    return Subject(message.user_id, drawing_id, message.text)
