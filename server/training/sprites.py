"""RGBA pieces for composites: cut-outs of photos, and drawn boxes, newspapers and bags.

The photos show mostly clothes and small objects, so the drawn pieces supply the other materials.
"""

import cv2
import numpy as np
from numpy.random import Generator
from PIL import Image, ImageDraw

from rooms.analysis.arrays import FloatArray
from training.dataset import Scene

SPRITE_SIZE = 96
SPRITE_SHAPE = (SPRITE_SIZE, SPRITE_SIZE)
MIN_CUTOUT_RADIUS = 30

CARDBOARD_COLOUR = np.array((185, 145, 100))
PAPER_COLOUR = np.array((228, 224, 212))


class CutoutSource:
    """Cuts irregular pieces out of the regions of scenes whose class is min_class or higher."""

    def __init__(self, scenes: list[Scene], min_class: int) -> None:
        self._circles: list[tuple[Image.Image, int, int, int]] = []
        for scene in scenes:
            image = Image.fromarray(scene.pixels)
            region = np.pad(scene.mask >= min_class, 1).astype(np.uint8)
            radii = np.asarray(cv2.distanceTransform(region, cv2.DIST_L2, 5))[1:-1, 1:-1]
            self._circles += [
                (image, x, y, int(radii[y, x]))
                for y in range(0, image.height, 8)
                for x in range(0, image.width, 8)
                if radii[y, x] >= MIN_CUTOUT_RADIUS
            ]
        # Large pieces keep objects whole, so they are preferred.
        weights = np.array([radius for *_, radius in self._circles]) ** 2
        self._probabilities = weights / weights.sum()

    def cut_sprite(self, rng: Generator) -> Image.Image:
        image, x, y, radius = self._circles[rng.choice(len(self._circles), p=self._probabilities)]
        sprite = image.crop((x - radius, y - radius, x + radius, y + radius))
        sprite.putalpha(draw_outline(sprite.width, rng))
        return sprite


def draw_outline(size: int, rng: Generator) -> Image.Image:
    """Return the alpha channel of an irregular polygon that nearly fills a square."""
    vertex_count = int(rng.integers(7, 16))
    angles = (np.arange(vertex_count) + rng.random(vertex_count)) * 2 * np.pi / vertex_count
    radii = rng.uniform(0.7, 1, vertex_count)
    vertices = (1 + radii * np.array([np.cos(angles), np.sin(angles)])).T * size / 2
    alpha = Image.new("L", (size, size))
    ImageDraw.Draw(alpha).polygon(vertices.ravel().tolist(), fill=255)
    return alpha


def draw_box(rng: Generator) -> Image.Image:
    sprite = Image.new("RGBA", SPRITE_SHAPE)
    colour = rng.choice([CARDBOARD_COLOUR, PAPER_COLOUR, sample_colour(rng)], p=(0.6, 0.2, 0.2))
    corner = np.array((48.0, 42.0))
    left = rng.uniform((-46, -20), (-18, -4))
    right = rng.uniform((18, -20), (46, -4))
    down = np.array((0, rng.uniform(14, 50)))
    for edges in np.array([(left, right), (left, down), (right, down)]):
        brightness = rng.uniform(0.55, 1.15)
        fill_parallelogram(sprite, corner, edges, colour * brightness)
        for _ in range(rng.integers(4)):
            label_corner = corner + rng.uniform(0.05, 0.5, 2) @ edges
            label_edges = edges * rng.uniform(0.06, 0.45, (2, 1))
            fill_parallelogram(sprite, label_corner, label_edges, sample_colour(rng) * brightness)
    return add_creases(sprite, 0.06, rng)


def draw_newspaper(rng: Generator) -> Image.Image:
    sprite = Image.new("RGBA", SPRITE_SHAPE)
    for sheet_index in range(rng.integers(1, 7)):
        corner = rng.normal((14, 38 - 5 * sheet_index), 3)
        edges = rng.normal([(64, 0), (0, 40)], 6)
        fill_parallelogram(sprite, corner + 1.5, edges, PAPER_COLOUR * 0.4)
        fill_parallelogram(sprite, corner, edges, PAPER_COLOUR * rng.uniform(0.8, 1.1))
    for _ in range(rng.integers(4, 24)):
        is_picture = rng.random() < 0.15
        print_size = rng.uniform(0.15, 0.35, (2, 1)) * [[1], [1 if is_picture else 0.1]]
        ink_colour = sample_colour(rng) if is_picture else PAPER_COLOUR * rng.uniform(0.2, 0.75)
        print_corner = corner + rng.uniform(0.03, 0.65, 2) @ edges
        fill_parallelogram(sprite, print_corner, edges * print_size, ink_colour)
    return add_creases(sprite, 0.1, rng)


def draw_bag(rng: Generator) -> Image.Image:
    colour = rng.choice([PAPER_COLOUR, PAPER_COLOUR * 0.2, sample_colour(rng)])
    sprite = Image.new("RGB", SPRITE_SHAPE, convert_to_fill(colour))
    sprite.putalpha(draw_outline(SPRITE_SIZE, rng))
    return add_creases(sprite, 0.3, rng)


def sample_colour(rng: Generator) -> FloatArray:
    return rng.uniform(30, 210) + rng.normal(0, 40, 3)


def convert_to_fill(colour: FloatArray) -> tuple[int, ...]:
    return tuple(int(channel) for channel in colour.clip(0, 255))


def fill_parallelogram(
    sprite: Image.Image, corner: FloatArray, edges: FloatArray, colour: FloatArray
) -> None:
    vertices = corner + np.array([(0, 0), (1, 0), (1, 1), (0, 1)]) @ edges
    ImageDraw.Draw(sprite).polygon(vertices.ravel().tolist(), fill=convert_to_fill(colour))


def add_creases(sprite: Image.Image, strength: float, rng: Generator) -> Image.Image:
    """Shade sprite by the vertical slope of a random ridged surface."""
    noise = rng.normal(size=rng.integers(3, 9, 2))
    heights = np.abs(cv2.resize(noise, SPRITE_SHAPE, interpolation=cv2.INTER_CUBIC))
    slopes = np.gradient(heights, axis=0)
    pixels = np.array(sprite, dtype=float)
    pixels[..., :3] *= 1 + strength * np.tanh(slopes / slopes.std())[..., None]
    return Image.fromarray(pixels.clip(0, 255).astype(np.uint8))
