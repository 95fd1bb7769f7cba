from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, literal, select, tuple_

from lineflock.accounts.models import User
from lineflock.community.schemas import CommunityDrawing, CommunityPage, CommunityPageQuery
from lineflock.community.search import build_search_condition
from lineflock.database import db
from lineflock.drawings.access import check_access
from lineflock.drawings.models import Drawing, Visibility
from lineflock.moderation.blocks import build_block_condition
from lineflock.pagination import decode_cursor, split_page
from lineflock.schemas import Timestamp

PAGE_SIZE = 30
CURSOR_ADAPTER = TypeAdapter(tuple[Timestamp, UUID])


def select_public_drawings(user: User) -> Select[Drawing, str | None]:
    """Select the community drawings that are open to `user`, with their owners' usernames."""
    return (
        select(Drawing, User.username)
        .join(User, User.id == Drawing.owner_id)
        .where(
            # PostgreSQL matches a partial index against a literal, but not against a parameter.
            Drawing.visibility == literal(Visibility.COMMUNITY.value, literal_execute=True),
            Drawing.deleted_at.is_(None),
            User.suspended_at.is_(None),
            ~build_block_condition(User.id, user.id),
        )
    )


def list_community_drawings(user: User, query: CommunityPageQuery) -> CommunityPage:
    statement = (
        select_public_drawings(user)
        .where(~build_block_condition(user.id, User.id), build_search_condition(query.q))
        .order_by(Drawing.updated_at.desc(), Drawing.id.desc())
    )
    if query.cursor:
        last_key = decode_cursor(query.cursor, CURSOR_ADAPTER)
        statement = statement.where(tuple_(Drawing.updated_at, Drawing.id) < last_key)
    rows = [
        CommunityDrawing(
            id=drawing.id,
            title=drawing.title,
            owner_id=drawing.owner_id,
            owner_username=owner_username,
            participant_count=drawing.participant_count,
            thumbnail_url=drawing.thumbnail_url,
            updated_at=drawing.updated_at,
        )
        for drawing, owner_username in db.session.execute(statement.limit(PAGE_SIZE + 1))
    ]
    items, next_cursor = split_page(rows, PAGE_SIZE, lambda row: (row.updated_at, row.id))
    return CommunityPage(items=items, next_cursor=next_cursor)


def load_visible_drawing(user: User, drawing_id: UUID) -> Drawing:
    """Return a drawing that is public or that `user` participates in, or raise 403 or 404."""
    drawing = db.session.scalar(select_public_drawings(user).where(Drawing.id == drawing_id))
    return drawing or check_access(user, drawing_id).drawing
