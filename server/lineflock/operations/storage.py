"""Writes any number of operations and paths, and advances their drawing, in one round trip."""

from sqlalchemy import Boolean, bindparam, select, update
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
    insert_operations = build_insert(Operation, OPERATION_PARAMETERS)
    update_drawing = (
        update(Drawing)
        .where(Drawing.id == DRAWING_ID, bindparam("advances_drawing", type_=Boolean))
        .values(
            sequence_number=bindparam("new_sequence_number"),
            last_server_time=bindparam("new_server_time"),
            updated_at=bindparam("new_server_time"),
            path_count=bindparam("new_path_count"),
            image_count=bindparam("new_image_count"),
        )
    )
    return upsert_paths.add_cte(insert_operations.cte(), update_drawing.cte())


SAVE_STATEMENT = build_save_statement()


def save_rows(
    log: LockedLog,
    operation_rows: list[OperationRow],
    path_rows: list[PathRow],
    *,
    advances_drawing: bool,
) -> None:
    """With `advances_drawing`, also write the counters of `log` to the drawing's row."""
    parameters = {
        DRAWING_ID.key: log.drawing_id,
        "advances_drawing": advances_drawing,
        "new_sequence_number": log.sequence_number,
        "new_server_time": log.last_server_time,
        "new_path_count": log.path_count,
        "new_image_count": log.image_count,
        **OPERATION_PARAMETERS.encode_rows(operation_rows),
        **PATH_PARAMETERS.encode_rows(path_rows),
    }
    db.session.connection().execute(SAVE_STATEMENT, parameters)


def advance_drawing(log: LockedLog) -> None:
    save_rows(log, [], [], advances_drawing=True)
