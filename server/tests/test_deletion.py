from datetime import timedelta
from uuid import uuid4

import pytest

from lineflock.database import db
from lineflock.deletion import tasks
from lineflock.media import get_drawing_directory
from tests.support.assertions import get_error
from tests.support.chat import fetch_message_texts, send_message
from tests.support.drawing_state import (
    commit_operations,
    fetch_drawing,
    fetch_paths,
    publish_drawing,
)
from tests.support.images import build_image_add, download_image, upload_image
from tests.support.operations import build_add


@pytest.fixture(autouse=True)
def immediate_purge(monkeypatch):
    monkeypatch.setattr(tasks, "PURGE_DELAY", timedelta())


def read_tables(app):
    """Return the rows of each table that has any."""
    with app.app_context():
        return {
            table.name: rows
            for table in db.metadata.sorted_tables
            if (rows := db.session.execute(table.select()).all())
        }


def test_deleted_account_is_signed_out_everywhere(owner):
    socket = owner.connect()
    assert owner.delete("/me").status_code == 204
    assert get_error(owner.get("/me")) == (401, "unauthorized")
    assert not socket.is_connected()


def test_owned_drawings_are_deleted_for_their_participants(owner, editor, drawing):
    socket = editor.connect(drawing)
    owner.delete("/me")
    assert socket.get_events("kicked") == [{"drawingId": drawing["id"], "reason": "deleted"}]
    assert editor.get_items("/drawings") == []


def test_edits_in_joined_drawings_stay_as_deleted_user(owner, editor, drawing):
    path_ids = commit_operations(editor, build_add(drawing))
    editor.delete("/me")
    [operation] = owner.get_items(f"/drawings/{drawing['id']}/operations")
    assert operation["username"] == "Deleted user"
    assert list(fetch_paths(owner, drawing)) == path_ids


def test_images_in_joined_drawings_stay(owner, editor, drawing):
    url = upload_image(editor, drawing)
    commit_operations(editor, build_image_add(drawing, url))
    editor.delete("/me")
    tasks.purge_deleted_drawings()
    assert download_image(owner, url).size == (40, 30)


def test_messages_in_joined_drawings_are_deleted(owner, editor, drawing):
    send_message(owner, drawing, "From the owner")
    send_message(editor, drawing, "From the editor")
    editor.delete("/me")
    assert fetch_message_texts(owner, drawing) == ["From the owner"]


def test_deleted_account_is_an_anonymous_former_participant(owner, editor, drawing):
    editor.delete("/me")
    _, former = owner.get_items(f"/drawings/{drawing['id']}/participants", includeFormer="true")
    assert (former["username"], former["isAccountDeleted"]) == ("Deleted user", True)


def test_only_active_participants_free_a_slot(owner, editor, viewer, drawing):
    viewer.delete(f"/drawings/{drawing['id']}/participants/{viewer.id}")
    viewer.delete("/me")
    editor.delete("/me")
    assert fetch_drawing(owner, drawing)["participantCount"] == 1


def test_purge_leaves_only_the_emptied_drawing_row(app, owner, drawing):
    publish_drawing(owner, drawing)
    commit_operations(owner, build_image_add(drawing, upload_image(owner, drawing)))
    send_message(owner, drawing)
    palette = {"name": "Sea", "swatches": [], "updatedAt": drawing["updatedAt"]}
    owner.put(f"/palettes/{uuid4()}", json=palette)
    owner.post("/me/subscription", json={"receipt": "dev-pro:1"})
    owner.post("/auth/request-code", json={"email": owner.email})

    owner.delete("/me")
    tasks.purge_deleted_drawings()

    tables = read_tables(app)
    assert list(tables) == ["drawings"]
    assert [(row.title, row.owner_id) for row in tables["drawings"]] == [("", None)]
    with app.app_context():
        assert not get_drawing_directory(drawing["id"]).exists()


def test_purge_keeps_other_drawings(owner, drawing):
    path_ids = commit_operations(owner, build_add(drawing))
    owner.delete(f"/drawings/{owner.create_drawing()['id']}")
    tasks.purge_deleted_drawings()
    assert list(fetch_paths(owner, drawing)) == path_ids


def test_id_of_a_purged_drawing_stays_taken(owner, drawing):
    owner.delete(f"/drawings/{drawing['id']}")
    tasks.purge_deleted_drawings()
    response = owner.post("/drawings", json={"id": drawing["id"], "title": "Again"})
    assert get_error(response) == (409, "drawing_id_taken")
