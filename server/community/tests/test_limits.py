from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from community.models import Post, Reply
from community.tests.helpers import get_post, send_post, send_reply, send_report
from tests.concurrency import run_concurrently
from tests.factories import MemberFactory, create_client


def send_posts(client, post_count):
    return [send_post(client).json() for _ in range(post_count)]


def send_concurrently(send_request, users):
    """Call `send_request` once as each of `users`, and return the sorted status codes."""
    responses = run_concurrently([partial(send_request, create_client(user)) for user in users])
    return sorted(response.status_code for response in responses)


def test_eleventh_post_in_24_hours_returns_429_with_retry_after(member_client):
    send_posts(member_client, 10)

    response = send_post(member_client)

    assert (response.status_code, response.json()["code"]) == (429, "daily_post_limit")
    assert int(response["Retry-After"]) > 23 * 60 * 60


def test_deleted_posts_count_towards_limit(member_client):
    for post in send_posts(member_client, 10):
        member_client.delete(f"/posts/{post['id']}")

    assert send_post(member_client).status_code == 429


def test_posts_older_than_24_hours_do_not_count(member_client):
    send_posts(member_client, 10)
    Post.objects.update(created_at=timezone.now() - timedelta(hours=24, seconds=1))

    assert send_post(member_client).status_code == 201


def test_rejected_requests_and_reads_do_not_count(member_client):
    for _ in range(10):
        send_post(member_client, text="")
        member_client.get("/posts")

    assert send_post(member_client).status_code == 201


def test_retry_of_tenth_post_is_not_throttled(member_client):
    posts = send_posts(member_client, 10)

    assert send_post(member_client, id=posts[-1]["id"]).status_code == 200


def test_fifty_first_reply_in_24_hours_returns_429(other_member, other_client, post):
    Reply.objects.bulk_create(Reply(author=other_member, post_id=post["id"]) for _ in range(49))

    assert send_reply(other_client, post).status_code == 201
    assert send_reply(other_client, post).status_code == 429


@pytest.mark.django_db(transaction=True)
def test_concurrent_posts_do_not_exceed_limit(member):
    statuses = send_concurrently(send_post, [member] * 16)

    assert statuses == [201] * 10 + [429] * 6


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("counter_name", ["replyCount", "heartCount"])
def test_counter_is_exact_under_concurrent_replies_and_hearts(member_client, post, counter_name):
    def send_reply_and_heart(client):
        send_reply(client, post)
        return client.put(f"/posts/{post['id']}/heart")

    send_concurrently(send_reply_and_heart, MemberFactory.create_batch(8))

    assert get_post(member_client, post)[counter_name] == 8


@pytest.mark.django_db(transaction=True)
def test_three_concurrent_reports_hide_post(member_client, post):
    send_concurrently(lambda client: send_report(client, post), MemberFactory.create_batch(3))

    assert get_post(member_client, post)["status"] == "hidden"
