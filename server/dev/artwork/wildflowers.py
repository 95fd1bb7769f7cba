import math
from random import Random

from dev.artwork.sketch import Point, Sketch, Style, create_fill, mix_colors, transform_points

GROUND_Y = 580
INK = "#2B2D42"
# The y of each flower head, from left to right.
HEAD_YS = (360, 210, 400, 130, 290, 200, 90, 390, 230, 330, 110, 270, 190, 390, 300)


def draw_wildflowers() -> Sketch:
    sketch = Sketch("Add a wildflower", ("Sun", "Stems", "Flowers", "Grass", "Insects"))
    random = Random(5)
    sketch.begin_gesture(0, "Sun")
    sketch.draw_circle((400, 300), 270, create_fill("#FFF1C9"))
    for index, head_y in enumerate(HEAD_YS):
        head = (64 + index * 48, head_y)
        sketch.begin_gesture(index % 4, "Stems")
        _draw_stem(sketch, random, head)
        sketch.begin_gesture(index % 4, "Flowers")
        (_draw_poppy, _draw_daisy, _draw_lupin)[index % 3](sketch, random, head)
    for index, x in enumerate(range(110, 692, 6)):
        if index % 10 == 0:
            sketch.begin_gesture(index // 10 % 4, "Grass")
        angle = -math.pi / 2 + (x - 400) / 600 + random.uniform(-0.3, 0.3)
        style = create_fill(mix_colors("#1F7A4D", "#8CCB5E", random.random()))
        sketch.draw_petal((x, GROUND_Y), angle, random.uniform(40, 100), 8, style)
    _draw_butterfly(sketch, (690, 76), 0.5, "#4D9DE0")
    _draw_butterfly(sketch, (84, 84), -0.4, "#FF9F1C")
    return sketch


def _draw_stem(sketch: Sketch, random: Random, head: Point) -> None:
    root_x = 400 + (head[0] - 400) * 0.76
    points = [
        (root_x + (head[0] - root_x) * ratio**2, GROUND_Y + (head[1] - GROUND_Y) * ratio)
        for ratio in (0, 0.25, 0.45, 0.65, 1)
    ]
    color = mix_colors("#1F7A4D", "#5DAE5B", random.random())
    sketch.draw_curve(points, Style(color, 4))
    for index, point in enumerate(points[1:-1]):
        angle = -math.pi / 2 + (-1) ** index * random.uniform(0.6, 0.9)
        sketch.draw_petal(point, angle, random.uniform(44, 62), 17, create_fill(color))


def _draw_poppy(sketch: Sketch, random: Random, head: Point) -> None:
    rotation = random.uniform(0, math.tau)
    petal = [(0, 0), (26, -28), (48, -16), (48, 16), (26, 28)]
    for index in range(5):
        style = Style("#B3182D", 2, mix_colors("#E92F3E", "#FF6B4A", random.random()))
        sketch.draw_curve(transform_points(petal, head, rotation + index * math.tau / 5), style)
    sketch.draw_circle(head, 10, create_fill(INK))
    for index in range(12):
        sketch.draw_line(transform_points([(17, 0)], head, index * math.tau / 12), Style(INK, 4))


def _draw_daisy(sketch: Sketch, random: Random, head: Point) -> None:
    color = random.choice(("#FFFFFF", "#FFD23F", "#FFB3D1"))
    style = Style(mix_colors(color, INK, 0.4), 2, color)
    for index in range(14):
        sketch.draw_petal(head, index * math.tau / 14, random.uniform(46, 54), 16, style)
    sketch.draw_circle(head, 13, Style("#A85A00", 2, "#F89915"))


def _draw_lupin(sketch: Sketch, random: Random, head: Point) -> None:
    base_color = random.choice(("#5B3FC4", "#2F62D9"))
    for row in range(10):
        style = Style(base_color, 1.5, mix_colors(base_color, "#F0DDFF", 0.15 + row / 12))
        length = 32 - row * 2
        for angle in (-0.35, -math.pi / 2, 0.35 - math.pi):
            sketch.draw_petal((head[0], head[1] - row * 12), angle, length, length * 0.45, style)


def _draw_butterfly(sketch: Sketch, center: Point, angle: float, color: str) -> None:
    sketch.begin_gesture(1, "Insects")
    for side in (1, -1):
        for wing in ([(0, 0), (26, 6), (24, 28), (8, 24)], [(0, 0), (14, -28), (40, -30), (32, 0)]):
            outline = transform_points([(x * side, y) for x, y in wing], center, angle)
            sketch.draw_curve(outline, Style(INK, 2.5, color), corner_indexes=(0,))
        sketch.draw_line(transform_points([(25 * side, -17)], center, angle), Style("#FFFFFF", 10))
        antenna = transform_points([(0, -12), (3 * side, -28), (9 * side, -38)], center, angle)
        sketch.draw_curve(antenna, Style(INK, 2))
    sketch.draw_line(transform_points([(0, -12), (0, 18)], center, angle), Style(INK, 7))
