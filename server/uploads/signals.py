from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from uploads.models import Media


@receiver(post_delete, sender=Media)
def delete_files_on_commit(instance: Media, **kwargs: Any) -> None:
    """Delete the files of a deleted Media row, including one deleted by a cascade."""

    def delete_files() -> None:
        instance.file.delete(save=False)
        instance.thumbnail.delete(save=False)

    # `robust` logs a storage failure instead of failing a request that has already committed.
    transaction.on_commit(delete_files, robust=True)
