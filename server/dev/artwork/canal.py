from random import Random

from dev.artwork.sketch import Point, Sketch, Style, create_fill, mix_colors, transform_points

INK = "#22304A"
QUAY_Y = 450
HOUSE_WIDTH = 116
CAFE_INDEX = 2
HOUSES = (
    ("#F25F5C", 230),
    ("#4D9DE0", 290),
    ("#FFC94A", 222),
    ("#3BB79A", 300),
    ("#F79AC0", 225),
    ("#8E7DE6", 280),
)
# The left half of each gable, relative to the middle of the eaves.
GABLES = (
    ((-58, 0), (-58, -20), (-38, -20), (-38, -42), (-18, -42), (-18, -66)),
    ((-58, 0), (-2, -76)),
    ((-58, 0), (-34, -16), (-26, -54), (-2, -70)),
)


def draw_canal() -> Sketch:
    sketch = Sketch("Café on the canal", ("Sky", "Houses", "Details", "Water", "Boat"))
    random = Random(3)
    sketch.begin_gesture(0, "Sky")
    sketch.draw_circle((92, 84), 46, create_fill("#FFD95E"))
    for x, y in ((300, 70), (545, 96)):
        sketch.draw_line([(x, y), (x + 76, y)], Style("#CFE8FA", 28))
        sketch.draw_line([(x + 28, y - 16), (x + 46, y - 16)], Style("#CFE8FA", 36))
    for index, (color, height) in enumerate(HOUSES):
        _draw_house(sketch, random, index, color, height)
    _draw_water(sketch, random)
    _draw_boat(sketch, (540, 530))
    return sketch


def _get_house_x(index: int) -> float:
    return 110 + index * HOUSE_WIDTH


def _draw_house(sketch: Sketch, random: Random, index: int, color: str, height: int) -> None:
    x, eaves_y = _get_house_x(index), QUAY_Y - height
    left_side = [(-HOUSE_WIDTH / 2, height), *GABLES[index % len(GABLES)]]
    outline = [*left_side, *((-offset, y) for offset, y in reversed(left_side))]
    sketch.begin_gesture(index % 3, "Houses")
    sketch.draw_polygon(transform_points(outline, (x, eaves_y)), Style(INK, 4, color))

    sketch.begin_gesture((index + 1) % 3, "Details")
    sketch.draw_circle((x, eaves_y - 24), 11, Style(INK, 3, "#FFFFFF"))
    for y in range(eaves_y + 10, QUAY_Y - 120, 54):
        for offset in (-44, -11, 22):
            glass_color = random.choice(("#FFFFFF", "#FFFFFF", "#FFF0B0"))
            sketch.draw_rectangle((x + offset, y), 22, 36, Style(INK, 3, glass_color))
            sketch.draw_line([(x + offset, y + 15), (x + offset + 22, y + 15)], Style(INK, 2))
    door_color = mix_colors(color, INK, 0.55)
    sketch.draw_rectangle((x + 14, QUAY_Y - 62), 30, 62, Style(INK, 3, door_color))
    sketch.draw_line([(x + 21, QUAY_Y - 28)], Style("#FFD95E", 5))
    sketch.draw_rectangle((x - 44, QUAY_Y - 62), 44, 38, Style(INK, 3, "#DFF3FF"))
    for offset in range(-42, 0, 10):
        sketch.draw_line([(x + offset, QUAY_Y - 22)], Style("#2E8B57", 14))
        sketch.draw_line([(x + offset, QUAY_Y - random.uniform(22, 28))], Style("#FFE3EC", 5))
    if index == CAFE_INDEX:
        _draw_awning(sketch, (x - 63, QUAY_Y - 100))


def _draw_awning(sketch: Sketch, corner: Point) -> None:
    stripe = [(0, 0), (18, 0), (18, 34), (9, 42), (0, 34)]
    for index in range(7):
        points = transform_points(stripe, (corner[0] + index * 18, corner[1]))
        style = Style(INK, 3, "#FFFFFF" if index % 2 else "#E63946")
        sketch.draw_curve(points, style, corner_indexes=(0, 1, 2, 4))


def _draw_water(sketch: Sketch, random: Random) -> None:
    sketch.begin_gesture(1, "Water")
    for y, inset in ((492, 50), (530, 70), (560, 130)):
        sketch.draw_line([(inset, y), (800 - inset, y)], Style("#BFE6F7", 54))
    for index, (color, _) in enumerate(HOUSES):
        for row in range(5):
            x, y = _get_house_x(index) + random.uniform(-8, 8), 484 + row * 15
            half_length = 46 - row * 8
            style = Style(color, 8, opacity=0.8 - row * 0.12)
            sketch.draw_line([(x - half_length, y), (x + half_length, y)], style)
    for x in range(20, 780, 40):
        sketch.draw_rectangle((x, QUAY_Y), 40, 20, Style(INK, 3, "#D9CDBF"))


def _draw_boat(sketch: Sketch, origin: Point) -> None:
    sketch.begin_gesture(2, "Boat")
    parts = (
        ([(84, 0), (84, -46), (112, -36), (84, -26)], "#FFC94A"),
        ([(-52, 0), (-42, -32), (56, -32), (56, 0)], "#FFFFFF"),
        ([(-108, -6), (100, 0), (86, 30), (-78, 30)], "#E63946"),
    )
    for outline, color in parts:
        sketch.draw_polygon(transform_points(outline, origin), Style(INK, 4, color))
    for center in transform_points([(-22, -17), (6, -17), (34, -17)], origin):
        sketch.draw_circle(center, 7, Style(INK, 3, "#BFE6F7"))
