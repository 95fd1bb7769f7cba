from unittest.mock import ANY
from uuid import uuid4

import pytest

from lineflock.realtime import token_bucket
from tests.support.assertions import get_error, wait_until

PATH_ID = str(uuid4())


@pytest.fixture
def receiver(owner, drawing):
    return owner.connect(drawing)


def build_presence(drawing, **fields):
    return {"drawingId": drawing["id"], "x": 10, "y": 20, **fields}


def build_stroke(start_index, points, path_id=PATH_ID):
    style = {"strokeColor": "#112233", "strokeWidth": 4, "opacity": 1}
    return {"pathId": path_id, "startIndex": start_index, "points": points, **style}


def set_bucket_time(monkeypatch, seconds):
    monkeypatch.setattr(token_bucket, "monotonic", lambda: seconds)


def wait_for_entries(socket):
    return wait_until(lambda: socket.get_events("presence"))[0]


def test_entry_has_the_username_and_color_of_its_sender(editor, drawing, receiver):
    editor.connect(drawing).call("presence", build_presence(drawing))

    color = editor.get("/me").json["cursorColor"]
    identity = {"userId": editor.id, "username": "editor", "color": color}
    expected = build_presence(drawing, **identity, lastSeen=ANY, stroke=None)
    assert wait_for_entries(receiver) == [expected]


def test_tick_has_the_latest_entry_of_each_participant(editor, viewer, drawing, receiver):
    editor_socket, viewer_socket = editor.connect(drawing), viewer.connect(drawing)

    editor_socket.call("presence", build_presence(drawing, x=1))
    viewer_socket.call("presence", build_presence(drawing, x=2))
    editor_socket.call("presence", build_presence(drawing, x=3))

    entries = wait_for_entries(receiver)
    assert [(entry["username"], entry["x"]) for entry in entries] == [("editor", 3), ("viewer", 2)]


def test_cursor_is_clamped_to_the_canvas(drawing, receiver):
    receiver.call("presence", build_presence(drawing, x=-5, y=200_000))

    [entry] = wait_for_entries(receiver)
    assert (entry["x"], entry["y"]) == (0, 100_000)


def test_updates_within_a_tick_lose_no_preview_points(drawing, receiver):
    receiver.call("presence", build_presence(drawing, stroke=build_stroke(4, [1, 1, 2, 2])))
    receiver.call("presence", build_presence(drawing, stroke=build_stroke(6, [3, 3])))

    assert wait_for_entries(receiver)[0]["stroke"] == build_stroke(4, [1, 1, 2, 2, 3, 3])


def test_new_stroke_replaces_the_previous_preview(drawing, receiver):
    new_stroke = build_stroke(1, [3, 3], path_id=str(uuid4()))

    receiver.call("presence", build_presence(drawing, stroke=build_stroke(0, [1, 1])))
    receiver.call("presence", build_presence(drawing, stroke=new_stroke))

    assert wait_for_entries(receiver)[0]["stroke"] == new_stroke


@pytest.mark.parametrize("coordinate_count", [3, 258])
def test_preview_holds_up_to_128_whole_points(drawing, receiver, coordinate_count):
    presence = build_presence(drawing, stroke=build_stroke(0, [1] * coordinate_count))

    assert get_error(receiver.call("presence", presence)) == (422, "validation_failed")


def test_demoted_editor_has_no_preview(owner, editor, drawing, receiver):
    socket = editor.connect(drawing)
    owner.patch(f"/drawings/{drawing['id']}/participants/{editor.id}", json={"role": "viewer"})

    socket.call("presence", build_presence(drawing, stroke=build_stroke(0, [1, 1])))

    assert wait_for_entries(receiver)[0]["stroke"] is None


def test_new_username_reaches_an_open_socket(owner, drawing, receiver):
    owner.put("/me/username", json={"username": "renamed"})

    receiver.call("presence", build_presence(drawing))

    assert wait_for_entries(receiver)[0]["username"] == "renamed"


def test_presence_needs_the_room(editor, drawing):
    result = editor.connect().call("presence", build_presence(drawing))

    assert get_error(result) == (409, "room_not_joined")


def test_updates_beyond_ten_a_second_are_dropped(editor, drawing, receiver, monkeypatch):
    set_bucket_time(monkeypatch, 0)
    socket = editor.connect(drawing)

    for x in range(1, 13):
        socket.call("presence", build_presence(drawing, x=x))

    assert wait_for_entries(receiver)[0]["x"] == 10


def test_token_bucket_refills_at_its_rate(monkeypatch):
    set_bucket_time(monkeypatch, 0)
    bucket = token_bucket.TokenBucket(10)
    burst_count = sum(bucket.take_token() for _ in range(20))

    set_bucket_time(monkeypatch, 0.5)
    refill_count = sum(bucket.take_token() for _ in range(20))

    assert (burst_count, refill_count) == (10, 5)
