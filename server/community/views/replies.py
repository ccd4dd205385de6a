from functools import partial
from uuid import UUID

from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from accounts.models import User
from community.access import filter_readable
from community.models import Post, TargetType
from community.pagination import CURSOR_PARAMETER, create_page_response, create_page_serializer
from community.permissions import CanContribute
from community.publishing import create_reply, delete_content
from community.representations import REPLY_ROWS, serialize_reply
from community.serializers import ReplyRequestSerializer, ReplySerializer
from community.throttles import ReplyThrottle
from core.serializers import validate_data
from core.views import AtomicWriteView


def can_read_post(post_id: UUID, viewer: User) -> bool:
    return filter_readable(Post.objects.filter(pk=post_id), viewer).exists()


class ReplyListView(AtomicWriteView):
    permission_classes = [CanContribute]
    throttle_classes = [ReplyThrottle]

    @extend_schema(
        operation_id="listReplies",
        parameters=[CURSOR_PARAMETER],
        responses=create_page_serializer(ReplySerializer),
    )
    def get(self, request: Request, post_id: UUID) -> Response:
        viewer = get_user(request)
        if not can_read_post(post_id, viewer):
            raise Http404
        return create_page_response(
            request,
            filter_readable(REPLY_ROWS.filter(post_id=post_id), viewer),
            ordering=("created_at",),
            serialize_row=partial(serialize_reply, viewer=viewer),
        )

    @extend_schema(
        operation_id="createReply",
        request=ReplyRequestSerializer,
        responses={200: ReplySerializer, 201: ReplySerializer},
    )
    def post(self, request: Request, post_id: UUID) -> Response:
        author = get_user(request)
        fields = validate_data(ReplyRequestSerializer, request.data)
        is_created = create_reply(author=author, post_id=post_id, **fields)
        row = REPLY_ROWS.get(pk=fields["content_id"])
        return Response(serialize_reply(row, author), status=201 if is_created else 200)


class ReplyDetailView(APIView):
    @extend_schema(operation_id="getReply", responses=ReplySerializer)
    def get(self, request: Request, reply_id: UUID) -> Response:
        viewer = get_user(request)
        row = filter_readable(REPLY_ROWS.filter(pk=reply_id), viewer).first()
        if row is None or not can_read_post(row["post_id"], viewer):
            raise Http404
        return Response(serialize_reply(row, viewer))

    @extend_schema(operation_id="deleteReply", responses={204: None})
    def delete(self, request: Request, reply_id: UUID) -> Response:
        delete_content(user=get_user(request), target_type=TargetType.REPLY, target_id=reply_id)
        return Response(status=204)
