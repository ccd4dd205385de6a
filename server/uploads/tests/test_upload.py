import io

import pytest
from PIL import ExifTags, Image, TiffImagePlugin, TiffTags

from tests.factories import create_image_file
from uploads.models import Media
from uploads.tests.requests import upload_file


def upload_and_download(client, file):
    url = upload_file(client, file).json()["url"]
    return Image.open(io.BytesIO(client.get(url).content))


def create_camera_file():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    return create_image_file((4032, 3024), exif=exif, comment=b"home", xmp=b"<home/>")


def encode_png(image):
    file = io.BytesIO()
    image.save(file, "PNG")
    file.seek(0)
    return file


def test_upload_returns_the_media_id_url_and_size(member_client):
    response = upload_file(member_client)

    media_id = str(Media.objects.get().id)
    assert response.status_code == 201
    assert response.json() == {
        "mediaId": media_id,
        "url": f"/media/{media_id}",
        "width": 64,
        "height": 48,
        "blurredFaceCount": 0,
    }


def test_regression_case_14_rotated_photo_is_stored_upright(member_client):
    image = upload_and_download(member_client, create_camera_file())

    assert image.size == (1536, 2048)
    # The source is dark at the top, which orientation 6 puts on the right.
    assert image.getpixel((1535, 1024)) < image.getpixel((0, 1024))


def test_regression_case_14_photo_is_stored_without_metadata(member_client):
    image = upload_and_download(member_client, create_camera_file())

    assert [marker for marker, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize("size", [(1, 1), (1, 60_000), (60_000, 1)])
def test_photo_one_pixel_wide_or_high_is_accepted(member_client, size):
    assert upload_file(member_client, create_image_file(size)).status_code == 201


def test_orientation_is_applied_when_another_exif_tag_has_the_wrong_type(member_client):
    tags = TiffImagePlugin.ImageFileDirectory_v2()
    tags[ExifTags.Base.Orientation] = 6
    tags.tagtype[ExifTags.Base.XResolution] = TiffTags.ASCII
    tags[ExifTags.Base.XResolution] = "unknown"
    exif = b"Exif\x00\x00II*\x00\x08\x00\x00\x00" + tags.tobytes(8)

    assert upload_and_download(member_client, create_image_file(exif=exif)).size == (48, 64)


def test_photo_with_malformed_exif_is_accepted(member_client):
    file = create_image_file(exif=b"Exif\x00\x00not a TIFF header")

    assert upload_file(member_client, file).status_code == 201


@pytest.mark.parametrize(
    ("mode", "colour", "expected_level"),
    [("RGBA", (0, 0, 0, 0), 255), ("I;16", 32768, 128), ("L", 64, 64)],
)
def test_pixel_formats_keep_their_appearance(member_client, mode, colour, expected_level):
    image = upload_and_download(member_client, encode_png(Image.new(mode, (8, 8), colour)))

    assert image.getpixel((0, 0)) == (expected_level,) * 3


@pytest.mark.parametrize(
    ("create_file", "expected_error"),
    [
        (lambda: io.BytesIO(b"<html></html>"), (400, "unsupported_image")),
        (lambda: create_image_file(image_format="TIFF"), (400, "unsupported_image")),
        (lambda: io.BytesIO(create_image_file((800, 600)).read(4000)), (400, "corrupt_image")),
        (lambda: encode_png(Image.new("1", (9000, 9000))), (400, "image_dimensions_too_large")),
        (lambda: io.BytesIO(bytes(5 * 1024 * 1024 + 1)), (413, "payload_too_large")),
    ],
    ids=["not an image", "TIFF", "truncated", "81 megapixels", "over 5 MB"],
)
def test_rejected_upload_names_the_cause(member_client, create_file, expected_error):
    response = upload_file(member_client, create_file())

    assert (response.status_code, response.json()["code"]) == expected_error
