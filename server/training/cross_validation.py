"""Rates photos and composites with a head that was fitted without their source photos."""

from dataclasses import dataclass
from typing import IO

from numpy.random import Generator
from PIL import Image

from rooms.analysis.analyser import ModelRoomAnalyser, ScoredRoomAnalysis
from rooms.analysis.head import round_severity
from training.augmentation import degrade_pixels, encode_jpeg
from training.composites import Compositor
from training.dataset import Category, Photo, Scene, get_room_scenes
from training.variants import TRANSFORMS

# These come from one source in equal numbers. The other rooms are nearly all rated 1, so they
# would inflate the figures for agreement and stability.
GRADED_CATEGORIES = (Category.TIDY, Category.CLUTTERED)

SERIES_PER_FOLD = 6
SERIES_PILE_HEIGHTS = (0.2, 0.3, 0.4, 0.5, 0.6, 0.75, 0.9)


@dataclass(frozen=True)
class Rating(ScoredRoomAnalysis):
    expected_score: float

    @property
    def expected_severity(self) -> int:
        return round_severity(self.expected_score)


@dataclass(frozen=True)
class PhotoResult:
    photo: Photo
    rating: Rating
    variant_ratings: dict[str, Rating]


@dataclass(frozen=True)
class HeldOutRater:
    analyser: ModelRoomAnalyser
    rng: Generator

    def rate_photo(self, photo: Photo) -> PhotoResult:
        with photo.path.open("rb") as photo_file:
            rating = self._rate_file(photo_file, photo.scene.severity)
        transforms = TRANSFORMS if photo.category in GRADED_CATEGORIES else {}
        with Image.open(photo.path) as image:
            variant_ratings = {
                name: self._rate_file(encode_jpeg(transform(image)), photo.scene.severity)
                for name, transform in transforms.items()
            }
        return PhotoResult(photo, rating, variant_ratings)

    def rate_composite_series(self, photos: list[Photo]) -> list[list[Rating]]:
        """Rate rooms that fill up in nine steps, each step in a random image quality."""
        compositor = Compositor(get_room_scenes(photos), self.rng)
        series = []
        for _ in range(SERIES_PER_FOLD):
            background = compositor.sample_background()
            steps = [background, compositor.add_scattered_items(background)]
            steps += [compositor.add_piles(background, height) for height in SERIES_PILE_HEIGHTS]
            series.append([self._rate_degraded_scene(step) for step in steps])
        return series

    def _rate_degraded_scene(self, scene: Scene) -> Rating:
        image = Image.fromarray(degrade_pixels(scene.pixels, self.rng))
        return self._rate_file(encode_jpeg(image), scene.severity)

    def _rate_file(self, photo_file: IO[bytes], expected_score: float) -> Rating:
        analysis = self.analyser.analyse_photo(photo_file)
        return Rating(**vars(analysis), expected_score=expected_score)
