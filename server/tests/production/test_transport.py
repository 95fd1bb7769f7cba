"""The bounds on one socket, and that its room carries on."""

import json

import pytest

from lineflock.realtime.transport import MAX_UNSENT_BYTES
from tests.support.assertions import get_error
from tests.support.operations import build_add, build_anchor
from tests.support.websockets import RawSocket

LARGE_OPERATION_BYTES = 150_000
# More than the kernel buffers of both ends of a loopback connection hold.
KERNEL_BUFFER_BYTES = 16 * 1024 * 1024


def send_large_operations(socket, drawing, operation_count):
    """Commit operations of at least `LARGE_OPERATION_BYTES` each, and return their ids."""
    anchors = [build_anchor(12345.678, 12345.678, inX=-123.456, outX=123.456)] * 2000
    operations = [build_add(drawing, anchors=anchors) for _ in range(operation_count)]
    for operation in operations:
        assert "error" not in socket.call("op", operation)
    return [operation["id"] for operation in operations]


def test_paused_reader_receives_every_frame_intact(owner, editor, drawing, join_room):
    reader = join_room(editor)

    sent_ids = send_large_operations(join_room(owner), drawing, 40)

    assert [reader.read_event("op:applied")[0]["id"] for _ in sent_ids] == sent_ids


def test_reader_that_falls_too_far_behind_is_dropped(owner, editor, drawing, join_room):
    reader = join_room(editor)
    operation_count = (MAX_UNSENT_BYTES + KERNEL_BUFFER_BYTES) // LARGE_OPERATION_BYTES

    sent_ids = send_large_operations(join_room(owner), drawing, operation_count)

    with pytest.raises(ConnectionError):
        [reader.read_event("op:applied") for _ in sent_ids]


def test_payload_over_the_limit_is_acknowledged_with_an_error(owner, join_room):
    assert get_error(join_room(owner).call("op", "x" * 1_500_000)) == (413, "payload_too_large")


def test_huge_frame_is_cut_off_before_it_is_buffered(owner, join_room):
    socket = join_room(owner)

    with pytest.raises(ConnectionError):
        socket.websocket.send("4" * (2 * KERNEL_BUFFER_BYTES))


def test_large_frame_before_the_handshake_drops_the_socket(server):
    with pytest.raises(ConnectionError):
        RawSocket(server.port).authenticate("x" * 100_000)


@pytest.mark.parametrize("data", ['["op",', '["op",' + "[" * 50_000], ids=["truncated", "nested"])
def test_unparsable_event_is_acknowledged_with_an_error(owner, join_room, data):
    socket = join_room(owner)

    socket.websocket.send(f"421{data}")

    assert get_error(socket.read_acknowledgement()) == (400, "malformed_packet")


def test_packets_of_unknown_type_are_ignored_without_a_log_record(
    server, owner, drawing, join_room
):
    socket = join_room(owner)

    socket.websocket.send("49")
    socket.websocket.send_binary(b"2")

    assert socket.call("drawing:head", {"drawingId": drawing["id"]}) == {"sequenceNumber": 0}
    assert "handler error" not in server.log_path.read_text()


def test_pipelined_events_are_handled_in_order(owner, drawing, join_room):
    socket = join_room(owner)
    operations = [build_add(drawing) for _ in range(50)]

    for operation in operations:
        socket.websocket.send(f"421{json.dumps(['op', operation])}")

    results = [socket.read_acknowledgement() for _ in operations]
    expected = [(index + 1, operation["id"]) for index, operation in enumerate(operations)]
    assert [(result["sequenceNumber"], result["id"]) for result in results] == expected


def test_batch_is_acknowledged_before_its_broadcast(owner, drawing, join_room):
    socket = join_room(owner)

    socket.websocket.send(f"421{json.dumps(['op', [build_add(drawing), build_add(drawing)]])}")

    assert [socket.read_packet(("431", "42["))[:3] for _ in range(2)] == ["431", "42["]


def test_compression_is_declined(server):
    socket = RawSocket(server.port, header={"Sec-WebSocket-Extensions": "permessage-deflate"})

    assert "sec-websocket-extensions" not in socket.websocket.getheaders()
