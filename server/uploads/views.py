import logging
from uuid import UUID

from django.http import Http404, HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from PIL import Image
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_user
from community.access import can_read_media
from community.faces.blurring import blur_faces
from community.faces.detection import FaceDetectionError
from community.publishing import delete_unpublished_media
from core.database import release_connection
from core.errors import ApiError
from core.serializers import validate_data
from sync.media_references import has_tombstone
from uploads.images import decode_image
from uploads.models import Media, MediaPurpose
from uploads.serializers import MediaQuerySerializer, MediaSerializer, UploadRequestSerializer
from uploads.services import create_media
from uploads.throttles import UploadThrottle

logger = logging.getLogger(__name__)


class UploadView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(request=UploadRequestSerializer, responses={201: MediaSerializer})
    def post(self, request: Request) -> Response:
        """Store a photo, upright and re-encoded without metadata."""
        upload = validate_data(UploadRequestSerializer, request.data)
        user = get_user(request)
        throttle = UploadThrottle()
        # This check avoids wasted image processing. The one in `create_media` is exact.
        throttle.enforce_limit(user)
        release_connection()

        image, blurred_face_count = decode_image(upload["file"]), 0
        if upload["purpose"] == MediaPurpose.COMMUNITY and upload["blur_faces"]:
            image, blurred_face_count = _blur_faces_or_raise(image)
        record_id = upload.get("room_photo_id")
        media = create_media(
            owner=user,
            purpose=upload["purpose"],
            image=image,
            record_id=record_id,
            throttle=throttle,
        )
        # This check follows the write, because the tombstone can arrive during the upload.
        if record_id is not None and has_tombstone(user, "roomPhoto", record_id):
            media.delete()
            raise ApiError("photo_deleted", "That photo has been deleted.", status_code=404)
        body = MediaSerializer({"media": media, "blurred_face_count": blurred_face_count}).data
        return Response(body, status=201)


class MediaView(APIView):
    @extend_schema(
        parameters=[MediaQuerySerializer], responses={(200, "image/jpeg"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request, media_id: UUID) -> HttpResponse:
        """Return a photo to its owner, or to a member who can read its post or reply."""
        user = get_user(request)
        variant = validate_data(MediaQuerySerializer, request.query_params)["variant"]
        media = get_object_or_404(Media, id=media_id, owner__is_deleted=False)
        if media.owner_id != user.id and not can_read_media(user=user, media_id=media.id):
            raise Http404
        stored_file = media.thumbnail if variant == "thumbnail" else media.file
        release_connection()
        try:
            with stored_file.open("rb") as file:
                content = file.read()
        except FileNotFoundError as error:
            # A row has no file after an interrupted upload or a restore.
            raise Http404 from error
        return HttpResponse(
            content, content_type="image/jpeg", headers={"Cache-Control": "no-store"}
        )

    @extend_schema(responses={204: None})
    def delete(self, request: Request, media_id: UUID) -> Response:
        """Delete the caller's unpublished community photo. Any other `media_id` is ignored."""
        delete_unpublished_media(owner=get_user(request), media_id=media_id)
        return Response(status=204)


def _blur_faces_or_raise(image: Image.Image) -> tuple[Image.Image, int]:
    try:
        return blur_faces(image)
    except FaceDetectionError as error:
        logger.exception("Face detection failed")
        raise ApiError(
            "face_blur_failed",
            "We couldn't check that photo for faces, so it wasn't shared. Please try again.",
            status_code=503,
        ) from error
