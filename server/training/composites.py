"""Synthetic scenes for the severities that the photos lack, and controls for their artefacts."""

from collections.abc import Callable

import numpy as np
from numpy.random import Generator
from PIL import Image, ImageFilter, ImageOps

from rooms.analysis.arrays import FloatArray
from rooms.analysis.preprocessing import IMAGE_SIZE
from training.augmentation import reframe_scene
from training.dataset import CLEAR, PILED, SCATTERED, Scene
from training.sprites import CutoutSource, draw_bag, draw_box, draw_newspaper

# Severity by the mean height of the piles, as a fraction of a photo taken from the doorway.
# A table top lies near 0.5. Values above 5 keep the highest piles in order.
PILE_HEIGHTS = (0.02, 0.13, 0.3, 0.5, 0.68, 1)
PILE_SEVERITIES = (1.7, 2.2, 3, 4, 5, 5.8)

SHADOW_RADIUS = 4

SpriteFactory = Callable[[], Image.Image]


class Canvas:
    """A scene that records the class of each pasted sprite in its mask."""

    def __init__(self, background: Scene, rng: Generator) -> None:
        self.image = Image.fromarray(background.pixels)
        self.mask = Image.fromarray(background.mask).copy()
        self._shadow_opacity = rng.uniform(0.2, 0.8)

    def paste_sprite(self, sprite: Image.Image, x: float, y: float, mask_class: int) -> None:
        """Paste sprite, centred on (x, y), with a soft edge and a drop shadow."""
        sprite = ImageOps.expand(sprite, 2 * SHADOW_RADIUS)
        left, top = int(x - sprite.width / 2), int(y - sprite.height / 2)
        alpha = sprite.getchannel("A")
        shadow = alpha.filter(ImageFilter.BoxBlur(SHADOW_RADIUS))
        shadow = shadow.point(lambda value: value * self._shadow_opacity)
        self.image.paste("black", (left, top + SHADOW_RADIUS), shadow)
        self.image.paste(sprite, (left, top), alpha)
        self.mask.paste(mask_class, (left, top), alpha.convert("1", dither=Image.Dither.NONE))

    def create_scene(self, severity: float) -> Scene:
        return Scene(np.asarray(self.image), np.asarray(self.mask), severity)


class Compositor:
    """Pastes pieces of source_scenes, and no other photo, over a tidy background."""

    def __init__(self, source_scenes: list[Scene], rng: Generator) -> None:
        self._rng = rng
        self._pile_source = CutoutSource(source_scenes, PILED)
        self._clutter_source = CutoutSource(source_scenes, SCATTERED)
        self._tidy_scenes = [scene for scene in source_scenes if scene.severity == 1]
        self._tidy_source = CutoutSource(self._tidy_scenes, CLEAR)

    def sample_background(self) -> Scene:
        scene_index = self._rng.integers(len(self._tidy_scenes))
        return reframe_scene(self._tidy_scenes[scene_index], self._rng)

    def add_piles(self, background: Scene, pile_height: float) -> Scene:
        """Fill background from the bottom to about pile_height, a fraction of the image."""
        rng = self._rng
        canvas = Canvas(background, rng)
        create_sprite = self._sample_sprite_factory()
        pile_boundary = self._sample_pile_boundary(pile_height)
        near_size = rng.uniform(55, 210)
        y = float(pile_boundary.min())
        while y < IMAGE_SIZE + near_size / 3:
            size = near_size * (0.55 + 0.45 * max(y, 0) / IMAGE_SIZE)
            for x in np.arange(-rng.uniform(0, size / 2), IMAGE_SIZE + size / 4, size / 2):
                if y - size / 3 >= pile_boundary[int(np.clip(x, 0, IMAGE_SIZE - 1))]:
                    sprite = self._transform_sprite(create_sprite(), size)
                    canvas.paste_sprite(sprite, float(x), y + rng.normal(0, size / 12), PILED)
            y += size / 3
        piled_fraction = np.mean(np.asarray(canvas.mask) == PILED)
        return canvas.create_scene(float(np.interp(piled_fraction, PILE_HEIGHTS, PILE_SEVERITIES)))

    def add_scattered_items(self, background: Scene) -> Scene:
        """Spread flat items over the floor, which is severity 2 whatever area they cover."""
        canvas = Canvas(background, self._rng)
        create_sprite = self._sample_sprite_factory()
        # The floor reaches higher in the frame when the camera points downward.
        floor_top = self._rng.uniform(0.2, 0.7)
        for _ in range(self._rng.integers(6, 30)):
            x, y = self._rng.uniform((0, floor_top), (1, 1)) * IMAGE_SIZE
            sprite = self._transform_sprite(create_sprite(), 30 + y / 7)
            canvas.paste_sprite(sprite.reduce((1, 2)), x, y, SCATTERED)
        return canvas.create_scene(severity=2)

    def add_tidy_patches(self, background: Scene) -> Scene:
        """Create a control: the same outlines and shadows around pieces of tidy rooms."""
        canvas = Canvas(background, self._rng)
        for _ in range(self._rng.integers(2, 8)):
            x, y = self._rng.uniform((0, 0.3), (1, 1)) * IMAGE_SIZE
            canvas.paste_sprite(self._tidy_source.cut_sprite(self._rng), x, y, CLEAR)
        return canvas.create_scene(severity=1)

    def _sample_sprite_factory(self) -> SpriteFactory:
        """Return a factory with a random mix of materials, so that some scenes hold one kind."""
        factories = (
            self._pile_source.cut_sprite,
            self._clutter_source.cut_sprite,
            draw_box,
            draw_newspaper,
            draw_bag,
        )
        probabilities = self._rng.dirichlet((0.9, 0.5, 0.3, 0.3, 0.2))
        return lambda: factories[self._rng.choice(len(factories), p=probabilities)](self._rng)

    def _sample_pile_boundary(self, pile_height: float) -> FloatArray:
        """Return the y coordinate of the top of the piles for each pixel column."""
        knot_heights = pile_height + self._rng.normal(0, 0.12, self._rng.integers(3, 8))
        knot_columns = np.linspace(0, IMAGE_SIZE, len(knot_heights))
        return (1 - np.interp(np.arange(IMAGE_SIZE), knot_columns, knot_heights)) * IMAGE_SIZE

    def _transform_sprite(self, sprite: Image.Image, size: float) -> Image.Image:
        width, height = size * self._rng.uniform(0.75, 1.2, 2)
        rotated_sprite = sprite.rotate(self._rng.normal(0, 16), Image.Resampling.BICUBIC)
        return rotated_sprite.resize((int(width), int(height)))
