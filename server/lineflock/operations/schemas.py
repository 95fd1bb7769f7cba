from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, RootModel, TypeAdapter, ValidationError
from typing_extensions import TypedDict

from lineflock.drawings.schemas import LayerSchema
from lineflock.errors import ErrorDetail, convert_validation_error
from lineflock.operations.payloads import CheckedPathPayload, LayerOrder, LayerUpdate, PathPayload
from lineflock.pagination import Page, PageQuery
from lineflock.schemas import ApiModel, ResponseModel, SequenceNumber, Timestamp, UuidText


class OperationHeader(ApiModel):
    """The fields without which an operation cannot be answered separately."""

    id: UuidText
    drawing_id: UuidText
    change_set_id: UuidText


class BaseOperation(OperationHeader):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    client_time: Timestamp


class PutPathOperation(BaseOperation):
    type: Literal["add", "update"]
    path_id: UuidText
    payload: CheckedPathPayload


class DeletePathOperation(BaseOperation):
    type: Literal["delete"]
    path_id: UuidText
    payload: None = None


class UpdateLayerOperation(BaseOperation):
    type: Literal["updateLayer"]
    path_id: None = None
    payload: LayerUpdate


class ReorderLayersOperation(BaseOperation):
    type: Literal["reorderLayers"]
    path_id: None = None
    payload: LayerOrder


AnyOperation = Annotated[
    PutPathOperation | DeletePathOperation | UpdateLayerOperation | ReorderLayersOperation,
    Field(discriminator="type"),
]
OPERATION_ADAPTER: TypeAdapter[AnyOperation] = TypeAdapter(AnyOperation)


def parse_operation(data: object) -> AnyOperation:
    try:
        return OPERATION_ADAPTER.validate_python(data)
    except ValidationError as error:
        raise convert_validation_error(error) from error


class ClientOperation(RootModel[AnyOperation]):
    pass


class OperationCall(RootModel[Any]):
    """A `ClientOperation`, or a list of up to 200 for one drawing. Each is validated separately."""


class OperationAccepted(TypedDict):
    id: UuidText
    sequenceNumber: int
    serverTime: str


def create_accepted_result(
    operation_id: str, sequence_number: int, server_time: str
) -> OperationAccepted:
    return {"id": operation_id, "sequenceNumber": sequence_number, "serverTime": server_time}


class OperationRejected(TypedDict):
    id: UuidText
    error: ErrorDetail


class OperationResult(RootModel[OperationAccepted | OperationRejected]):
    pass


class CommitFields(ResponseModel):
    user_id: UUID | None
    username: str | None
    sequence_number: int
    server_time: Timestamp


class CommittedPutPath(CommitFields, PutPathOperation):
    pass


class CommittedDeletePath(CommitFields, DeletePathOperation):
    pass


class CommittedUpdateLayer(CommitFields, UpdateLayerOperation):
    pass


class CommittedReorderLayers(CommitFields, ReorderLayersOperation):
    pass


class CommittedOperation(
    RootModel[
        CommittedPutPath | CommittedDeletePath | CommittedUpdateLayer | CommittedReorderLayers
    ]
):
    pass


class OperationQuery(PageQuery):
    since: SequenceNumber = 0
    """List the operations after this `sequenceNumber`."""


class OperationPage(Page[CommittedOperation]):
    pass


class PathMetadata(TypedDict):
    id: UuidText
    drawingId: UuidText
    authorId: UuidText | None
    updatedAt: Timestamp


class PathSchema(PathPayload, PathMetadata):
    pass


class PathSnapshot(ResponseModel):
    """The state to catch up from. Every field is null after the first page."""

    layers: list[LayerSchema] | None = None
    sequence_number: int | None = None
    server_time: Timestamp | None = None
    """The `serverTime` of the operation at `sequenceNumber`. Null for an empty log."""
    path_count: int | None = None


class PathPage(PathSnapshot, Page[PathSchema]):
    pass
