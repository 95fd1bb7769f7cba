import gevent
import gevent.socket
import pytest

from lineflock.realtime import transport
from lineflock.realtime.transport import BoundedSocket


@pytest.fixture
def socket_pair():
    server_socket, client_socket = gevent.socket.socketpair()
    with server_socket, client_socket:
        yield server_socket, client_socket


def test_nothing_is_read_while_an_event_is_handled(socket_pair):
    server_socket, client_socket = socket_pair
    bounded_socket = BoundedSocket(server_socket)
    client_socket.sendall(b"next event")

    with bounded_socket.throttle_event():
        reader = gevent.spawn(bounded_socket.recv, 4096)
        gevent.idle()
        assert not reader.ready()

    assert reader.get() == b"next event"


def test_nothing_is_read_between_two_buffered_events(socket_pair):
    server_socket, client_socket = socket_pair
    bounded_socket = BoundedSocket(server_socket)
    client_socket.sendall(b"next event")
    with bounded_socket.throttle_event():
        reader = gevent.spawn(bounded_socket.recv, 4096)
        gevent.idle()

    with bounded_socket.throttle_event():
        gevent.idle()
        assert not reader.ready()

    assert reader.get() == b"next event"


def test_events_past_the_rate_yield_to_other_greenlets(socket_pair, monkeypatch):
    monkeypatch.setattr(transport, "EVENTS_PER_SECOND", 1)
    bounded_socket = BoundedSocket(socket_pair[0])
    calls = []
    gevent.spawn(calls.append, "other greenlet")

    for _ in range(2):
        with bounded_socket.throttle_event():
            calls.append("event")

    assert calls == ["event", "other greenlet", "event"]


def test_socket_without_a_handshake_is_closed(socket_pair, monkeypatch):
    monkeypatch.setattr(transport, "HANDSHAKE_TIMEOUT_SECONDS", 0)
    server_socket, client_socket = socket_pair

    BoundedSocket(server_socket)

    assert client_socket.recv(1) == b""


def test_close_sends_the_queued_frames_in_order(socket_pair):
    server_socket, client_socket = socket_pair
    bounded_socket = BoundedSocket(server_socket)
    frames = [bytes([index]) * 200_000 for index in range(5)]
    for frame in frames:
        bounded_socket.sendall(frame)

    gevent.spawn(bounded_socket.close)

    with client_socket.makefile("rb") as stream:
        assert stream.read() == b"".join(frames)
