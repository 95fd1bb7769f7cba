from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lineflock.accounts.models import User
from lineflock.database import Base, get_current_time

CANVAS_SIZE = 100_000
LAYER_COUNT = 5
MAX_PARTICIPANT_COUNT = 50


class Visibility(StrEnum):
    PRIVATE = "private"
    COMMUNITY = "community"


class Role(StrEnum):
    OWNER = "owner"
    EDITOR = "editor"
    VIEWER = "viewer"


class ParticipantStatus(StrEnum):
    ACTIVE = "active"
    LEFT = "left"
    REMOVED = "removed"


class Layer(Base):
    __tablename__ = "layers"
    __table_args__ = (CheckConstraint(f"index BETWEEN 0 AND {LAYER_COUNT - 1}", name="index"),)

    drawing_id: Mapped[UUID] = mapped_column(
        ForeignKey("drawings.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    index: Mapped[int]
    name: Mapped[str]
    visible: Mapped[bool]
    locked: Mapped[bool]


class Drawing(Base):
    """An online drawing. Its row lock orders every change to its log and its participants.

    A transaction that makes such a change must also write this row, as `lock_log` relies on that.
    `load_drawing(lock=True)` does so, and so does any change of `participant_count`.
    """

    __tablename__ = "drawings"
    __table_args__ = (
        CheckConstraint(
            f"participant_count BETWEEN 0 AND {MAX_PARTICIPANT_COUNT}", name="participant_count"
        ),
        Index(
            "ix_drawings_community",
            "updated_at",
            "id",
            postgresql_where=text("visibility = 'community' AND deleted_at IS NULL"),
        ),
        Index(
            "ix_drawings_unpurged",
            "deleted_at",
            postgresql_where=text("deleted_at IS NOT NULL AND purged_at IS NULL"),
        ),
        Index(
            "ix_drawings_stale_thumbnail",
            "updated_at",
            postgresql_where=text(
                "thumbnail_sequence_number < sequence_number AND deleted_at IS NULL"
            ),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    visibility: Mapped[Visibility] = mapped_column(default=Visibility.PRIVATE)
    # Null once the drawing is deleted.
    join_code: Mapped[str | None] = mapped_column(unique=True)
    newcomer_role: Mapped[Role] = mapped_column(default=Role.EDITOR)
    default_palette_id: Mapped[UUID | None]
    default_palette: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # The layers as created, in their JSON form: the state that the log starts from.
    initial_layers: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # The `sequence_number` and `server_time` of the last operation in the log.
    sequence_number: Mapped[int] = mapped_column(BigInteger, default=0)
    last_server_time: Mapped[datetime] = mapped_column(default=get_current_time)
    # The `sequence_number` that the thumbnail shows; 0 when there is no thumbnail.
    thumbnail_sequence_number: Mapped[int] = mapped_column(BigInteger, default=0)
    # Live paths, live image paths and active participants.
    path_count: Mapped[int] = mapped_column(default=0)
    image_count: Mapped[int] = mapped_column(default=0)
    participant_count: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None]
    # When the content of the deleted drawing was erased.
    purged_at: Mapped[datetime | None]

    layers: Mapped[list[Layer]] = relationship(
        order_by=Layer.index, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def thumbnail_url(self) -> str | None:
        if self.thumbnail_sequence_number == 0:
            return None
        return f"/drawings/{self.id}/thumbnail?version={self.thumbnail_sequence_number}"


class Participant(Base):
    """A user's membership of a drawing. The row and its role outlive leaving and removal.

    `user_id` has no foreign key, so that the owner can still revert a deleted account's edits.
    """

    __tablename__ = "participants"

    drawing_id: Mapped[UUID] = mapped_column(
        ForeignKey("drawings.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    role: Mapped[Role]
    status: Mapped[ParticipantStatus] = mapped_column(default=ParticipantStatus.ACTIVE)
    # The drawing's join code at the time of removal, which no longer admits this user.
    removal_join_code: Mapped[str | None]
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)

    drawing: Mapped[Drawing] = relationship()
    user: Mapped[User | None] = relationship(primaryjoin="foreign(Participant.user_id) == User.id")
