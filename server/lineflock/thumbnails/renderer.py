"""Rasterizes path payloads with Pillow."""

import math
from collections.abc import Callable, Iterable, Sequence

from PIL import Image, ImageColor, ImageDraw

from lineflock.thumbnails.geometry import (
    Bounds,
    PathPayload,
    Point,
    compute_bounds,
    compute_fill_spans,
    flatten_path,
)

THUMBNAIL_SIZE = (600, 450)
# ImageDraw does not antialias, so the surface is larger than the thumbnail by this factor.
SUPERSAMPLING_FACTOR = 3
SURFACE_WIDTH, SURFACE_HEIGHT = (side * SUPERSAMPLING_FACTOR for side in THUMBNAIL_SIZE)
CONTENT_FRACTION = 0.94
MAX_SCALE = 2.0 * SUPERSAMPLING_FACTOR
CURVE_TOLERANCE = 1.0

PixelBox = tuple[int, int, int, int]


def render_thumbnail(
    paths: Iterable[PathPayload], content: Bounds, load_image: Callable[[str], Image.Image]
) -> Image.Image:
    """Paint `paths` in order on white, with the canvas area `content` centred.

    `load_image` returns the RGBA pixels of an `imageUrl`, at any resolution.
    """
    scale = min(
        CONTENT_FRACTION * SURFACE_WIDTH / max(content.width, 1),
        CONTENT_FRACTION * SURFACE_HEIGHT / max(content.height, 1),
        MAX_SCALE,
    )
    offset_x = (SURFACE_WIDTH - (content.left + content.right) * scale) / 2
    offset_y = (SURFACE_HEIGHT - (content.top + content.bottom) * scale) / 2

    surface = Image.new("RGB", (SURFACE_WIDTH, SURFACE_HEIGHT), "white")
    for path in paths:
        a, b, c, d, e, f = (value * scale for value in path["transform"])
        transform = (a, b, c, d, e + offset_x, f + offset_y)
        points = flatten_path(path, transform, CURVE_TOLERANCE)
        stroke_width = max(round(path["strokeWidth"] * scale), SUPERSAMPLING_FACTOR)
        box = _clip_to_surface(compute_bounds(points).add_margin(stroke_width))
        if box is None:
            continue
        alpha = round(path["opacity"] * 255)
        if path["kind"] == "image":
            _paint_image(surface, box, load_image(path["imageUrl"]), path, transform)
            continue
        if path["fillColor"] is not None:
            _paint_fill(surface, points, path["fillColor"], alpha)
        _paint_stroke(surface, box, points, path["strokeColor"], alpha, stroke_width)
    return surface.reduce(SUPERSAMPLING_FACTOR)


def _clip_to_surface(bounds: Bounds) -> PixelBox | None:
    left, top = max(math.floor(bounds.left), 0), max(math.floor(bounds.top), 0)
    right = min(math.ceil(bounds.right), SURFACE_WIDTH)
    bottom = min(math.ceil(bounds.bottom), SURFACE_HEIGHT)
    return (left, top, right, bottom) if left < right and top < bottom else None


def _paint_fill(surface: Image.Image, points: Sequence[Point], color: str, alpha: int) -> None:
    draw = ImageDraw.Draw(surface, "RGBA")
    ink = (*ImageColor.getrgb(color), alpha)
    for row, left, right in compute_fill_spans(points, SURFACE_HEIGHT):
        draw.rectangle((left, row, right, row), ink)


def _paint_stroke(
    surface: Image.Image, box: PixelBox, points: Sequence[Point], color: str, alpha: int, width: int
) -> None:
    if alpha == 255:
        _draw_polyline(surface, points, color, width)
        return
    # The mask makes a translucent stroke blend once where its segments overlap.
    left, top, right, bottom = box
    mask = Image.new("L", (right - left, bottom - top))
    _draw_polyline(mask, [(x - left, y - top) for x, y in points], alpha, width)
    surface.paste(color, box, mask)


def _draw_polyline(
    target: Image.Image, points: Sequence[Point], ink: str | int, width: int
) -> None:
    """Draw `points` with round caps, and with round joins where they are large enough to see."""
    draw = ImageDraw.Draw(target)
    draw.line(points, ink, width)
    for point in points if width > SUPERSAMPLING_FACTOR else (points[0], points[-1]):
        draw.circle(point, (width - 1) / 2, ink)


def _paint_image(
    surface: Image.Image,
    box: PixelBox,
    image: Image.Image,
    path: PathPayload,
    transform: Sequence[float],
) -> None:
    a, b, c, d, e, f = transform
    determinant = a * d - b * c
    painted_area = abs(determinant) * path["imageW"] * path["imageH"]
    if painted_area < 1:
        return
    # Image.transform does not filter when it minifies, so resize to the painted size first.
    width = min(math.ceil(path["imageW"] * math.hypot(a, b)), image.width)
    height = min(math.ceil(path["imageH"] * math.hypot(c, d)), image.height)
    image = image.resize((width, height))

    # Image.transform takes the inverse matrix, which maps pixels of `box` to pixels of `image`.
    left, top, right, bottom = box
    e, f = e - left, f - top
    x_row = [value / determinant * width / path["imageW"] for value in (d, -c, c * f - d * e)]
    y_row = [value / determinant * height / path["imageH"] for value in (-b, a, b * e - a * f)]
    painted = image.transform(
        (right - left, bottom - top),
        Image.Transform.AFFINE,
        (*x_row, *y_row),
        Image.Resampling.BILINEAR,
    )
    mask = painted.getchannel("A").point(lambda alpha: round(alpha * path["opacity"]))
    surface.paste(painted, box, mask)
