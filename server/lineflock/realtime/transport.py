"""Bounds on the memory and CPU time that one WebSocket can take.

python-engineio queues outgoing packets without limit, and simple-websocket reads and buffers
incoming messages of any size however far the handlers lag. `TransportMiddleware` therefore hands
them a `BoundedSocket` in place of the TCP socket.
"""

import logging
import os
import socket
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from contextvars import ContextVar
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import gevent
from gevent.event import Event
from werkzeug.exceptions import ServiceUnavailable

from lineflock.realtime.token_bucket import TokenBucket

logger = logging.getLogger(__name__)

SOCKET_ENVIRON_KEY = "gunicorn.socket"

MAX_HANDSHAKE_BYTES = 16 * 1024
MAX_UNHANDLED_BYTES = 2 * 1024 * 1024
MAX_UNSENT_BYTES = 8 * 1024 * 1024
READ_BYTES = 32 * 1024
EVENTS_PER_SECOND = 500

HANDSHAKE_TIMEOUT_SECONDS = 30
# Longer than Engine.IO's ping interval and ping timeout together.
IDLE_TIMEOUT_SECONDS = 60
FLUSH_TIMEOUT_SECONDS = 2


class BoundedSocket:
    """The part of a socket that simple-websocket uses: `recv`, `sendall` and `close`."""

    def __init__(self, tcp_socket: socket.socket) -> None:
        tcp_socket.settimeout(IDLE_TIMEOUT_SECONDS)
        self._socket = tcp_socket
        self._is_closed = False
        self._event_bucket = TokenBucket(EVENTS_PER_SECOND)
        self._unhandled_byte_count = 0
        self._unhandled_byte_limit = MAX_HANDSHAKE_BYTES
        self._can_read = Event()
        self._can_read.set()
        self._unsent_frames: list[bytes] = []
        self._unsent_byte_count = 0
        self._can_write = Event()
        self._writer = gevent.spawn(self._write_frames)
        self._handshake_timer = gevent.spawn_later(HANDSHAKE_TIMEOUT_SECONDS, self.close)

    def recv(self, _size: int) -> bytes:
        """Read up to `READ_BYTES`, once the events received so far have been handled."""
        # gevent's `recv` does not yield while data is available.
        gevent.sleep(0)
        # `wait` also returns when the next buffered event has already cleared the flag again.
        while not self._can_read.is_set():
            self._can_read.wait()
        data = self._socket.recv(READ_BYTES)
        self._unhandled_byte_count += len(data)
        if self._unhandled_byte_count > self._unhandled_byte_limit:
            raise self._abort_connection(
                f"it sent over {self._unhandled_byte_limit} bytes without an event"
            )
        return data

    def sendall(self, frame: bytes) -> None:
        """Send what fits and queue the rest, so that any backlog is here, where it is counted."""
        if self._unsent_byte_count > MAX_UNSENT_BYTES:
            # simple-websocket sends a close frame to a dropped socket, and expects this error.
            raise BrokenPipeError
        if self._unsent_byte_count == 0:
            # The descriptor of a gevent socket is non-blocking.
            with suppress(BlockingIOError):
                frame = frame[os.write(self._socket.fileno(), frame) :]
        if not frame:
            return
        self._unsent_byte_count += len(frame)
        if self._unsent_byte_count > MAX_UNSENT_BYTES:
            raise self._abort_connection(f"it left over {MAX_UNSENT_BYTES} bytes unread")
        self._unsent_frames.append(frame)
        self._can_write.set()

    def close(self) -> None:
        """Send the queued frames and end the connection. The client reconnects by itself."""
        self._is_closed = True
        self._can_write.set()
        self._writer.join(FLUSH_TIMEOUT_SECONDS)
        self._shut_down()
        self._handshake_timer.kill(block=False)

    def complete_handshake(self) -> None:
        self._handshake_timer.kill(block=False)
        self._unhandled_byte_limit = MAX_UNHANDLED_BYTES

    @contextmanager
    def throttle_event(self) -> Iterator[None]:
        """Stop reading while an event waits and is handled, so that TCP slows a flooding client."""
        self._unhandled_byte_count = 0
        self._can_read.clear()
        try:
            while not self._event_bucket.take_token():
                gevent.sleep(0.1)
            yield
        finally:
            self._can_read.set()

    def _write_frames(self) -> None:
        with suppress(OSError):
            while self._unsent_frames or not self._is_closed:
                self._can_write.wait()
                self._can_write.clear()
                data = b"".join(self._unsent_frames)
                self._unsent_frames.clear()
                self._socket.sendall(data)
                self._unsent_byte_count -= len(data)
        self._shut_down()

    def _abort_connection(self, reason: str) -> OSError:
        logger.warning("Dropped a socket because %s", reason)
        self._shut_down()
        return ConnectionAbortedError(reason)

    def _shut_down(self) -> None:
        with suppress(OSError):
            self._socket.shutdown(socket.SHUT_RDWR)


# Events are handled in the greenlet of their socket's WSGI request. A test client has no socket.
current_socket: ContextVar[BoundedSocket | None] = ContextVar("current_socket", default=None)


class TransportMiddleware:
    def __init__(self, wsgi_app: WSGIApplication) -> None:
        self._wsgi_app = wsgi_app
        self._sockets: set[BoundedSocket] = set()
        self._is_closing = False

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if environ.get("HTTP_UPGRADE", "").lower() != "websocket":
            return self._wsgi_app(environ, start_response)
        if self._is_closing:
            return ServiceUnavailable()(environ, start_response)
        # Decline per-message deflate: it compresses a broadcast once for each recipient, and the
        # size of an inflated message cannot be bounded here.
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        bounded_socket = BoundedSocket(environ[SOCKET_ENVIRON_KEY])
        current_socket.set(bounded_socket)
        self._sockets.add(bounded_socket)
        try:
            return self._wsgi_app({**environ, SOCKET_ENVIRON_KEY: bounded_socket}, start_response)
        except BaseException:
            # Engine.IO ends every WebSocket with StopIteration, and returns only to refuse one.
            bounded_socket.close()
            raise
        finally:
            self._sockets.discard(bounded_socket)

    def close_sockets(self) -> None:
        """Close every socket and refuse new ones."""
        self._is_closing = True
        gevent.joinall([gevent.spawn(bounded_socket.close) for bounded_socket in self._sockets])
