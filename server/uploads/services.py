"""Storage of validated images."""

from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from PIL import Image

from accounts.locking import lock_user
from accounts.models import User
from accounts.throttles import RowCountThrottle
from uploads.images import create_thumbnail, encode_jpeg
from uploads.models import Media


def create_media(
    *,
    owner: User,
    purpose: str,
    image: Image.Image,
    record_id: str | None = None,
    throttle: RowCountThrottle | None = None,
) -> Media:
    """Store an RGB `image`, such as the result of `decode_image`, with its thumbnail."""
    content = encode_jpeg(image)
    media_id = uuid4()
    file_path = f"{owner.id}/{media_id}.jpg"
    thumbnail_path = f"{owner.id}/{media_id}-thumbnail.jpg"
    # The row precedes the files, so an interruption leaves an upload that expires, never a file
    # that no row tracks.
    with transaction.atomic():
        if throttle is not None:
            throttle.enforce_limit(lock_user(owner))
        media = Media.objects.create(
            id=media_id,
            owner=owner,
            purpose=purpose,
            record_id=record_id,
            file=file_path,
            thumbnail=thumbnail_path,
            width=image.width,
            height=image.height,
            byte_count=len(content),
        )
    default_storage.save(file_path, ContentFile(content))
    default_storage.save(thumbnail_path, ContentFile(encode_jpeg(create_thumbnail(image))))
    return media


def open_media_image(media: Media) -> Image.Image:
    with media.file.open("rb") as file:
        return Image.open(file).convert("RGB")
