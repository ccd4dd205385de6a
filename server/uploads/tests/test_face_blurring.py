from unittest.mock import Mock

import pytest
from PIL import Image

from community.faces.detection import FaceDetectionError
from uploads.models import Media
from uploads.services import open_media_image
from uploads.tests.requests import upload_file

WHITE = (255, 255, 255)


@pytest.mark.parametrize(
    ("fields", "is_blurred"),
    [
        ({"purpose": "community"}, True),
        ({"purpose": "community", "blurFaces": "true"}, True),
        ({"purpose": "community", "blurFaces": "false"}, False),
        ({"blurFaces": "true"}, False),
    ],
)
def test_only_community_uploads_are_blurred_unless_the_member_opts_out(
    member_client, monkeypatch, fields, is_blurred
):
    blurred_image = Image.new("RGB", (64, 48), WHITE)
    monkeypatch.setattr("uploads.views.blur_faces", Mock(return_value=(blurred_image, 1)))

    upload_file(member_client, **fields)

    assert (open_media_image(Media.objects.get()).getpixel((0, 0)) == WHITE) is is_blurred


def test_nothing_is_stored_when_face_detection_fails(member_client, monkeypatch, media_directory):
    monkeypatch.setattr("uploads.views.blur_faces", Mock(side_effect=FaceDetectionError))

    response = upload_file(member_client, purpose="community")

    assert (response.status_code, response.json()["code"]) == (503, "face_blur_failed")
    assert not media_directory.exists()
