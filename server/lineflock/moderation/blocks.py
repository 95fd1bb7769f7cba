from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Exists, SQLColumnExpression, delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from lineflock.accounts.authentication import lock_user
from lineflock.accounts.models import User
from lineflock.database import db
from lineflock.drawings.models import Drawing
from lineflock.errors import ApiError, create_field_error
from lineflock.moderation.models import Block
from lineflock.moderation.schemas import BlockedUserPage
from lineflock.moderation.users import load_named_user
from lineflock.pagination import decode_cursor, split_page

PAGE_SIZE = 200
CURSOR_ADAPTER = TypeAdapter(UUID)


def build_block_condition(
    blocker_id: UUID | SQLColumnExpression[UUID], blocked_id: UUID | SQLColumnExpression[UUID]
) -> Exists:
    return exists().where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)


def check_not_blocked(drawing: Drawing, user: User) -> None:
    if db.session.get(Block, (drawing.owner_id, user.id)) is not None:
        raise ApiError(403, "blocked_by_owner", "The drawing's owner has blocked the user.")


def block_user(user: User, blocked_id: UUID) -> None:
    if blocked_id == user.id:
        raise create_field_error("userId", "must not be the caller's own id")
    lock_user(user)
    blocked_user = load_named_user(blocked_id)
    statement = insert(Block).values(blocker_id=user.id, blocked_id=blocked_user.id)
    db.session.execute(statement.on_conflict_do_nothing())


def unblock_user(user: User, blocked_id: UUID) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=user.id, blocked_id=blocked_id))


def list_blocked_users(user: User, cursor: str | None) -> BlockedUserPage:
    statement = (
        select(User.id.label("user_id"), User.username)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == user.id)
        .order_by(Block.blocked_id)
    )
    if cursor:
        statement = statement.where(Block.blocked_id > decode_cursor(cursor, CURSOR_ADAPTER))
    rows = db.session.execute(statement.limit(PAGE_SIZE + 1)).all()
    items, next_cursor = split_page(rows, PAGE_SIZE, lambda row: row.user_id)
    return BlockedUserPage(items=items, next_cursor=next_cursor)
