"""Decoding of untrusted image files, and encoding without metadata."""

import io
from typing import IO

from PIL import Image, ImageOps, UnidentifiedImageError

from core.errors import ApiError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 25_000_000
MAX_LONG_EDGE = 2048
THUMBNAIL_LONG_EDGE = 512
JPEG_QUALITY = 85


class ImageTooLargeError(ApiError):
    def __init__(self) -> None:
        megapixels = MAX_PIXEL_COUNT // 1_000_000
        super().__init__(
            "image_dimensions_too_large", f"That photo is larger than {megapixels} megapixels."
        )


def decode_image(file: IO[bytes]) -> Image.Image:
    """Return `file` as upright RGB pixels within MAX_LONG_EDGE, or raise a 400 ApiError."""
    try:
        image = Image.open(file, formats=ACCEPTED_FORMATS)
        # Opening reads only the header, so this check precedes any large allocation.
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError
        image.load()
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except UnidentifiedImageError as error:
        raise ApiError("unsupported_image", "That file isn't a JPEG, PNG or WebP image.") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError("corrupt_image", "That photo is incomplete or damaged.") from error

    rgb_image = _convert_to_rgb(image)
    rgb_image.thumbnail((MAX_LONG_EDGE, MAX_LONG_EDGE))
    return rgb_image


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # A direct conversion clips 16-bit samples to white.
        image = image.point(lambda sample: sample / 256)
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image if image.mode == "RGB" else image.convert("RGB")


def create_thumbnail(image: Image.Image) -> Image.Image:
    # An integer reduction is several times faster than resampling to an exact size.
    return image.reduce(max(1, round(max(image.size) / THUMBNAIL_LONG_EDGE)))


def encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    # Pillow copies the source's comment and XMP unless they are overridden.
    image.save(output, "JPEG", quality=JPEG_QUALITY, comment=b"", xmp=b"")
    return output.getvalue()
