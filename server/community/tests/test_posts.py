import uuid

import pytest

from accounts.models import User
from community.models import Post
from community.tests.helpers import create_media_id, get_result_ids, send_post
from tests.factories import UserFactory, create_client, create_test_media
from uploads.models import Media


@pytest.mark.parametrize("text", ["🌱" * 2000, "مرحبا\nبكم", "<b>one</b> & 'two'"])
def test_text_is_trimmed_and_otherwise_unchanged(member_client, text):
    assert send_post(member_client, text=f" {text}\n").json()["text"] == text


@pytest.mark.parametrize("text", ["a" * 2001, " \n", "a\x00b", "\ud800"], ids=ascii)
def test_invalid_text_returns_400_that_names_the_field(member_client, text):
    response = send_post(member_client, text=text)

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["text"]


def test_array_body_returns_400(member_client):
    assert member_client.post("/posts", []).status_code == 400


def test_post_with_photo_needs_no_text(member, member_client):
    assert send_post(member_client, text="", mediaIds=[create_media_id(member)]).status_code == 201


def test_post_keeps_order_of_four_photos(member, member_client):
    media_ids = [create_media_id(member) for _ in range(4)]

    assert send_post(member_client, mediaIds=media_ids).json()["mediaIds"] == media_ids


def test_fifth_photo_returns_400(member, member_client):
    media_ids = [create_media_id(member) for _ in range(5)]

    assert send_post(member_client, mediaIds=media_ids).status_code == 400


def test_photo_of_another_member_cannot_be_attached(other_member, member_client):
    response = send_post(member_client, mediaIds=[create_media_id(other_member)])

    assert response.json()["code"] == "media_unavailable"


def test_room_photo_cannot_be_attached(member, member_client):
    response = send_post(member_client, mediaIds=[str(create_test_media(member, "room").id)])

    assert response.json()["code"] == "media_unavailable"


def test_photo_cannot_be_attached_to_two_posts(member, member_client):
    media_ids = [create_media_id(member)]
    send_post(member_client, mediaIds=media_ids)

    assert send_post(member_client, mediaIds=media_ids).json()["code"] == "media_unavailable"


def test_repeated_id_returns_existing_post(member_client):
    post_id = str(uuid.uuid4())
    send_post(member_client, id=post_id)

    response = send_post(member_client, id=post_id)

    assert response.status_code == 200
    assert get_result_ids(member_client) == [post_id]


def test_id_of_post_by_another_member_returns_409(other_client, post):
    assert send_post(other_client, id=post["id"]).status_code == 409


def test_user_without_profile_cannot_post(db):
    assert send_post(create_client(UserFactory())).json()["code"] == "profile_required"


def test_deleted_post_is_in_no_list(member_client, post):
    member_client.delete(f"/posts/{post['id']}")

    assert get_result_ids(member_client) == []
    assert get_result_ids(member_client, "/posts?mine=true") == []


def test_deleted_post_keeps_no_text(member_client, post):
    member_client.delete(f"/posts/{post['id']}")

    assert Post.objects.get().text == ""


def test_deleted_post_keeps_no_photos(member, member_client):
    post = send_post(member_client, mediaIds=[create_media_id(member)]).json()

    member_client.delete(f"/posts/{post['id']}")

    assert not Media.objects.exists()


def test_suspended_member_can_delete_own_post(member, member_client, post):
    User.objects.filter(pk=member.pk).update(suspended=True)

    assert member_client.delete(f"/posts/{post['id']}").status_code == 204
