"""Development settings: local servers, public secrets, console mail and test logins."""

import os

os.environ.setdefault("SECRET_KEY", "development-only")
os.environ.setdefault("FIELD_ENCRYPTION_KEYS", "ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE=")
os.environ.setdefault("ALLOWED_HOSTS", "*")
os.environ.setdefault("DATABASE_URL", "postgres:///sunpatch")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("DEFAULT_FROM_EMAIL", "Sunpatch <hello@sunpatch.test>")

from config.settings.base import *

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
ROOT_URLCONF = "dev.urls"
ROOM_ANALYSER = env.str("ROOM_ANALYSER", default=ROOM_ANALYSER)
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"]["login_code"] = None

# The browser preview is served from another origin. A phone needs no CORS.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["Content-Disposition", "Retry-After"]
