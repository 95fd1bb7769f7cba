"""Finds the edits that undo one user's changes to a drawing."""

from collections.abc import Iterable, Iterator, Sequence
from typing import Any, NamedTuple, cast
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from lineflock.database import db
from lineflock.drawings.models import Drawing
from lineflock.moderation.models import Revert
from lineflock.moderation.replay import HistoryEntry, diff_properties, replay_layers, replay_path
from lineflock.operations.history import read_payloads
from lineflock.operations.models import Operation, OperationType
from lineflock.operations.payloads import PathPayload, check_geometry

# Bounds memory, and the time between the queries during which other requests run.
PATH_BATCH_SIZE = 100

# The `type`, `pathId` and `payload` of an operation.
Edit = dict[str, Any]


class PathLog(NamedTuple):
    """The operations on one path. Each list has an item for each of them, in sequence order."""

    id: str
    sequence_numbers: list[int]
    reverted_flags: list[bool]
    delete_flags: list[bool]


def build_reverted_condition(reverts: Sequence[Revert]) -> ColumnElement[bool]:
    """Return whether an `Operation` is one that `reverts` undid, or one of their own."""
    conditions = (
        (Operation.user_id == revert.user_id)
        & (Operation.sequence_number <= revert.sequence_number)
        | Operation.sequence_number.between(revert.sequence_number + 1, revert.end_sequence_number)
        for revert in reverts
    )
    # IS TRUE turns the NULL of an operation without a user into false.
    return or_(*conditions).is_(True)


def read_path_logs(
    drawing: Drawing, user_id: UUID, reverts: Sequence[Revert]
) -> Iterator[list[PathLog]]:
    """Yield batches of the paths that `user_id` has changed, in the order of the log on disk."""

    def aggregate_in_order(value: SQLColumnExpression[Any]) -> SQLColumnExpression[Any]:
        return func.array_agg(aggregate_order_by(value, Operation.sequence_number))

    rows = db.session.execute(
        select(
            Operation.path_id.cast(Text),
            aggregate_in_order(Operation.sequence_number),
            aggregate_in_order(build_reverted_condition(reverts)),
            aggregate_in_order(Operation.type == OperationType.DELETE),
        )
        .where(Operation.drawing_id == drawing.id, Operation.path_id.is_not(None))
        .group_by(Operation.path_id)
        .having(func.bool_or(Operation.user_id == user_id))
        .order_by(func.min(Operation.sequence_number))
        .execution_options(yield_per=PATH_BATCH_SIZE)
    )
    return ([PathLog(*row) for row in batch] for batch in rows.partitions())


def find_path_edits(
    drawing: Drawing, user_id: UUID, reverts: Sequence[Revert]
) -> Iterator[list[Edit]]:
    """Yield batches of edits for the paths that `user_id` has changed."""
    for batch in read_path_logs(drawing, user_id, reverts):
        # A path without a kept operation is deleted, whatever its payloads hold.
        edits: list[Edit] = [
            {"type": "delete", "pathId": path.id}
            for path in batch
            if all(path.reverted_flags) and not path.delete_flags[-1]
        ]
        shared_paths = [path for path in batch if not all(path.reverted_flags)]
        payloads = read_payloads(
            drawing.id, [number for path in shared_paths for number in path.sequence_numbers]
        )
        for path in shared_paths:
            history = (HistoryEntry(next(payloads), flag) for flag in path.reverted_flags)
            if edit := find_path_edit(history):
                edits.append(edit | {"pathId": path.id})
        yield edits


def find_path_edit(history: Iterable[HistoryEntry]) -> Edit | None:
    target, latest, is_deleted = replay_path(history)
    if target is None:
        return None if is_deleted else {"type": "delete"}
    if target == latest:
        return {"type": "add", "payload": target} if is_deleted else None
    try:
        check_geometry(cast(PathPayload, target))
    except ValueError:
        # One user's anchors under another user's transform can lie outside the canvas.
        target |= {"anchors": latest["anchors"], "transform": latest["transform"]}
    return {"type": "add" if is_deleted else "update", "payload": target}


def find_layer_edits(drawing: Drawing, reverts: Sequence[Revert]) -> list[Edit]:
    kept_sequence_numbers = db.session.scalars(
        select(Operation.sequence_number)
        .where(Operation.drawing_id == drawing.id, Operation.path_id.is_(None))
        .where(~build_reverted_condition(reverts))
        .order_by(Operation.sequence_number)
    ).all()
    target_layers = replay_layers(
        drawing.initial_layers, read_payloads(drawing.id, kept_sequence_numbers)
    )
    current_layers = {
        str(layer.id): {"name": layer.name, "visible": layer.visible, "locked": layer.locked}
        for layer in drawing.layers
    }

    edits: list[Edit] = [
        {"type": "updateLayer", "payload": {"layerId": layer_id, **changes}}
        for layer_id, layer in target_layers.items()
        if (changes := diff_properties(current_layers[layer_id], layer))
    ]
    if list(target_layers) != list(current_layers):
        edits.append({"type": "reorderLayers", "payload": {"layerIds": list(target_layers)}})
    return edits
