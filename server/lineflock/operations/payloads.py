"""The `payload` of each operation type.

Each is a `TypedDict`, which validates and serializes several times faster than a model.
"""

import math
from operator import itemgetter
from typing import Annotated, NotRequired

from pydantic import AfterValidator, Field, StrictBool, with_config
from typing_extensions import TypedDict

from lineflock.drawings.models import CANVAS_SIZE, LAYER_COUNT
from lineflock.drawings.schemas import Name
from lineflock.operations.models import PathKind
from lineflock.schemas import HexColor, SafeText, UuidText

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
ImageUrl = Annotated[SafeText, Field(max_length=200)]
ImageLength = Annotated[float, Field(strict=True, gt=0, le=CANVAS_SIZE)]


class Anchor(TypedDict):
    """A Bézier anchor in path coordinates. Its handles are offsets from (`x`, `y`)."""

    x: Number
    y: Number
    inX: Number
    inY: Number
    outX: Number
    outY: Number


get_anchor_values = itemgetter("x", "y", "inX", "inY", "outX", "outY")


class PathPayload(TypedDict):
    layerId: UuidText
    kind: PathKind
    anchors: Annotated[
        list[Anchor], Field(min_length=1, max_length=MAX_ANCHOR_COUNT, fail_fast=True)
    ]
    closed: StrictBool
    strokeColor: HexColor
    fillColor: Annotated[HexColor | None, Field(default=None)]
    strokeWidth: StrokeWidth
    opacity: Opacity
    z: Annotated[float, Field(strict=True, allow_inf_nan=False)]
    imageUrl: Annotated[ImageUrl | None, Field(default=None)]
    imageW: Annotated[ImageLength | None, Field(default=None)]
    imageH: Annotated[ImageLength | None, Field(default=None)]
    transform: tuple[Number, Number, Number, Number, Number, Number]


def check_image_fields(path: PathPayload) -> PathPayload:
    is_image = path["kind"] is PathKind.IMAGE
    for value in (path["imageUrl"], path["imageW"], path["imageH"]):
        if (value is not None) != is_image:
            raise ValueError("imageUrl, imageW and imageH must be set only for kind image")
    return path


def check_geometry(path: PathPayload) -> PathPayload:
    a, b, c, d, e, f = path["transform"]
    determinant = a * d - b * c
    if determinant == 0 or not math.isfinite(MAX_MAGNITUDE**2 / determinant):
        raise ValueError("transform must be invertible")
    # The transform stretches no vector by more than its norm, so shorter handles are valid.
    safe_handle_length = MAX_HANDLE_OFFSET / math.hypot(a, b, c, d)
    for x, y, in_x, in_y, out_x, out_y in map(get_anchor_values, path["anchors"]):
        if not (
            MIN_COORDINATE <= a * x + c * y + e <= MAX_COORDINATE
            and MIN_COORDINATE <= b * x + d * y + f <= MAX_COORDINATE
        ):
            raise ValueError(f"transformed anchors must lie between 0 and {CANVAS_SIZE}")
        if math.hypot(in_x, in_y, out_x, out_y) > safe_handle_length and (
            math.hypot(a * in_x + c * in_y, b * in_x + d * in_y) > MAX_HANDLE_OFFSET
            or math.hypot(a * out_x + c * out_y, b * out_x + d * out_y) > MAX_HANDLE_OFFSET
        ):
            raise ValueError(f"handles of anchors must not exceed {MAX_HANDLE_OFFSET:.0f}")
    return path


CheckedPathPayload = Annotated[
    PathPayload, AfterValidator(check_image_fields), AfterValidator(check_geometry)
]


# Without this, the enclosing model's configuration documents every key as required.
@with_config(json_schema_extra={"required": ["layerId"]})
class LayerUpdate(TypedDict):
    layerId: UuidText
    name: NotRequired[Name]
    visible: NotRequired[StrictBool]
    locked: NotRequired[StrictBool]


def check_distinct_ids(layer_ids: list[str]) -> list[str]:
    if len(set(layer_ids)) < len(layer_ids):
        raise ValueError("layer ids must be distinct")
    return layer_ids


class LayerOrder(TypedDict):
    layerIds: Annotated[
        list[UuidText],
        Field(min_length=LAYER_COUNT, max_length=LAYER_COUNT, description="From the bottom up."),
        AfterValidator(check_distinct_ids),
    ]
