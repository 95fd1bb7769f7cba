import re
from datetime import timedelta

import pytest

from lineflock.images import tasks
from lineflock.media import get_drawing_directory
from tests.support.assertions import get_error
from tests.support.drawing_state import commit_operations
from tests.support.images import build_image_add, download_image, post_image, upload_image
from tests.support.operations import build_delete


@pytest.fixture
def expired_uploads(monkeypatch):
    monkeypatch.setattr(tasks, "UNREFERENCED_UPLOAD_LIFETIME", timedelta())


def test_participant_downloads_an_upload(owner, viewer, drawing):
    assert download_image(viewer, upload_image(owner, drawing)).size == (40, 30)


def test_url_follows_the_content_and_ignores_the_file_name(owner, drawing):
    url = post_image(owner, drawing, file_name="../../photo.jpg").json["url"]
    assert re.fullmatch(rf"/drawings/{drawing['id']}/images/[0-9a-f-]{{36}}\.png", url)


def test_shared_caches_may_not_store_an_image(owner, drawing):
    assert owner.get(upload_image(owner, drawing), buffered=True).cache_control.private


def test_image_is_not_served_under_another_drawing(owner, stranger, drawing):
    url = upload_image(owner, drawing).replace(drawing["id"], stranger.create_drawing()["id"])
    assert get_error(stranger.get(url)) == (404, "image_not_found")


def test_refused_upload_stores_nothing(app, owner, drawing):
    response = post_image(owner, drawing, b"Shopping list")
    assert get_error(response) == (415, "unsupported_image_format")
    with app.app_context():
        assert not get_drawing_directory(drawing["id"]).exists()


@pytest.mark.parametrize("form", [{}, {"file": "text"}])
def test_form_without_a_file_is_refused(owner, drawing, form):
    response = owner.post(f"/drawings/{drawing['id']}/images", data=form)
    assert get_error(response) == (422, "validation_failed")


def test_path_cannot_name_an_image_of_another_drawing(owner, drawing):
    operation = build_image_add(drawing, upload_image(owner, owner.create_drawing()))
    assert get_error(owner.connect().call("op", operation)) == (422, "image_not_found")


def test_path_cannot_name_an_image_by_file_name_alone(owner, drawing):
    operation = build_image_add(drawing, upload_image(owner, drawing).rpartition("/")[2])
    assert get_error(owner.connect().call("op", operation)) == (422, "image_not_found")


def test_cleanup_keeps_a_recent_upload(owner, drawing):
    url = upload_image(owner, drawing)
    tasks.delete_unreferenced_uploads()
    assert download_image(owner, url).size == (40, 30)


@pytest.mark.usefixtures("expired_uploads")
def test_cleanup_deletes_an_old_upload_that_no_operation_named(owner, drawing):
    url = upload_image(owner, drawing)
    tasks.delete_unreferenced_uploads()
    assert get_error(owner.get(url)) == (404, "image_not_found")
    result = owner.connect().call("op", build_image_add(drawing, url))
    assert get_error(result) == (422, "image_not_found")


@pytest.mark.usefixtures("expired_uploads")
def test_cleanup_keeps_the_image_of_a_deleted_path(owner, drawing):
    url = upload_image(owner, drawing)
    add = build_image_add(drawing, url)
    commit_operations(owner, add, build_delete(drawing, add["pathId"]))
    tasks.delete_unreferenced_uploads()
    assert download_image(owner, url).size == (40, 30)
