"""Removes the white or black bars around a screenshot or scan, which would lower its rating."""

from typing import NamedTuple

import numpy as np
from PIL import Image

from rooms.analysis.arrays import FloatArray, Pixels
from rooms.analysis.interface import GRID_SIZE
from rooms.analysis.preprocessing import IMAGE_SIZE

MAX_BLACK_LEVEL = 3
MIN_WHITE_LEVEL = 243

# The remainder of a line may hold a caption or JPEG artefacts.
MIN_BORDER_FRACTION = 0.85

# Resizing blends a border into this many adjacent rows.
BLENDED_ROW_COUNT = 2

# Less content than this indicates an underexposed or overexposed photo, not a border.
MIN_CONTENT_SIZE = IMAGE_SIZE // 4


class ContentBox(NamedTuple):
    left: int
    top: int
    right: int
    bottom: int


def find_content_box(pixels: Pixels) -> ContentBox:
    luminance = np.asarray(Image.fromarray(pixels).convert("L"))
    top, bottom = find_content_rows(luminance)
    left, right = find_content_rows(luminance[top:bottom].T)
    return ContentBox(left, top, right, bottom)


def find_content_rows(luminance: Pixels) -> tuple[int, int]:
    """Return the start and end index of the rows between the top and bottom borders."""
    black_fractions = np.mean(luminance <= MAX_BLACK_LEVEL, axis=1)
    white_fractions = np.mean(luminance >= MIN_WHITE_LEVEL, axis=1)
    is_border = np.maximum(black_fractions, white_fractions) >= MIN_BORDER_FRACTION
    is_near_border = np.convolve(is_border, np.ones(2 * BLENDED_ROW_COUNT + 1), mode="same") > 0
    row_indices = np.flatnonzero(~is_near_border)
    if len(row_indices) < MIN_CONTENT_SIZE:
        return 0, len(luminance)
    return int(row_indices[0]), int(row_indices[-1]) + 1


def crop_to_content(pixels: Pixels, content_box: ContentBox) -> Pixels:
    image = Image.fromarray(pixels)
    return np.asarray(image.crop(content_box).resize(image.size))


def map_grid_to_photo(content_grid: FloatArray, content_box: ContentBox) -> FloatArray:
    """Convert a grid over content_box to a grid over the whole photo, with 0 in the borders."""
    left, top, right, bottom = content_box
    content_image = Image.fromarray(content_grid).resize(
        (right - left, bottom - top), Image.Resampling.NEAREST
    )
    photo_image = Image.new("F", (IMAGE_SIZE, IMAGE_SIZE))
    photo_image.paste(content_image, content_box)
    return np.asarray(photo_image.reduce(IMAGE_SIZE // GRID_SIZE), dtype=float)
