from lineflock.operations.batches import Result, parse_batch
from lineflock.operations.group_commit import commit_batch
from lineflock.operations.schemas import ClientOperation, OperationCall, OperationResult
from lineflock.realtime.connections import Connection
from lineflock.realtime.events import EventBlueprint

events = EventBlueprint(ClientOperation, OperationResult)


@events.on("op")
def submit_operations(connection: Connection, payload: OperationCall) -> Result | list[Result]:
    if isinstance(payload.root, list):
        return commit_batch(connection.session_id, parse_batch(payload.root))
    return commit_batch(connection.session_id, parse_batch([payload.root]))[0]
