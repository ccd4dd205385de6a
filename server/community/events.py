"""Publishes realtime events. They carry ids only, so every read still passes authorisation."""

import asyncio
import json

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
from django.db import transaction

from community.models import Post, Reply

FEED_GROUP_NAME = "feed"
PUBLISH_TIMEOUT_SECONDS = 2


def publish_visibility_event(content: Post | Reply, *, is_visible: bool) -> None:
    """After the commit, tell every socket that `content` has appeared or disappeared."""
    suffix = "created" if is_visible else "hidden"
    if isinstance(content, Reply):
        event = {"type": f"reply.{suffix}", "postId": content.post_id, "replyId": content.id}
    else:
        event = {"type": f"post.{suffix}", "postId": content.id}
    # Encoded once here, not once per socket.
    text = json.dumps(event, default=str)
    # `robust` logs a Redis failure instead of failing a request that has already committed.
    transaction.on_commit(lambda: async_to_sync(_send_to_sockets)(text), robust=True)


async def _send_to_sockets(text: str) -> None:
    message = {"type": "forward.event", "text": text}
    async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
        await channel_layers["default"].group_send(FEED_GROUP_NAME, message)
