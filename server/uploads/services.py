"""Storage of validated images."""

from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from PIL import Image

from accounts.models import User
from uploads.images import create_thumbnail, encode_jpeg
from uploads.models import Media


def create_media(*, owner: User, purpose: str, image: Image.Image) -> Media:
    """Store an RGB `image`, such as the result of `decode_image`, with its thumbnail."""
    content = encode_jpeg(image)
    media = Media(
        owner=owner,
        purpose=purpose,
        width=image.width,
        height=image.height,
        byte_count=len(content),
    )
    path_prefix = f"{owner.id}/{media.id}"
    thumbnail_content = encode_jpeg(create_thumbnail(image))
    media.file.save(f"{path_prefix}.jpg", ContentFile(content), save=False)
    media.thumbnail.save(f"{path_prefix}-thumbnail.jpg", ContentFile(thumbnail_content), save=False)
    media.save(force_insert=True)
    return media


def open_media_image(media: Media) -> Image.Image:
    with media.file.open("rb") as file:
        return Image.open(file).convert("RGB")


def list_stored_files(owner_id: UUID) -> set[str]:
    """Return the storage path of every file of a member, whether or not it has a Media row."""
    try:
        _, file_names = default_storage.listdir(str(owner_id))
    except FileNotFoundError:
        # A local directory exists only after the member's first upload.
        return set()
    return {f"{owner_id}/{file_name}" for file_name in file_names}


def delete_stored_files(owner_id: UUID) -> None:
    for path in list_stored_files(owner_id):
        default_storage.delete(path)
    default_storage.delete(str(owner_id))
