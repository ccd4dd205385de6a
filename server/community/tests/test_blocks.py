import uuid

from community.tests.helpers import (
    get_replies,
    get_result_ids,
    get_results,
    send_block,
    send_reply,
)


def test_block_hides_posts_for_blocker_only(member, other_client, moderator_client, post):
    send_block(other_client, member)

    assert get_result_ids(other_client) == []
    assert get_result_ids(moderator_client) == [post["id"]]


def test_post_of_blocked_author_returns_404(member, other_client, post):
    send_block(other_client, member)

    assert other_client.get(f"/posts/{post['id']}").status_code == 404


def test_block_hides_replies_for_blocker(member_client, other_member, post, reply):
    send_block(member_client, other_member)

    assert get_replies(member_client, post) == []


def test_blocked_member_cannot_reply_to_blocker(member_client, other_member, other_client, post):
    send_block(member_client, other_member)

    response = send_reply(other_client, post)

    assert (response.status_code, response.json()["code"]) == (403, "replies_closed")


def test_repeated_block_is_listed_once(member_client, other_member):
    send_block(member_client, other_member)
    send_block(member_client, other_member)

    names = [block["displayName"] for block in get_results(member_client, "/blocks")]
    assert names == [other_member.profile.display_name]


def test_unblock_restores_posts(member, other_client, post):
    send_block(other_client, member)

    other_client.delete(f"/blocks/{member.id}")

    assert get_result_ids(other_client) == [post["id"]]


def test_blocked_member_cannot_list_block(member_client, other_member, other_client):
    send_block(member_client, other_member)

    assert get_results(other_client, "/blocks") == []


def test_blocked_member_cannot_remove_block(member_client, other_member, other_client):
    send_block(member_client, other_member)

    other_client.delete(f"/blocks/{other_member.id}")

    assert len(get_results(member_client, "/blocks")) == 1


def test_blocking_unknown_id_returns_404(member_client):
    assert member_client.post("/blocks", {"blockedId": str(uuid.uuid4())}).status_code == 404
