from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from community.models import ModerationAction, ModerationCase
from community.moderation.actions import apply_action, revert_action
from community.moderation.serializers import (
    ModerationActionRequestSerializer,
    ModerationActionSerializer,
    ModerationCaseSerializer,
)
from community.pagination import CURSOR_PARAMETER, create_page_response, create_page_serializer
from community.permissions import IsModerator
from core.serializers import validate_data


class ModeratorView(APIView):
    permission_classes = [IsModerator]


class CaseListView(ModeratorView):
    @extend_schema(
        operation_id="listModerationCases",
        parameters=[CURSOR_PARAMETER],
        responses=create_page_serializer(ModerationCaseSerializer),
    )
    def get(self, request: Request) -> Response:
        """List open cases about other members: those reported as unsafe first, then the oldest."""
        cases = ModerationCase.objects.filter(is_open=True).exclude(author=get_user(request))
        return create_page_response(
            request,
            cases.select_related("post", "reply", "author__profile").prefetch_related("reports"),
            ordering=("-has_unsafe_report", "opened_at"),
            serialize_row=ModerationCaseSerializer().to_representation,
        )


class CaseActionView(ModeratorView):
    @extend_schema(
        operation_id="applyModerationAction",
        request=ModerationActionRequestSerializer,
        responses={201: ModerationActionSerializer},
    )
    def post(self, request: Request, case_id: int) -> Response:
        kind = validate_data(ModerationActionRequestSerializer, request.data)["kind"]
        action = apply_action(moderator=get_user(request), case_id=case_id, kind=kind)
        return Response(ModerationActionSerializer(action).data, status=201)


class ActionListView(ModeratorView):
    @extend_schema(
        operation_id="listModerationActions",
        parameters=[CURSOR_PARAMETER],
        responses=create_page_serializer(ModerationActionSerializer),
    )
    def get(self, request: Request) -> Response:
        """List the actions taken on other members' content, newest first."""
        actions = ModerationAction.objects.exclude(author=get_user(request)).select_related(
            "case__post",
            "case__reply",
            "author__profile",
            "moderator__profile",
            "reverted_by__profile",
        )
        return create_page_response(
            request,
            actions,
            ordering=("-created_at",),
            serialize_row=ModerationActionSerializer().to_representation,
        )


class ActionRevertView(ModeratorView):
    @extend_schema(
        operation_id="revertModerationAction", request=None, responses=ModerationActionSerializer
    )
    def post(self, request: Request, action_id: int) -> Response:
        action = revert_action(moderator=get_user(request), action_id=action_id)
        return Response(ModerationActionSerializer(action).data)
