from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select

from lineflock.accounts.models import User
from lineflock.chat.models import ChatMessage
from lineflock.chat.schemas import (
    ChatMessagePage,
    ChatMessagePageQuery,
    ChatMessageSchema,
    SendMessageRequest,
)
from lineflock.database import call_after_commit, db
from lineflock.drawings.access import check_access
from lineflock.errors import ApiError
from lineflock.moderation.blocks import build_block_condition
from lineflock.pagination import decode_cursor, split_page
from lineflock.rate_limits import RateLimit
from lineflock.realtime.rooms import broadcast_event
from lineflock.schemas import SequenceNumber

PAGE_SIZE = 50
CURSOR_ADAPTER: TypeAdapter[int] = TypeAdapter(SequenceNumber)
MESSAGE_RATE_LIMIT = RateLimit("chat messages", "10 per 10 seconds")


def send_message(user: User, request: SendMessageRequest) -> ChatMessageSchema:
    check_access(user, request.drawing_id, lock=True)
    stored = db.session.get(ChatMessage, (request.drawing_id, request.id))
    if stored is not None:
        if stored.user_id != user.id:
            raise ApiError(409, "message_id_taken", "Another user's message has this id.")
        return ChatMessageSchema.model_validate(stored)

    MESSAGE_RATE_LIMIT.consume_quota(user.id)
    row = ChatMessage(drawing_id=request.drawing_id, id=request.id, user=user, text=request.text)
    db.session.add(row)
    db.session.flush()
    message = ChatMessageSchema.model_validate(row)
    call_after_commit(broadcast_event, request.drawing_id, "chat:message", message)
    return message


def list_messages(user: User, drawing_id: UUID, query: ChatMessagePageQuery) -> ChatMessagePage:
    check_access(user, drawing_id)
    statement = (
        select(ChatMessage)
        .where(
            ChatMessage.drawing_id == drawing_id,
            ChatMessage.sequence_number > query.since,
            ~build_block_condition(user.id, ChatMessage.user_id),
        )
        .order_by(ChatMessage.sequence_number.desc())
    )
    if query.cursor:
        last_sequence_number = decode_cursor(query.cursor, CURSOR_ADAPTER)
        statement = statement.where(ChatMessage.sequence_number < last_sequence_number)
    rows = db.session.scalars(statement.limit(PAGE_SIZE + 1)).all()
    items, next_cursor = split_page(rows, PAGE_SIZE, lambda message: message.sequence_number)
    return ChatMessagePage(items=items, next_cursor=next_cursor)
