"""Writes any number of operations and paths, and advances their drawing, in one round trip."""

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import Insert, insert

from lineflock.database import db
from lineflock.drawings.access import DRAWING_ID
from lineflock.drawings.models import Drawing
from lineflock.operations.column_parameters import ColumnParameters
from lineflock.operations.locked_log import LockedLog
from lineflock.operations.models import Operation, Path
from lineflock.operations.rows import OperationRow, PathRow

OPERATION_PARAMETERS = ColumnParameters(
    "operation",
    Operation.sequence_number,
    Operation.id,
    Operation.change_set_id,
    Operation.user_id,
    Operation.type,
    Operation.path_id,
    Operation.payload,
    Operation.client_time,
    Operation.server_time,
)
PATH_PARAMETERS = ColumnParameters(
    "changed_path",
    Path.id,
    Path.kind,
    Path.image_url,
    Path.author_id,
    Path.sequence_number,
    Path.is_deleted,
)


def build_insert(model: type[Operation | Path], parameters: ColumnParameters) -> Insert:
    rows = select(DRAWING_ID, parameters.select_rows())
    return insert(model).from_select(["drawing_id", *parameters.column_names], rows)


def build_save_statement() -> Insert:
    insert_paths = build_insert(Path, PATH_PARAMETERS)
    upsert_paths = insert_paths.on_conflict_do_update(
        index_elements=[Path.drawing_id, Path.id],
        set_={
            Path.sequence_number: insert_paths.excluded.sequence_number,
            Path.is_deleted: insert_paths.excluded.is_deleted,
        },
    )
    return upsert_paths.add_cte(build_insert(Operation, OPERATION_PARAMETERS).cte())


SAVE_ROWS = build_save_statement()
ADVANCE_DRAWING = (
    update(Drawing)
    .where(Drawing.id == DRAWING_ID)
    .values(
        sequence_number=bindparam("new_sequence_number"),
        last_server_time=bindparam("new_server_time"),
        updated_at=bindparam("new_server_time"),
        path_count=bindparam("new_path_count"),
        image_count=bindparam("new_image_count"),
    )
)
SAVE_ROWS_AND_ADVANCE_DRAWING = SAVE_ROWS.add_cte(ADVANCE_DRAWING.cte())


def encode_counters(log: LockedLog) -> dict[str, object]:
    return {
        DRAWING_ID.key: log.drawing_id,
        "new_sequence_number": log.sequence_number,
        "new_server_time": log.last_server_time,
        "new_path_count": log.path_count,
        "new_image_count": log.image_count,
    }


def save_rows(
    log: LockedLog,
    operation_rows: list[OperationRow],
    path_rows: list[PathRow],
    *,
    advances_drawing: bool,
) -> None:
    """Without `advances_drawing`, the caller calls `advance_drawing` before it commits."""
    statement = SAVE_ROWS_AND_ADVANCE_DRAWING if advances_drawing else SAVE_ROWS
    parameters = {
        **encode_counters(log),
        **OPERATION_PARAMETERS.encode_rows(operation_rows),
        **PATH_PARAMETERS.encode_rows(path_rows),
    }
    db.session.connection().execute(statement, parameters)


def advance_drawing(log: LockedLog) -> None:
    """Write the counters of `log` to the drawing's row."""
    db.session.connection().execute(ADVANCE_DRAWING, encode_counters(log))
