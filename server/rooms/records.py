"""The record types of this app that `POST /sync` serves."""

from django.db.models import Q, QuerySet
from rest_framework import serializers

from accounts.models import User
from rooms.models import Plan, PlanStep, Room, RoomPhoto
from rooms.serializers import PlanPreferencesSerializer, RegionSerializer, SuggestedStepSerializer
from sync.record_serializers import MediaRecordSerializer, RecordSerializer
from sync.registry import register_record_type
from uploads.models import Media

MAX_SUGGESTED_STEP_COUNT = 20


class RoomSerializer(RecordSerializer):
    plan_preferences = PlanPreferencesSerializer()

    class Meta(RecordSerializer.Meta):
        model = Room


class RoomPhotoSerializer(MediaRecordSerializer):
    start_region = RegionSerializer(allow_null=True)
    suggested_steps = serializers.ListField(
        child=SuggestedStepSerializer(), max_length=MAX_SUGGESTED_STEP_COUNT
    )

    class Meta(MediaRecordSerializer.Meta):
        model = RoomPhoto


class PlanSerializer(RecordSerializer):
    class Meta(RecordSerializer.Meta):
        model = Plan


class PlanStepSerializer(RecordSerializer, SuggestedStepSerializer):
    class Meta(RecordSerializer.Meta):
        model = PlanStep


def delete_room_media(user: User, rooms: QuerySet[Room]) -> None:
    """Also covers photos that the deleting phone has not pulled, and so cannot delete itself."""
    photos = RoomPhoto.objects.filter(user=user, room_id__in=rooms.values("record_id"))
    Media.objects.filter(
        Q(id__in=photos.values("media_id")) | Q(record_id__in=photos.values("record_id")),
        owner=user,
    ).delete()


register_record_type("room", RoomSerializer, before_delete=delete_room_media)
register_record_type("roomPhoto", RoomPhotoSerializer)
register_record_type("plan", PlanSerializer)
register_record_type("planStep", PlanStepSerializer)
