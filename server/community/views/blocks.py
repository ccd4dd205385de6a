from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from accounts.models import User
from community.models import Block
from community.pagination import CURSOR_PARAMETER, create_page_response, create_page_serializer
from community.representations import BLOCK_ROWS, serialize_block
from community.serializers import BlockRequestSerializer, BlockSerializer
from core.errors import ApiError
from core.serializers import validate_data


class BlockListView(APIView):
    @extend_schema(
        operation_id="listBlocks",
        parameters=[CURSOR_PARAMETER],
        responses=create_page_serializer(BlockSerializer),
    )
    def get(self, request: Request) -> Response:
        return create_page_response(
            request,
            BLOCK_ROWS.filter(blocker=get_user(request)),
            ordering=("-created_at",),
            serialize_row=serialize_block,
        )

    @extend_schema(
        operation_id="createBlock",
        request=BlockRequestSerializer,
        responses={200: BlockSerializer, 201: BlockSerializer},
    )
    def post(self, request: Request) -> Response:
        blocker = get_user(request)
        blocked_id = validate_data(BlockRequestSerializer, request.data)["blocked_id"]
        if blocked_id == blocker.id:
            raise ApiError("self_block", "You can't block yourself.")
        blocked = get_object_or_404(User, pk=blocked_id, is_deleted=False, profile__isnull=False)
        block, is_created = Block.objects.get_or_create(blocker=blocker, blocked=blocked)
        row = BLOCK_ROWS.get(pk=block.pk)
        return Response(serialize_block(row), status=201 if is_created else 200)


class BlockDetailView(APIView):
    @extend_schema(operation_id="deleteBlock", responses={204: None})
    def delete(self, request: Request, blocked_id: UUID) -> Response:
        Block.objects.filter(blocker=get_user(request), blocked_id=blocked_id).delete()
        return Response(status=204)
