from io import BytesIO

import numpy as np
import pytest
from PIL import ExifTags, Image

from rooms.analysis.interface import UnreadablePhotoError
from rooms.analysis.preprocessing import IMAGE_SIZE, decode_photo, normalise_exposure
from rooms.analysis.tests.images import draw_room


def encode_image(image, image_format, **options):
    image_file = BytesIO()
    image.save(image_file, image_format, **options)
    return BytesIO(image_file.getvalue())


def test_decode_photo_applies_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    rotated_file = encode_image(draw_room().rotate(90, expand=True), "JPEG", exif=exif)
    expected_pixels = decode_photo(encode_image(draw_room(), "JPEG"))

    pixels = decode_photo(rotated_file)

    assert np.abs(pixels.astype(int) - expected_pixels).mean() < 2


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("L", "JPEG"), ("CMYK", "JPEG"), ("RGBA", "PNG"), ("P", "PNG"), ("RGB", "WEBP")],
)
def test_decode_photo_converts_mode_to_rgb(mode, image_format):
    image = Image.new("RGB", (30, 40), (102, 102, 102)).convert(mode)

    pixels = decode_photo(encode_image(image, image_format))

    np.testing.assert_allclose(pixels, np.full((IMAGE_SIZE, IMAGE_SIZE, 3), 102), atol=1)


def test_decode_photo_scales_16_bit_greyscale():
    image = Image.fromarray(np.full((30, 40), 100 * 256, dtype=np.uint16))

    assert decode_photo(encode_image(image, "PNG")).max() == 100


@pytest.mark.parametrize("content", [b"", b"not an image"])
def test_decode_photo_rejects_non_image(content):
    with pytest.raises(UnreadablePhotoError, match="not an image"):
        decode_photo(BytesIO(content))


def test_decode_photo_rejects_truncated_jpeg():
    jpeg_bytes = encode_image(draw_room(), "JPEG").getvalue()

    with pytest.raises(UnreadablePhotoError, match="truncated"):
        decode_photo(BytesIO(jpeg_bytes[: len(jpeg_bytes) // 2]))


def test_normalise_exposure_is_invariant_to_gain():
    pixels = np.asarray(draw_room())

    difference = normalise_exposure(pixels // 2) - normalise_exposure(pixels)

    assert np.abs(difference).max() < 0.02
