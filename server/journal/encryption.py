"""Model fields that are encrypted at rest with `settings.FIELD_ENCRYPTION_KEYS`."""

import json
from functools import cache
from typing import Any

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.db import models


@cache
def _build_cipher(keys: tuple[str, ...]) -> MultiFernet:
    return MultiFernet([Fernet(key) for key in keys])


def get_cipher() -> MultiFernet:
    return _build_cipher(tuple(settings.FIELD_ENCRYPTION_KEYS))


class EncryptedJSONField(models.Field):
    """Any JSON value, stored as a Fernet token. The database cannot filter or sort by it."""

    def get_internal_type(self) -> str:
        return "TextField"

    def get_prep_value(self, value: Any) -> str:
        return get_cipher().encrypt(json.dumps(value, ensure_ascii=False).encode()).decode()

    def from_db_value(self, token: str, *context: Any) -> Any:
        return json.loads(get_cipher().decrypt(token))
