from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lineflock.database import Base, get_current_time

CODE_LIFETIME_MINUTES = 10
DELETED_USERNAME = "Deleted user"
DELETED_USER_COLOR = "#6B6B6B"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    username: Mapped[str | None]
    cursor_color: Mapped[str]
    pro_expires_at: Mapped[datetime | None]
    rules_accepted_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def is_pro(self) -> bool:
        return self.pro_expires_at is not None and self.pro_expires_at > get_current_time()

    @property
    def is_suspended(self) -> bool:
        return self.suspended_at is not None


Index("uq_users_username", func.lower(User.username), unique=True)


class UserSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SignInCode(Base):
    """The latest code mailed to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
