"""Detects photos whose rating is unreliable."""

import numpy as np
from PIL import Image

from rooms.analysis.arrays import FloatArray, Pixels
from rooms.analysis.interface import RetakeReason

# A high percentile accepts a dark interior in good light, and ignores a lamp in a dark room.
BRIGHTNESS_PERCENTILE = 90
MIN_BRIGHTNESS = 45
MIN_SHARPNESS = 0.52

# In grey levels. Without it, quantisation noise would make a featureless photo seem sharp.
GRADIENT_FLOOR = 1


def find_retake_reason(pixels: Pixels, *, is_room: bool) -> RetakeReason | None:
    # Halving the size averages out sensor noise and accepts small photos.
    luminance = np.asarray(Image.fromarray(pixels).convert("F").reduce(2))
    if np.percentile(luminance, BRIGHTNESS_PERCENTILE) < MIN_BRIGHTNESS:
        return RetakeReason.DARK
    if measure_sharpness(luminance) < MIN_SHARPNESS:
        return RetakeReason.BLURRED
    return None if is_room else RetakeReason.NOT_A_ROOM


def measure_sharpness(luminance: FloatArray) -> float:
    """Return the ratio of the second to the first derivative along the more blurred axis."""
    ratios = [
        np.diff(luminance, 2, axis).std() / (np.diff(luminance, 1, axis).std() + GRADIENT_FLOOR)
        for axis in (0, 1)
    ]
    return float(min(ratios))
