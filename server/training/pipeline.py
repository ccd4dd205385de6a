"""The arguments and data preparation that the train and evaluate commands share."""

import argparse
import hashlib
import logging
import os
import pickle
from pathlib import Path

import numpy as np

from rooms.analysis.analyser import load_backbone
from training.dataset import Photo
from training.fitting import TrainingFold, prepare_fold
from training.samples import Sample, create_samples

logger = logging.getLogger(__name__)


def parse_arguments(description: str | None) -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("data_directory", type=Path, help="contains rooms/ and non_room_images/")
    parser.add_argument(
        "--cache-directory",
        type=Path,
        help="keeps features between runs; delete it after changing the code that creates them",
    )
    return parser.parse_args()


def configure_process() -> None:
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.base")
    logging.basicConfig(level=logging.INFO, format="%(message)s")


def prepare_folds(
    photo_folds: list[list[Photo]], cache_directory: Path | None
) -> list[TrainingFold]:
    return [
        prepare_fold(load_samples(photos, fold_index, cache_directory))
        for fold_index, photos in enumerate(photo_folds)
    ]


def load_samples(
    photos: list[Photo], fold_index: int, cache_directory: Path | None
) -> list[Sample]:
    # Samples cached for another split would leak held-out photos into the training folds.
    cache_name = f"fold_{fold_index}_{hash_photos(photos)}.pickle"
    cache_path = cache_directory / cache_name if cache_directory else None
    if cache_path and cache_path.exists():
        return list(pickle.loads(cache_path.read_bytes()))
    logger.info("Extracting the features of fold %d from %d photos", fold_index, len(photos))
    samples = create_samples(photos, load_backbone(), np.random.default_rng(fold_index))
    if cache_path:
        cache_path.parent.mkdir(parents=True, exist_ok=True)
        cache_path.write_bytes(pickle.dumps(samples))
    return samples


def hash_photos(photos: list[Photo]) -> str:
    digest = hashlib.sha256()
    for photo in photos:
        digest.update(f"{photo.category}:{photo.scene.severity}".encode())
        digest.update(photo.scene.pixels.tobytes() + photo.scene.mask.tobytes())
    return digest.hexdigest()
