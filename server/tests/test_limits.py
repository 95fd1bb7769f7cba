"""Each protocol limit admits its last value and refuses the next with an error that names it."""

import math
import time

import pytest
from PIL import Image

from tests.support.assertions import get_error
from tests.support.chat import fetch_message_texts, send_message
from tests.support.drawing_state import commit_operations, fetch_paths, set_drawing_columns
from tests.support.images import encode_image, post_image
from tests.support.operations import build_add, build_anchor, build_delete

VALIDATION_ERROR = (422, "validation_failed")
RATE_LIMIT_ERROR = (429, "rate_limited")
MEGABYTE = 1024 * 1024


def build_long_add(drawing, anchor_count):
    return build_add(drawing, anchors=[build_anchor(100, 100)] * anchor_count)


class TestOperations:
    def test_path_holds_at_most_2000_anchors(self, owner, drawing):
        operations = [build_long_add(drawing, 2000), build_long_add(drawing, 2001)]
        accepted, rejected = owner.connect().call("op", operations)
        assert get_error(accepted) is None
        assert "anchors: List should have at most 2000" in rejected["error"]["message"]

    @pytest.mark.parametrize(
        ("count", "expected"), [(200, None), (201, (413, "too_many_operations"))]
    )
    def test_call_holds_at_most_200_operations(self, owner, drawing, count, expected):
        operations = [build_add(drawing) for _ in range(count)]
        assert get_error(owner.connect().call("op", operations)) == expected

    def test_call_holds_at_most_512_kilobytes(self, owner, drawing):
        operations = [build_long_add(drawing, 2000) for _ in range(6)]
        assert get_error(owner.connect().call("op", operations)) == (413, "payload_too_large")

    @pytest.mark.parametrize(
        ("overrides", "expected_text"),
        [
            ({"anchors": [build_anchor(100_001, 0)]}, "between 0 and 100000"),
            ({"transform": [1, 0, 0, 1, -500, 0]}, "between 0 and 100000"),
            ({"transform": [1, 1, 1, 1, 0, 0]}, "invertible"),
            ({"z": math.inf}, "z: "),
            ({"anchors": [build_anchor(math.nan, 0)]}, "anchors.0.x: "),
        ],
    )
    def test_invalid_number_is_named(self, owner, drawing, overrides, expected_text):
        result = owner.connect().call("op", build_add(drawing, **overrides))
        assert expected_text in result["error"]["message"]


class TestFullDrawing:
    @pytest.fixture(autouse=True)
    def path_ids(self, app, owner, editor, drawing):
        """The ids of a live path and of one that the editor erased before the drawing filled."""
        live_id, erased_id = commit_operations(owner, build_add(drawing), build_add(drawing))
        commit_operations(editor, build_delete(drawing, erased_id))
        set_drawing_columns(app, drawing, path_count=250_000)
        return live_id, erased_id

    def test_refuses_another_path(self, owner, drawing):
        result = owner.connect().call("op", build_add(drawing))
        assert get_error(result) == (409, "path_limit_exceeded")

    def test_can_be_downloaded(self, owner, drawing, path_ids):
        assert list(fetch_paths(owner, drawing)) == [path_ids[0]]

    def test_erasing_makes_room(self, owner, drawing, path_ids):
        commit_operations(owner, build_delete(drawing, path_ids[0]))
        assert get_error(owner.connect().call("op", build_add(drawing))) is None

    def test_revert_still_restores_erased_paths(self, owner, editor, drawing, path_ids):
        owner.post(f"/drawings/{drawing['id']}/participants/{editor.id}/revert")
        assert set(fetch_paths(owner, drawing)) == set(path_ids)


class TestImages:
    @pytest.mark.parametrize(
        ("byte_count", "expected"),
        [
            (20 * MEGABYTE, None),
            (20 * MEGABYTE + 1, (413, "image_too_large")),
            (21 * MEGABYTE, (413, "image_too_large")),
        ],
    )
    def test_file_is_at_most_20_megabytes(self, owner, drawing, byte_count, expected):
        content = encode_image().ljust(byte_count, b"\0")
        assert get_error(post_image(owner, drawing, content)) == expected

    def test_more_than_120_megapixels_is_refused_from_the_header(self, owner, drawing):
        header = encode_image(Image.new("1", (12_000, 10_001)), compress_level=1)[:100]
        assert get_error(post_image(owner, drawing, header)) == (413, "too_many_pixels")

    def test_edge_of_more_than_65535_pixels_is_refused(self, owner, drawing):
        content = encode_image(Image.new("1", (1, 65_536)))
        assert get_error(post_image(owner, drawing, content)) == (413, "too_many_pixels")


class TestChat:
    @pytest.mark.parametrize(
        ("character_count", "expected"),
        [(0, VALIDATION_ERROR), (1, None), (1000, None), (1001, VALIDATION_ERROR)],
    )
    def test_length_counts_code_points_after_trimming(
        self, owner, drawing, character_count, expected
    ):
        assert get_error(send_message(owner, drawing, f" {'🎨' * character_count}\n")) == expected

    @pytest.mark.usefixtures("frozen_clock")
    def test_eleventh_message_in_ten_seconds_is_refused(self, owner, drawing):
        errors = [get_error(send_message(owner, drawing)) for _ in range(11)]
        assert errors == [None] * 10 + [RATE_LIMIT_ERROR]
        assert len(fetch_message_texts(owner, drawing)) == 10


@pytest.fixture
def frozen_clock(monkeypatch):
    now = time.time()
    monkeypatch.setattr(time, "time", lambda: now)
