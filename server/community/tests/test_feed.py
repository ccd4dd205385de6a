from uuid import UUID

import pytest

from accounts.models import User
from community.models import Post
from community.pagination import PAGE_SIZE
from community.serializers import PostSerializer
from community.tests.helpers import (
    HELD_TEXT,
    create_media_id,
    get_post,
    get_result_ids,
    get_results,
    send_post,
    send_reply,
)


def insert_posts(author, post_count):
    Post.objects.bulk_create(
        Post(author=author, category="wins", text=str(index)) for index in range(post_count)
    )


def test_feed_lists_newest_post_first(member_client, other_client, post):
    newer_post = send_post(other_client).json()

    assert get_result_ids(member_client) == [newer_post["id"], post["id"]]


def test_feed_filters_by_category(member_client, post):
    advice_post = send_post(member_client, category="advice").json()

    assert get_result_ids(member_client, "/posts?category=advice") == [advice_post["id"]]


def test_empty_category_parameter_lists_every_category(member_client, post):
    assert get_result_ids(member_client, "/posts?category=") == [post["id"]]


def test_unknown_category_returns_400(member_client):
    assert member_client.get("/posts?category=news").status_code == 400


def test_next_page_repeats_and_skips_nothing_after_a_new_post(member, other_client):
    insert_posts(member, PAGE_SIZE + 2)
    first_page = other_client.get("/posts").json()
    send_post(other_client)

    second_page = other_client.get(first_page["next"]).json()

    assert [post["text"] for post in second_page["results"]] == ["1", "0"]
    assert second_page["next"] is None


def test_pages_list_each_post_once_when_timestamps_are_equal(member, other_client):
    insert_posts(member, PAGE_SIZE + 2)
    Post.objects.update(created_at="2027-01-09T12:00Z")

    first_page = other_client.get("/posts").json()
    posts = first_page["results"] + get_results(other_client, first_page["next"])

    assert sorted(int(post["text"]) for post in posts) == list(range(PAGE_SIZE + 2))


def test_next_page_keeps_the_category(member, member_client):
    send_post(member_client, category="advice")
    insert_posts(member, PAGE_SIZE + 1)

    next_url = member_client.get("/posts?category=wins").json()["next"]

    assert [post["category"] for post in get_results(member_client, next_url)] == ["wins"]


def test_full_last_page_has_no_next_page(member, member_client):
    insert_posts(member, PAGE_SIZE)

    assert member_client.get("/posts").json()["next"] is None


@pytest.mark.parametrize("cursor", ["yesterday", "2027-01-09_1", "\0", f"2027-13-01_{UUID(int=1)}"])
def test_malformed_cursor_returns_404(member_client, cursor):
    assert member_client.get("/posts", {"cursor": cursor}).status_code == 404


@pytest.mark.parametrize("post_count", [1, 3 * PAGE_SIZE])
def test_page_runs_2_queries_including_authentication(
    member, other_client, post_count, django_assert_num_queries
):
    insert_posts(member, post_count)

    with django_assert_num_queries(2):
        other_client.get("/posts")


def test_post_has_exactly_the_documented_fields(post):
    assert set(post) == set(PostSerializer().fields)


def test_post_shows_current_pet_of_author(member, other_client, post):
    User.objects.filter(pk=member.pk).update(progress_snapshot={"stage": "young"})

    expected_pet = {"species": "cat", "stage": "young", "accessories": []}
    assert get_results(other_client, "/posts")[0]["authorPet"] == expected_pet


def test_post_of_deleted_member_shows_no_identity_or_photos(member, member_client, other_client):
    send_post(member_client, mediaIds=[create_media_id(member)])
    User.objects.filter(pk=member.pk).update(is_deleted=True)

    [post] = get_results(other_client, "/posts")

    assert post["authorName"] == "Deleted member"
    assert (post["authorId"], post["authorPet"], post["mediaIds"]) == (None, None, [])


def test_mine_lists_only_own_posts_including_hidden_ones(member_client, other_client, post):
    held_post = send_post(member_client, text=HELD_TEXT).json()
    send_post(other_client)

    assert get_result_ids(member_client, "/posts?mine=true") == [held_post["id"], post["id"]]


def test_reply_marks_post_unread_for_its_author_only(member_client, other_client, post, reply):
    assert get_post(member_client, post)["hasUnreadReplies"] is True
    assert get_post(other_client, post)["hasUnreadReplies"] is False


def test_own_reply_does_not_mark_post_unread(member_client, post):
    send_reply(member_client, post)

    assert get_post(member_client, post)["hasUnreadReplies"] is False


def test_put_read_clears_unread_mark(member_client, post, reply):
    member_client.put(f"/posts/{post['id']}/read")

    assert get_post(member_client, post)["hasUnreadReplies"] is False
