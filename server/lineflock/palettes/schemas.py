from uuid import UUID

from lineflock.drawings.schemas import DefaultPalette
from lineflock.pagination import Page, PageQuery
from lineflock.schemas import ApiModel, ResponseModel, Timestamp


class PaletteReference(ApiModel):
    palette_id: UUID


class SavePaletteRequest(DefaultPalette):
    updated_at: Timestamp
    """When the edit was made on the device."""


class DeletePaletteQuery(ApiModel):
    updated_at: Timestamp | None = None
    """When the palette was deleted on the device. Without it, the deletion always wins."""


class PalettePageQuery(PageQuery):
    include_deleted: bool = False


class PaletteSchema(ResponseModel):
    id: UUID
    owner_id: UUID
    name: str
    swatches: list[str]
    is_deleted: bool
    updated_at: Timestamp


class PalettePage(Page[PaletteSchema]):
    pass
