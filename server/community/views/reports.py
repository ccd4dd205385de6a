"""The members' side of moderation: reporting content, and notices about their own."""

from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from community.models import ModerationCase
from community.moderation.reports import create_report
from community.moderation.serializers import HiddenContentNoticeSerializer
from community.pagination import CURSOR_PARAMETER, create_page_response, create_page_serializer
from community.permissions import CanContribute
from community.serializers import ReportRequestSerializer
from community.throttles import ReportThrottle
from core.serializers import validate_data
from core.views import AtomicWriteView


class ReportView(AtomicWriteView):
    permission_classes = [CanContribute]
    throttle_classes = [ReportThrottle]

    @extend_schema(
        operation_id="createReport",
        request=ReportRequestSerializer,
        responses={200: ReportRequestSerializer, 201: ReportRequestSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = validate_data(ReportRequestSerializer, request.data)
        is_created = create_report(reporter=get_user(request), **fields)
        return Response(ReportRequestSerializer(fields).data, status=201 if is_created else 200)


class NoticeListView(APIView):
    @extend_schema(
        operation_id="listNotices",
        parameters=[CURSOR_PARAMETER],
        responses=create_page_serializer(HiddenContentNoticeSerializer),
    )
    def get(self, request: Request) -> Response:
        cases = ModerationCase.objects.filter(author=get_user(request), has_author_notice=True)
        return create_page_response(
            request,
            cases.select_related("post", "reply"),
            ordering=("-opened_at",),
            serialize_row=HiddenContentNoticeSerializer().to_representation,
        )


class NoticeDetailView(APIView):
    @extend_schema(operation_id="dismissNotice", responses={204: None})
    def delete(self, request: Request, case_id: int) -> Response:
        own_case = ModerationCase.objects.filter(pk=case_id, author=get_user(request))
        if own_case.update(has_author_notice=False) == 0:
            raise Http404
        return Response(status=204)
