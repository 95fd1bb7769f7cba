import tracemalloc

import pytest

from lineflock.moderation import revert_edits
from tests.support.assertions import get_error
from tests.support.drawing_state import commit_operations, fetch_drawing, fetch_paths
from tests.support.images import build_image_add, upload_image
from tests.support.operations import (
    build_add,
    build_anchor,
    build_delete,
    build_operation,
    build_update,
)

IDENTITY = [1, 0, 0, 1, 0, 0]
TRANSLATION = [1, 0, 0, 1, 5000, 5000]
BLACK, RED, BLUE = "#000000", "#FF0000", "#0000FF"


@pytest.fixture
def revert_member(owner, drawing):
    return lambda member: owner.post(f"/drawings/{drawing['id']}/participants/{member.id}/revert")


@pytest.fixture
def path_id(owner, drawing):
    return commit_operations(owner, build_add(drawing))[0]


def build_layer_update(drawing, **properties):
    payload = {"layerId": drawing["layers"][0]["id"], **properties}
    return build_operation(drawing, "updateLayer", payload=payload)


def test_revert_undoes_200_erasures_and_50_additions_and_keeps_concurrent_work(
    owner, editor, drawing, revert_member
):
    erased_ids = commit_operations(owner, *(build_add(drawing) for _ in range(200)))
    commit_operations(editor, *(build_delete(drawing, path_id) for path_id in erased_ids))
    concurrent_ids = commit_operations(owner, *(build_add(drawing) for _ in range(20)))
    commit_operations(editor, *(build_add(drawing) for _ in range(50)))

    result = revert_member(editor).json

    assert result == {"operationCount": 250, "skippedCount": 0, "sequenceNumber": 720}
    assert set(fetch_paths(owner, drawing)) == {*erased_ids, *concurrent_ids}


def test_revert_removes_the_participant(editor, drawing, revert_member):
    socket = editor.connect(drawing)
    revert_member(editor)
    assert socket.get_events("kicked") == [{"drawingId": drawing["id"], "reason": "removed"}]


def test_revert_works_on_someone_who_has_left(owner, editor, drawing, revert_member):
    commit_operations(editor, build_add(drawing))
    editor.delete(f"/drawings/{drawing['id']}/participants/{editor.id}")
    revert_member(editor)
    assert fetch_paths(owner, drawing) == {}


def test_revert_works_on_a_deleted_account(owner, editor, drawing, revert_member):
    commit_operations(editor, build_add(drawing))
    editor.delete("/me")
    revert_member(editor)
    assert fetch_paths(owner, drawing) == {}


def test_owner_cannot_be_reverted(owner, revert_member):
    assert get_error(revert_member(owner)) == (409, "owner_is_permanent")


def test_batches_form_one_change_set_whose_end_is_broadcast(
    owner, editor, drawing, revert_member, monkeypatch
):
    monkeypatch.setattr(revert_edits, "PATH_BATCH_SIZE", 2)
    commit_operations(editor, *(build_add(drawing) for _ in range(5)))
    socket = owner.connect(drawing)
    revert_member(editor)
    operations = owner.get_items(f"/drawings/{drawing['id']}/operations", since=5)
    assert len({operation["changeSetId"] for operation in operations}) == 1
    assert socket.get_events("op:applied") == [operations[4:]]


def test_long_history_is_not_held_in_memory(owner, editor, drawing, path_id, revert_member):
    # Each of these payloads takes about 1 MB once it is parsed.
    anchors = [build_anchor(100, 100)] * 2000
    for _ in range(30):
        commit_operations(editor, build_update(drawing, path_id, anchors=anchors))

    tracemalloc.start()
    result = revert_member(editor).json
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert result["operationCount"] == 1
    assert peak_bytes < 20_000_000


def test_later_change_to_another_property_is_kept(owner, editor, drawing, path_id, revert_member):
    commit_operations(editor, build_update(drawing, path_id, transform=TRANSLATION))
    commit_operations(owner, build_update(drawing, path_id, transform=TRANSLATION, strokeColor=RED))
    revert_member(editor)
    path = fetch_paths(owner, drawing)[path_id]
    assert (path["transform"], path["strokeColor"]) == (IDENTITY, RED)


def test_later_change_to_the_same_property_is_kept(owner, editor, drawing, path_id, revert_member):
    commit_operations(editor, build_update(drawing, path_id, strokeColor=RED))
    commit_operations(owner, build_update(drawing, path_id, strokeColor=BLUE))
    commit_operations(editor, build_update(drawing, path_id, strokeColor=RED))
    revert_member(editor)
    assert fetch_paths(owner, drawing)[path_id]["strokeColor"] == BLUE


def test_changed_and_erased_path_returns_unchanged(owner, editor, drawing, path_id, revert_member):
    recolor = build_update(drawing, path_id, strokeColor=RED)
    commit_operations(editor, recolor, build_delete(drawing, path_id))
    revert_member(editor)
    assert fetch_paths(owner, drawing)[path_id]["strokeColor"] == BLACK


def test_path_that_someone_else_also_erased_stays_erased(
    owner, editor, drawing, path_id, revert_member
):
    commit_operations(editor, build_delete(drawing, path_id))
    commit_operations(owner, build_delete(drawing, path_id))
    revert_member(editor)
    assert fetch_paths(owner, drawing) == {}


def test_added_path_that_someone_else_edited_is_kept(owner, editor, drawing, revert_member):
    [path_id] = commit_operations(editor, build_add(drawing))
    commit_operations(owner, build_update(drawing, path_id, strokeColor=RED))
    revert_member(editor)
    assert fetch_paths(owner, drawing)[path_id]["strokeColor"] == RED


def test_geometry_is_kept_when_reverting_it_would_leave_the_canvas(
    owner, editor, drawing, path_id, revert_member
):
    changes = {"transform": TRANSLATION, "strokeColor": RED}
    commit_operations(editor, build_update(drawing, path_id, **changes))
    anchors = [build_anchor(-1000, -1000)]
    commit_operations(owner, build_update(drawing, path_id, anchors=anchors, **changes))
    revert_member(editor)
    path = fetch_paths(owner, drawing)[path_id]
    assert (path["transform"], path["strokeColor"]) == (TRANSLATION, BLACK)


def test_repeated_revert_appends_nothing(editor, drawing, path_id, revert_member):
    commit_operations(editor, build_delete(drawing, path_id), build_layer_update(drawing, name="X"))
    revert_member(editor)
    assert revert_member(editor).json["operationCount"] == 0


@pytest.mark.parametrize("order", [(0, 1), (1, 0)])
def test_two_participants_can_be_reverted_in_either_order(
    owner, editor, stranger, drawing, path_id, revert_member, order
):
    stranger.join(drawing)
    [added_id] = commit_operations(editor, build_add(drawing))
    commit_operations(editor, build_update(drawing, path_id, strokeColor=RED))
    commit_operations(stranger, build_update(drawing, path_id, strokeColor=BLUE))
    commit_operations(stranger, build_delete(drawing, added_id))
    for index in order:
        revert_member((editor, stranger)[index])
    paths = fetch_paths(owner, drawing)
    assert [(path["id"], path["strokeColor"]) for path in paths.values()] == [(path_id, BLACK)]


def test_layer_properties_are_reverted_separately(owner, editor, drawing, revert_member):
    commit_operations(editor, build_layer_update(drawing, name="Spam", visible=False))
    commit_operations(owner, build_layer_update(drawing, name="Sky"))
    revert_member(editor)
    layer = fetch_drawing(owner, drawing)["layers"][0]
    assert (layer["name"], layer["visible"]) == ("Sky", True)


def test_layer_order_is_reverted(owner, editor, drawing, revert_member):
    payload = {"layerIds": [layer["id"] for layer in reversed(drawing["layers"])]}
    commit_operations(editor, build_operation(drawing, "reorderLayers", payload=payload))
    revert_member(editor)
    assert fetch_drawing(owner, drawing)["layers"] == drawing["layers"]


class TestImageLimit:
    @pytest.fixture
    def image_url(self, owner, drawing):
        return upload_image(owner, drawing)

    @pytest.fixture
    def erased_ids(self, owner, editor, drawing, image_url):
        ids = commit_operations(owner, *(build_image_add(drawing, image_url) for _ in range(3)))
        return commit_operations(editor, *(build_delete(drawing, path_id) for path_id in ids))

    def test_replaced_images_return(
        self, owner, editor, drawing, image_url, erased_ids, revert_member
    ):
        commit_operations(editor, *(build_image_add(drawing, image_url) for _ in range(3)))
        revert_member(editor)
        assert set(fetch_paths(owner, drawing)) == set(erased_ids)

    def test_images_past_the_free_limit_are_skipped(
        self, owner, editor, drawing, image_url, erased_ids, revert_member
    ):
        commit_operations(owner, build_image_add(drawing, image_url))
        assert revert_member(editor).json["skippedCount"] == 1
        assert fetch_drawing(owner, drawing)["imageCount"] == 3
