import os
import secrets
import subprocess
import sys

import pytest
from cryptography.fernet import Fernet
from django.conf import settings

# The commands below open no connection, so no server is needed at these addresses.
ENVIRONMENT = {
    "PATH": os.environ["PATH"],
    "DJANGO_SETTINGS_MODULE": "config.settings.production",
    "SECRET_KEY": secrets.token_urlsafe(50),
    "FIELD_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
    "ALLOWED_HOSTS": "api.sunpatch.invalid",
    "DATABASE_URL": "postgres://database.invalid/sunpatch",
    "REDIS_URL": "redis://redis.invalid",
    "EMAIL_URL": "smtp+tls://mail.invalid:587",
    "DEFAULT_FROM_EMAIL": "hello@sunpatch.invalid",
    "S3_BUCKET_NAME": "sunpatch",
    "MODEL_DIRECTORY": str(settings.MODEL_DIRECTORY),
}


def run_python(*arguments, **variables):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIRECTORY,
        env=ENVIRONMENT | variables,
        capture_output=True,
        text=True,
    )


def test_production_settings_pass_the_deployment_checks():
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


def test_production_application_imports_no_development_package():
    script = (
        "import sys, config.asgi, config.urls; print({'dev', 'corsheaders'} & set(sys.modules))"
    )

    assert run_python("-c", script).stdout == "set()\n"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("EMAIL_URL", ""),
        ("DATABASE_URL", ""),
        ("FIELD_ENCRYPTION_KEYS", "too-short"),
    ],
)
def test_startup_error_names_the_invalid_variable(name, value):
    result = run_python("-c", "import config.asgi", **{name: value})

    assert name in result.stderr.splitlines()[-1]
