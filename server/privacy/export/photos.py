"""The archive path of each of a member's photos."""

import re
from dataclasses import dataclass

from accounts.models import User
from rooms.models import Room, RoomPhoto
from uploads.models import Media, MediaPurpose
from uploads.storage import list_stored_files

# Path separators, control characters, and the characters that Windows forbids in a name.
UNSAFE_CHARACTERS = re.compile(r'[\x00-\x1f\x7f/\\:*?"<>|]')
WINDOWS_DEVICE_NAME = re.compile(r"(con|prn|aux|nul|com\d|lpt\d)(\..*)?", re.IGNORECASE)


@dataclass(frozen=True)
class ExportedPhoto:
    media: Media
    archive_path: str


def list_exported_photos(user: User) -> list[ExportedPhoto]:
    """Return the photos of `user` whose files exist, oldest first."""
    room_names = dict(Room.objects.filter(user=user).values_list("record_id", "name"))
    prefixes_by_media_id = {
        photo.media_id: (
            f"rooms/{_sanitise_name(room_names.get(photo.room_id, ''))}/"
            f"{photo.taken_at.date()}-{photo.kind}"
        )
        for photo in RoomPhoto.objects.filter(user=user).iterator(chunk_size=100)
    }
    # A missing or partial file would abort the stream. The thumbnail is written last.
    stored_paths = list_stored_files(user.id)

    photos: list[ExportedPhoto] = []
    for media in user.media.order_by("created_at"):
        if {media.file.name, media.thumbnail.name} <= stored_paths:
            directory = "community" if media.purpose == MediaPurpose.COMMUNITY else "rooms"
            prefix = prefixes_by_media_id.get(media.id, f"{directory}/{media.created_at.date()}")
            photos.append(ExportedPhoto(media, f"photos/{prefix}-{len(photos) + 1}.jpg"))
    return photos


def _sanitise_name(room_name: str) -> str:
    """Return `room_name` as one directory name that every common file system accepts."""
    name = UNSAFE_CHARACTERS.sub("-", room_name).strip(". ") or "Room"
    return f"Room {name}" if WINDOWS_DEVICE_NAME.fullmatch(name) else name
