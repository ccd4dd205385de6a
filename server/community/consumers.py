"""The `/ws` socket.

The client sends `{"token": "..."}` first. The server answers `{"type": "ready"}`, then forwards
the events of `community.events`.
"""

import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from accounts.tokens import find_user_by_token
from community.events import FEED_GROUP_NAME

AUTHENTICATION_TIMEOUT_SECONDS = 10
# Reconnecting checks the token again, which bounds how long a revoked one receives events.
MAX_SESSION_SECONDS = 30 * 60
CLOSE_CODE_UNAUTHENTICATED = 4401
CLOSE_CODE_TIMEOUT = 4408


def parse_token(text: str | None) -> str | None:
    """Return the token of an authentication message, or None for any other message."""
    try:
        token = json.loads(text or "")["token"]
    except (ValueError, TypeError, KeyError, RecursionError):
        return None
    return token if isinstance(token, str) else None


class FeedConsumer(AsyncWebsocketConsumer):
    is_authenticated = False

    async def connect(self) -> None:
        self.close_task = asyncio.create_task(
            self.close_after_delay(AUTHENTICATION_TIMEOUT_SECONDS)
        )
        await self.accept()

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.is_authenticated:
            return
        self.close_task.cancel()
        token = parse_token(text_data)
        if token is None or await database_sync_to_async(find_user_by_token)(token) is None:
            await self.close(CLOSE_CODE_UNAUTHENTICATED)
            return

        await self.channel_layer.group_add(FEED_GROUP_NAME, self.channel_name)
        self.is_authenticated = True
        self.close_task = asyncio.create_task(self.close_after_delay(MAX_SESSION_SECONDS))
        await self.send(json.dumps({"type": "ready"}))

    async def disconnect(self, code: int) -> None:
        self.close_task.cancel()
        if self.is_authenticated:
            await self.channel_layer.group_discard(FEED_GROUP_NAME, self.channel_name)

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base class checks the database connections in a thread, once per socket per event.
        if message["type"] == "forward.event":
            await self.send(message["text"])
        else:
            await super().dispatch(message)

    async def close_after_delay(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(CLOSE_CODE_TIMEOUT)
