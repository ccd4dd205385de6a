from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from uploads.models import FileDeletion, Media
from uploads.storage import execute_file_deletions


@receiver(post_delete, sender=Media)
def delete_files_on_commit(instance: Media, **kwargs: Any) -> None:
    """Delete the files of a deleted Media row, including one deleted by a cascade."""
    deletions = FileDeletion.objects.bulk_create(
        FileDeletion(path=str(file)) for file in [instance.file, instance.thumbnail]
    )
    # `robust` logs a storage failure instead of failing a request that has already committed.
    transaction.on_commit(lambda: execute_file_deletions(deletions), robust=True)
