"""Bulk reads and writes of operations and paths.

A commit's latency is mostly round trips and statement construction, so one prebuilt statement
reads, and one writes, any number of rows of both tables. The write also advances the drawing.
"""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from datetime import datetime
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import (
    ColumnClause,
    Select,
    TableValuedAlias,
    Text,
    Uuid,
    bindparam,
    cast,
    column,
    func,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import JSON, Insert, insert
from sqlalchemy.orm.attributes import set_committed_value

from lineflock.database import db
from lineflock.drawings.models import Drawing
from lineflock.operations.models import Operation, Path, PathKind
from lineflock.operations.schemas import AnyOperation, OperationAccepted, create_accepted_result


@dataclass
class OperationRow:
    drawing_id: UUID
    sequence_number: int
    id: UUID
    change_set_id: UUID
    user_id: UUID
    # Broadcast, and not stored.
    username: str | None
    type: str
    path_id: UUID | None
    payload: str | None
    client_time: datetime
    server_time: datetime


@dataclass
class PathRow:
    drawing_id: UUID
    id: UUID
    kind: PathKind
    image_url: str | None
    author_id: UUID | None
    sequence_number: int
    is_deleted: bool


@dataclass
class DrawingCounters:
    """The columns of `Drawing` that operations advance."""

    sequence_number: int
    last_server_time: datetime
    updated_at: datetime
    path_count: int
    image_count: int


COUNTER_NAMES = [field.name for field in fields(DrawingCounters)]


def read_counters(drawing: Drawing) -> DrawingCounters:
    return DrawingCounters(*(getattr(drawing, name) for name in COUNTER_NAMES))


def unpack_json_rows(parameter_name: str, *columns: ColumnClause[Any]) -> TableValuedAlias:
    """Return the rows of a parameter that holds a JSON array of objects keyed by column name."""
    return (
        func.json_to_recordset(cast(bindparam(parameter_name, type_=Text), JSON))
        .table_valued(*columns)
        .render_derived(with_types=True)
    )


def build_load_statement() -> Select[*tuple[Any, ...]]:
    """Select the stored operation and path for each `operation_id` and `path_id` in `id_rows`.

    A lateral join with LIMIT is one index lookup for each id. For `id = ANY(...)`, the planner
    scans all rows of a drawing that has grown since the table was last analyzed.
    """
    ids = unpack_json_rows("id_rows", column("operation_id", Uuid), column("path_id", Uuid))
    operation = (
        select(Operation.sequence_number, Operation.server_time)
        .where(Operation.drawing_id == bindparam("drawing_id"), Operation.id == ids.c.operation_id)
        .limit(1)
        .lateral()
    )
    path = (
        select(Path.__table__)
        .where(Path.drawing_id == bindparam("drawing_id"), Path.id == ids.c.path_id)
        .limit(1)
        .lateral()
    )
    return (
        select(ids.c.operation_id, operation, path)
        .select_from(ids.outerjoin(operation, true()).outerjoin(path, true()))
        .where(operation.c.sequence_number.is_not(None) | path.c.id.is_not(None))
    )


def insert_from_json(model: type[Operation | Path], parameter_name: str) -> Insert:
    columns = model.__table__.columns
    rows = unpack_json_rows(parameter_name, *(column(item.name, item.type) for item in columns))
    return insert(model).from_select(columns.keys(), select(rows))


def build_save_statement() -> Insert:
    insert_paths = insert_from_json(Path, "path_rows")
    upsert_paths = insert_paths.on_conflict_do_update(
        index_elements=[Path.drawing_id, Path.id],
        set_={
            Path.sequence_number: insert_paths.excluded.sequence_number,
            Path.is_deleted: insert_paths.excluded.is_deleted,
        },
    )
    insert_operations = insert_from_json(Operation, "operation_rows")
    update_drawing = (
        update(Drawing)
        .where(Drawing.id == bindparam("updated_drawing_id"))
        .values({name: bindparam(f"new_{name}") for name in COUNTER_NAMES})
    )
    return upsert_paths.add_cte(insert_operations.cte(), update_drawing.cte())


LOAD_STATEMENT = build_load_statement()
SAVE_STATEMENT = build_save_statement()


def load_rows(
    drawing_id: UUID, operations: Sequence[AnyOperation]
) -> tuple[dict[UUID, OperationAccepted], dict[UUID, PathRow]]:
    """Return the results of those `operations` that the log holds, and the paths that they name."""
    id_rows = [{"operation_id": item.id, "path_id": item.path_id} for item in operations]
    parameters = {"drawing_id": drawing_id, "id_rows": orjson.dumps(id_rows).decode()}
    rows = db.session.connection().execute(LOAD_STATEMENT, parameters)
    results, paths = {}, {}
    for row in rows:
        operation_id, sequence_number, server_time, *path_values = row
        if sequence_number is not None:
            results[operation_id] = create_accepted_result(
                operation_id, sequence_number, server_time
            )
        if row.id is not None:
            paths[row.id] = PathRow(*path_values)
    return results, paths


def save_rows(
    drawing: Drawing,
    counters: DrawingCounters,
    operation_rows: list[OperationRow],
    path_rows: list[PathRow],
) -> None:
    parameters = {
        "operation_rows": orjson.dumps(operation_rows).decode(),
        "path_rows": orjson.dumps(path_rows).decode(),
        "updated_drawing_id": drawing.id,
        **{f"new_{name}": getattr(counters, name) for name in COUNTER_NAMES},
    }
    db.session.connection().execute(SAVE_STATEMENT, parameters)
    for name in COUNTER_NAMES:
        set_committed_value(drawing, name, getattr(counters, name))
