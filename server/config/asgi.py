"""Entry point of the API and the WebSocket: `uvicorn config.asgi:application`."""

import gc
import os
from importlib import import_module

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings

from core.asgi_handler import SyncViewHandler
from core.body_limit import BodySizeLimitMiddleware


def create_application() -> ProtocolTypeRouter:
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
    django.setup(set_prefix=False)

    # Consumers import models, which `django.setup` must load first.
    from community.routing import websocket_urlpatterns

    # Django would import the views during the first request.
    import_module(settings.ROOT_URLCONF)
    # Only a full collection frees a large response, which DRF leaves in a reference cycle. Without
    # the start-up objects, full collections are fast, and they run often enough to bound memory.
    gc.freeze()
    gc.collect()

    return ProtocolTypeRouter(
        {
            "http": BodySizeLimitMiddleware(SyncViewHandler()),
            "websocket": URLRouter(websocket_urlpatterns),
        }
    )


application = create_application()
