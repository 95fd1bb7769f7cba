from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from lineflock.database import Base


class SearchEntry(Base):
    """The searchable form of a community drawing's title.

    It is not a column of `drawings`, where every committed stroke would rewrite its index entries.
    """

    __tablename__ = "search_entries"
    __table_args__ = (Index(None, "title_suffixes", postgresql_using="gin"),)

    drawing_id: Mapped[UUID] = mapped_column(
        ForeignKey("drawings.id", ondelete="CASCADE"), primary_key=True
    )
    title_suffixes: Mapped[str] = mapped_column(TSVECTOR)
