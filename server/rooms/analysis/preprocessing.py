"""Decoding and exposure normalisation, shared by inference and training."""

from typing import IO

import numpy as np
from PIL import Image, ImageOps, UnidentifiedImageError

from core.images import convert_to_rgb
from rooms.analysis.arrays import FloatArray, Pixels
from rooms.analysis.interface import UnreadablePhotoError

IMAGE_SIZE = 320

BLACK_PERCENTILE = 1
WHITE_PERCENTILE = 98
MIN_DYNAMIC_RANGE = 16
TARGET_MEAN_INTENSITY = 0.5
GAMMA_RANGE = (0.5, 1.5)


def decode_photo(photo_file: IO[bytes]) -> Pixels:
    """Return the upright photo as RGB, resized to IMAGE_SIZE x IMAGE_SIZE without cropping."""
    try:
        with Image.open(photo_file) as image:
            # libjpeg decodes at 1/2, 1/4 or 1/8 scale in a fraction of the time.
            image.draft("RGB", (IMAGE_SIZE, IMAGE_SIZE))
            upright_image = convert_to_rgb(ImageOps.exif_transpose(image))
    except UnidentifiedImageError as error:
        raise UnreadablePhotoError("photo_file is not an image") from error
    except Exception as error:
        # Malformed input raises a different exception type in each of Pillow's decoders.
        raise UnreadablePhotoError(f"photo_file cannot be decoded: {error}") from error
    return np.asarray(upright_image.resize((IMAGE_SIZE, IMAGE_SIZE), Image.Resampling.BICUBIC))


def normalise_exposure(pixels: Pixels) -> FloatArray:
    """Map pixels to [0, 1] with a fixed black point, white point and approximate mean."""
    black_level, white_level = np.percentile(pixels, (BLACK_PERCENTILE, WHITE_PERCENTILE))
    dynamic_range = max(white_level - black_level, MIN_DYNAMIC_RANGE)
    lookup_table = np.clip((np.arange(256) - black_level) / dynamic_range, 0, 1)
    mean_intensity = np.clip(lookup_table[pixels].mean(), 0.01, 0.99)
    gamma = np.clip(np.log(TARGET_MEAN_INTENSITY) / np.log(mean_intensity), *GAMMA_RANGE)
    return np.asarray(lookup_table**gamma, dtype=np.float32)[pixels]
