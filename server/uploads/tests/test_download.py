import io

import pytest
from PIL import Image

from tests.factories import create_image, create_test_media
from uploads.services import create_media


def test_owner_reads_a_photo_that_no_cache_may_store(member, member_client):
    response = member_client.get(create_test_media(member).url, HTTP_ACCEPT="image/*")

    assert (response["Content-Type"], response["Cache-Control"]) == ("image/jpeg", "no-store")


def test_thumbnail_variant_is_smaller(member, member_client):
    media = create_media(owner=member, purpose="room", image=create_image((2048, 1536)))

    response = member_client.get(media.url, {"variant": "thumbnail"})

    assert Image.open(io.BytesIO(response.content)).size == (512, 384)


@pytest.mark.parametrize("purpose", ["room", "community"])
@pytest.mark.parametrize(
    ("client_fixture", "expected_status"),
    [("other_client", 404), ("moderator_client", 404), ("anonymous_client", 401)],
)
def test_only_the_owner_reads_an_unshared_photo(
    request, member, purpose, client_fixture, expected_status
):
    response = request.getfixturevalue(client_fixture).get(create_test_media(member, purpose).url)

    assert response.status_code == expected_status
