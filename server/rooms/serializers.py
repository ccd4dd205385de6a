"""Request and response bodies of the analysis and plan endpoints."""

from rest_framework import serializers

from core.fields import TextField
from core.serializers import CamelCaseSerializer
from rooms.models import (
    MAX_SEVERITY,
    MAX_STEP_AREA_LENGTH,
    MAX_STEP_DETAIL_LENGTH,
    MAX_STEP_MINUTES,
    MAX_STEP_ORDER,
    MAX_STEP_TEXT_LENGTH,
    MIN_SEVERITY,
    RETAKE_REASON_CHOICES,
)
from rooms.planning.preferences import SESSION_MINUTES_CHOICES, IntendedUse, RoomContents, RoomType
from sync.record_serializers import RecordIdField


class PlanPreferencesSerializer(CamelCaseSerializer):
    """An absent field is an unanswered question."""

    room_type = serializers.ChoiceField(RoomType.values, required=False)
    contents = serializers.ListField(
        child=serializers.ChoiceField(RoomContents.values),
        max_length=len(RoomContents),
        required=False,
    )
    session_minutes = serializers.ChoiceField(SESSION_MINUTES_CHOICES, required=False)
    has_limited_mobility = serializers.BooleanField(required=False)
    is_exit_blocked = serializers.BooleanField(required=False)
    is_heat_source_blocked = serializers.BooleanField(required=False)
    intended_use = serializers.ChoiceField(IntendedUse.values, required=False)


class RegionSerializer(CamelCaseSerializer):
    """A rectangle in fractions of the photo's width and height."""

    x = serializers.FloatField(min_value=0, max_value=1)
    y = serializers.FloatField(min_value=0, max_value=1)
    width = serializers.FloatField(min_value=0, max_value=1)
    height = serializers.FloatField(min_value=0, max_value=1)


class SuggestedStepSerializer(CamelCaseSerializer):
    order = serializers.IntegerField(min_value=1, max_value=MAX_STEP_ORDER)
    text = TextField(max_length=MAX_STEP_TEXT_LENGTH)
    detail = TextField(max_length=MAX_STEP_DETAIL_LENGTH, allow_null=True)
    est_minutes = serializers.IntegerField(min_value=1, max_value=MAX_STEP_MINUTES)
    area = TextField(max_length=MAX_STEP_AREA_LENGTH, allow_null=True)


class SuggestedPlanSerializer(CamelCaseSerializer):
    severity = serializers.IntegerField(min_value=MIN_SEVERITY, max_value=MAX_SEVERITY)
    summary = serializers.CharField()
    start_region = RegionSerializer(allow_null=True)
    steps = SuggestedStepSerializer(many=True)


class AnalysisResultSerializer(SuggestedPlanSerializer):
    retake_reason = serializers.ChoiceField(RETAKE_REASON_CHOICES, allow_null=True)


class AnalysisPendingSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(["pending"])


class AnalysisRequestSerializer(CamelCaseSerializer):
    """`preferences` defaults to the room's. A new `attemptId` runs the analyser again."""

    media_id = serializers.UUIDField()
    attempt_id = RecordIdField(required=False)
    preferences = PlanPreferencesSerializer(required=False)


class PlanRequestSerializer(CamelCaseSerializer):
    """`preferences` defaults to the room's. An analysed `mediaId` adds the start region."""

    severity = serializers.IntegerField(min_value=MIN_SEVERITY, max_value=MAX_SEVERITY)
    media_id = serializers.UUIDField(required=False, allow_null=True)
    preferences = PlanPreferencesSerializer(required=False)
