"""Applies operations to a drawing. The last operation on a path or a layer property wins."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from pydantic_core import to_json

from lineflock.accounts.models import User
from lineflock.billing.limits import check_image_limit
from lineflock.database import call_after_commit, get_current_time
from lineflock.drawings.models import Drawing, Layer
from lineflock.errors import ApiError
from lineflock.images.services import mark_image_referenced
from lineflock.operations import storage
from lineflock.operations.models import PathKind
from lineflock.operations.payloads import LayerOrder, LayerUpdate, PathPayload
from lineflock.operations.queries import serialize_operation
from lineflock.operations.schemas import AnyOperation, OperationAccepted, create_accepted_result
from lineflock.operations.storage import OperationRow, PathRow
from lineflock.realtime.rooms import broadcast_event
from lineflock.realtime.transport import MAX_UNSENT_BYTES

MAX_PATH_COUNT = 250_000
MAX_BROADCAST_OPERATIONS = 2000
MAX_BROADCAST_PAYLOAD_BYTES = MAX_UNSENT_BYTES // 2
SERVER_TIME_RESOLUTION = timedelta(microseconds=1)


def broadcast_operations(drawing_id: UUID, rows: list[OperationRow]) -> None:
    """Broadcast `rows`, or only the last of too many: clients then fetch the gap in pages."""
    payload_bytes = sum(len(row.payload) for row in rows if row.payload)
    if len(rows) > MAX_BROADCAST_OPERATIONS or payload_bytes > MAX_BROADCAST_PAYLOAD_BYTES:
        rows = rows[-1:]
    broadcast_event(drawing_id, "op:applied", [serialize_operation(row) for row in rows])


class LogWriter:
    """Applies operations in memory, then writes them in bulk.

    The caller holds the lock of `drawing`. `operations` are all that it may pass to `append`.
    """

    def __init__(
        self, drawing: Drawing, operations: Sequence[AnyOperation], *, has_path_limit: bool = True
    ) -> None:
        self._drawing = drawing
        self._counters = storage.read_counters(drawing)
        self._has_path_limit = has_path_limit
        # Layer ids never change, so a path operation needs no query of the layers.
        self._layer_ids = {UUID(layer["id"]) for layer in drawing.initial_layers}
        self._results, self._paths = storage.load_rows(drawing.id, operations)
        self._changed_paths: dict[UUID, PathRow] = {}
        self._rows: list[OperationRow] = []

    def append(self, user: User, operation: AnyOperation) -> OperationAccepted:
        """Apply `operation`, or raise `ApiError` and change nothing.

        An operation id that the log already holds gets its first result.
        """
        result = self._results.get(operation.id)
        if result is None:
            self._apply_operation(user, operation)
            result = self._results[operation.id] = self._log_operation(user, operation)
        return result

    def flush(self) -> None:
        """Write the appended operations, and broadcast them after the commit."""
        if rows := self.write_rows():
            call_after_commit(broadcast_operations, self._drawing.id, rows)

    def write_rows(self) -> list[OperationRow]:
        """Write the appended operations without broadcasting them, and return them."""
        rows = self._rows
        if rows:
            path_rows = list(self._changed_paths.values())
            storage.save_rows(self._drawing, self._counters, rows, path_rows)
            self._rows, self._changed_paths = [], {}
        return rows

    def _apply_operation(self, user: User, operation: AnyOperation) -> None:
        match operation.type:
            case "add" | "update":
                self._put_path(user, operation.path_id, operation.payload)
            case "delete":
                if path := self._paths.get(operation.path_id):
                    self._set_path_state(path, is_deleted=True)
            case "updateLayer":
                self._update_layer(operation.payload)
            case "reorderLayers":
                self._reorder_layers(operation.payload)

    def _log_operation(self, user: User, operation: AnyOperation) -> OperationAccepted:
        counters = self._counters
        row = OperationRow(
            drawing_id=self._drawing.id,
            sequence_number=counters.sequence_number + 1,
            id=operation.id,
            change_set_id=operation.change_set_id,
            user_id=user.id,
            username=user.username,
            type=operation.type,
            path_id=operation.path_id,
            payload=None if operation.payload is None else to_json(operation.payload).decode(),
            client_time=operation.client_time,
            server_time=max(get_current_time(), counters.last_server_time + SERVER_TIME_RESOLUTION),
        )
        self._rows.append(row)
        counters.sequence_number = row.sequence_number
        counters.last_server_time = counters.updated_at = row.server_time
        return create_accepted_result(row.id, row.sequence_number, row.server_time)

    def _put_path(self, user: User, path_id: UUID, payload: PathPayload) -> None:
        self._check_layer_id(payload.layer_id)
        # A new path id starts as a deleted path, so adding and restoring share their checks.
        path = self._paths.get(path_id) or PathRow(
            drawing_id=self._drawing.id,
            id=path_id,
            kind=payload.kind,
            image_url=payload.image_url,
            author_id=user.id,
            sequence_number=0,
            is_deleted=True,
        )
        if (payload.kind, payload.image_url) != (path.kind, path.image_url):
            message = f"kind and imageUrl of pathId {path_id} cannot change."
            raise ApiError(409, "path_identity_changed", message)
        if path.is_deleted:
            self._check_can_add(path)
        self._set_path_state(path, is_deleted=False)

    def _check_can_add(self, path: PathRow) -> None:
        if self._has_path_limit and self._counters.path_count >= MAX_PATH_COUNT:
            message = f"The limit on live paths in a drawing is {MAX_PATH_COUNT}."
            raise ApiError(409, "path_limit_exceeded", message)
        if path.image_url is not None:
            check_image_limit(self._counters.image_count, path.author_id)
            mark_image_referenced(self._drawing.id, path.image_url)

    def _set_path_state(self, path: PathRow, *, is_deleted: bool) -> None:
        if is_deleted != path.is_deleted:
            count_change = -1 if is_deleted else 1
            self._counters.path_count += count_change
            if path.kind is PathKind.IMAGE:
                self._counters.image_count += count_change
        path.is_deleted = is_deleted
        path.sequence_number = self._counters.sequence_number + 1
        self._paths[path.id] = self._changed_paths[path.id] = path

    def _check_layer_id(self, layer_id: UUID) -> None:
        if layer_id not in self._layer_ids:
            raise ApiError(422, "layer_not_found", f"layerId {layer_id} is not in the drawing.")

    def _get_layer(self, layer_id: UUID) -> Layer:
        self._check_layer_id(layer_id)
        return next(layer for layer in self._drawing.layers if layer.id == layer_id)

    def _update_layer(self, update: LayerUpdate) -> None:
        layer = self._get_layer(update["layerId"])
        layer.name = update.get("name", layer.name)
        layer.visible = update.get("visible", layer.visible)
        layer.locked = update.get("locked", layer.locked)

    def _reorder_layers(self, order: LayerOrder) -> None:
        layers = [self._get_layer(layer_id) for layer_id in order.layer_ids]
        for index, layer in enumerate(layers):
            layer.index = index
