from django.http import StreamingHttpResponse
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from accounts.authentication import get_user
from core.database import release_connection
from privacy.deletion import request_deletion
from privacy.export.archive import build_archive, stream_archive


class AccountView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the account. Each of its tokens then fails with `account_deleted`."""
        request_deletion(get_user(request))
        return Response(status=204)


class ExportView(APIView):
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "export"

    @extend_schema(responses={(200, "application/zip"): OpenApiTypes.BINARY})
    def get(self, request: Request) -> StreamingHttpResponse:
        """Stream a ZIP of the member's data as JSON, an HTML journal and every photo."""
        archive = build_archive(get_user(request))
        release_connection()
        file_name = f"sunpatch-{timezone.localdate()}.zip"
        return StreamingHttpResponse(
            stream_archive(archive),
            content_type="application/zip",
            headers={
                "Content-Length": str(len(archive)),
                "Content-Disposition": f'attachment; filename="{file_name}"',
                "Cache-Control": "no-store",
            },
        )
