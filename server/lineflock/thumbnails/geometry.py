"""Converts path payloads to polylines and chooses the canvas area that a thumbnail shows."""

import math
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from itertools import pairwise
from typing import Any, NamedTuple

Point = tuple[float, float]
PathPayload = Mapping[str, Any]

MAX_CURVE_STEP_COUNT = 24
BOUNDS_TOLERANCE = 16.0
OUTLIER_DISTANCE_FACTOR = 3


class Bounds(NamedTuple):
    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    def add_margin(self, margin: float) -> "Bounds":
        left, top, right, bottom = self
        return Bounds(left - margin, top - margin, right + margin, bottom + margin)

    def intersects_bounds(self, other: "Bounds") -> bool:
        return (
            self.left <= other.right
            and other.left <= self.right
            and self.top <= other.bottom
            and other.top <= self.bottom
        )


def compute_bounds(points: Sequence[Point]) -> Bounds:
    xs, ys = zip(*points, strict=True)
    return Bounds(min(xs), min(ys), max(xs), max(ys))


def flatten_path(path: PathPayload, transform: Sequence[float], tolerance: float) -> list[Point]:
    """Return a polyline within about `tolerance` of `path` after applying `transform`."""
    a, b, c, d, e, f = transform
    scale = max(math.hypot(a, b), math.hypot(c, d))
    anchors = path["anchors"]
    if path["closed"]:
        anchors = [*anchors, anchors[0]]

    points = [(anchors[0]["x"], anchors[0]["y"])]
    for start, end in pairwise(anchors):
        handle_length = math.hypot(start["outX"], start["outY"], end["inX"], end["inY"]) * scale
        step_count = math.ceil(min(math.sqrt(handle_length / tolerance), MAX_CURVE_STEP_COUNT))
        for step in range(1, step_count):
            points.append(_evaluate_curve(start, end, step / step_count))
        points.append((end["x"], end["y"]))
    return [(a * x + c * y + e, b * x + d * y + f) for x, y in points]


def _evaluate_curve(start: Mapping[str, float], end: Mapping[str, float], t: float) -> Point:
    out_weight = 3 * (1 - t) * (1 - t) * t
    in_weight = 3 * (1 - t) * t * t
    end_weight = in_weight + t * t * t
    x = start["x"] + (end["x"] - start["x"]) * end_weight
    y = start["y"] + (end["y"] - start["y"]) * end_weight
    return (
        x + start["outX"] * out_weight + end["inX"] * in_weight,
        y + start["outY"] * out_weight + end["inY"] * in_weight,
    )


def compute_content_bounds(path_bounds: Sequence[Bounds]) -> Bounds:
    """Return the canvas area to show for the bounds of one or more paths.

    Paths far from the bulk of the content are excluded, because one stray dot on a
    100,000-unit canvas would otherwise shrink everything else to a few pixels.
    """
    core = _merge_bounds(path_bounds, trim_count=len(path_bounds) // 10)
    fence = core.add_margin(OUTLIER_DISTANCE_FACTOR * max(core.width, core.height))
    return _merge_bounds([bounds for bounds in path_bounds if bounds.intersects_bounds(fence)])


def compute_path_bounds(path: PathPayload) -> Bounds:
    points = flatten_path(path, path["transform"], BOUNDS_TOLERANCE)
    return compute_bounds(points).add_margin(path["strokeWidth"] / 2)


def _merge_bounds(all_bounds: Sequence[Bounds], trim_count: int = 0) -> Bounds:
    """Return the union of `all_bounds` without the `trim_count` outermost edges of each side."""
    lefts, tops, rights, bottoms = (sorted(edges) for edges in zip(*all_bounds, strict=True))
    last_index = -1 - trim_count
    return Bounds(lefts[trim_count], tops[trim_count], rights[last_index], bottoms[last_index])


def compute_fill_spans(
    polygon: Sequence[Point], row_count: int
) -> Iterator[tuple[int, float, float]]:
    """Yield the (row, left, right) spans inside `polygon` under the nonzero winding rule.

    `ImageDraw.polygon` supports only the even-odd rule, which leaves holes where a path
    overlaps itself.
    """
    crossings_by_row: defaultdict[int, list[tuple[float, int]]] = defaultdict(list)
    for (x0, y0), (x1, y1) in pairwise([*polygon, polygon[0]]):
        direction = 1 if y1 > y0 else -1
        first_row = max(math.ceil(min(y0, y1)), 0)
        end_row = min(math.ceil(max(y0, y1)), row_count)
        for row in range(first_row, end_row):
            crossings_by_row[row].append((x0 + (row - y0) * (x1 - x0) / (y1 - y0), direction))

    for row, crossings in crossings_by_row.items():
        winding_number = 0
        for x, direction in sorted(crossings):
            if winding_number == 0:
                left = x
            winding_number += direction
            if winding_number == 0:
                yield row, left, x
