"""Palette sync: of two writes to a palette, the one with the later `updated_at` wins."""

from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func, select

from lineflock.accounts.authentication import lock_user
from lineflock.accounts.models import User
from lineflock.database import db, get_current_time
from lineflock.errors import ApiError
from lineflock.pagination import decode_cursor, split_page
from lineflock.palettes.models import Palette
from lineflock.palettes.schemas import PalettePage, PalettePageQuery, SavePaletteRequest

MAX_PALETTE_COUNT = 1000
PAGE_SIZE = 200
CURSOR_ADAPTER = TypeAdapter(UUID)


def list_palettes(user: User, query: PalettePageQuery) -> PalettePage:
    statement = select(Palette).where(Palette.owner_id == user.id).order_by(Palette.id)
    if not query.include_deleted:
        statement = statement.where(~Palette.is_deleted)
    if query.cursor:
        statement = statement.where(Palette.id > decode_cursor(query.cursor, CURSOR_ADAPTER))
    rows = db.session.scalars(statement.limit(PAGE_SIZE + 1)).all()
    items, next_cursor = split_page(rows, PAGE_SIZE, lambda palette: palette.id)
    return PalettePage(items=items, next_cursor=next_cursor)


def save_palette(user: User, palette_id: UUID, request: SavePaletteRequest) -> Palette:
    """Return the version that wins, which is the stored one unless `request` is newer."""
    lock_user(user)
    stored = db.session.get(Palette, (user.id, palette_id))
    if stored is not None and stored.updated_at >= request.updated_at:
        return stored
    if stored is None or stored.is_deleted:
        check_palette_limit(user)
    return db.session.merge(
        Palette(
            owner_id=user.id,
            id=palette_id,
            name=request.name,
            swatches=request.swatches,
            is_deleted=False,
            updated_at=request.updated_at,
        )
    )


def delete_palette(user: User, palette_id: UUID, deleted_at: datetime | None) -> None:
    """Delete the palette unless it was edited after `deleted_at`. None always deletes."""
    lock_user(user)
    stored = db.session.get(Palette, (user.id, palette_id))
    if deleted_at is None:
        deleted_at = max(get_current_time(), stored.updated_at) if stored else get_current_time()
    if stored is not None and stored.updated_at > deleted_at:
        return
    db.session.merge(
        Palette(
            owner_id=user.id,
            id=palette_id,
            name="",
            swatches=[],
            is_deleted=True,
            updated_at=deleted_at,
        )
    )


def check_palette_limit(user: User) -> None:
    statement = select(func.count()).where(Palette.owner_id == user.id, ~Palette.is_deleted)
    if db.session.scalars(statement).one() >= MAX_PALETTE_COUNT:
        raise ApiError(
            409, "palette_limit_exceeded", f"An account holds at most {MAX_PALETTE_COUNT} palettes."
        )
