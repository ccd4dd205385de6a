"""Decoding of untrusted image files, and encoding without metadata."""

import io
from typing import IO

from PIL import ExifTags, Image, UnidentifiedImageError

from core.errors import ApiError
from core.images import convert_to_rgb

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 25_000_000
MAX_LONG_EDGE = 2048
THUMBNAIL_LONG_EDGE = 512
JPEG_QUALITY = 85

# `ImageOps.exif_transpose` also rewrites the EXIF block, which fails on a malformed tag.
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def decode_image(file: IO[bytes]) -> Image.Image:
    """Return `file` as upright RGB pixels within MAX_LONG_EDGE, or raise a 400 ApiError."""
    try:
        image = Image.open(file, formats=ACCEPTED_FORMATS)
        # Opening reads only the header, so this check precedes any large allocation.
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.load()
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except Image.DecompressionBombError as error:
        message = f"That photo is larger than {MAX_PIXEL_COUNT // 1_000_000} megapixels."
        raise ApiError("image_dimensions_too_large", message) from error
    except UnidentifiedImageError as error:
        raise ApiError("unsupported_image", "That file isn't a JPEG, PNG or WebP image.") from error
    except Exception as error:
        # Pillow's parsers have no common exception type for malformed input.
        raise ApiError("corrupt_image", "That photo is incomplete or damaged.") from error

    rgb_image = _limit_long_edge(convert_to_rgb(image), MAX_LONG_EDGE)
    transposition = TRANSPOSITIONS_BY_ORIENTATION.get(orientation)
    return rgb_image if transposition is None else rgb_image.transpose(transposition)


def _limit_long_edge(image: Image.Image, long_edge: int) -> Image.Image:
    # `Image.thumbnail` can round the short edge to zero.
    scale = min(1, long_edge / max(image.size))
    width, height = (max(1, round(edge * scale)) for edge in image.size)
    return image.resize((width, height), reducing_gap=1)


def create_thumbnail(image: Image.Image) -> Image.Image:
    return _limit_long_edge(image, THUMBNAIL_LONG_EDGE)


def encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    # Pillow copies the source's comment and XMP unless they are overridden.
    image.save(output, "JPEG", quality=JPEG_QUALITY, comment=b"", xmp=b"")
    return output.getvalue()
