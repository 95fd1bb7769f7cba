"""The `payload` of each operation type."""

import math
from operator import itemgetter
from typing import Annotated, NotRequired, Self
from uuid import UUID

from pydantic import ConfigDict, Field, StrictBool, field_validator, model_validator, with_config
from typing_extensions import TypedDict

from lineflock.drawings.models import CANVAS_SIZE, LAYER_COUNT
from lineflock.drawings.schemas import Name
from lineflock.operations.models import PathKind
from lineflock.schemas import ApiModel, HexColor, SafeText

MAX_ANCHOR_COUNT = 2000
# Rounding can put a clamped anchor slightly outside the canvas.
MIN_COORDINATE = -0.5
MAX_COORDINATE = CANVAS_SIZE + 0.5
# These two keep every number that a client derives from a path finite in float32.
MAX_MAGNITUDE = 1e9
MAX_HANDLE_OFFSET = 10.0 * CANVAS_SIZE

Number = Annotated[float, Field(strict=True, ge=-MAX_MAGNITUDE, le=MAX_MAGNITUDE)]
StrokeWidth = Annotated[float, Field(strict=True, ge=1, le=64)]
Opacity = Annotated[float, Field(strict=True, ge=0, le=1)]
ImageLength = Annotated[float, Field(strict=True, gt=0, le=CANVAS_SIZE)]


# A `TypedDict` validates several times faster than a model, and anchors are most of the input.
class Anchor(TypedDict):
    """A Bézier anchor in path coordinates. Its handles are offsets from (`x`, `y`)."""

    x: Number
    y: Number
    inX: Number
    inY: Number
    outX: Number
    outY: Number


get_anchor_values = itemgetter("x", "y", "inX", "inY", "outX", "outY")


class PathPayload(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    layer_id: UUID
    kind: PathKind
    anchors: Annotated[
        list[Anchor], Field(min_length=1, max_length=MAX_ANCHOR_COUNT, fail_fast=True)
    ]
    closed: StrictBool
    stroke_color: HexColor
    fill_color: HexColor | None = None
    stroke_width: StrokeWidth
    opacity: Opacity
    z: Annotated[float, Field(strict=True)]
    image_url: Annotated[SafeText, Field(max_length=200)] | None = None
    image_w: ImageLength | None = None
    image_h: ImageLength | None = None
    transform: tuple[Number, Number, Number, Number, Number, Number]

    @model_validator(mode="after")
    def check_image_fields(self) -> Self:
        is_image = self.kind is PathKind.IMAGE
        for value in (self.image_url, self.image_w, self.image_h):
            if (value is not None) != is_image:
                raise ValueError("imageUrl, imageW and imageH must be set only for kind image")
        return self

    @model_validator(mode="after")
    def check_geometry(self) -> Self:
        a, b, c, d, e, f = self.transform
        determinant = a * d - b * c
        if determinant == 0 or not math.isfinite(MAX_MAGNITUDE**2 / determinant):
            raise ValueError("transform must be invertible")
        for anchor in self.anchors:
            x, y, in_x, in_y, out_x, out_y = get_anchor_values(anchor)
            if not (
                MIN_COORDINATE <= a * x + c * y + e <= MAX_COORDINATE
                and MIN_COORDINATE <= b * x + d * y + f <= MAX_COORDINATE
            ):
                raise ValueError(f"transformed anchors must lie between 0 and {CANVAS_SIZE}")
            if (
                math.hypot(a * in_x + c * in_y, b * in_x + d * in_y) > MAX_HANDLE_OFFSET
                or math.hypot(a * out_x + c * out_y, b * out_x + d * out_y) > MAX_HANDLE_OFFSET
            ):
                raise ValueError(f"handles of anchors must not exceed {MAX_HANDLE_OFFSET:.0f}")
        return self


# Without this, the enclosing model's configuration documents every key as required.
@with_config(json_schema_extra={"required": ["layerId"]})
class LayerUpdate(TypedDict):
    layerId: UUID
    name: NotRequired[Name]
    visible: NotRequired[StrictBool]
    locked: NotRequired[StrictBool]


class LayerOrder(ApiModel):
    layer_ids: Annotated[list[UUID], Field(min_length=LAYER_COUNT, max_length=LAYER_COUNT)]
    """From the bottom up."""

    @field_validator("layer_ids")
    @classmethod
    def check_distinct_ids(cls, layer_ids: list[UUID]) -> list[UUID]:
        if len(set(layer_ids)) < len(layer_ids):
            raise ValueError("layer ids must be distinct")
        return layer_ids
