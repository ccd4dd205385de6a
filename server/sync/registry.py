"""The record types that `POST /sync` serves. Each app registers its own in `records.py`."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from django.db.models import QuerySet

from accounts.models import User
from sync.models import SyncRecord
from sync.record_serializers import RecordSerializer

DeletionHook = Callable[[User, QuerySet[Any]], None]


@dataclass(frozen=True, eq=False)
class RecordType:
    name: str
    serializer_class: type[RecordSerializer]
    is_deletable: bool
    before_delete: DeletionHook | None

    @property
    def model(self) -> type[SyncRecord]:
        model: type[SyncRecord] = self.serializer_class.Meta.model
        return model


RECORD_TYPES: dict[str, RecordType] = {}


def register_record_type(
    name: str,
    serializer_class: type[RecordSerializer],
    *,
    is_deletable: bool = True,
    before_delete: DeletionHook | None = None,
) -> None:
    """Serve `serializer_class` under the JSON key `name`, in sync and in the export.

    `before_delete(user, queryset)` runs in the push's transaction, with the rows being deleted.
    """
    RECORD_TYPES[name] = RecordType(name, serializer_class, is_deletable, before_delete)
