import asyncio
import threading

import pytest
from asgiref.testing import ApplicationCommunicator
from django.db import connections
from django.http import HttpResponse
from django.urls import path

from core.asgi_handler import SyncViewHandler

# Django checks its database connections at the start of each request.
pytestmark = [pytest.mark.django_db, pytest.mark.urls(__name__)]

barrier = threading.Barrier(2, timeout=30)


def get_thread_name(request):
    return HttpResponse(threading.current_thread().name)


def wait_for_other_request(request):
    barrier.wait()
    return HttpResponse()


def hold_connection(request):
    """Open a database connection, then wait at `barrier` twice."""
    connections["default"].ensure_connection()
    request.scope["connection"] = connections["default"]
    barrier.wait()
    barrier.wait()
    return HttpResponse()


urlpatterns = [
    path("thread", get_thread_name),
    path("wait", wait_for_other_request),
    path("connection", hold_connection),
]


async def start_request(handler, request_path):
    scope = {"type": "http", "method": "GET", "path": request_path, "headers": []}
    communicator = ApplicationCommunicator(handler, scope)
    await communicator.send_input({"type": "http.request"})
    return communicator


async def send_request(handler, request_path):
    communicator = await start_request(handler, request_path)
    response = await communicator.receive_output(60) | await communicator.receive_output(60)
    await communicator.wait(60)
    return response


async def disconnect_during_view(handler):
    communicator = await start_request(handler, "/connection")
    await asyncio.to_thread(barrier.wait)
    await communicator.send_input({"type": "http.disconnect"})
    await communicator.receive_nothing()
    return communicator


async def finish_view(communicator):
    await asyncio.to_thread(barrier.wait)
    await communicator.wait(60)


async def test_consecutive_requests_reuse_a_thread():
    handler = SyncViewHandler()

    first_response = await send_request(handler, "/thread")
    second_response = await send_request(handler, "/thread")

    assert first_response["body"] == second_response["body"]


async def test_blocked_view_does_not_block_another_request():
    handler = SyncViewHandler()
    await send_request(handler, "/thread")

    responses = await asyncio.gather(send_request(handler, "/wait"), send_request(handler, "/wait"))

    assert [response["status"] for response in responses] == [200, 200]


async def test_response_passes_through_the_middleware():
    response = await send_request(SyncViewHandler(), "/thread")

    assert (b"X-Frame-Options", b"DENY") in response["headers"]


async def test_view_of_a_disconnected_client_does_not_block_another_request():
    handler = SyncViewHandler()
    communicator = await disconnect_during_view(handler)

    response = await send_request(handler, "/thread")
    await finish_view(communicator)

    assert response["status"] == 200


async def test_connection_is_released_after_a_client_disconnects():
    communicator = await disconnect_during_view(SyncViewHandler())

    await finish_view(communicator)

    assert communicator.scope["connection"].connection is None
