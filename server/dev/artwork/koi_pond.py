import math
from collections.abc import Iterable
from random import Random

from dev.artwork.sketch import Point, Sketch, Style, create_fill, mix_colors, transform_points

CENTER = (400, 300)
# Koi coordinates are (distance from the nose, distance from the spine).
BODY_SIDE = ((8, 17), (40, 31), (85, 35), (135, 27), (180, 14), (212, 6))
TAIL = ((200, 0), (232, 22), (278, 40), (262, 14), (250, 0), (264, -14), (284, -36), (232, -20))
FIN = ((48, 26), (62, 56), (92, 72), (92, 48), (76, 28))
PATCHES = (
    ((14, 0), (24, 14), (46, 17), (56, 0), (44, -16), (24, -13)),
    ((70, -8), (74, 22), (98, 32), (126, 22), (118, 0), (122, -22), (92, -28)),
    ((146, -4), (150, 17), (176, 12), (192, 0), (172, -13)),
)


def draw_koi_pond() -> Sketch:
    sketch = Sketch("Koi pond", ("Water", "Koi", "Ripples", "Lily pads", "Flowers"))
    random = Random(2)
    _draw_water(sketch, random)
    sketch.begin_gesture(0, "Koi")
    _draw_koi(sketch, -2.9, "#FFF8EE", "#F0472B")
    sketch.begin_gesture(1, "Koi")
    _draw_koi(sketch, 0.24, "#FFB02E", "#23262F")
    for center, radius in (((130, 190), 62), ((92, 300), 36), ((212, 96), 40), ((160, 440), 48)):
        _draw_lily_pad(sketch, random, center, radius)
    for center, radius in (((660, 410), 68), ((712, 290), 34), ((536, 500), 38), ((636, 146), 46)):
        _draw_lily_pad(sketch, random, center, radius)
    _draw_lotus(sketch, (150, 170), 58)
    _draw_lotus(sketch, (644, 424), 68)
    return sketch


def _draw_water(sketch: Sketch, random: Random) -> None:
    for depth in range(5):
        sketch.begin_gesture(0, "Water")
        shore = []
        for index in range(12):
            angle = index * math.tau / 12
            scale = (1 - depth * 0.13) * random.uniform(0.95, 1.06)
            shore.append((390 * scale * math.cos(angle), 290 * scale * math.sin(angle)))
        color = mix_colors("#3EC1C9", "#0B4F7C", depth / 4)
        sketch.draw_curve(transform_points(shore, CENTER), create_fill(color))
    sketch.begin_gesture(2, "Ripples")
    for radius in (10, 28, 50):
        sketch.draw_circle(CENTER, radius, Style("#FFFFFF", 2.5, opacity=0.7 - radius / 100))


def _draw_koi(sketch: Sketch, nose_angle: float, body_color: str, patch_color: str) -> None:
    def bend_points(points: Iterable[Point], origin: Point = CENTER) -> list[Point]:
        return [
            transform_points([(128 + y * 1.15, 0)], origin, nose_angle + x / 108)[0]
            for x, y in points
        ]

    body = [(0, 0), *BODY_SIDE, *((x, -y) for x, y in reversed(BODY_SIDE))]
    fin_style = create_fill(mix_colors(body_color, "#FFFFFF", 0.3), 0.85)
    sketch.draw_curve(bend_points(body, (408, 314)), create_fill("#06304F", 0.4))
    sketch.draw_curve(bend_points(TAIL), fin_style, corner_indexes=(2, 4, 6))
    for side in (1, -1):
        sketch.draw_curve(bend_points((x, y * side) for x, y in FIN), fin_style, (2,))
        rear_fin = [(x * 0.6 + 110, y * 0.6 * side) for x, y in FIN]
        sketch.draw_curve(bend_points(rear_fin), fin_style, (2,))
        barbel = [(4, 10 * side), (-2, 22 * side), (6, 34 * side)]
        sketch.draw_curve(bend_points(barbel), Style(body_color, 2))
    sketch.draw_curve(bend_points(body), create_fill(body_color))
    for patch in PATCHES:
        sketch.draw_curve(bend_points(patch), create_fill(patch_color))
    for eye in bend_points([(17, 19), (17, -19)]):
        sketch.draw_line([eye], Style("#23262F", 7))


def _draw_lily_pad(sketch: Sketch, random: Random, center: Point, radius: float) -> None:
    sketch.begin_gesture(2, "Lily pads")
    notch_angle = random.uniform(0, math.tau)
    rim = [(math.cos(angle), math.sin(angle)) for angle in (0.2 + i * 0.49 for i in range(13))]
    outline = transform_points([(0, 0), *rim], center, notch_angle, radius)
    color = mix_colors("#3FA34D", "#9BD35A", random.random())
    sketch.draw_curve(transform_points(outline, (5, 8)), create_fill("#06304F", 0.3), (0, 1, -1))
    sketch.draw_curve(outline, Style("#1F6F43", 2.5, color), corner_indexes=(0, 1, -1))
    for tip in transform_points(rim[1::2], center, notch_angle, radius * 0.8):
        sketch.draw_line([center, tip], Style("#1F6F43", 1.5, opacity=0.5))


def _draw_lotus(sketch: Sketch, center: Point, radius: float) -> None:
    sketch.begin_gesture(1, "Flowers")
    for ring_index, color in enumerate(("#FF8FB8", "#FFC2D9", "#FFF0F5")):
        length = radius * (1 - ring_index * 0.22)
        for index in range(8):
            angle = (index + ring_index / 2) * math.tau / 8
            sketch.draw_petal(center, angle, length, length * 0.46, Style("#D6457F", 1.5, color))
    sketch.draw_circle(center, radius * 0.16, Style("#E08A00", 2, "#FFD23F"))
