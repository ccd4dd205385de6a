"""Settings shared by every environment.

Secrets and addresses default to empty, so commands that need none (`analyse_photos`,
`spectacular`) run without an environment. `production` requires all of them.
"""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ

env = environ.Env()

BASE_DIRECTORY = Path(__file__).resolve().parents[2]

DEBUG = False
SECRET_KEY: str = env.str("SECRET_KEY", default="")
# Fernet keys. The first encrypts; all of them decrypt.
FIELD_ENCRYPTION_KEYS: list[str] = env.list("FIELD_ENCRYPTION_KEYS", default=[])
ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS", default=[])

INSTALLED_APPS = [
    "drf_spectacular",
    "core",
    "accounts",
    "uploads",
    "sync",
    "profiles",
    "goals",
    "progress",
    "journal",
    "relax",
    "rooms",
    "community",
    "privacy",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
LANGUAGE_CODE = "en-gb"
TIME_ZONE = "UTC"
USE_I18N = False

# PostgreSQL. Each request in progress has its own thread, so a pool limits the connections.

DATABASES: dict[str, dict[str, Any]] = {
    "default": env.db_url_config(env.str("DATABASE_URL", default="postgres://"))
}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {}).update(
    connect_timeout=5,
    # Django's default of None would disable the statements of `core.prepared_query`.
    prepare_threshold=5,
    pool={
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": 5,
        # The default backs off for minutes, which would delay the recovery after an outage.
        "reconnect_timeout": 5,
    },
)

# Redis. Deployments that share one server need different prefixes.

REDIS_URL: str = env.str("REDIS_URL", default="")
REDIS_KEY_PREFIX: str = env.str("REDIS_KEY_PREFIX", default="sunpatch")

CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "KEY_PREFIX": f"{REDIS_KEY_PREFIX}:cache",
        "OPTIONS": {"socket_connect_timeout": 2, "socket_timeout": 2},
    }
}
CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": f"{REDIS_KEY_PREFIX}:channels"},
    }
}

# Celery

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:celery:",
    "socket_connect_timeout": 2,
    # Without a limit, a request that publishes a task blocks while Redis is unreachable.
    "max_retries": 0,
}
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
# A task whose process is killed runs again only when both of these are set.
CELERY_TASK_ACKS_LATE = True
CELERY_TASK_REJECT_ON_WORKER_LOST = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": interval}
    for task, interval in [
        ("accounts.tasks.delete_expired_login_codes", timedelta(hours=1)),
        ("community.tasks.notify_moderators", timedelta(minutes=10)),
        ("privacy.tasks.purge_deleted_accounts", timedelta(minutes=10)),
        ("rooms.tasks.delete_orphaned_attempts", timedelta(hours=1)),
        ("uploads.tasks.delete_unattached_media", timedelta(hours=1)),
        ("uploads.tasks.retry_file_deletions", timedelta(hours=1)),
    ]
}

# Mail

EMAIL_URL: str = env.str("EMAIL_URL", default="")
if EMAIL_URL:
    vars().update(env.email_url_config(EMAIL_URL))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL: str = env.str("DEFAULT_FROM_EMAIL", default="")

# Media

MEDIA_ROOT: str = env.str("MEDIA_ROOT", default=str(BASE_DIRECTORY / "var" / "media"))
FILE_UPLOAD_PERMISSIONS = 0o600
S3_BUCKET_NAME: str = env.str("S3_BUCKET_NAME", default="")
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}
}
if S3_BUCKET_NAME:
    from botocore.config import Config

    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": S3_BUCKET_NAME,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            "region_name": env.str("S3_REGION_NAME", default=None),
            "client_config": Config(
                connect_timeout=3, read_timeout=10, retries={"max_attempts": 1}
            ),
        },
    }

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.DepthLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.negotiation.SingleRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "core.schema.ApiSchema",
    "DEFAULT_THROTTLE_RATES": {"login_code": "30/hour", "export": "10/hour"},
    "EXCEPTION_HANDLER": "core.error_handlers.handle_api_exception",
    "NUM_PROXIES": env.int("NUM_PROXIES", default=1),
    "UNAUTHENTICATED_USER": None,
    # An error message can quote a lone surrogate, which only a JSON escape can represent.
    "UNICODE_JSON": False,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Sunpatch API",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/",
    "CAMELIZE_NAMES": True,
    # Enums stay inline, so fields that share a name (`status`) cannot collide as components.
    "POSTPROCESSING_HOOKS": ["drf_spectacular.hooks.postprocess_schema_enum_id_removal"],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "GET_LIB_DOC_EXCLUDES": "core.schema.get_undocumented_classes",
}

# Room analysis and community

ROOM_ANALYSER = "rooms.analysis.analyser.ModelRoomAnalyser"
MODEL_DIRECTORY = Path(env.str("MODEL_DIRECTORY", default=str(BASE_DIRECTORY / "var" / "models")))
# None selects the list that ships with the community app.
COMMUNITY_HELD_TERMS: list[str] | None = env.list("COMMUNITY_HELD_TERMS", default=None)

# Logging

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        # Replaces Django's default handlers, which mail request details to ADMINS.
        "django": {"handlers": [], "level": "WARNING"},
        "privacy": {"level": "INFO"},
    },
}
