from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from lineflock.database import Base


class Palette(Base):
    """A member's palette. A deleted one keeps its row, so that an older write cannot restore it."""

    __tablename__ = "palettes"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    swatches: Mapped[list[str]] = mapped_column(ARRAY(Text))
    is_deleted: Mapped[bool]
    # The time of the last edit or of the deletion, by the clock of the device that made it.
    updated_at: Mapped[datetime]
