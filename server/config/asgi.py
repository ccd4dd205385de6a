"""Entry point of the API and the WebSocket: `uvicorn config.asgi:application`."""

import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

from core.body_limit import BodySizeLimitMiddleware


def create_application() -> ProtocolTypeRouter:
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
    http_application = get_asgi_application()

    # Consumers import models, which `get_asgi_application` must load first.
    from community.routing import websocket_urlpatterns

    return ProtocolTypeRouter(
        {
            "http": BodySizeLimitMiddleware(http_application),
            "websocket": URLRouter(websocket_urlpatterns),
        }
    )


application = create_application()
