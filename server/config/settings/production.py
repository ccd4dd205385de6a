"""Settings of a deployed server, behind a proxy that terminates TLS."""

from cryptography.fernet import Fernet, MultiFernet
from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *

REQUIRED_VARIABLES = [
    "SECRET_KEY",
    "FIELD_ENCRYPTION_KEYS",
    "ALLOWED_HOSTS",
    "DATABASE_URL",
    "REDIS_URL",
    "EMAIL_URL",
    "DEFAULT_FROM_EMAIL",
    "S3_BUCKET_NAME" if S3_BUCKET_NAME else "MEDIA_ROOT",
]
if missing_variables := [name for name in REQUIRED_VARIABLES if not env.str(name, default="")]:
    raise ImproperlyConfigured(f"Set the environment variables {', '.join(missing_variables)}")

try:
    MultiFernet(map(Fernet, FIELD_ENCRYPTION_KEYS))
except ValueError as error:
    raise ImproperlyConfigured(f"FIELD_ENCRYPTION_KEYS holds an invalid key: {error}") from error

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

LOGGING["formatters"]["default"]["class"] = "core.log_formatters.ContentFreeFormatter"
# Uvicorn's own handlers would print exception messages and client IP addresses.
LOGGING["loggers"]["uvicorn"] = {"handlers": [], "level": "WARNING", "propagate": True}
LOGGING["loggers"]["uvicorn.access"] = {"handlers": [], "propagate": False}
