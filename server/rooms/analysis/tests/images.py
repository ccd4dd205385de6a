"""Drawn rooms, so that the tests need no photo."""

import numpy as np
from PIL import Image, ImageDraw

from training.sprites import draw_bag, draw_box, draw_newspaper


def draw_room():
    image = Image.new("RGB", (640, 480), (222, 214, 196))
    draw = ImageDraw.Draw(image)
    draw.polygon([(0, 0), (640, 0), (540, 50), (100, 50)], fill=(242, 240, 235))
    draw.polygon([(0, 0), (100, 50), (100, 320), (0, 400)], fill=(196, 188, 170))
    draw.polygon([(640, 0), (540, 50), (540, 320), (640, 400)], fill=(204, 196, 178))
    floor_vertices = [(0, 400), (100, 320), (540, 320), (640, 400), (640, 480), (0, 480)]
    draw.polygon(floor_vertices, fill=(150, 110, 72))
    for window_left in (150, 215):
        window_box = (window_left, 90, window_left + 70, 210)
        draw.rectangle(window_box, fill=(200, 222, 245), outline="white", width=6)
    for door_left in (360, 435):
        door_box = (door_left, 110, door_left + 75, 345)
        draw.rectangle(door_box, fill=(120, 78, 44), outline=(70, 44, 24), width=4)
    return image


def draw_piled_room(pile_height, pile_width=1):
    """Return draw_room() with a pile in its lower left corner, sized in fractions of the image."""
    image = draw_room()
    rng = np.random.default_rng(0)
    for top in range(int(image.height * (1 - pile_height)), image.height, 28):
        for left in range(-40, int(image.width * pile_width) - 40, 45):
            sprite = rng.choice([draw_bag, draw_box, draw_newspaper])(rng).rotate(rng.normal(0, 20))
            image.paste(sprite, (left + rng.integers(20), top - rng.integers(20)), sprite)
    return image
