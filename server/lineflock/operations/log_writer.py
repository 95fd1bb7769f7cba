"""Applies operations to a drawing. The last operation on a path or a layer property wins."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from lineflock.billing.limits import check_image_limit
from lineflock.database import db, get_current_time
from lineflock.drawings.models import Layer
from lineflock.errors import ApiError
from lineflock.images.services import mark_image_referenced
from lineflock.operations.locked_log import LockedLog
from lineflock.operations.models import PathKind
from lineflock.operations.payloads import LayerUpdate
from lineflock.operations.prepared import PathChangeSummary, PreparedOperation
from lineflock.operations.queries import serialize_operations
from lineflock.operations.rows import OperationRow, PathRow
from lineflock.operations.schemas import (
    DeletePathOperation,
    OperationAccepted,
    ReorderLayersOperation,
    UpdateLayerOperation,
    create_accepted_result,
)
from lineflock.operations.storage import save_rows
from lineflock.realtime.rooms import broadcast_event
from lineflock.realtime.transport import MAX_UNSENT_BYTES
from lineflock.schemas import format_timestamp

MAX_PATH_COUNT = 250_000
MAX_BROADCAST_OPERATIONS = 2000
MAX_BROADCAST_PAYLOAD_BYTES = MAX_UNSENT_BYTES // 2
SERVER_TIME_RESOLUTION = timedelta(microseconds=1)


class Author(NamedTuple):
    user_id: str
    username: str | None


def broadcast_operations(drawing_id: UUID, rows: list[OperationRow]) -> None:
    """Broadcast `rows`, or only the last of too many: clients then fetch the gap in pages."""
    payload_bytes = sum(len(row.payload) for row in rows if row.payload)
    if len(rows) > MAX_BROADCAST_OPERATIONS or payload_bytes > MAX_BROADCAST_PAYLOAD_BYTES:
        rows = rows[-1:]
    broadcast_event(drawing_id, "op:applied", serialize_operations(drawing_id, rows))


class LogWriter:
    """Applies operations in memory, then writes them in bulk.

    It may append only the operations that were passed to `lock_log`.
    """

    def __init__(self, log: LockedLog, *, has_path_limit: bool = True) -> None:
        self._log = log
        self._has_path_limit = has_path_limit
        self._results = {
            item.id: create_accepted_result(
                item.id, item.sequence_number, format_timestamp(item.server_time)
            )
            for item in log.operations
        }
        self._paths = {path.id: path for path in log.paths}
        self._changed_paths: dict[str, PathRow] = {}
        self._rows: list[OperationRow] = []
        self._start_time = get_current_time()

    def append_operation(self, author: Author, operation: PreparedOperation) -> OperationAccepted:
        """Apply `operation`, or raise `ApiError` and change nothing.

        An operation id that the log already holds gets its first result.
        """
        result = self._results.get(operation.id)
        if result is None:
            self._apply_operation(author, operation)
            result = self._results[operation.id] = self._log_operation(author, operation)
        return result

    def write_rows(self, *, advances_drawing: bool = True) -> list[OperationRow]:
        """Write the appended operations, and return them for a broadcast after the commit."""
        rows = self._rows
        if rows:
            path_rows = list(self._changed_paths.values())
            save_rows(self._log, rows, path_rows, advances_drawing=advances_drawing)
            self._rows, self._changed_paths = [], {}
        return rows

    def _apply_operation(self, author: Author, operation: PreparedOperation) -> None:
        match operation.change:
            case PathChangeSummary() as summary:
                self._put_path(author, summary)
            case DeletePathOperation(path_id=path_id):
                if path := self._paths.get(path_id):
                    self._set_path_state(path, is_deleted=True)
            case UpdateLayerOperation(payload=update):
                self._update_layer(update)
            case ReorderLayersOperation(payload=order):
                self._reorder_layers(order["layerIds"])

    def _log_operation(self, author: Author, operation: PreparedOperation) -> OperationAccepted:
        log = self._log
        server_time = max(self._start_time, log.last_server_time + SERVER_TIME_RESOLUTION)
        row = OperationRow(
            sequence_number=log.sequence_number + 1,
            id=operation.id,
            change_set_id=operation.change_set_id,
            user_id=author.user_id,
            username=author.username,
            type=operation.type,
            path_id=operation.path_id,
            payload=operation.payload_json,
            client_time=operation.client_time,
            server_time=format_timestamp(server_time),
        )
        self._rows.append(row)
        log.sequence_number = row.sequence_number
        log.last_server_time = server_time
        return create_accepted_result(row.id, row.sequence_number, row.server_time)

    def _put_path(self, author: Author, summary: PathChangeSummary) -> None:
        self._check_layer_id(summary.layer_id)
        # A new path id starts as a deleted path, so adding and restoring share their checks.
        path = self._paths.get(summary.id) or PathRow(
            id=summary.id,
            kind=summary.kind,
            image_url=summary.image_url,
            author_id=author.user_id,
            sequence_number=0,
            is_deleted=True,
        )
        if (summary.kind, summary.image_url) != (path.kind, path.image_url):
            message = f"kind and imageUrl of pathId {summary.id} cannot change."
            raise ApiError(409, "path_identity_changed", message)
        if path.is_deleted:
            self._check_can_add(path)
        self._set_path_state(path, is_deleted=False)

    def _check_can_add(self, path: PathRow) -> None:
        if self._has_path_limit and self._log.path_count >= MAX_PATH_COUNT:
            message = f"The limit on live paths in a drawing is {MAX_PATH_COUNT}."
            raise ApiError(409, "path_limit_exceeded", message)
        if path.image_url is not None:
            uploader_id = UUID(path.author_id) if path.author_id else None
            check_image_limit(self._log.image_count, uploader_id)
            mark_image_referenced(self._log.drawing_id, path.image_url)

    def _set_path_state(self, path: PathRow, *, is_deleted: bool) -> None:
        if is_deleted != path.is_deleted:
            count_change = -1 if is_deleted else 1
            self._log.path_count += count_change
            if path.kind is PathKind.IMAGE:
                self._log.image_count += count_change
        path.is_deleted = is_deleted
        path.sequence_number = self._log.sequence_number + 1
        self._paths[path.id] = self._changed_paths[path.id] = path

    def _check_layer_id(self, layer_id: str) -> None:
        if layer_id not in self._log.layer_ids:
            raise ApiError(422, "layer_not_found", f"layerId {layer_id} is not in the drawing.")

    def _get_layer(self, layer_id: str) -> Layer:
        self._check_layer_id(layer_id)
        return db.session.get_one(Layer, (self._log.drawing_id, UUID(layer_id)))

    def _update_layer(self, update: LayerUpdate) -> None:
        layer = self._get_layer(update["layerId"])
        layer.name = update.get("name", layer.name)
        layer.visible = update.get("visible", layer.visible)
        layer.locked = update.get("locked", layer.locked)

    def _reorder_layers(self, layer_ids: list[str]) -> None:
        layers = [self._get_layer(layer_id) for layer_id in layer_ids]
        for index, layer in enumerate(layers):
            layer.index = index
