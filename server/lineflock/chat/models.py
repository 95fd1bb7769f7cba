from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lineflock.accounts.models import User
from lineflock.database import Base, get_current_time


class ChatMessage(Base):
    __tablename__ = "chat_messages"
    __table_args__ = (Index(None, "drawing_id", "sequence_number"),)

    drawing_id: Mapped[UUID] = mapped_column(
        ForeignKey("drawings.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Assigned under the drawing's row lock, so within a drawing it follows commit order.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    text: Mapped[str]
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship(lazy="selectin")

    @property
    def username(self) -> str | None:
        return self.user.username
