from typing import Annotated
from uuid import UUID

from pydantic import Field

from lineflock.pagination import Page, PageQuery
from lineflock.schemas import ApiModel, ResponseModel, SafeText, SequenceNumber, Timestamp

MAX_TEXT_LENGTH = 1000


class SendMessageRequest(ApiModel):
    id: UUID
    """Chosen by the client. A repeated id returns the stored message and posts nothing."""
    drawing_id: UUID
    text: Annotated[SafeText, Field(min_length=1, max_length=MAX_TEXT_LENGTH)]


class ChatMessageSchema(ResponseModel):
    id: UUID
    drawing_id: UUID
    sequence_number: int
    """Increases with each message of a drawing, with gaps."""
    user_id: UUID
    username: str
    text: str
    sent_at: Timestamp


class ChatMessagePageQuery(PageQuery):
    since: SequenceNumber = 0
    """Omit the messages up to and including this `sequenceNumber`."""


class ChatMessagePage(Page[ChatMessageSchema]):
    pass
