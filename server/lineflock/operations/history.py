"""Reads the payloads of past operations."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import ARRAY, BigInteger, cast, func, select

from lineflock.database import db
from lineflock.operations.models import Operation


def load_payloads(drawing_id: UUID, sequence_numbers: Iterable[int]) -> dict[int, Any]:
    """Return the parsed payload at each of `sequence_numbers`, which is None for a delete."""
    sequence_number = func.unnest(cast(list(sequence_numbers), ARRAY(BigInteger))).column_valued()
    # A correlated subquery is one index lookup each, whatever the statistics say of the drawing.
    payload = select(Operation.payload).where(
        Operation.drawing_id == drawing_id, Operation.sequence_number == sequence_number
    )
    rows = db.session.execute(select(sequence_number, payload.scalar_subquery()))
    return {number: text and orjson.loads(text) for number, text in rows}
