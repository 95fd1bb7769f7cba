from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, RootModel, WithJsonSchema, field_validator
from typing_extensions import TypedDict

from lineflock.drawings.models import CANVAS_SIZE
from lineflock.drawings.schemas import DrawingReference
from lineflock.operations.payloads import Number, Opacity, StrokeWidth
from lineflock.schemas import MAX_SAFE_INTEGER, ApiModel, HexColor

MAX_NEW_POINT_COUNT = 128


def clamp_coordinate(value: float) -> float:
    return min(max(value, 0.0), float(CANVAS_SIZE))


CursorCoordinate = Annotated[Number, AfterValidator(clamp_coordinate)]


class StrokePreview(ApiModel):
    """The new points of a stroke that is being drawn."""

    path_id: UUID
    """The id that the committed path will have."""
    start_index: Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
    """The index in the stroke of the first of `points`."""
    points: Annotated[list[Number], Field(max_length=2 * MAX_NEW_POINT_COUNT)]
    """Canvas coordinates as x, y, x, y. A broadcast can join the points of several updates."""
    stroke_color: HexColor
    stroke_width: StrokeWidth
    opacity: Opacity

    @field_validator("points")
    @classmethod
    def check_pairs(cls, points: list[float]) -> list[float]:
        if len(points) % 2:
            raise ValueError("the number of coordinates must be even")
        return points


class PresenceUpdate(DrawingReference):
    x: CursorCoordinate
    y: CursorCoordinate
    stroke: StrokePreview | None = None


# A full room has 500 of these a second, and a `TypedDict` costs a fraction of a model.
class PresenceEntry(TypedDict):
    drawingId: UUID
    userId: UUID
    username: str
    color: str
    x: float
    y: float
    lastSeen: Annotated[str, WithJsonSchema({"type": "string", "format": "date-time"})]
    stroke: StrokePreview | None


class PresenceBroadcast(RootModel[list[PresenceEntry]]):
    pass
