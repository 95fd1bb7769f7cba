"""Passes any number of rows to a statement, as one text parameter for each column.

A parameter holds one line for each row, and an empty line is NULL. PostgreSQL splits this in about
a third of the time that it takes to parse the same rows as JSON.
"""

from collections.abc import Sequence
from operator import attrgetter
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    TableValuedAlias,
    Text,
    bindparam,
    cast,
    func,
    select,
    text,
)
from sqlalchemy.orm import InstrumentedAttribute


def split_parameter(name: str, column: InstrumentedAttribute[Any]) -> ColumnElement[Any]:
    lines = func.string_to_array(bindparam(name, type_=Text), text("chr(10)"), text("''"))
    # The subquery hides the row count, for which PostgreSQL would plan every execution anew.
    return select(cast(lines, ARRAY(column.type))).scalar_subquery()


class ColumnParameters:
    def __init__(self, prefix: str, *columns: InstrumentedAttribute[Any]) -> None:
        self._columns = {f"{prefix}_{column.key}": column for column in columns}
        self.column_names = [column.key for column in columns]

    def select_rows(self) -> TableValuedAlias:
        """Return the table that the parameters hold."""
        arrays = (split_parameter(name, column) for name, column in self._columns.items())
        return func.unnest(*arrays).table_valued(*self.column_names).render_derived()

    def encode_rows(self, rows: Sequence[object]) -> dict[str, str]:
        """Return the parameters for `rows`, which have an attribute for each column."""
        parameters = {}
        for name, column_name in zip(self._columns, self.column_names, strict=True):
            values = map(attrgetter(column_name), rows)
            lines = "\n".join(["" if value is None else str(value) for value in values])
            if rows and lines.count("\n") >= len(rows):
                raise ValueError(f"A value of parameter {name} contains a line feed.")
            parameters[name] = lines
        return parameters
