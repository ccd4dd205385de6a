import json

import pytest
from asgiref.sync import async_to_sync, sync_to_async
from channels.layers import InMemoryChannelLayer
from channels.testing import WebsocketCommunicator

from accounts.tokens import create_token
from community.consumers import CLOSE_CODE_TIMEOUT, CLOSE_CODE_UNAUTHENTICATED
from community.tests.helpers import HELD_TEXT, add_reports, send_post, send_reply
from config.asgi import application

# Events are sent after a commit, so these tests cannot run inside one transaction.
pytestmark = pytest.mark.django_db(transaction=True)


async def connect_socket():
    communicator = WebsocketCommunicator(application, "/ws")
    await communicator.connect()
    return communicator


@async_to_sync
async def collect_events(token, trigger):
    """Return what a socket receives while `trigger` runs. With no token, it stays anonymous."""
    communicator = await connect_socket()
    if token:
        await communicator.send_json_to({"token": token})
        assert await communicator.receive_json_from(timeout=5) == {"type": "ready"}
    await sync_to_async(trigger)()
    events = []
    while not await communicator.receive_nothing():
        events.append(await communicator.receive_json_from())
    await communicator.disconnect()
    return events


@async_to_sync
async def get_close_code(first_message=None):
    communicator = await connect_socket()
    if first_message:
        await communicator.send_to(first_message)
    output = await communicator.receive_output(timeout=5)
    await communicator.disconnect()
    return output["code"]


def test_new_post_sends_post_created_with_only_its_id(other_member, member_client):
    post_id = "0b0f6a51-7a4c-4f5e-9f55-0d6f4f6b1c11"

    events = collect_events(
        create_token(other_member), lambda: send_post(member_client, id=post_id)
    )

    assert events == [{"type": "post.created", "postId": post_id}]


def test_new_reply_sends_reply_created(member, other_client, post):
    [event] = collect_events(create_token(member), lambda: send_reply(other_client, post))

    assert (event["type"], event["postId"]) == ("reply.created", post["id"])


def test_third_report_sends_post_hidden(other_member, post):
    events = collect_events(create_token(other_member), lambda: add_reports(post, 3))

    assert events == [{"type": "post.hidden", "postId": post["id"]}]


def test_held_post_sends_no_event(other_member, member_client):
    token = create_token(other_member)

    assert collect_events(token, lambda: send_post(member_client, text=HELD_TEXT)) == []


def test_anonymous_socket_receives_no_event(member_client):
    assert collect_events(None, lambda: send_post(member_client)) == []


@pytest.mark.parametrize("message", [json.dumps({"token": "wrong"}), '{"token": 1}', "[]", "{"])
def test_invalid_first_message_closes_socket(message):
    assert get_close_code(message) == CLOSE_CODE_UNAUTHENTICATED


def test_socket_closes_after_authentication_timeout(monkeypatch):
    monkeypatch.setattr("community.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    assert get_close_code() == CLOSE_CODE_TIMEOUT


def test_post_succeeds_when_channel_layer_is_unreachable(member_client, monkeypatch):
    async def raise_connection_error(*args):
        raise ConnectionError

    monkeypatch.setattr(InMemoryChannelLayer, "group_send", raise_connection_error)

    assert send_post(member_client).status_code == 201
