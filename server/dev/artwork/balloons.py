import math
from collections.abc import Sequence
from random import Random

from dev.artwork.sketch import (
    HEIGHT,
    WIDTH,
    Point,
    Sketch,
    Style,
    create_fill,
    mix_colors,
    transform_points,
)

# The right edge of an envelope of radius 1, from the crown to the mouth.
ENVELOPE_EDGE = (
    *((math.sin(angle), -math.cos(angle)) for angle in (0, 0.45, 0.9, 1.35, 1.8, 2.2)),
    (0.5, 0.96),
    (0.22, 1.26),
)
BALLOONS = (
    ((420, 330), 22, ("#8E7DE6", "#FFFFFF")),
    ((730, 290), 30, ("#F25F5C", "#FFF3D6")),
    ((72, 96), 34, ("#2EC4B6", "#FFFFFF")),
    ((450, 84), 40, ("#FF7EB6", "#7B4FD6")),
    ((606, 176), 74, ("#1B4DB1", "#FFFFFF", "#2EC4B6", "#FFFFFF")),
    ((244, 210), 128, ("#E63946", "#FF8C2E", "#FFD23F", "#FFF8E7")),
)


def draw_balloons() -> Sketch:
    sketch = Sketch("Balloon festival", ("Sky", "Clouds", "Hills", "Trees", "Balloons"))
    random = Random(4)
    sketch.begin_gesture(0, "Sky")
    for index in range(12):
        color = mix_colors("#62BDF5", "#FFF4DC", index / 11)
        sketch.draw_rectangle((0, index * 38), WIDTH, HEIGHT - index * 38, create_fill(color))
    for x, y, size in ((30, 330, 34), (470, 300, 26), (660, 70, 30), (350, 180, 24)):
        sketch.begin_gesture(1, "Clouds")
        sketch.draw_line([(x, y), (x + size * 3.4, y)], Style("#FFFFFF", size))
        sketch.draw_line([(x + size * 1.1, y - size * 0.4)], Style("#FFFFFF", size * 1.7))
        sketch.draw_line([(x + size * 2.3, y - size * 0.3)], Style("#FFFFFF", size * 1.3))
    sketch.begin_gesture(0, "Hills")
    sketch.draw_ridge([450, 420, 456, 440, 410, 440, 392, 424], HEIGHT, "#A9C7E8")
    sketch.draw_ridge([470, 490, 474, 496, 458, 476], HEIGHT, "#A5D68A")
    sketch.draw_ridge([536, 506, 530, 536, 504], HEIGHT, "#63B86B")
    sketch.draw_ridge([556, 576, 566, 546], HEIGHT, "#2F9160")
    for x in (28, 62, 92, 128, 560, 596, 640, 676, 716, 764):
        _draw_tree(sketch, (x, random.uniform(570, 592)), random.uniform(0.7, 1.2))
    for index, (center, radius, colors) in enumerate(BALLOONS):
        sketch.begin_gesture(index % 2, "Balloons")
        _draw_balloon(sketch, center, radius, colors)
    return sketch


def _draw_tree(sketch: Sketch, base: Point, scale: float) -> None:
    sketch.begin_gesture(1, "Trees")
    right_side = [(14, -44), (7, -44), (20, -24), (11, -24), (25, -4), (3, -4), (3, 4)]
    outline = [(0, -70), *right_side, *((-x, y) for x, y in reversed(right_side))]
    sketch.draw_polygon(transform_points(outline, base, 0, scale), Style("#17594A", 3, "#17594A"))


def _draw_balloon(sketch: Sketch, center: Point, radius: float, colors: Sequence[str]) -> None:
    for x in (-0.2, 0, 0.2):
        rope = transform_points([(x, 1.26), (x * 0.6, 1.5)], center, 0, radius)
        sketch.draw_line(rope, Style("#5B3A29", radius / 60))
    basket = [(-0.14, 1.5), (0.14, 1.5), (0.11, 1.68), (-0.11, 1.68)]
    basket_style = Style("#5B3A29", radius / 40, "#B9793F")
    sketch.draw_polygon(transform_points(basket, center, 0, radius), basket_style)

    mouth_index = len(ENVELOPE_EDGE) - 1
    for index, width in enumerate((1, 0.82, 0.54, 0.19)):
        edge = [(x * width, y) for x, y in ENVELOPE_EDGE]
        outline = [*edge, *((-x, y) for x, y in reversed(edge[1:]))]
        sketch.draw_curve(
            transform_points(outline, center, 0, radius),
            create_fill(colors[index % len(colors)]),
            corner_indexes=(mouth_index, mouth_index + 1),
        )
    mouth = transform_points([(-0.21, 1.27), (0.21, 1.27)], center, 0, radius)
    sketch.draw_line(mouth, Style("#22304A", radius / 12))
