from typing import Any

from django.urls import path

from community.consumers import FeedConsumer

# django-stubs types the second argument of `path` as an HTTP view.
feed_application: Any = FeedConsumer.as_asgi()

websocket_urlpatterns: list[Any] = [path("ws", feed_application)]
