"""The background work of a process that serves sockets."""

import gc
from collections.abc import Callable

import gevent
from flask import Flask

from lineflock.realtime.revalidation import monitor_access

POLL_INTERVAL_SECONDS = 0.2
# Above the objects of the batches in flight, which reference counting frees without a collection.
GC_ALLOCATION_THRESHOLD = 50_000


def supervise_sockets(app: Flask, is_running: Callable[[], bool]) -> None:
    """Revalidate the sockets while `is_running()`, then close them so that clients reconnect."""
    # A full collection would otherwise scan every imported module and stall all rooms.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    monitor = gevent.spawn(monitor_access, app)
    while is_running():
        gevent.sleep(POLL_INTERVAL_SECONDS)
    app.extensions["transport"].close_sockets()
    monitor.kill()
