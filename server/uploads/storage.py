"""Listing and deletion of stored files."""

from collections.abc import Iterable
from uuid import UUID

from django.core.files.storage import default_storage

from uploads.models import FileDeletion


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


def execute_file_deletions(deletions: Iterable[FileDeletion]) -> None:
    for deletion in deletions:
        default_storage.delete(deletion.path)
        deletion.delete()
