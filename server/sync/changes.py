"""Validation of pushed records and tombstones, each on its own, so that none blocks another."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from rest_framework.exceptions import ValidationError

from core.serializers import validate_data
from core.validation import describe_validation_error
from sync.registry import RECORD_TYPES, RecordType
from sync.serializers import TombstoneSerializer

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class Change:
    record_type: RecordType
    record_id: str
    changed_at: datetime
    # Column values by name, or None for a deletion.
    values: dict[str, Any] | None


@dataclass(frozen=True)
class Rejection:
    type: str
    id: str
    code: str
    message: str


def parse_changes(
    records: dict[str, list[JsonObject]], tombstones: list[JsonObject]
) -> tuple[list[Change], list[Rejection]]:
    results = [
        _parse_record(type_name, record)
        for type_name, records_of_type in records.items()
        for record in records_of_type
    ] + [_parse_tombstone(tombstone) for tombstone in tombstones]
    changes = [result for result in results if isinstance(result, Change)]
    rejections = [result for result in results if isinstance(result, Rejection)]
    return changes, rejections


def _parse_record(type_name: str, record: JsonObject) -> Change | Rejection:
    record_type = RECORD_TYPES.get(type_name)
    if record_type is None:
        return Rejection(type_name, record["id"], "unknown_type", "Unknown record type.")
    try:
        values = validate_data(record_type.serializer_class, record)
    except ValidationError as error:
        return _reject_invalid_item(type_name, record, error)
    return Change(record_type, values.pop("record_id"), values.pop("updated_at"), values)


def _parse_tombstone(tombstone: JsonObject) -> Change | Rejection:
    try:
        values = validate_data(TombstoneSerializer, tombstone)
    except ValidationError as error:
        return _reject_invalid_item(str(tombstone.get("type")), tombstone, error)
    record_type = RECORD_TYPES[values["type_name"]]
    if not record_type.is_deletable:
        message = f"A {record_type.name} record cannot be deleted."
        return Rejection(record_type.name, tombstone["id"], "not_deletable", message)
    return Change(record_type, values["record_id"], values["deleted_at"], values=None)


def _reject_invalid_item(type_name: str, item: JsonObject, error: ValidationError) -> Rejection:
    return Rejection(type_name, item["id"], "validation_error", describe_validation_error(error))
