"""The record types that `POST /sync` serves. Each app registers its own in `records.py`."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from typing import Any

from django.db.models import QuerySet
from rest_framework import serializers

from accounts.models import User
from core.fields import TimestampField
from core.serializers import get_shared_serializer
from core.timestamps import FormatTimestamp
from sync.models import SyncRecord
from sync.record_serializers import RecordSerializer

ROW_BATCH_SIZE = 200
# The selected column of such a field already has its JSON form.
PLAIN_FIELD_CLASSES = (serializers.CharField, serializers.IntegerField, TimestampField)

DeletionHook = Callable[[User, QuerySet[Any]], None]


@dataclass(frozen=True, eq=False)
class RecordType:
    name: str
    serializer_class: type[RecordSerializer]
    is_deletable: bool
    before_delete: DeletionHook | None

    @property
    def model(self) -> type[SyncRecord]:
        return self.serializer_class.Meta.model

    def read_records(self, user: User) -> Iterator[dict[str, Any]]:
        """Yield the JSON form of every record of `user`, through a server-side cursor."""
        return self._serialize_rows(self._select_rows(user).iterator(ROW_BATCH_SIZE))

    def list_records(self, user: User, record_ids: list[str]) -> list[dict[str, Any]]:
        """Return the JSON form of the records with `record_ids`, in one round trip."""
        return list(self._serialize_rows(self._select_rows(user).filter(record_id__any=record_ids)))

    def _select_rows(self, user: User) -> QuerySet[SyncRecord, tuple[Any, ...]]:
        """Select one column per serializer field, in the order of first sync."""
        columns = [
            FormatTimestamp(field.source)
            if isinstance(field, TimestampField)
            else str(field.source)
            for field in get_shared_serializer(self.serializer_class).fields.values()
        ]
        return self.model.objects.filter(user=user).order_by("pk").values_list(*columns)

    def _serialize_rows(self, rows: Iterable[tuple[Any, ...]]) -> Iterator[dict[str, Any]]:
        # Tuples avoid the cost of model instances and of the serializer's attribute lookups.
        fields = get_shared_serializer(self.serializer_class).fields
        names = list(fields)
        converted_fields = [
            (name, field)
            for name, field in fields.items()
            if not isinstance(field, PLAIN_FIELD_CLASSES)
        ]
        for row in rows:
            record = dict(zip(names, row, strict=True))
            for name, field in converted_fields:
                if record[name] is not None:
                    record[name] = field.to_representation(record[name])
            yield record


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
