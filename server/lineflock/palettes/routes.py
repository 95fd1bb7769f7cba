from flask import Response

from lineflock.accounts.authentication import get_current_user
from lineflock.database import commit_transaction
from lineflock.palettes import services
from lineflock.palettes.schemas import (
    DeletePaletteQuery,
    PalettePage,
    PalettePageQuery,
    PaletteReference,
    PaletteSchema,
    SavePaletteRequest,
)
from lineflock.routing import create_blueprint, create_empty_response

blueprint = create_blueprint("palettes")


@blueprint.get("/palettes", responses={200: PalettePage})
def list_palettes(query: PalettePageQuery) -> PalettePage:
    return services.list_palettes(get_current_user(), query)


@blueprint.put("/palettes/<paletteId>", responses={200: PaletteSchema})
def save_palette(path: PaletteReference, body: SavePaletteRequest) -> PaletteSchema:
    """Create or replace a palette. The response is the version with the latest `updatedAt`."""
    palette = services.save_palette(get_current_user(), path.palette_id, body)
    commit_transaction()
    return PaletteSchema.model_validate(palette)


@blueprint.delete("/palettes/<paletteId>", responses={204: None})
def delete_palette(path: PaletteReference, query: DeletePaletteQuery) -> Response:
    services.delete_palette(get_current_user(), path.palette_id, query.updated_at)
    commit_transaction()
    return create_empty_response()
