"""The rules for records that refer to an upload."""

from dataclasses import replace
from uuid import UUID

from accounts.models import User
from sync.changes import Change, Rejection
from sync.models import RecordVersion
from uploads.models import Media, MediaPurpose


def check_media_references(
    user: User, changes: list[Change]
) -> tuple[list[Change], list[Rejection]]:
    """Reject each change whose `media_id` is an upload other than a room photo of `user`."""
    media_ids = [media_id for change in changes if (media_id := _get_media_id(change))]
    media_by_id = Media.objects.in_bulk(media_ids) if media_ids else {}

    accepted_changes, rejections = [], []
    for change in changes:
        media_id = _get_media_id(change)
        if media_id is None or change.values is None:
            accepted_changes.append(change)
        elif (media := media_by_id.get(media_id)) is None:
            # Another client deleted the upload. The edit is kept, because no retry could succeed.
            accepted_changes.append(replace(change, values={**change.values, "media_id": None}))
        elif media.owner_id == user.id and media.purpose == MediaPurpose.ROOM:
            accepted_changes.append(change)
        else:
            message = "mediaId: This isn't one of your room photos."
            rejections.append(
                Rejection(change.record_type.name, change.record_id, "invalid_media", message)
            )
    return accepted_changes, rejections


def has_tombstone(user: User, type_name: str, record_id: str) -> bool:
    return RecordVersion.objects.filter(
        user=user, type_name=type_name, record_id=record_id, is_deleted=True
    ).exists()


def _get_media_id(change: Change) -> UUID | None:
    return change.values.get("media_id") if change.values else None
