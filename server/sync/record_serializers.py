"""The base of the serializers that validate and render one record type each."""

from typing import Any

from django.contrib.postgres.fields import ArrayField
from rest_framework import serializers

from core.fields import TextField
from core.serializers import CamelCaseModelSerializer
from sync.models import MAX_RECORD_ID_LENGTH, SyncRecord, validate_record_id


class RecordIdField(TextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_RECORD_ID_LENGTH, validators=[validate_record_id], **kwargs)


class RecordSerializer(CamelCaseModelSerializer):
    """Exposes every column of a SyncRecord model. All are required in both directions."""

    id: serializers.Field[Any, Any, Any, Any] = RecordIdField(source="record_id")

    class Meta:
        model: type[SyncRecord]
        exclude = ["user", "record_id"]
        # A push is an upsert, so uniqueness is not a validation rule.
        validators: list[Any] = []

    def get_fields(self) -> dict[str, Any]:
        fields = super().get_fields()
        for field in fields.values():
            field.required = True
        return fields

    def build_standard_field(self, field_name: str, model_field: Any) -> tuple[Any, dict[str, Any]]:
        field_class, field_options = super().build_standard_field(field_name, model_field)
        if isinstance(model_field, ArrayField):
            # DRF checks `max_length` before it validates each item, but `size` only afterwards.
            field_options["max_length"] = model_field.size
        return field_class, field_options


class MediaRecordSerializer(RecordSerializer):
    media_id = serializers.UUIDField(allow_null=True)

    class Meta(RecordSerializer.Meta):
        exclude = [*RecordSerializer.Meta.exclude, "media"]


def create_singleton_id_field(record_id: str) -> serializers.ChoiceField:
    """Return the `id` field of a type that has one record per member."""
    return serializers.ChoiceField([record_id], source="record_id")
