"""A validated operation in the form that the log needs."""

from dataclasses import dataclass
from typing import NamedTuple

import orjson

from lineflock.operations.models import PathKind
from lineflock.operations.schemas import (
    AnyOperation,
    DeletePathOperation,
    ReorderLayersOperation,
    UpdateLayerOperation,
    parse_operation,
)
from lineflock.schemas import format_timestamp


class PathChangeSummary(NamedTuple):
    """The fields of an add or an update that are checked against the drawing."""

    id: str
    layer_id: str
    kind: PathKind
    image_url: str | None


Change = PathChangeSummary | DeletePathOperation | UpdateLayerOperation | ReorderLayersOperation


@dataclass(slots=True)
class PreparedOperation:
    """Serialized before the drawing is locked, and without the objects of its anchors."""

    id: str
    drawing_id: str
    change_set_id: str
    type: str
    path_id: str | None
    payload_json: str | None
    client_time: str
    change: Change


def summarize_change(operation: AnyOperation) -> Change:
    match operation.type:
        case "add" | "update":
            path = operation.payload
            return PathChangeSummary(
                operation.path_id, path["layerId"], path["kind"], path["imageUrl"]
            )
        case _:
            return operation


def prepare_operation(data: object) -> PreparedOperation:
    """Validate `data` as a `ClientOperation`, or raise `ApiError`."""
    operation = parse_operation(data)
    return PreparedOperation(
        id=operation.id,
        drawing_id=operation.drawing_id,
        change_set_id=operation.change_set_id,
        type=operation.type,
        path_id=operation.path_id,
        payload_json=orjson.dumps(operation.payload).decode() if operation.payload else None,
        client_time=format_timestamp(operation.client_time),
        change=summarize_change(operation),
    )
