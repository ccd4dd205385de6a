"""Settings of the pytest suite: PostgreSQL, with in-process replacements for Redis."""

from dev.settings import *

# Tests exercise the production routes, which have no test logins.
ROOT_URLCONF = "config.urls"
ROOM_ANALYSER = "dev.fake_analyser.FakeRoomAnalyser"

CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True

REST_FRAMEWORK["TEST_REQUEST_DEFAULT_FORMAT"] = "json"
