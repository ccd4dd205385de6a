from uuid import UUID

from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param
from rest_framework.views import APIView

from accounts.authentication import get_user
from accounts.models import User
from community.access import filter_readable
from community.feed import fetch_feed_page
from community.hearts import set_heart
from community.models import Post, TargetType
from community.pagination import CURSOR_PARAMETER, create_page_serializer
from community.permissions import CanContribute
from community.publishing import create_post, delete_content
from community.representations import select_post_rows, serialize_post
from community.serializers import FeedQuerySerializer, PostRequestSerializer, PostSerializer
from community.throttles import PostThrottle
from core.serializers import validate_data
from core.views import AtomicWriteView


def read_post(post_id: UUID, viewer: User) -> dict[str, object]:
    row = filter_readable(select_post_rows(viewer.id), viewer).filter(pk=post_id).first()
    if row is None:
        raise Http404
    return serialize_post(row, viewer)


class PostListView(AtomicWriteView):
    permission_classes = [CanContribute]
    throttle_classes = [PostThrottle]

    @extend_schema(
        operation_id="listPosts",
        parameters=[FeedQuerySerializer, CURSOR_PARAMETER],
        responses=create_page_serializer(PostSerializer),
    )
    def get(self, request: Request) -> Response:
        viewer = get_user(request)
        query = validate_data(FeedQuerySerializer, request.query_params)
        rows, next_cursor = fetch_feed_page(
            viewer_id=viewer.id,
            cursor=request.query_params.get("cursor"),
            category=query.get("category"),
            is_own_only=query.get("mine", False),
        )
        url = request.build_absolute_uri()
        next_url = replace_query_param(url, "cursor", next_cursor) if next_cursor else None
        return Response(
            {"results": [serialize_post(row, viewer) for row in rows], "next": next_url}
        )

    @extend_schema(
        operation_id="createPost",
        request=PostRequestSerializer,
        responses={200: PostSerializer, 201: PostSerializer},
    )
    def post(self, request: Request) -> Response:
        author = get_user(request)
        fields = validate_data(PostRequestSerializer, request.data)
        is_created = create_post(author=author, **fields)
        return Response(read_post(fields["content_id"], author), status=201 if is_created else 200)


class PostDetailView(APIView):
    @extend_schema(operation_id="getPost", responses=PostSerializer)
    def get(self, request: Request, post_id: UUID) -> Response:
        return Response(read_post(post_id, get_user(request)))

    @extend_schema(operation_id="deletePost", responses={204: None})
    def delete(self, request: Request, post_id: UUID) -> Response:
        delete_content(user=get_user(request), target_type=TargetType.POST, target_id=post_id)
        return Response(status=204)


class HeartView(APIView):
    permission_classes = [CanContribute]

    @extend_schema(operation_id="setHeart", request=None, responses={204: None})
    def put(self, request: Request, post_id: UUID) -> Response:
        set_heart(user=get_user(request), post_id=post_id, is_hearted=True)
        return Response(status=204)

    @extend_schema(operation_id="clearHeart", responses={204: None})
    def delete(self, request: Request, post_id: UUID) -> Response:
        set_heart(user=get_user(request), post_id=post_id, is_hearted=False)
        return Response(status=204)


class RepliesReadView(APIView):
    @extend_schema(operation_id="markRepliesRead", request=None, responses={204: None})
    def put(self, request: Request, post_id: UUID) -> Response:
        own_post = Post.objects.filter(pk=post_id, author=get_user(request))
        if own_post.update(has_unread_replies=False) == 0:
            raise Http404
        return Response(status=204)
