import asyncio
import threading

import pytest
from asgiref.testing import ApplicationCommunicator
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


urlpatterns = [path("thread", get_thread_name), path("wait", wait_for_other_request)]


async def send_request(handler, request_path):
    scope = {"type": "http", "method": "GET", "path": request_path, "headers": []}
    communicator = ApplicationCommunicator(handler, scope)
    await communicator.send_input({"type": "http.request"})
    response = await communicator.receive_output(60) | await communicator.receive_output(60)
    await communicator.wait(60)
    return response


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
