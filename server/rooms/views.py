from dataclasses import asdict

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from accounts.models import User
from core.errors import ApiError
from core.serializers import validate_data
from rooms.attempts import start_attempt, wait_for_attempt
from rooms.models import Room
from rooms.plans import find_coverage_grid, suggest_plan
from rooms.serializers import (
    AnalysisPendingSerializer,
    AnalysisRequestSerializer,
    AnalysisResultSerializer,
    PlanRequestSerializer,
    SuggestedPlanSerializer,
)
from uploads.models import Media, MediaPurpose


def get_room(user: User, room_id: str) -> Room:
    room = Room.objects.filter(user=user, record_id=room_id).first()
    if room is None:
        raise ApiError("room_not_found", "We couldn't find that room.", status_code=404)
    return room


class RoomAnalysisView(APIView):
    @extend_schema(
        operation_id="analyseRoom",
        request=AnalysisRequestSerializer,
        responses={200: AnalysisResultSerializer, 202: AnalysisPendingSerializer},
    )
    def post(self, request: Request, room_id: str) -> Response:
        """Rate an uploaded photo and suggest a plan. After a 202, repeat the same request."""
        user = get_user(request)
        body = validate_data(AnalysisRequestSerializer, request.data)
        room = get_room(user, room_id)
        room_media = Media.objects.filter(owner=user, purpose=MediaPurpose.ROOM)
        media = room_media.filter(id=body["media_id"]).first()
        if media is None:
            raise ApiError("media_not_found", "We couldn't find that photo.", status_code=404)

        attempt = start_attempt(user=user, media=media, attempt_id=body.get("attempt_id", ""))
        attempt = wait_for_attempt(attempt)
        if attempt.severity is None:
            return Response(AnalysisPendingSerializer(attempt).data, status=202)

        plan = suggest_plan(
            room=room,
            severity=attempt.severity,
            coverage_grid=attempt.coverage_grid,
            preferences=body.get("preferences"),
        )
        result = {**asdict(plan), "retake_reason": attempt.retake_reason}
        return Response(AnalysisResultSerializer(result).data)


class RoomPlansView(APIView):
    @extend_schema(
        operation_id="suggestPlan", request=PlanRequestSerializer, responses=SuggestedPlanSerializer
    )
    def post(self, request: Request, room_id: str) -> Response:
        """Suggest a plan for a severity that the member chose. Nothing is stored."""
        user = get_user(request)
        body = validate_data(PlanRequestSerializer, request.data)
        media_id = body.get("media_id")
        plan = suggest_plan(
            room=get_room(user, room_id),
            severity=body["severity"],
            coverage_grid=find_coverage_grid(user=user, media_id=media_id) if media_id else None,
            preferences=body.get("preferences"),
        )
        return Response(SuggestedPlanSerializer(plan).data)
