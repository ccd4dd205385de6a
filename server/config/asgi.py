"""Entry point of the API and the WebSocket: `uvicorn config.asgi:application`."""

import os

import django
from channels.routing import ProtocolTypeRouter, URLRouter

from core.asgi_handler import SyncViewHandler
from core.body_limit import BodySizeLimitMiddleware


def create_application() -> ProtocolTypeRouter:
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
    django.setup(set_prefix=False)

    # Consumers import models, which `django.setup` must load first.
    from community.routing import websocket_urlpatterns

    return ProtocolTypeRouter(
        {
            "http": BodySizeLimitMiddleware(SyncViewHandler()),
            "websocket": URLRouter(websocket_urlpatterns),
        }
    )


application = create_application()
