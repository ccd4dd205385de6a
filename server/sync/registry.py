"""The record types that `POST /sync` serves. Each app registers its own in `records.py`."""

from collections.abc import Callable, Iterator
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

    def read_records(self, user: User, **filters: object) -> Iterator[dict[str, Any]]:
        """Yield the JSON form of the matching records of `user`, in the order of first sync."""
        # Each field maps to one column, so tuples replace model instances and attribute lookups.
        fields = get_shared_serializer(self.serializer_class).fields
        names = list(fields)
        columns = [
            FormatTimestamp(field.source)
            if isinstance(field, TimestampField)
            else str(field.source)
            for field in fields.values()
        ]
        converted_fields = [
            (name, field)
            for name, field in fields.items()
            if not isinstance(field, PLAIN_FIELD_CLASSES)
        ]
        rows = self.model.objects.filter(user=user, **filters).order_by("pk").values_list(*columns)
        for row in rows.iterator(ROW_BATCH_SIZE):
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
