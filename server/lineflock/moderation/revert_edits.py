"""Finds the edits that undo one user's changes to a drawing."""

from collections.abc import Iterable, Iterator, Sequence
from typing import Any, cast
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from lineflock.database import db
from lineflock.drawings.models import Drawing
from lineflock.moderation.models import Revert
from lineflock.moderation.replay import HistoryEntry, diff_properties, replay_layers, replay_path
from lineflock.operations.history import read_payloads
from lineflock.operations.models import Operation
from lineflock.operations.payloads import PathPayload, check_geometry

# Bounds memory, and the time between the queries during which other requests run.
PATH_BATCH_SIZE = 100

# The `type`, `pathId` and `payload` of an operation.
Edit = dict[str, Any]


def is_reverted(reverts: Sequence[Revert], user_id: UUID | None, sequence_number: int) -> bool:
    return any(revert.covers_operation(user_id, sequence_number) for revert in reverts)


def find_path_edits(
    drawing: Drawing, user_id: UUID, reverts: Sequence[Revert]
) -> Iterator[list[Edit]]:
    """Yield batches of edits for the paths that `user_id` has changed."""
    paths = db.session.execute(
        select(
            Operation.path_id,
            func.array_agg(
                aggregate_order_by(Operation.sequence_number, Operation.sequence_number)
            ),
            func.array_agg(aggregate_order_by(Operation.user_id, Operation.sequence_number)),
        )
        .where(Operation.drawing_id == drawing.id, Operation.path_id.is_not(None))
        .group_by(Operation.path_id)
        .having(func.bool_or(Operation.user_id == user_id))
        .execution_options(yield_per=PATH_BATCH_SIZE)
    )
    for batch in paths.partitions():
        payloads = read_payloads(
            drawing.id, [number for _, sequence_numbers, _ in batch for number in sequence_numbers]
        )
        edits = []
        for path_id, sequence_numbers, author_ids in batch:
            history = (
                HistoryEntry(next(payloads), is_reverted(reverts, author_id, number))
                for number, author_id in zip(sequence_numbers, author_ids, strict=True)
            )
            if edit := find_path_edit(history):
                edits.append(edit | {"pathId": str(path_id)})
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
    operations = db.session.execute(
        select(Operation.user_id, Operation.sequence_number)
        .where(Operation.drawing_id == drawing.id, Operation.path_id.is_(None))
        .order_by(Operation.sequence_number)
    )
    kept = [number for user_id, number in operations if not is_reverted(reverts, user_id, number)]
    target_layers = replay_layers(drawing.initial_layers, read_payloads(drawing.id, kept))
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
