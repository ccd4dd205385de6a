"""Request size limits. Django's ASGI handler reads a whole body before any view can reject it."""

import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

MEBIBYTE = 1024 * 1024
MAX_BODY_BYTES = 2 * MEBIBYTE
MAX_UPLOAD_BYTES = 5 * MEBIBYTE
MULTIPART_OVERHEAD_BYTES = 64 * 1024
UPLOAD_PATH = "/media"

Scope = dict[str, Any]
Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class _BodyTooLargeError(Exception):
    pass


class BodySizeLimitMiddleware:
    """Answers 413 as soon as Content-Length or the received bytes exceed the path's limit."""

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_upload = scope["path"] == UPLOAD_PATH
        max_bytes = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES if is_upload else MAX_BODY_BYTES
        if int(dict(scope["headers"]).get(b"content-length", 0)) > max_bytes:
            await _send_too_large_response(send, max_bytes)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise _BodyTooLargeError
            return message

        try:
            await self.application(scope, receive_within_limit, send)
        except _BodyTooLargeError:
            await _send_too_large_response(send, max_bytes)


async def _send_too_large_response(send: Send, max_bytes: int) -> None:
    message = f"That's too large to send. The limit is {max_bytes // MEBIBYTE} MB."
    body = json.dumps({"code": "payload_too_large", "message": message}).encode()
    headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": body})
