from typing import Annotated
from uuid import UUID

from pydantic import Field

from lineflock.pagination import Page, PageQuery
from lineflock.schemas import ResponseModel, SafeText, Timestamp


class CommunityPageQuery(PageQuery):
    q: Annotated[SafeText, Field(max_length=100)] = ""
    """Words that the title must contain, in any order, ignoring case and accents."""


class CommunityDrawing(ResponseModel):
    id: UUID
    title: str
    owner_id: UUID
    owner_username: str
    participant_count: int
    thumbnail_url: str | None
    updated_at: Timestamp


class CommunityPage(Page[CommunityDrawing]):
    pass
