import uuid
from base64 import b64encode

import pytest

from community.models import Reply
from community.serializers import ReplySerializer
from community.tests.helpers import add_reports, create_media_id, get_post, get_replies, send_reply
from uploads.models import Media


def get_authored_reply_count(user):
    user.refresh_from_db()
    return user.authored_reply_count


def test_acceptance_check_9_reply_with_photo_appears_and_increments_reply_count(
    member_client, other_member, other_client, post
):
    media_id = create_media_id(other_member)

    send_reply(other_client, post, text="Here is mine.", mediaId=media_id)

    [reply] = get_replies(member_client, post)
    assert (reply["text"], reply["mediaId"]) == ("Here is mine.", media_id)
    assert get_post(member_client, post)["replyCount"] == 1


def test_regression_case_10_resent_reply_is_stored_once(other_client, post):
    reply_id = str(uuid.uuid4())

    send_reply(other_client, post, id=reply_id)
    send_reply(other_client, post, id=reply_id)

    assert len(get_replies(other_client, post)) == 1
    assert get_post(other_client, post)["replyCount"] == 1


def test_reply_has_exactly_the_documented_fields(reply):
    assert set(reply) == set(ReplySerializer().fields)


def test_replies_are_listed_oldest_first(member_client, post, reply):
    send_reply(member_client, post, text="Thank you.")

    texts = [item["text"] for item in get_replies(member_client, post)]
    assert texts == [reply["text"], "Thank you."]


@pytest.mark.parametrize("position", ["yesterday", "2027-01-09T12:00-23:59"])
def test_cursor_with_invalid_position_returns_404(member_client, post, position):
    cursor = b64encode(f"p={position}".encode()).decode()

    response = member_client.get(f"/posts/{post['id']}/replies", {"cursor": cursor})

    assert response.status_code == 404


def test_reply_holds_at_most_1000_code_points(other_client, post):
    assert send_reply(other_client, post, text="🌱" * 1000).status_code == 201
    assert send_reply(other_client, post, text="🌱" * 1001).status_code == 400


def test_deleting_reply_twice_decrements_reply_count_once(member_client, other_client, post, reply):
    send_reply(member_client, post)

    other_client.delete(f"/replies/{reply['id']}")
    other_client.delete(f"/replies/{reply['id']}")

    assert get_post(other_client, post)["replyCount"] == 1


def test_hidden_post_accepts_no_reply(other_client, post):
    add_reports(post, 3)

    assert send_reply(other_client, post).status_code == 404


def test_replies_to_hidden_post_are_not_served(other_client, post, reply):
    add_reports(post, 3)

    assert other_client.get(f"/posts/{post['id']}/replies").status_code == 404
    assert other_client.get(f"/replies/{reply['id']}").status_code == 404


def test_reply_to_another_member_increments_authored_reply_count(other_member, reply):
    assert get_authored_reply_count(other_member) == 1


def test_reply_to_own_post_does_not_increment_authored_reply_count(member, member_client, post):
    send_reply(member_client, post)

    assert get_authored_reply_count(member) == 0


def test_deleted_reply_decrements_authored_reply_count(other_member, other_client, reply):
    other_client.delete(f"/replies/{reply['id']}")

    assert get_authored_reply_count(other_member) == 0


def test_deleting_post_deletes_text_of_its_replies(member_client, post, reply):
    member_client.delete(f"/posts/{post['id']}")

    assert Reply.objects.get().text == ""


def test_deleting_post_deletes_photos_of_its_replies(
    member_client, other_member, other_client, post
):
    send_reply(other_client, post, mediaId=create_media_id(other_member))

    member_client.delete(f"/posts/{post['id']}")

    assert not Media.objects.exists()


def test_deleting_post_keeps_authored_reply_count(member_client, other_member, post, reply):
    member_client.delete(f"/posts/{post['id']}")

    assert get_authored_reply_count(other_member) == 1
