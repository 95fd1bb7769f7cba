import math
from itertools import pairwise
from random import Random

from dev.artwork.sketch import (
    HEIGHT,
    WIDTH,
    Sketch,
    Style,
    create_fill,
    mix_colors,
    transform_points,
)

HORIZON_Y = 440
SUN_X = 520
INK = "#1D1640"
SKY_COLORS = ("#6A5ACD", "#C96BB8", "#FF8E7F", "#FFC178", "#FFE9A8")


def draw_starlings() -> Sketch:
    sketch = Sketch("Starlings at dusk", ("Sky", "Hills", "Lake", "Birds", "Reeds"))
    random = Random(1)
    _draw_sky(sketch)
    sketch.begin_gesture(1, "Hills")
    sketch.draw_ridge([372, 340, 376, 398, 424, 420, 378, 356], HORIZON_Y, "#C4689B")
    sketch.draw_ridge([392, 404, 388, 420, 436, 438, 432, 404, 410], HORIZON_Y + 4, "#6B3F8F")
    _draw_lake(sketch, random)
    for index in range(640):
        if index % 16 == 0:
            sketch.begin_gesture(index // 16 % 3, "Birds")
        _draw_bird(sketch, random, index / 640)
    for x in (*range(14, 200, 13), *range(690, 790, 14)):
        _draw_reed(sketch, random, x)
    return sketch


def _draw_sky(sketch: Sketch) -> None:
    sketch.begin_gesture(0, "Sky")
    colors = [mix_colors(*pair, step / 4) for pair in pairwise(SKY_COLORS) for step in range(4)]
    for index, color in enumerate(colors):
        top = index * HORIZON_Y / len(colors)
        sketch.draw_rectangle((0, top), WIDTH, HORIZON_Y - top, create_fill(color))
    sketch.begin_gesture(0, "Sky")
    for radius, opacity in ((150, 0.14), (112, 0.22), (76, 1)):
        sketch.draw_circle((SUN_X, 384), radius, create_fill("#FFF6D6", opacity))


def _draw_lake(sketch: Sketch, random: Random) -> None:
    sketch.begin_gesture(2, "Lake")
    for index in range(8):
        top = HORIZON_Y + index * 20
        color = mix_colors("#E9808F", "#352A78", index / 7)
        sketch.draw_rectangle((0, top), WIDTH, HEIGHT - top, create_fill(color))
    for index in range(13):
        x, y = SUN_X + random.uniform(-14, 14), HORIZON_Y + 7 + index * 11
        half_length = random.uniform(0.6, 1) * (92 - index * 6)
        style = Style("#FFE9A8", 4, opacity=1 - index / 16)
        sketch.draw_line([(x - half_length, y), (x + half_length, y)], style)


def _draw_bird(sketch: Sketch, random: Random, progress: float) -> None:
    spread = 7 + 30 * abs(math.sin(progress * 2 * math.pi))
    x = 70 + 660 * progress + random.gauss(0, spread / 2)
    y = 250 - 150 * progress - 75 * math.sin(progress * 6.6) + random.gauss(0, spread)
    wings = [(-1, -0.35), (-0.45, -0.4), (0, 0.1), (0.45, -0.4), (1, -0.35)]
    size = random.uniform(3, 4.5) + spread * random.uniform(0, 0.12)
    points = transform_points(wings, (x, y), random.uniform(-0.6, 0.4), size)
    sketch.draw_curve(points, Style(INK, size * 0.32), corner_indexes=(2,))


def _draw_reed(sketch: Sketch, random: Random, x: float) -> None:
    sketch.begin_gesture(1, "Reeds")
    height = random.uniform(60, 100) + (abs(x - WIDTH / 2) - 200) * 0.35
    lean = random.uniform(-6, 22) * (1 if x < WIDTH / 2 else -1)
    tip = (x + lean, HEIGHT - height)
    sketch.draw_curve(
        [(x, HEIGHT - 1), (x + lean * 0.3, HEIGHT - height / 2), tip], Style(INK, 2.5)
    )
    sketch.draw_petal((x, HEIGHT - 1), -1.57 + lean / 40, height * 0.7, 6, create_fill(INK))
    if random.random() < 0.6:
        head = transform_points([(0, 8), (0, 26)], tip, lean / height * 1.4)
        sketch.draw_line(head, Style(INK, 8))
