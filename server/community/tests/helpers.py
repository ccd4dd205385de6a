"""Builds community state through the API, as members do."""

from community.models import ModerationCase
from tests.factories import MemberFactory, create_client, create_test_media

HELD_TEXT = "You are disgusting."


def send_post(client, **fields):
    return client.post("/posts", {"category": "wins", "text": "I cleared a chair.", **fields})


def send_reply(client, post, **fields):
    return client.post(f"/posts/{post['id']}/replies", {"text": "Well done.", **fields})


def send_report(client, content, reason="unkind"):
    target_type = "reply" if "postId" in content else "post"
    body = {"targetType": target_type, "targetId": content["id"], "reason": reason}
    return client.post("/reports", body)


def send_block(client, user):
    return client.post("/blocks", {"blockedId": str(user.id)})


def add_reports(content, reporter_count=1, reason="unkind"):
    """Report `content` as `reporter_count` new members, and return their clients."""
    clients = [create_client(reporter) for reporter in MemberFactory.create_batch(reporter_count)]
    for client in clients:
        assert send_report(client, content, reason).status_code == 201
    return clients


def get_case_id(content):
    if "postId" in content:
        return ModerationCase.objects.get(reply_id=content["id"]).id
    return ModerationCase.objects.get(post_id=content["id"], reply=None).id


def send_action(client, content, kind):
    return client.post(f"/moderation/cases/{get_case_id(content)}/actions", {"kind": kind})


def send_revert(client, action):
    return client.post(f"/moderation/actions/{action['id']}/revert")


def get_results(client, path):
    return client.get(path).json()["results"]


def get_result_ids(client, path="/posts"):
    return [result["id"] for result in get_results(client, path)]


def get_post(client, post):
    return client.get(f"/posts/{post['id']}").json()


def get_replies(client, post):
    return get_results(client, f"/posts/{post['id']}/replies")


def create_media_id(owner):
    return str(create_test_media(owner, purpose="community").id)
