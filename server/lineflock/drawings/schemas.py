from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StrictBool, field_validator, model_validator

from lineflock.drawings.models import CANVAS_SIZE, LAYER_COUNT, Drawing, Role, Visibility
from lineflock.pagination import Page
from lineflock.schemas import ApiModel, HexColor, ResponseModel, SafeText, SequenceNumber, Timestamp

MAX_SWATCH_COUNT = 32

Name = Annotated[SafeText, Field(min_length=1, max_length=60)]
AssignableRole = Literal[Role.EDITOR, Role.VIEWER]


class DrawingReference(ApiModel):
    drawing_id: UUID


class NewLayer(ApiModel):
    id: UUID
    name: Name
    visible: StrictBool
    locked: StrictBool


class LayerSchema(ResponseModel):
    id: UUID
    index: int
    name: str
    visible: bool
    locked: bool


class DefaultPalette(ApiModel):
    name: Name
    swatches: Annotated[list[HexColor], Field(max_length=MAX_SWATCH_COUNT)]


class CreateDrawingRequest(ApiModel):
    id: UUID
    title: Name
    layers: (
        Annotated[list[NewLayer], Field(min_length=LAYER_COUNT, max_length=LAYER_COUNT)] | None
    ) = None
    """From the bottom up."""

    @field_validator("layers")
    @classmethod
    def check_distinct_ids(cls, layers: list[NewLayer] | None) -> list[NewLayer] | None:
        if layers is not None and len({layer.id for layer in layers}) < len(layers):
            raise ValueError("layer ids must be distinct")
        return layers


class UpdateDrawingRequest(ApiModel):
    title: Name | None = None
    visibility: Visibility | None = None
    newcomer_role: AssignableRole | None = None
    default_palette_id: UUID | None = None
    """Sent together with `defaultPalette`. Null clears the default palette."""
    default_palette: DefaultPalette | None = None

    @model_validator(mode="after")
    def check_palette_fields(self) -> Self:
        if (self.default_palette_id is None) != (self.default_palette is None):
            raise ValueError("defaultPaletteId and defaultPalette must be set together")
        return self


class DrawingProperties(ResponseModel):
    id: UUID
    owner_id: UUID
    title: str
    mode: Literal["online"] = "online"
    visibility: Visibility
    join_code: str
    newcomer_role: AssignableRole
    default_palette_id: UUID | None
    default_palette: DefaultPalette | None
    width: int = CANVAS_SIZE
    height: int = CANVAS_SIZE
    layers: list[LayerSchema]
    sequence_number: int
    path_count: int
    image_count: int
    participant_count: int
    thumbnail_url: str | None
    created_at: Timestamp
    updated_at: Timestamp


class DrawingSchema(DrawingProperties):
    role: Role
    """The caller's role."""


def serialize_drawing(drawing: Drawing, role: Role) -> DrawingSchema:
    return DrawingSchema(**dict(DrawingProperties.model_validate(drawing)), role=role)


class DrawingPage(Page[DrawingSchema]):
    pass


class DrawingHeadRequest(DrawingReference):
    sequence_number: SequenceNumber | None = None
    """With `serverTime`, the client's last confirmed operation, which the log must hold."""
    server_time: Timestamp | None = None


class DrawingHead(ResponseModel):
    sequence_number: int
