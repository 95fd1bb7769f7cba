"""Bulk reads and writes of operations and paths, each one statement for any number of rows."""

from collections.abc import Collection, Iterable
from dataclasses import dataclass, fields
from datetime import datetime
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import ARRAY, Select, Text, Uuid, bindparam, cast, column, func, select, true
from sqlalchemy.dialects.postgresql import JSON, Insert, insert

from lineflock.database import db
from lineflock.operations.models import Operation, Path, PathKind
from lineflock.operations.schemas import OperationAccepted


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


def select_by_ids(
    model: type[Operation | Path], column_names: Iterable[str]
) -> Select[*tuple[Any, ...]]:
    """Select the rows that the parameters `drawing_id` and `ids` name.

    The lateral join is one index lookup for each id. For `id = ANY(...)`, the planner scans all
    rows of a drawing that has grown since the table was last analyzed.
    """
    ids = func.unnest(bindparam("ids", type_=ARRAY(Uuid))).table_valued("id").render_derived()
    row = (
        select(*(model.__table__.c[name] for name in column_names))
        .where(model.drawing_id == bindparam("drawing_id"), model.id == ids.c.id)
        .limit(1)
        .lateral()
    )
    return select(row).select_from(ids).join(row, true())


def insert_from_json(model: type[Operation | Path]) -> Insert:
    """Insert the parameter `rows`, a JSON array of objects keyed by column name."""
    columns = model.__table__.columns
    rows = (
        func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
        .table_valued(*(column(item.name, item.type) for item in columns))
        .render_derived(with_types=True)
    )
    return insert(model).from_select(columns.keys(), select(rows))


def upsert_paths_from_json() -> Insert:
    statement = insert_from_json(Path)
    return statement.on_conflict_do_update(
        index_elements=[Path.drawing_id, Path.id],
        set_={
            Path.sequence_number: statement.excluded.sequence_number,
            Path.is_deleted: statement.excluded.is_deleted,
        },
    )


SELECT_RESULTS = select_by_ids(Operation, OperationAccepted.model_fields)
SELECT_PATHS = select_by_ids(Path, (field.name for field in fields(PathRow)))
INSERT_OPERATIONS = insert_from_json(Operation)
UPSERT_PATHS = upsert_paths_from_json()


def load_results(drawing_id: UUID, ids: Collection[UUID]) -> dict[UUID, OperationAccepted]:
    """Return the results of those operation `ids` that the log holds."""
    parameters = {"drawing_id": drawing_id, "ids": list(ids)}
    rows = db.session.connection().execute(SELECT_RESULTS, parameters)
    return {row.id: OperationAccepted.model_validate(row) for row in rows}


def load_paths(drawing_id: UUID, ids: Collection[UUID]) -> dict[UUID, PathRow]:
    parameters = {"drawing_id": drawing_id, "ids": list(ids)}
    rows = db.session.connection().execute(SELECT_PATHS, parameters)
    return {row.id: PathRow(*row) for row in rows}


def save_operations(rows: list[OperationRow]) -> None:
    db.session.connection().execute(INSERT_OPERATIONS, {"rows": orjson.dumps(rows).decode()})


def save_paths(rows: list[PathRow]) -> None:
    db.session.connection().execute(UPSERT_PATHS, {"rows": orjson.dumps(rows).decode()})
