"""The operations of one `op` call."""

from dataclasses import dataclass

from pydantic import ValidationError

from lineflock.errors import ApiError, convert_validation_error, create_field_error
from lineflock.operations.log_writer import Author, LogWriter
from lineflock.operations.prepared import PreparedOperation, prepare_operation
from lineflock.operations.schemas import OperationAccepted, OperationHeader, OperationRejected

MAX_BATCH_SIZE = 200

Result = OperationAccepted | OperationRejected


@dataclass
class InvalidOperation:
    id: str
    drawing_id: str
    change_set_id: str
    error: ApiError


Batch = list[PreparedOperation | InvalidOperation]


def parse_batch_item(data: object) -> PreparedOperation | InvalidOperation:
    try:
        return prepare_operation(data)
    except ApiError as error:
        header = OperationHeader.model_validate(data)
        return InvalidOperation(header.id, header.drawing_id, header.change_set_id, error)


def parse_batch(items: list[object]) -> Batch:
    """Validate each operation separately. Raise for a fault of the call as a whole."""
    if len(items) > MAX_BATCH_SIZE:
        message = f"The limit on operations in one call is {MAX_BATCH_SIZE}."
        raise ApiError(413, "too_many_operations", message)
    try:
        batch = [parse_batch_item(item) for item in items]
    except ValidationError as error:
        raise convert_validation_error(error) from error
    if len({operation.drawing_id for operation in batch}) != 1:
        raise create_field_error("drawingId", "a call holds operations of exactly one drawing")
    return batch


def apply_batch(writer: LogWriter, author: Author, batch: Batch) -> list[Result]:
    """Append `batch` in order. A rejection also rejects the rest of its change set."""
    results: list[Result] = []
    rejected_change_set_ids: set[str] = set()
    for operation in batch:
        try:
            if isinstance(operation, InvalidOperation):
                raise operation.error
            if operation.change_set_id in rejected_change_set_ids:
                message = "An earlier operation with this changeSetId was rejected."
                raise ApiError(409, "change_set_rejected", message)
            results.append(writer.append_operation(author, operation))
        except ApiError as error:
            rejected_change_set_ids.add(operation.change_set_id)
            results.append(OperationRejected(id=operation.id, error=error.to_response().error))
    return results
