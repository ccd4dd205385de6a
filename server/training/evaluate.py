"""Cross-validate the analyser and print its metrics as a Markdown table."""

import logging
import subprocess
import sys
from collections.abc import Iterator

import numpy as np
from PIL import Image
from sklearn.metrics import confusion_matrix

from rooms.analysis.analyser import ModelRoomAnalyser
from training.augmentation import encode_jpeg
from training.cross_validation import GRADED_CATEGORIES, HeldOutRater, PhotoResult
from training.dataset import Photo, load_photos, split_into_folds
from training.fitting import exclude_fold, fit_head
from training.metrics import (
    Metric,
    measure_accuracy,
    measure_composites,
    measure_retakes,
    measure_stability,
    select_ratings,
)
from training.pipeline import configure_process, parse_arguments, prepare_folds

logger = logging.getLogger(__name__)

SEVERITIES = (1, 2, 3, 4, 5)


def measure_resource_usage(photo: Photo) -> Iterator[Metric]:
    # Tiles keep the detail that makes a JPEG slow to decode; an enlarged photo would not.
    tiled_pixels = np.tile(photo.scene.pixels, (7, 5, 1))[:2048, :1536]
    output = subprocess.check_output(
        [sys.executable, "-m", "training.resource_usage"],
        input=encode_jpeg(Image.fromarray(tiled_pixels), quality=85).getvalue(),
    )
    duration_ms, memory_mb = map(float, output.split())
    yield Metric("CPU time for one 2048 px photo, in ms", duration_ms, ".0f", maximum=150)
    yield Metric("Memory of a worker process, in MB", memory_mb, ".0f", maximum=400)


def print_confusion_matrix(results: list[PhotoResult]) -> None:
    ratings = select_ratings(results, *GRADED_CATEGORIES)
    counts = confusion_matrix(
        [rating.expected_severity for rating in ratings],
        [rating.severity for rating in ratings],
        labels=SEVERITIES,
    )
    print("\n| Label | Rated 1 | 2 | 3 | 4 | 5 |\n|---|---|---|---|---|---|")
    for severity, row in zip(SEVERITIES, counts, strict=True):
        print(f"| {severity} | {' | '.join(map(str, row))} |")


def main() -> None:
    arguments = parse_arguments(__doc__)
    configure_process()
    photos = load_photos(arguments.data_directory)
    photo_folds = split_into_folds(photos)
    training_folds = prepare_folds(photo_folds, arguments.cache_directory)
    rng = np.random.default_rng(0)

    results = []
    series = []
    for held_out_photos, held_out_fold in zip(photo_folds, training_folds, strict=True):
        logger.info("Rating %d held-out photos", len(held_out_photos))
        head = fit_head(exclude_fold(training_folds, held_out_fold))
        rater = HeldOutRater(ModelRoomAnalyser(head), rng)
        results += [rater.rate_photo(photo) for photo in held_out_photos]
        series += rater.rate_composite_series(held_out_photos)

    print("| Metric | Result | Target |\n|---|---|---|")
    for metric in (
        *measure_accuracy(results),
        *measure_stability(results),
        *measure_composites(series),
        *measure_retakes(results),
        *measure_resource_usage(photos[0]),
    ):
        print(metric.format_row())
    print_confusion_matrix(results)


if __name__ == "__main__":
    main()
