"""Drawing commands that collect path payloads for the seed artwork."""

import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from typing import Any, NamedTuple

from PIL import ImageColor

Point = tuple[float, float]

WIDTH, HEIGHT = 800, 600
CANVAS_CENTER = 50_000
# The handle length, relative to the radius, with which four cubic curves approximate a circle.
CIRCLE_HANDLE_RATIO = 0.5523


class Style(NamedTuple):
    color: str
    width: float = 1
    fill: str | None = None
    opacity: float = 1


def create_fill(color: str, opacity: float = 1) -> Style:
    return Style(color, 1, color, opacity)


def mix_colors(start: str, end: str, ratio: float) -> str:
    channels = zip(ImageColor.getrgb(start), ImageColor.getrgb(end), strict=True)
    return "#" + "".join(f"{round(low + (high - low) * ratio):02X}" for low, high in channels)


def transform_points(
    points: Iterable[Point], origin: Point, angle: float = 0, scale: float = 1
) -> list[Point]:
    """Scale `points`, rotate them by `angle` radians and translate them to `origin`."""
    cosine, sine = math.cos(angle) * scale, math.sin(angle) * scale
    return [
        (origin[0] + x * cosine - y * sine, origin[1] + x * sine + y * cosine) for x, y in points
    ]


@dataclass
class Gesture:
    author_index: int
    layer_index: int
    paths: list[dict[str, Any]] = field(default_factory=list)


@dataclass
class Sketch:
    """A WIDTH by HEIGHT picture at the centre of the canvas. Author 0 is the drawing's owner."""

    title: str
    layer_names: tuple[str, str, str, str, str]
    gestures: list[Gesture] = field(default_factory=list)

    def begin_gesture(self, author_index: int, layer_name: str) -> None:
        self.gestures.append(Gesture(author_index, self.layer_names.index(layer_name)))

    def draw_line(self, points: Sequence[Point], style: Style) -> None:
        self._add_path("stroke", [(point, (0, 0)) for point in points], style, is_closed=False)

    def draw_polygon(self, points: Sequence[Point], style: Style) -> None:
        self._add_path("shape", [(point, (0, 0)) for point in points], style, is_closed=True)

    def draw_rectangle(self, corner: Point, width: float, height: float, style: Style) -> None:
        corners = [(0, 0), (width, 0), (width, height), (0, height)]
        self.draw_polygon(transform_points(corners, corner), style)

    def draw_ellipse(self, center: Point, radius_x: float, radius_y: float, style: Style) -> None:
        anchors = [
            (
                (center[0] + x * radius_x, center[1] + y * radius_y),
                (-y * radius_x * CIRCLE_HANDLE_RATIO, x * radius_y * CIRCLE_HANDLE_RATIO),
            )
            for x, y in ((1, 0), (0, 1), (-1, 0), (0, -1))
        ]
        self._add_path("shape", anchors, style, is_closed=True)

    def draw_circle(self, center: Point, radius: float, style: Style) -> None:
        self.draw_ellipse(center, radius, radius, style)

    def draw_curve(
        self, points: Sequence[Point], style: Style, corner_indexes: Iterable[int] = ()
    ) -> None:
        """Draw a Catmull-Rom spline through `points`, closed when `style` has a fill."""
        is_closed = style.fill is not None
        padded = [points[-1], *points, points[0]] if is_closed else [points[0], *points, points[-1]]
        anchors = [
            (point, ((after[0] - before[0]) / 6, (after[1] - before[1]) / 6))
            for before, point, after in zip(padded, points, padded[2:], strict=False)
        ]
        for index in corner_indexes:
            anchors[index] = (points[index], (0, 0))
        self._add_path("stroke", anchors, style, is_closed)

    def draw_petal(
        self, base: Point, angle: float, length: float, width: float, style: Style
    ) -> None:
        outline = [(0, 0), (length * 0.5, -width / 2), (length, 0), (length * 0.5, width / 2)]
        self.draw_curve(transform_points(outline, base, angle), style, corner_indexes=(0, 2))

    def draw_ridge(self, ys: Sequence[float], bottom: float, color: str) -> None:
        """Fill the picture's width from a curve through evenly spaced `ys` down to `bottom`."""
        points = [(index * WIDTH / (len(ys) - 1), y) for index, y in enumerate(ys)]
        outline = [*points, (WIDTH, bottom), (0, bottom)]
        self.draw_curve(outline, create_fill(color), corner_indexes=(0, -3, -2, -1))

    def _add_path(
        self, kind: str, anchors: Sequence[tuple[Point, Point]], style: Style, is_closed: bool
    ) -> None:
        self.gestures[-1].paths.append(
            {
                "kind": kind,
                "anchors": [_create_anchor(point, handle) for point, handle in anchors],
                "closed": is_closed,
                "strokeColor": style.color,
                "fillColor": style.fill,
                "strokeWidth": round(max(style.width, 1), 1),
                "opacity": round(style.opacity, 2),
                "imageUrl": None,
                "imageW": None,
                "imageH": None,
                "transform": [1, 0, 0, 1, CANVAS_CENTER - WIDTH / 2, CANVAS_CENTER - HEIGHT / 2],
            }
        )


def _create_anchor(point: Point, handle: Point) -> dict[str, float]:
    x, y, out_x, out_y = (round(value, 2) for value in (*point, *handle))
    return {"x": x, "y": y, "inX": -out_x, "inY": -out_y, "outX": out_x, "outY": out_y}
