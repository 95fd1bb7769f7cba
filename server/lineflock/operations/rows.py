"""Rows of a known drawing's operations and paths. Ids and times are in their JSON form."""

from dataclasses import dataclass

from lineflock.operations.models import PathKind


@dataclass(slots=True)
class OperationRow:
    sequence_number: int
    id: str
    change_set_id: str
    user_id: str | None
    # Broadcast, and not stored.
    username: str | None
    type: str
    path_id: str | None
    payload: str | None
    client_time: str
    server_time: str


@dataclass(slots=True)
class PathRow:
    id: str
    kind: PathKind
    image_url: str | None
    author_id: str | None
    sequence_number: int
    is_deleted: bool
