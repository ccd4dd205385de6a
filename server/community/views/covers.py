from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from community.covers import cover_regions
from community.faces.detection import Box
from community.permissions import CanContribute
from community.serializers import CoverRequestSerializer, CoverResponseSerializer
from core.serializers import validate_data


class CoverView(APIView):
    permission_classes = [CanContribute]

    @extend_schema(
        operation_id="coverMediaRegions",
        request=CoverRequestSerializer,
        responses={201: CoverResponseSerializer},
    )
    def post(self, request: Request, media_id: UUID) -> Response:
        """Replace an unpublished community photo with a copy in which the regions are blurred."""
        regions = validate_data(CoverRequestSerializer, request.data)["regions"]
        boxes = [Box(**region) for region in regions]
        media = cover_regions(owner=get_user(request), media_id=media_id, boxes=boxes)
        return Response(CoverResponseSerializer(media).data, status=201)
