import json

import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application
from core.body_limit import MAX_BODY_BYTES, MAX_UPLOAD_BYTES, MEBIBYTE

# Django checks its database connections at the start of each request.
pytestmark = pytest.mark.django_db


async def post_chunks(path, chunks, headers=()):
    """Send an unauthenticated request to the ASGI application, and return its status and code."""
    scope = {"type": "http", "method": "POST", "path": path, "headers": list(headers)}
    communicator = ApplicationCommunicator(application, scope)
    for chunk in chunks:
        await communicator.send_input(
            {"type": "http.request", "body": chunk, "more_body": bool(chunk)}
        )
    start, body = await communicator.receive_output(30), await communicator.receive_output(30)
    await communicator.wait(30)
    return start["status"], json.loads(body["body"])["code"]


@pytest.mark.parametrize(
    ("path", "byte_count"), [("/sync", MAX_BODY_BYTES + 1), ("/media", 6 * MEBIBYTE)]
)
async def test_excessive_content_length_is_rejected_before_the_body_arrives(path, byte_count):
    result = await post_chunks(path, [], headers=[(b"content-length", b"%d" % byte_count)])

    assert result == (413, "payload_too_large")


async def test_chunked_body_is_rejected_as_soon_as_it_exceeds_the_limit():
    assert await post_chunks("/sync", [bytes(MEBIBYTE)] * 3) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("path", "byte_count"), [("/sync", MAX_BODY_BYTES), ("/media", MAX_UPLOAD_BYTES)]
)
async def test_body_at_the_limit_reaches_the_view(path, byte_count):
    assert await post_chunks(path, [bytes(byte_count), b""]) == (401, "not_authenticated")
