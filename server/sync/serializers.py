"""The request and response of `POST /sync`."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import PET_STAGES
from core.fields import TextField, TimestampField
from core.serializers import CamelCaseSerializer
from sync.record_serializers import RecordIdField
from sync.registry import RECORD_TYPES

MAX_PUSH_COUNT = 500
MAX_SAFE_INTEGER = 2**53 - 1


class CountField(serializers.IntegerField):
    def __init__(self) -> None:
        super().__init__(min_value=0, max_value=MAX_SAFE_INTEGER)


class RecordSetSerializer(CamelCaseSerializer):
    def get_fields(self) -> dict[str, Any]:
        return {
            name: record_type.serializer_class(many=True, required=False)
            for name, record_type in RECORD_TYPES.items()
        }


class TombstoneSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(list(RECORD_TYPES), source="type_name")
    id = RecordIdField(source="record_id")
    deleted_at = TimestampField()


def _require_identified_items(items: object) -> None:
    """Check only what a Rejection needs. `sync.changes` validates each item separately."""
    if not isinstance(items, list) or not all(
        isinstance(item, dict) and isinstance(item.get("id"), str) for item in items
    ):
        raise serializers.ValidationError("Expected a list of objects, each with a string id.")


@extend_schema_field(RecordSetSerializer)
class RecordSetField(serializers.Field[Any, Any, Any, Any]):
    """Records in their JSON form, grouped by type."""

    def to_internal_value(self, data: object) -> object:
        if not isinstance(data, dict):
            raise serializers.ValidationError("Expected an object with one list per record type.")
        for records in data.values():
            _require_identified_items(records)
        return data

    def to_representation(self, value: object) -> object:
        return value


@extend_schema_field(TombstoneSerializer(many=True))
class PushedTombstonesField(serializers.Field[Any, Any, Any, Any]):
    def to_internal_value(self, data: object) -> object:
        _require_identified_items(data)
        return data


class ProgressSnapshotSerializer(CamelCaseSerializer):
    total_xp = CountField()
    current_streak = CountField()
    longest_streak = CountField()
    last_active_date = serializers.DateField(allow_null=True)
    level = CountField()
    stage = serializers.ChoiceField(PET_STAGES)


class SyncRequestSerializer(CamelCaseSerializer):
    cursor = CountField()
    sync_epoch = TextField(max_length=64, allow_null=True)
    records = RecordSetField()
    tombstones = PushedTombstonesField()
    snapshot = ProgressSnapshotSerializer(allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        change_count = sum(map(len, attrs["records"].values())) + len(attrs["tombstones"])
        if change_count > MAX_PUSH_COUNT:
            raise serializers.ValidationError(
                f"A push holds at most {MAX_PUSH_COUNT} records and tombstones, got {change_count}."
            )
        return attrs


class RejectionSerializer(CamelCaseSerializer):
    type = serializers.CharField()
    id = serializers.CharField()
    code = serializers.CharField()
    message = serializers.CharField()


class AccountStatusSerializer(CamelCaseSerializer):
    is_moderator = serializers.BooleanField()
    suspended = serializers.BooleanField()
    authored_reply_count = serializers.IntegerField()


class SyncResponseSerializer(CamelCaseSerializer):
    cursor = serializers.IntegerField(source="page.cursor")
    has_more = serializers.BooleanField(source="page.has_more")
    sync_epoch = serializers.CharField(source="user.sync_epoch")
    server_time = TimestampField()
    records = RecordSetField(source="page.records")
    tombstones = TombstoneSerializer(many=True, source="page.tombstones")
    rejections = RejectionSerializer(many=True)
    account = AccountStatusSerializer(source="user")
