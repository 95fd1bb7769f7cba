from typing import Self
from uuid import UUID

from pydantic import model_validator

from lineflock.accounts.models import DELETED_USER_COLOR, DELETED_USERNAME
from lineflock.accounts.schemas import TypedCode
from lineflock.drawings.models import Participant, ParticipantStatus, Role
from lineflock.drawings.schemas import AssignableRole, DrawingReference
from lineflock.pagination import Page, PageQuery
from lineflock.schemas import ApiModel, HexColor, ResponseModel, Timestamp


class JoinRequest(ApiModel):
    code: TypedCode | None = None
    drawing_id: UUID | None = None
    """The id of a community drawing."""

    @model_validator(mode="after")
    def check_single_field(self) -> Self:
        if (self.code is None) == (self.drawing_id is None):
            raise ValueError("exactly one of code and drawingId is required")
        return self


class ParticipantReference(DrawingReference):
    user_id: UUID


class ParticipantQuery(PageQuery):
    include_former: bool = False
    """Also list those who left or were removed. For the owner only."""


class UpdateParticipantRequest(ApiModel):
    role: AssignableRole


class ParticipantSchema(ResponseModel):
    drawing_id: UUID
    user_id: UUID
    username: str
    cursor_color: HexColor
    role: Role
    status: ParticipantStatus
    removed: bool
    is_account_deleted: bool
    joined_at: Timestamp


def serialize_participant(participant: Participant) -> ParticipantSchema:
    user = participant.user
    return ParticipantSchema(
        drawing_id=participant.drawing_id,
        user_id=participant.user_id,
        username=user.username if user else DELETED_USERNAME,
        cursor_color=user.cursor_color if user else DELETED_USER_COLOR,
        role=participant.role,
        status=participant.status,
        removed=participant.status is ParticipantStatus.REMOVED,
        is_account_deleted=user is None,
        joined_at=participant.joined_at,
    )


class ParticipantPage(Page[ParticipantSchema]):
    pass
