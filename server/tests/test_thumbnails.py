from datetime import timedelta

import pytest
from PIL import Image
from sqlalchemy import func, select

from lineflock.database import db
from lineflock.media import get_drawing_directory
from lineflock.thumbnails import services, tasks
from tests.support.assertions import get_error
from tests.support.drawing_state import commit_operations, fetch_drawing, set_drawing_columns
from tests.support.images import build_image_add, download_image, encode_image, upload_image
from tests.support.operations import build_add, build_anchor, build_delete, build_operation

CENTER = (300, 225)
WHITE, RED, BLUE = (255, 255, 255), (255, 0, 0), (0, 0, 255)
SQUARE = [build_anchor(x, y) for x, y in ((100, 100), (400, 100), (400, 400), (100, 400))]


def build_square(drawing, color="#FF0000", **overrides):
    return build_add(drawing, **{"anchors": SQUARE, "closed": True, "fillColor": color} | overrides)


@pytest.fixture
def render_operations(owner, drawing):
    def commit_and_render(*operations):
        commit_operations(owner, *operations)
        tasks.refresh_stale_thumbnails()
        return download_image(owner, fetch_drawing(owner, drawing)["thumbnailUrl"])

    return commit_and_render


def test_new_drawing_has_no_thumbnail(owner, drawing):
    tasks.refresh_stale_thumbnails()
    response = owner.get(f"/drawings/{drawing['id']}/thumbnail")
    assert get_error(response) == (404, "thumbnail_not_found")


def test_private_thumbnail_is_hidden_from_a_stranger(stranger, drawing, render_operations):
    render_operations(build_square(drawing))
    response = stranger.get(f"/drawings/{drawing['id']}/thumbnail")
    assert get_error(response) == (403, "not_participant")


def test_erased_content_leaves_the_thumbnail(drawing, render_operations):
    square = build_square(drawing)
    render_operations(square)
    assert render_operations(build_delete(drawing, square["pathId"])).getpixel(CENTER) == WHITE


def test_higher_z_is_painted_on_top(drawing, render_operations):
    image = render_operations(build_square(drawing, "#0000FF", z=2), build_square(drawing, z=1))
    assert image.getpixel(CENTER) == BLUE


def test_higher_layer_is_painted_on_top(drawing, render_operations):
    upper_square = build_square(drawing, "#0000FF", layerId=drawing["layers"][1]["id"], z=1)
    assert render_operations(upper_square, build_square(drawing, z=2)).getpixel(CENTER) == BLUE


def test_hidden_layer_is_not_painted(drawing, render_operations):
    payload = {"layerId": drawing["layers"][0]["id"], "visible": False}
    hide_layer = build_operation(drawing, "updateLayer", payload=payload)
    assert render_operations(build_square(drawing), hide_layer).getpixel(CENTER) == WHITE


def test_fill_uses_the_nonzero_rule(drawing, render_operations):
    assert render_operations(build_square(drawing, anchors=SQUARE * 2)).getpixel(CENTER) == RED


def test_dot_is_painted(drawing, render_operations):
    dot = build_add(drawing, anchors=SQUARE[:1], strokeColor="#FF0000")
    assert render_operations(dot).getpixel(CENTER) == RED


def test_translucent_stroke_blends_once_where_it_crosses_itself(drawing, render_operations):
    anchors = [SQUARE[index] for index in (0, 2, 1, 3)]
    image = render_operations(build_add(drawing, anchors=anchors, strokeWidth=20, opacity=0.5))
    assert image.getpixel(CENTER) == pytest.approx((127, 127, 127), abs=1)


def test_distant_dot_does_not_shrink_the_content(drawing, render_operations):
    dot = build_add(drawing, anchors=[build_anchor(90_000, 90_000)])
    image = render_operations(dot, *(build_square(drawing) for _ in range(10)))
    assert image.getpixel(CENTER) == RED


def test_image_is_painted_with_its_transform(owner, drawing, render_operations):
    photo = Image.new("RGB", (40, 30), BLUE)
    photo.paste(RED, (0, 0, 20, 30))
    url = upload_image(owner, drawing, encode_image(photo))
    quarter_turn = [0, 10, -10, 0, 1000, 1000]
    image = render_operations(build_image_add(drawing, url, transform=quarter_turn))
    assert (image.getpixel((300, 100)), image.getpixel((300, 350))) == (RED, BLUE)


def test_image_smaller_than_a_pixel_is_skipped(owner, drawing, render_operations):
    operation = build_image_add(drawing, upload_image(owner, drawing))
    operation["payload"] |= {"imageW": 5e-324, "transform": [0.01, 0, 0, 0.01, 100, 100]}
    assert render_operations(operation).getpixel(CENTER) == WHITE


def test_drawing_past_the_time_limit_gets_a_partial_thumbnail(
    drawing, render_operations, monkeypatch
):
    monkeypatch.setattr(services, "MAX_PASS_SECONDS", 0)
    assert render_operations(build_square(drawing)).getpixel(CENTER) == WHITE


def test_run_ends_while_another_one_is_rendering(app, owner, drawing):
    commit_operations(owner, build_square(drawing))
    with app.app_context():
        db.session.execute(select(func.pg_advisory_xact_lock(tasks.ADVISORY_LOCK_KEY)))
        tasks.refresh_stale_thumbnails()
    assert fetch_drawing(owner, drawing)["thumbnailUrl"] is None


def test_failed_drawing_does_not_stop_the_others(app, owner, drawing, render_operations):
    broken_drawing = owner.create_drawing()
    commit_operations(owner, build_image_add(broken_drawing, upload_image(owner, broken_drawing)))
    with app.app_context():
        next(get_drawing_directory(broken_drawing["id"]).iterdir()).unlink()
    assert render_operations(build_square(drawing)).getpixel(CENTER) == RED


def test_small_edit_of_a_large_drawing_waits_until_it_is_idle(app, owner, drawing, monkeypatch):
    commit_operations(owner, build_square(drawing))
    set_drawing_columns(app, drawing, path_count=10_000)
    tasks.refresh_stale_thumbnails()
    assert fetch_drawing(owner, drawing)["thumbnailUrl"] is None

    monkeypatch.setattr(tasks, "IDLE_TIME", timedelta())
    tasks.refresh_stale_thumbnails()
    assert fetch_drawing(owner, drawing)["thumbnailUrl"] is not None
