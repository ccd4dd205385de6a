from uuid import UUID

from django.db import transaction
from django.http import Http404

from accounts.models import User
from community.faces.blurring import blur_boxes
from community.faces.detection import Box
from community.publishing import lock_unattached_media
from uploads.models import Media, MediaPurpose
from uploads.services import create_media, open_media_image


@transaction.atomic
def cover_regions(*, owner: User, media_id: UUID, boxes: list[Box]) -> Media:
    """Replace an unpublished community upload with a copy in which `boxes` are blurred.

    The copy has a new id, so no image cache can return the uncovered version.
    """
    uploads = lock_unattached_media(owner, [media_id])
    if not uploads:
        raise Http404
    covered_image = blur_boxes(open_media_image(uploads[0]), boxes)
    uploads[0].delete()
    return create_media(owner=owner, purpose=MediaPurpose.COMMUNITY, image=covered_image)
