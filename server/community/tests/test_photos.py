import io

import numpy as np
import pytest
from PIL import Image

from community.tests.helpers import HELD_TEXT, add_reports, create_media_id, send_post, send_reply
from tests.factories import create_test_media
from uploads.services import create_media

REGION = {"x": 0, "y": 0, "width": 32, "height": 32}


@pytest.fixture
def photo_post(member, member_client):
    return send_post(member_client, mediaIds=[create_media_id(member)]).json()


def get_media_status(client, media_id):
    return client.get(f"/media/{media_id}").status_code


def send_cover(client, media_id, region=REGION):
    return client.post(f"/media/{media_id}/covers", {"regions": [region]})


def test_unattached_photo_is_not_served_to_moderator(member, moderator_client):
    assert get_media_status(moderator_client, create_media_id(member)) == 404


def test_photo_of_visible_post_is_served_to_other_members(other_client, photo_post):
    assert get_media_status(other_client, photo_post["mediaIds"][0]) == 200


def test_photo_of_hidden_post_is_served_only_to_author_and_moderators(
    member_client, other_client, moderator_client, photo_post
):
    [media_id] = photo_post["mediaIds"]

    add_reports(photo_post, 3)

    assert get_media_status(other_client, media_id) == 404
    assert get_media_status(member_client, media_id) == 200
    assert get_media_status(moderator_client, media_id) == 200


def test_photo_of_deleted_post_is_not_served(member_client, other_client, photo_post):
    member_client.delete(f"/posts/{photo_post['id']}")

    assert get_media_status(other_client, photo_post["mediaIds"][0]) == 404


def test_reply_photo_is_not_served_after_post_is_deleted(
    member_client, other_member, other_client, post
):
    reply = send_reply(other_client, post, mediaId=create_media_id(other_member)).json()

    member_client.delete(f"/posts/{post['id']}")

    assert get_media_status(member_client, reply["mediaId"]) == 404


def test_cover_removes_detail_from_region_only(member, member_client):
    noise = Image.effect_noise((64, 64), sigma=60).convert("RGB")
    media = create_media(owner=member, purpose="community", image=noise)

    covered_url = send_cover(member_client, media.id).json()["url"]

    pixels = np.asarray(Image.open(io.BytesIO(member_client.get(covered_url).getvalue())))
    assert pixels[:32, :32].std() < 15
    assert pixels[32:, 32:].std() > 45


def test_cover_deletes_uncovered_copy(member, member_client):
    media_id = create_media_id(member)

    send_cover(member_client, media_id)

    assert get_media_status(member_client, media_id) == 404


def test_cover_clips_region_to_photo(member, member_client):
    oversized_region = {"x": 10, "y": 10, "width": 10**30, "height": 10**30}

    assert send_cover(member_client, create_media_id(member), oversized_region).status_code == 201


def test_published_photo_cannot_be_replaced(member_client, photo_post):
    assert send_cover(member_client, photo_post["mediaIds"][0]).status_code == 404


def test_photo_of_held_post_is_not_served_to_other_members(member, member_client, other_client):
    media_id = create_media_id(member)

    send_post(member_client, text=HELD_TEXT, mediaIds=[media_id])

    assert get_media_status(other_client, media_id) == 404


@pytest.mark.parametrize("suspended", [False, True])
def test_owner_deletes_unpublished_photo(member, member_client, suspended):
    media_id = create_media_id(member)
    member.suspended = suspended
    member.save()

    member_client.delete(f"/media/{media_id}")

    assert get_media_status(member_client, media_id) == 404


@pytest.mark.parametrize("client_name", ["anonymous_client", "other_client", "moderator_client"])
def test_only_owner_can_delete_unpublished_photo(member, member_client, client_name, request):
    media_id = create_media_id(member)

    request.getfixturevalue(client_name).delete(f"/media/{media_id}")

    assert get_media_status(member_client, media_id) == 200


def test_delete_ignores_published_photo(member_client, photo_post):
    [media_id] = photo_post["mediaIds"]

    member_client.delete(f"/media/{media_id}")

    assert get_media_status(member_client, media_id) == 200


def test_delete_ignores_room_photo(member, member_client):
    media_id = create_test_media(member, "room").id

    member_client.delete(f"/media/{media_id}")

    assert get_media_status(member_client, media_id) == 200
