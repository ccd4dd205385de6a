import uuid

from django.db import models
from django.utils import timezone

from accounts.models import User


class MediaPurpose(models.TextChoices):
    ROOM = "room"
    COMMUNITY = "community"


class Media(models.Model):
    """A re-encoded JPEG and its thumbnail. It is attached while any foreign key refers to it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="media", db_index=False)
    purpose = models.CharField(max_length=16, choices=MediaPurpose.choices)
    # The id of the RoomPhoto that this is an upload of. That record's tombstone deletes the upload,
    # even if no synced version of the record refers to it.
    record_id = models.TextField(null=True)
    file = models.FileField(max_length=200)
    thumbnail = models.FileField(max_length=200)
    width = models.PositiveSmallIntegerField()
    height = models.PositiveSmallIntegerField()
    byte_count = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["owner", "created_at"])]

    @property
    def url(self) -> str:
        """The path of the image, relative to the API's origin."""
        return f"/media/{self.id}"


class FileDeletion(models.Model):
    """A file of a deleted Media row. This row exists until the storage has deleted the file."""

    path = models.CharField(max_length=200)
