"""Collects a room's presence updates and broadcasts them once per tick. Nothing is stored."""

from uuid import UUID

import gevent
from flask import current_app
from flask.ctx import AppContext

from lineflock.presence.schemas import PresenceEntry, StrokePreview
from lineflock.realtime.rooms import broadcast_event, count_room_sockets

TICK_SECONDS_PER_SOCKET = 0.002
MAX_TICK_SECONDS = 0.1

# The entries that wait for the next tick, by drawing id and user id.
pending_entries: dict[UUID, dict[UUID, PresenceEntry]] = {}


def join_previews(
    first: StrokePreview | None, second: StrokePreview | None
) -> StrokePreview | None:
    """Return `second`, with the points of `first` before its own when it continues them."""
    if first is None or second is None or first.path_id != second.path_id:
        return second
    if first.start_index + len(first.points) // 2 != second.start_index:
        return second
    return first.model_copy(update={"points": first.points + second.points})


def broadcast_pending_entries(app_context: AppContext, drawing_id: UUID) -> None:
    with app_context:
        broadcast_event(drawing_id, "presence", list(pending_entries.pop(drawing_id).values()))


def queue_entry(entry: PresenceEntry) -> None:
    drawing_id = entry["drawingId"]
    entries = pending_entries.get(drawing_id)
    if entries is None:
        entries = pending_entries[drawing_id] = {}
        delay = min(MAX_TICK_SECONDS, TICK_SECONDS_PER_SOCKET * count_room_sockets(drawing_id))
        gevent.spawn_later(delay, broadcast_pending_entries, current_app.app_context(), drawing_id)
    if previous_entry := entries.get(entry["userId"]):
        entry["stroke"] = join_previews(previous_entry["stroke"], entry["stroke"])
    entries[entry["userId"]] = entry
