"""Loads the labelled photos and splits them into folds that share no source photo."""

import csv
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

import numpy as np
from sklearn.model_selection import StratifiedGroupKFold

from rooms.analysis.arrays import Pixels
from rooms.analysis.interface import GRID_SIZE
from rooms.analysis.preprocessing import IMAGE_SIZE, decode_photo

FOLD_COUNT = 5
LABELS_PATH = Path(__file__).with_name("labels.csv")

# Values of Scene.mask, and their symbols in the cells column of labels.csv.
CLEAR, SCATTERED, PILED = range(3)
CELL_SYMBOLS = ".sp"

# Maps a group to the group that holds a duplicate or near-duplicate of one of its photos.
DUPLICATE_GROUPS = {
    "rooms/cluttered/69": "rooms/cluttered/21",
    "rooms/listings/21": "rooms/listings/9",
    "rooms/listings/27": "rooms/listings/10",
    "rooms/listings/72": "rooms/listings/59",
}

# These show interiors, so they are not examples of their category.
EXCLUDED_NAMES = {f"non_room_images/{stem}.jpg" for stem in (135, 154, 177, 188)}


class Category(StrEnum):
    """A subdirectory of the data directory."""

    TIDY = "rooms/tidy"
    CLUTTERED = "rooms/cluttered"
    HARD_NEGATIVE = "rooms/hard_negatives"
    LISTING = "rooms/listings"
    NON_ROOM = "non_room_images"


@dataclass(frozen=True)
class Scene:
    """An IMAGE_SIZE x IMAGE_SIZE image, its per-pixel clutter class and its severity."""

    pixels: Pixels
    mask: Pixels
    severity: float


@dataclass(frozen=True)
class Photo:
    path: Path
    category: Category
    scene: Scene


def load_photos(data_directory: Path) -> list[Photo]:
    """Load every category. A photo outside Category.CLUTTERED has severity 1 and no clutter."""
    with LABELS_PATH.open() as labels_file:
        labels = {row["path"]: row for row in csv.DictReader(labels_file)}
    photos = []
    for category in Category:
        paths = sorted((data_directory / category).glob("*.jpg"))
        if not paths:
            raise FileNotFoundError(f"{data_directory / category} contains no .jpg file")
        for path in paths:
            name = f"{category}/{path.name}"
            if name not in EXCLUDED_NAMES:
                label = labels[name] if category is Category.CLUTTERED else None
                photos.append(Photo(path, category, load_scene(path, label)))
    return photos


def load_scene(path: Path, label: dict[str, str] | None) -> Scene:
    with path.open("rb") as photo_file:
        pixels = decode_photo(photo_file)
    if label is None:
        return Scene(pixels, np.full(pixels.shape[:2], CLEAR, dtype=np.uint8), severity=1)
    return Scene(pixels, parse_mask(label["cells"]), int(label["severity"]))


def parse_mask(cells: str) -> Pixels:
    """Expand GRID_SIZE space-separated rows of CELL_SYMBOLS to a per-pixel mask."""
    grid = [[CELL_SYMBOLS.index(symbol) for symbol in row] for row in cells.split()]
    cell_size = IMAGE_SIZE // GRID_SIZE
    return np.array(grid, dtype=np.uint8).repeat(cell_size, axis=0).repeat(cell_size, axis=1)


def get_room_scenes(photos: list[Photo]) -> list[Scene]:
    return [photo.scene for photo in photos if photo.category is not Category.NON_ROOM]


def get_group(photo: Photo) -> str:
    """Return a key that is equal for near-duplicates and for listing photos of one house."""
    group = f"{photo.category}/{photo.path.stem.split('_')[0]}"
    return DUPLICATE_GROUPS.get(group, group)


def split_into_folds(photos: list[Photo]) -> list[list[Photo]]:
    splitter = StratifiedGroupKFold(FOLD_COUNT, shuffle=True, random_state=1)
    strata = [f"{photo.category}:{photo.scene.severity >= 3}" for photo in photos]
    splits = splitter.split(photos, strata, [get_group(photo) for photo in photos])
    return [[photos[index] for index in fold_indices] for _, fold_indices in splits]
