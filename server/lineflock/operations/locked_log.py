"""Locks a drawing and reads all that a commit needs, usually in one round trip."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ScalarSelect, Select, column, func, literal_column, select, text, true

from lineflock.database import aggregate_as_json, db
from lineflock.drawings.access import DRAWING_ID, IS_LIVE_DRAWING, load_drawing
from lineflock.drawings.models import Drawing
from lineflock.drawings.session_access import SESSION_ACCESS_COLUMN, SessionAccess
from lineflock.operations.column_parameters import ColumnParameters
from lineflock.operations.models import Operation, Path
from lineflock.operations.prepared import PreparedOperation
from lineflock.operations.rows import PathRow

OPERATION_IDS = ColumnParameters("lookup", Operation.id)
PATH_IDS = ColumnParameters("lookup", Operation.path_id)


@dataclass
class LoggedOperation:
    id: str
    sequence_number: int
    server_time: datetime


@dataclass(slots=True)
class LockedLog:
    drawing_id: UUID
    # Layer ids never change, so they come from `Drawing.initial_layers`.
    layer_ids: set[str]
    # The columns of `Drawing` that operations advance.
    sequence_number: int
    last_server_time: datetime
    path_count: int
    image_count: int
    # Those of the requested sessions, operations and paths that exist.
    sessions: list[SessionAccess]
    operations: list[LoggedOperation]
    paths: list[PathRow]


LOCKED_LOG_ADAPTER = TypeAdapter(LockedLog)


def select_by_ids(
    model: type[Operation | Path], row_type: type[LoggedOperation | PathRow], ids: ColumnParameters
) -> ScalarSelect[Any]:
    """Select the fields of `row_type` from the drawing's rows of `model` that have one of `ids`.

    A lateral join with LIMIT looks up each id separately. For `id = ANY(...)`, the planner
    scans all rows of a drawing that has grown since the table was last analyzed.
    """
    id_table = ids.select_rows()
    match = (
        select(*(getattr(model, field.name) for field in fields(row_type)))
        .where(model.drawing_id == DRAWING_ID, model.id == id_table.c[0])
        .limit(literal_column("1"))
        .lateral()
    )
    return aggregate_as_json(select(match).select_from(id_table.join(match, true())))


def build_lock_statement() -> Select[*tuple[Any, ...]]:
    """Select a `LockedLog` if the row lock is free and the drawing has not just changed.

    A statement reads every table as it was a moment before it takes the lock. Each transaction that
    changes a drawing's log or participants also writes its row, which gives that row a new `xmin`.
    """
    locked_version: ScalarSelect[Any] = (
        select(column("xmin"))
        .where(IS_LIVE_DRAWING)
        .correlate(None)
        .with_for_update(key_share=True, skip_locked=True)
        .scalar_subquery()
    )
    return select(
        Drawing.id.label("drawing_id"),
        func.jsonb_path_query_array(Drawing.initial_layers, text("'$[*].id'")).label("layer_ids"),
        Drawing.sequence_number,
        Drawing.last_server_time,
        Drawing.path_count,
        Drawing.image_count,
        SESSION_ACCESS_COLUMN,
        select_by_ids(Operation, LoggedOperation, OPERATION_IDS).label("operations"),
        select_by_ids(Path, PathRow, PATH_IDS).label("paths"),
    ).where(IS_LIVE_DRAWING, column("xmin") == locked_version)


LOCK_STATEMENT = build_lock_statement()


def lock_log(
    drawing_id: UUID, operations: Sequence[PreparedOperation], session_ids: Sequence[UUID] = ()
) -> LockedLog:
    """Hold the row lock of a live drawing until the transaction ends, or raise 404."""
    parameters = {
        DRAWING_ID.key: drawing_id,
        "session_ids": list(session_ids),
        **OPERATION_IDS.encode_rows(operations),
        **PATH_IDS.encode_rows(operations),
    }
    connection = db.session.connection()
    row = connection.execute(LOCK_STATEMENT, parameters).mappings().first()
    if row is None:
        # Wait for the lock, and then read what has changed in the meantime.
        load_drawing(drawing_id, lock=True)
        row = connection.execute(LOCK_STATEMENT, parameters).mappings().one()
    return LOCKED_LOG_ADAPTER.validate_python(dict(row))
