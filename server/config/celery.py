"""Entry point of the worker and the scheduler: `celery --app config worker`."""

import os

from celery import Celery

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery("sunpatch")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
