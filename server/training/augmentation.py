"""Random changes of framing and image quality that leave a scene's severity unchanged."""

from dataclasses import replace
from io import BytesIO

import numpy as np
from numpy.random import Generator
from PIL import Image, ImageEnhance

from rooms.analysis.arrays import FloatArray, Pixels
from rooms.analysis.preprocessing import IMAGE_SIZE, decode_photo
from training.dataset import Scene

# (width, height) of a crop as fractions of the photo: whole, portrait, wide and downward.
CROP_SIZES = np.array([(0.94, 0.94), (0.6, 0.96), (0.96, 0.8), (0.8, 0.68)])
CROP_PROBABILITIES = (0.5, 0.25, 0.1, 0.15)

# Corners in the order that Image.Transform.QUAD expects.
UNIT_QUAD = np.array([(0, 0), (0, 1), (1, 1), (1, 0)], dtype=float)


def reframe_scene(scene: Scene, rng: Generator) -> Scene:
    """Crop towards the floor, where most clutter is, and tilt the camera."""
    crop_size = rng.choice(CROP_SIZES, p=CROP_PROBABILITIES)
    offset = (1 - crop_size) * rng.uniform((0.1, 0.5), (0.9, 1))
    quad = UNIT_QUAD * crop_size + offset + rng.normal(0, 0.03, UNIT_QUAD.shape)
    return replace(
        scene,
        pixels=crop_quad(scene.pixels, quad, Image.Resampling.BICUBIC),
        mask=crop_quad(scene.mask, quad, Image.Resampling.NEAREST),
    )


def crop_quad(pixels: Pixels, quad: FloatArray, resampling: Image.Resampling) -> Pixels:
    image = Image.fromarray(pixels)
    corners = (quad.clip(0, 1) * IMAGE_SIZE).ravel().tolist()
    return np.asarray(image.transform(image.size, Image.Transform.QUAD, corners, resampling))


def degrade_pixels(pixels: Pixels, rng: Generator) -> Pixels:
    """Simulate a colour cast, dim light, sensor noise, a low resolution and JPEG compression."""
    channel_gains = rng.uniform(0.35, 1.1) * rng.uniform(0.9, 1.1, 3)
    exposed = 255 * (pixels / 255) ** rng.uniform(0.8, 1.4) * channel_gains
    noise = rng.normal(0, rng.exponential(2), (*pixels.shape[:2], 1))
    image = Image.fromarray((exposed + noise).clip(0, 255).astype(np.uint8))
    saturation = 0 if rng.random() < 0.05 else rng.uniform(0.6, 1.25)
    image = ImageEnhance.Color(image).enhance(saturation)
    size = min(IMAGE_SIZE, int(rng.integers(130, 450)))
    return decode_photo(encode_jpeg(image.resize((size, size)), int(rng.integers(40, 100))))


def perturb_pixels(pixels: Pixels, rng: Generator) -> Pixels:
    """Return a slightly cropped and degraded copy, which must get the same rating."""
    quad = UNIT_QUAD + (1 - 2 * UNIT_QUAD) * rng.uniform(0, 0.06, UNIT_QUAD.shape)
    return degrade_pixels(crop_quad(pixels, quad, Image.Resampling.BICUBIC), rng)


def encode_jpeg(image: Image.Image, quality: int = 95) -> BytesIO:
    jpeg_file = BytesIO()
    image.save(jpeg_file, "JPEG", quality=quality)
    jpeg_file.seek(0)
    return jpeg_file
