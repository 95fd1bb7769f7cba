from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.accounts import grant_pro, revoke_pro
from tests.support.assertions import get_error
from tests.support.drawing_state import commit_operations, fetch_drawing
from tests.support.images import build_image_add, post_image, upload_image
from tests.support.operations import build_add, build_delete

DRAWING_LIMIT_ERROR = (402, "drawing_limit_exceeded")
IMAGE_LIMIT_ERROR = (402, "image_limit_exceeded")


def post_drawing(member, drawing_id=None):
    return member.post("/drawings", json={"id": drawing_id or str(uuid4()), "title": "Harbour"})


@pytest.fixture
def three_drawings(owner):
    return [owner.create_drawing() for _ in range(3)]


@pytest.fixture
def image_url(owner, drawing):
    return upload_image(owner, drawing)


@pytest.fixture
def three_image_ids(owner, drawing, image_url):
    return commit_operations(owner, *(build_image_add(drawing, image_url) for _ in range(3)))


def test_fourth_drawing_is_refused(owner, three_drawings):
    assert get_error(post_drawing(owner)) == DRAWING_LIMIT_ERROR


def test_retry_of_the_third_drawing_succeeds(owner, three_drawings):
    assert post_drawing(owner, three_drawings[2]["id"]).status_code == 201


def test_deleted_drawing_frees_a_slot(owner, three_drawings):
    owner.delete(f"/drawings/{three_drawings[0]['id']}")
    assert post_drawing(owner).status_code == 201


def test_joined_drawings_do_not_count(stranger, three_drawings):
    for drawing in three_drawings:
        stranger.join(drawing)
    assert post_drawing(stranger).status_code == 201


def test_simultaneous_requests_create_only_three_drawings(owner):
    with ThreadPoolExecutor(8) as executor:
        statuses = [response.status_code for response in executor.map(post_drawing, [owner] * 8)]
    assert sorted(statuses) == [201] * 3 + [402] * 5


def test_lapsed_member_keeps_editing_but_cannot_create(owner, three_drawings):
    grant_pro(owner)
    fourth_drawing = owner.create_drawing()
    revoke_pro(owner)
    assert get_error(owner.connect().call("op", build_add(fourth_drawing))) is None
    assert get_error(post_drawing(owner)) == DRAWING_LIMIT_ERROR


def test_fourth_upload_is_refused(owner, drawing, three_image_ids):
    assert get_error(post_image(owner, drawing)) == IMAGE_LIMIT_ERROR


def test_batch_of_copies_stops_at_three_images(owner, drawing, image_url):
    results = owner.connect().call("op", [build_image_add(drawing, image_url) for _ in range(4)])
    assert list(map(get_error, results)) == [None, None, None, IMAGE_LIMIT_ERROR]
    assert fetch_drawing(owner, drawing)["imageCount"] == 3


def test_image_can_be_moved_at_the_limit(owner, drawing, image_url, three_image_ids):
    move = build_image_add(drawing, image_url, three_image_ids[0], transform=[1, 0, 0, 1, 9, 9])
    assert get_error(owner.connect().call("op", move | {"type": "update"})) is None


def test_undoing_a_deletion_is_refused_at_the_limit(owner, drawing, image_url, three_image_ids):
    deleted_id = three_image_ids[0]
    commit_operations(owner, build_delete(drawing, deleted_id), build_image_add(drawing, image_url))
    result = owner.connect().call("op", build_image_add(drawing, image_url, deleted_id))
    assert get_error(result) == IMAGE_LIMIT_ERROR


def test_copy_is_checked_against_the_plan_of_the_copier(
    owner, editor, drawing, image_url, three_image_ids
):
    grant_pro(owner)
    result = editor.connect().call("op", build_image_add(drawing, image_url))
    assert get_error(result) == IMAGE_LIMIT_ERROR


def test_restore_is_checked_against_the_plan_of_the_uploader(
    owner, editor, drawing, three_image_ids
):
    grant_pro(editor)
    url = upload_image(editor, drawing)
    [path_id] = commit_operations(editor, build_image_add(drawing, url))
    commit_operations(owner, build_delete(drawing, path_id), build_image_add(drawing, url, path_id))
    assert fetch_drawing(owner, drawing)["imageCount"] == 4
