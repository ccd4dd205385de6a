"""Turns the photos of one fold into backbone features with their training targets."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import Enum, auto

import numpy as np
from numpy.random import Generator

from rooms.analysis.arrays import FloatArray, Pixels
from rooms.analysis.backbone import Backbone
from rooms.analysis.interface import GRID_SIZE
from training.augmentation import degrade_pixels, perturb_pixels, reframe_scene
from training.composites import Compositor
from training.dataset import PILED, SCATTERED, Category, Photo, Scene, get_room_scenes

REFRAMED_COPY_COUNTS = {
    Category.CLUTTERED: 6,
    Category.TIDY: 3,
    Category.HARD_NEGATIVE: 2,
    Category.LISTING: 0,
    Category.NON_ROOM: 1,
}
PILE_COMPOSITE_COUNT = 160
SCATTERED_COMPOSITE_COUNT = 40
CONTROL_COUNT = 50


class SampleKind(Enum):
    ROOM = auto()
    NON_ROOM = auto()
    COMPOSITE = auto()


@dataclass(frozen=True)
class Sample:
    """One training image.

    Attributes:
        cell_targets: (GRID_SIZE, GRID_SIZE, 2) fractions of each cell that are cluttered and piled.
        perturbation: For a ROOM, the change of the mean features under perturb_pixels.
    """

    kind: SampleKind
    severity: float
    features: FloatArray
    cell_targets: FloatArray
    perturbation: FloatArray | None


def create_samples(photos: list[Photo], backbone: Backbone, rng: Generator) -> list[Sample]:
    samples = []
    for kind, scene in generate_scenes(photos, rng):
        pixels = degrade_pixels(scene.pixels, rng) if rng.random() < 0.7 else scene.pixels
        features = backbone.extract_features(pixels)
        perturbation = None
        if kind is SampleKind.ROOM:
            perturbed_features = backbone.extract_features(perturb_pixels(scene.pixels, rng))
            perturbation = (perturbed_features - features).mean(axis=(0, 1))
        cell_targets = calculate_cell_targets(scene.mask)
        samples.append(
            Sample(kind, scene.severity, features.astype(np.float16), cell_targets, perturbation)
        )
    return samples


def generate_scenes(photos: list[Photo], rng: Generator) -> Iterator[tuple[SampleKind, Scene]]:
    for photo in photos:
        kind = SampleKind.NON_ROOM if photo.category is Category.NON_ROOM else SampleKind.ROOM
        yield kind, photo.scene
        for _ in range(REFRAMED_COPY_COUNTS[photo.category]):
            yield kind, reframe_scene(photo.scene, rng)

    compositor = Compositor(get_room_scenes(photos), rng)
    for pile_height in np.linspace(0.1, 1.1, PILE_COMPOSITE_COUNT).tolist():
        yield (
            SampleKind.COMPOSITE,
            compositor.add_piles(compositor.sample_background(), pile_height),
        )
    for _ in range(SCATTERED_COMPOSITE_COUNT):
        yield SampleKind.COMPOSITE, compositor.add_scattered_items(compositor.sample_background())
    for _ in range(CONTROL_COUNT):
        yield SampleKind.COMPOSITE, compositor.add_tidy_patches(compositor.sample_background())


def calculate_cell_targets(mask: Pixels) -> FloatArray:
    class_masks = np.stack([mask >= SCATTERED, mask == PILED], axis=-1)
    cell_size = len(mask) // GRID_SIZE
    cells = class_masks.reshape(GRID_SIZE, cell_size, GRID_SIZE, cell_size, 2)
    return np.asarray(cells.mean(axis=(1, 3)), dtype=np.float32)
