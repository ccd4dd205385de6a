"""Fixed changes that the evaluation applies to each held-out photo."""

from collections.abc import Callable

from PIL import Image, ImageEnhance, ImageFilter, ImageOps

from training.augmentation import encode_jpeg

Transform = Callable[[Image.Image], Image.Image]


def crop_image(
    image: Image.Image, left: float, top: float, right: float, bottom: float
) -> Image.Image:
    """Crop to edges that are given as fractions of the image's size."""
    width, height = image.size
    return image.crop((left * width, top * height, right * width, bottom * height))


# The stability target applies to these.
STABILITY_TRANSFORMS: dict[str, Transform] = {
    "a flip": ImageOps.mirror,
    "a 90% crop": lambda image: crop_image(image, 0.05, 0.05, 0.95, 0.95),
    "darkening to 50%": lambda image: ImageEnhance.Brightness(image).enhance(0.5),
    "JPEG quality 40": lambda image: Image.open(encode_jpeg(image, quality=40)),
}

STRESS_TRANSFORMS: dict[str, Transform] = {
    "a portrait crop": lambda image: ImageOps.fit(image, (image.height * 3 // 4, image.height)),
    "a downward crop": lambda image: crop_image(image, 0, 0.3, 1, 1),
    "a resize to 180 px": lambda image: ImageOps.contain(image, (180, 180)),
    "conversion to greyscale": ImageOps.grayscale,
}

RETAKE_TRANSFORMS: dict[str, Transform] = {
    "dark": lambda image: ImageEnhance.Brightness(image).enhance(0.15),
    "blurred": lambda image: image.filter(ImageFilter.GaussianBlur(image.width / 100)),
}

TRANSFORMS = STABILITY_TRANSFORMS | STRESS_TRANSFORMS | RETAKE_TRANSFORMS
