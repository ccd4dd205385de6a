from collections import deque
from concurrent.futures import ThreadPoolExecutor

from asgiref.sync import ThreadSensitiveContext, sync_to_async
from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, Scope
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase

MAX_IDLE_THREAD_COUNT = 16


class SyncViewHandler(ASGIHandler):
    """Django's ASGI handler, for a project whose views are all synchronous.

    The base class starts a thread for each request and switches to it for each middleware hook,
    which takes longer than most views do. This class reuses idle threads, and runs the middleware
    and the view in one call. Each request in progress still has its own thread.
    """

    def __init__(self) -> None:
        super().__init__()
        # The thread of a discarded executor exits when the executor is garbage collected.
        self.idle_executors: deque[ThreadPoolExecutor] = deque(maxlen=MAX_IDLE_THREAD_COUNT)

    async def __call__(
        self, scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        executor = self.idle_executors.pop() if self.idle_executors else ThreadPoolExecutor(1)
        async with ThreadSensitiveContext(executor=executor):
            await super().__call__(scope, receive, send)
        self.idle_executors.append(executor)

    def load_middleware(self, is_async: bool = False) -> None:
        super().load_middleware(is_async=False)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        return await sync_to_async(self.get_response)(request)
