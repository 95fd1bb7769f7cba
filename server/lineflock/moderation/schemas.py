from typing import Annotated
from uuid import UUID

from pydantic import Field

from lineflock.moderation.models import ReportReason, ReportSubjectType
from lineflock.pagination import Page
from lineflock.schemas import ApiModel, ResponseModel, SafeText


class UserReference(ApiModel):
    user_id: UUID


class BlockedUser(ResponseModel):
    user_id: UUID
    username: str


class BlockedUserPage(Page[BlockedUser]):
    pass


class CreateReportRequest(ApiModel):
    subject_type: ReportSubjectType
    subject_id: UUID
    """The id of the drawing, message or user."""
    drawing_id: UUID | None = None
    """The drawing in which it happened. Required for a message."""
    reason: ReportReason
    details: Annotated[SafeText, Field(max_length=1000)] | None = None


class RevertResult(ResponseModel):
    operation_count: int
    """The number of operations that the revert appended."""
    skipped_count: int
    """Deleted paths that a limit kept from returning. Repeating the revert retries them."""
    sequence_number: int
