from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from core.serializers import serialize_instance, validate_data
from sync.serializers import SyncRequestSerializer, SyncResponseSerializer
from sync.services import sync_records


class SyncView(APIView):
    @extend_schema(request=SyncRequestSerializer, responses=SyncResponseSerializer)
    def post(self, request: Request) -> Response:
        """Push changes and pull one page. A change absent from `rejections` is acknowledged."""
        parameters = validate_data(SyncRequestSerializer, request.data)
        result = sync_records(user=get_user(request), **parameters)
        return Response(serialize_instance(SyncResponseSerializer, result))
