"""Rates photos and composites with a head that was fitted without their source photos."""

from dataclasses import dataclass

from numpy.random import Generator
from PIL import Image

from rooms.analysis.arrays import Pixels
from rooms.analysis.backbone import Backbone
from rooms.analysis.head import Head, round_severity
from rooms.analysis.interface import RetakeReason
from rooms.analysis.preprocessing import decode_photo
from rooms.analysis.quality import find_retake_reason
from training.augmentation import degrade_pixels, encode_jpeg
from training.composites import Compositor
from training.dataset import Category, Photo, get_room_scenes
from training.variants import TRANSFORMS

# These come from one source in equal numbers. The other rooms are nearly all rated 1, so they
# would inflate the figures for agreement and stability.
GRADED_CATEGORIES = (Category.TIDY, Category.CLUTTERED)

SERIES_PER_FOLD = 6
SERIES_PILE_HEIGHTS = (0.2, 0.3, 0.4, 0.5, 0.6, 0.75, 0.9)


@dataclass(frozen=True)
class Rating:
    expected_score: float
    severity_score: float
    severity: int
    clutter_coverage: float
    retake_reason: RetakeReason | None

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
    backbone: Backbone
    head: Head

    def rate_pixels(self, pixels: Pixels, expected_score: float) -> Rating:
        prediction = self.head.predict_rating(self.backbone.extract_features(pixels))
        return Rating(
            expected_score=expected_score,
            severity_score=prediction.severity_score,
            severity=prediction.severity,
            clutter_coverage=float(prediction.coverage_grid.mean()),
            retake_reason=find_retake_reason(pixels, is_room=prediction.is_room),
        )

    def rate_photo(self, photo: Photo) -> PhotoResult:
        variant_ratings = {}
        if photo.category in GRADED_CATEGORIES:
            with Image.open(photo.path) as image:
                for name, transform in TRANSFORMS.items():
                    pixels = decode_photo(encode_jpeg(transform(image)))
                    variant_ratings[name] = self.rate_pixels(pixels, photo.scene.severity)
        rating = self.rate_pixels(photo.scene.pixels, photo.scene.severity)
        return PhotoResult(photo, rating, variant_ratings)

    def rate_composite_series(self, photos: list[Photo], rng: Generator) -> list[list[Rating]]:
        """Rate rooms that fill up in nine steps, each step in a random image quality."""
        compositor = Compositor(get_room_scenes(photos), rng)
        series = []
        for _ in range(SERIES_PER_FOLD):
            background = compositor.pick_background()
            steps = [background, compositor.add_scattered_items(background)]
            steps += [compositor.add_piles(background, height) for height in SERIES_PILE_HEIGHTS]
            series.append(
                [
                    self.rate_pixels(degrade_pixels(step.pixels, rng), step.severity)
                    for step in steps
                ]
            )
        return series
