"""Reads the payloads of past operations."""

from collections.abc import Iterator, Sequence
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import ARRAY, BigInteger, cast, func, select

from lineflock.database import db
from lineflock.operations.models import Operation

# The payloads of a whole drawing, or the history of one path, can exceed memory.
PAYLOAD_BATCH_SIZE = 200


def load_payload_texts(drawing_id: UUID, sequence_numbers: Sequence[int]) -> dict[int, str | None]:
    sequence_number = func.unnest(cast(sequence_numbers, ARRAY(BigInteger))).column_valued()
    # A correlated subquery is one index lookup each, whatever the statistics say of the drawing.
    payload = select(Operation.payload).where(
        Operation.drawing_id == drawing_id, Operation.sequence_number == sequence_number
    )
    return dict(db.session.execute(select(sequence_number, payload.scalar_subquery())).all())


def read_payloads(drawing_id: UUID, sequence_numbers: Sequence[int]) -> Iterator[Any]:
    """Yield the parsed payload at each of `sequence_numbers`, which is None for a delete."""
    for start_index in range(0, len(sequence_numbers), PAYLOAD_BATCH_SIZE):
        batch = sequence_numbers[start_index : start_index + PAYLOAD_BATCH_SIZE]
        texts = load_payload_texts(drawing_id, batch)
        for sequence_number in batch:
            text = texts[sequence_number]
            yield text and orjson.loads(text)
