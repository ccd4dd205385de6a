from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.body_limit import MAX_UPLOAD_BYTES, MEBIBYTE
from core.errors import ApiError
from core.serializers import CamelCaseSerializer
from sync.record_serializers import RecordIdField
from uploads.models import MediaPurpose


@extend_schema_field(OpenApiTypes.BINARY)
class UploadField(serializers.FileField):
    def to_internal_value(self, data: Any) -> Any:
        file = super().to_internal_value(data)
        if file.size > MAX_UPLOAD_BYTES:
            message = f"That photo is larger than {MAX_UPLOAD_BYTES // MEBIBYTE} MB."
            raise ApiError("payload_too_large", message, status_code=413)
        return file


class FormBooleanField(serializers.BooleanField):
    """Uses its default when omitted. DRF reads an omitted form field as an unticked checkbox."""

    default_empty_html: Any = serializers.empty


class UploadRequestSerializer(CamelCaseSerializer):
    file = UploadField()
    purpose = serializers.ChoiceField(MediaPurpose.choices, default=MediaPurpose.ROOM.value)
    blur_faces = FormBooleanField(default=True, help_text="Applies to community uploads only.")
    room_photo_id = RecordIdField(
        required=False, help_text="Deleting the RoomPhoto with this id also deletes the upload."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "room_photo_id" in attrs and attrs["purpose"] != MediaPurpose.ROOM:
            raise serializers.ValidationError({"roomPhotoId": "Applies to room uploads only."})
        return attrs


class MediaSerializer(CamelCaseSerializer):
    media_id = serializers.UUIDField(source="media.id")
    url = serializers.CharField(source="media.url", help_text="Relative to the API's origin.")
    width = serializers.IntegerField(source="media.width")
    height = serializers.IntegerField(source="media.height")
    blurred_face_count = serializers.IntegerField()


class MediaQuerySerializer(CamelCaseSerializer):
    variant = serializers.ChoiceField(["full", "thumbnail"], default="full")
