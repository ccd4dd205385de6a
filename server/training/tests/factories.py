from pathlib import Path

import numpy as np

from rooms.analysis.preprocessing import IMAGE_SIZE
from training.dataset import CLEAR, Photo, Scene


def create_scene(grey_level=200, mask_class=CLEAR, severity=1):
    return Scene(
        pixels=np.full((IMAGE_SIZE, IMAGE_SIZE, 3), grey_level, dtype=np.uint8),
        mask=np.full((IMAGE_SIZE, IMAGE_SIZE), mask_class, dtype=np.uint8),
        severity=severity,
    )


def create_photo(category, stem):
    return Photo(Path(f"{category}/{stem}.jpg"), category, create_scene())
