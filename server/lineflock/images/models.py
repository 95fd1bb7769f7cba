from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lineflock.database import Base, get_current_time


class Upload(Base):
    """An image file in a drawing's media directory."""

    __tablename__ = "uploads"
    __table_args__ = (
        Index("ix_uploads_unreferenced", "created_at", postgresql_where=text("NOT is_referenced")),
    )

    drawing_id: Mapped[UUID] = mapped_column(
        ForeignKey("drawings.id", ondelete="CASCADE"), primary_key=True
    )
    file_name: Mapped[str] = mapped_column(primary_key=True)
    # Whether an operation has ever named the image. Undo and the timeline need it from then on.
    is_referenced: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
