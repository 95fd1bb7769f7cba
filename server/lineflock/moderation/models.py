from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lineflock.accounts.models import User
from lineflock.database import Base, get_current_time


class ReportSubjectType(StrEnum):
    DRAWING = "drawing"
    MESSAGE = "message"
    USER = "user"


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    HATE = "hate"
    SEXUAL = "sexual"
    VIOLENCE = "violence"
    VANDALISM = "vandalism"
    OTHER = "other"


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(
            "uq_reports_open",
            "reporter_id",
            "reported_user_id",
            "subject_type",
            "subject_id",
            unique=True,
            postgresql_where=text("resolved_at IS NULL"),
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    reporter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # The owner of the drawing, the sender of the message, or the reported user.
    reported_user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    subject_type: Mapped[ReportSubjectType]
    subject_id: Mapped[UUID]
    drawing_id: Mapped[UUID | None]
    # The title, message text or username at the time of the report.
    subject_text: Mapped[str]
    reason: Mapped[ReportReason]
    details: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    resolved_at: Mapped[datetime | None]
    resolution: Mapped[str | None]

    reporter: Mapped[User | None] = relationship(foreign_keys=reporter_id, lazy="selectin")
    reported_user: Mapped[User] = relationship(foreign_keys=reported_user_id, lazy="selectin")


class Revert(Base):
    """Records that a user's operations up to `sequence_number` were reverted.

    The revert's own operations follow them, up to `end_sequence_number`. Later reverts disregard
    both ranges, so reverting a second user never brings back the changes of the first.
    """

    __tablename__ = "reverts"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    drawing_id: Mapped[UUID] = mapped_column(
        ForeignKey("drawings.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UUID]
    sequence_number: Mapped[int] = mapped_column(BigInteger)
    end_sequence_number: Mapped[int] = mapped_column(BigInteger)
