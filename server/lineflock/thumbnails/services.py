import time
from collections.abc import Iterable, Iterator
from functools import lru_cache, partial
from io import BytesIO
from itertools import takewhile
from pathlib import Path, PurePosixPath
from typing import NamedTuple, TypeVar
from uuid import UUID

import orjson
from PIL import Image

from lineflock.database import db
from lineflock.drawings.models import Drawing
from lineflock.media import get_drawing_directory, write_media_file
from lineflock.operations import models
from lineflock.operations.history import PAYLOAD_BATCH_SIZE, read_payloads
from lineflock.operations.queries import select_live_paths
from lineflock.thumbnails.geometry import Bounds, compute_content_bounds, compute_path_bounds
from lineflock.thumbnails.renderer import SURFACE_WIDTH, THUMBNAIL_SIZE, render_thumbnail

Item = TypeVar("Item")

CACHED_IMAGE_COUNT = 8
# Past this time a drawing gets a partial thumbnail, instead of delaying all others.
MAX_PASS_SECONDS = 60


class PathSummary(NamedTuple):
    """Sorts into paint order."""

    layer_index: int
    z: float
    id: UUID
    sequence_number: int
    bounds: Bounds


def get_thumbnail_path(drawing_id: UUID) -> Path:
    return get_drawing_directory(drawing_id) / "thumbnail.png"


def refresh_thumbnail(drawing_id: UUID) -> None:
    drawing = db.session.get_one(Drawing, drawing_id)
    # Read before the content, so that an edit during rendering leaves the thumbnail stale.
    sequence_number = drawing.sequence_number
    output = BytesIO()
    render_drawing(drawing).save(output, "PNG")

    db.session.refresh(drawing)
    if drawing.deleted_at is None and drawing.thumbnail_sequence_number < sequence_number:
        write_media_file(get_thumbnail_path(drawing_id), output.getvalue())
        drawing.thumbnail_sequence_number = sequence_number


def limit_duration(items: Iterable[Item]) -> Iterator[Item]:
    deadline = time.monotonic() + MAX_PASS_SECONDS
    return takewhile(lambda _item: time.monotonic() < deadline, items)


def render_drawing(drawing: Drawing) -> Image.Image:
    """Read the payloads twice, to sort and to paint, so that they are never all in memory."""
    summaries = sorted(limit_duration(summarize_visible_paths(drawing)))
    if not summaries:
        return Image.new("RGB", THUMBNAIL_SIZE, "white")
    return render_thumbnail(
        limit_duration(read_payloads(drawing.id, [item.sequence_number for item in summaries])),
        compute_content_bounds([summary.bounds for summary in summaries]),
        lru_cache(CACHED_IMAGE_COUNT)(partial(load_image, drawing.id)),
    )


def summarize_visible_paths(drawing: Drawing) -> Iterator[PathSummary]:
    layer_indexes = {str(layer.id): layer.index for layer in drawing.layers if layer.visible}
    statement = select_live_paths(drawing.id).add_columns(models.Path.sequence_number)
    with db.session.execute(statement.execution_options(yield_per=PAYLOAD_BATCH_SIZE)) as rows:
        for row in rows:
            path = orjson.loads(row.payload)
            if (layer_index := layer_indexes.get(path["layerId"])) is not None:
                bounds = compute_path_bounds(path)
                yield PathSummary(layer_index, path["z"], row.id, row.sequence_number, bounds)


def load_image(drawing_id: UUID, image_url: str) -> Image.Image:
    with Image.open(get_drawing_directory(drawing_id) / PurePosixPath(image_url).name) as image:
        image.thumbnail((SURFACE_WIDTH // 2, SURFACE_WIDTH // 2), reducing_gap=1)
        return image.convert("RGBA")
