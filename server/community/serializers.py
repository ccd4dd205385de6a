"""Request validation, and the OpenAPI description of what `community.representations` builds."""

import uuid
from typing import Any

from rest_framework import serializers

from accounts.models import PET_STAGES
from community.models import Category, ReportReason, TargetType
from core.fields import TextField, TimestampField
from core.serializers import CamelCaseSerializer
from profiles.models import PetSpecies

MAX_POST_LENGTH = 2000
MAX_REPLY_LENGTH = 1000
MAX_POST_PHOTO_COUNT = 4
MAX_COVER_COUNT = 50
CONTENT_STATUSES = ["visible", "hidden"]


class ClientIdSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(
        source="content_id",
        default=uuid.uuid4,
        help_text="Repeating a request with the same id returns the existing content.",
    )


def require_text_or_photo(*, text: str, has_photo: bool) -> None:
    if not text and not has_photo:
        raise serializers.ValidationError({"text": ["Write something or add a photo."]})


class PostRequestSerializer(ClientIdSerializer):
    category = serializers.ChoiceField(Category.choices)
    text = TextField(max_length=MAX_POST_LENGTH, allow_blank=True)
    media_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_POST_PHOTO_COUNT, default=list
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        require_text_or_photo(text=attrs["text"], has_photo=bool(attrs["media_ids"]))
        return attrs


class ReplyRequestSerializer(ClientIdSerializer):
    text = TextField(max_length=MAX_REPLY_LENGTH, allow_blank=True)
    media_id = serializers.UUIDField(allow_null=True, default=None)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        require_text_or_photo(text=attrs["text"], has_photo=attrs["media_id"] is not None)
        return attrs


class FeedQuerySerializer(CamelCaseSerializer):
    category = serializers.ChoiceField(Category.choices, required=False)
    mine = serializers.BooleanField(
        required=False, help_text="List the caller's own posts, hidden ones included."
    )


class ReportRequestSerializer(CamelCaseSerializer):
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField()
    reason = serializers.ChoiceField(ReportReason.choices)


class BlockRequestSerializer(CamelCaseSerializer):
    blocked_id = serializers.UUIDField()


class CoverRegionSerializer(CamelCaseSerializer):
    """A rectangle in the photo's pixels."""

    x = serializers.IntegerField(min_value=0)
    y = serializers.IntegerField(min_value=0)
    width = serializers.IntegerField(min_value=1)
    height = serializers.IntegerField(min_value=1)


class CoverRequestSerializer(CamelCaseSerializer):
    regions = serializers.ListField(
        child=CoverRegionSerializer(), min_length=1, max_length=MAX_COVER_COUNT
    )


class CoverResponseSerializer(CamelCaseSerializer):
    media_id = serializers.UUIDField(source="id")
    url = serializers.CharField()


class MemberPetSerializer(CamelCaseSerializer):
    species = serializers.ChoiceField(PetSpecies.choices)
    stage = serializers.ChoiceField(PET_STAGES)
    accessories = serializers.ListField(child=serializers.CharField())


class ContentSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    author_id = serializers.UUIDField(allow_null=True, help_text="Null for a deleted member.")
    author_name = serializers.CharField()
    author_pet = MemberPetSerializer(allow_null=True)
    is_own = serializers.BooleanField()
    text = serializers.CharField(allow_blank=True)
    status = serializers.ChoiceField(CONTENT_STATUSES)
    is_under_review = serializers.BooleanField()
    created_at = TimestampField()


class PostSerializer(ContentSerializer):
    category = serializers.ChoiceField(Category.choices)
    media_ids = serializers.ListField(child=serializers.UUIDField())
    reply_count = serializers.IntegerField()
    heart_count = serializers.IntegerField()
    is_hearted = serializers.BooleanField()
    has_unread_replies = serializers.BooleanField(help_text="Always false for another's post.")


class ReplySerializer(ContentSerializer):
    post_id = serializers.UUIDField()
    media_id = serializers.UUIDField(allow_null=True)


class BlockSerializer(CamelCaseSerializer):
    blocked_id = serializers.UUIDField()
    display_name = serializers.CharField()
    pet = MemberPetSerializer(allow_null=True)
