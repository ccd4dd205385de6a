from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from uploads.models import FileDeletion, Media
from uploads.storage import execute_file_deletions

# A client can go offline between an upload and the sync that attaches it.
UNATTACHED_MEDIA_LIFETIME = timedelta(days=7)


@shared_task
def delete_unattached_media() -> None:
    """Delete old uploads to which no row of any model refers."""
    is_unreferenced = {f"{relation.name}__isnull": True for relation in Media._meta.related_objects}
    expired_before = timezone.now() - UNATTACHED_MEDIA_LIFETIME
    Media.objects.filter(created_at__lt=expired_before, **is_unreferenced).delete()


@shared_task
def retry_file_deletions() -> None:
    """Delete the files that remain after a storage failure or a killed process."""
    execute_file_deletions(FileDeletion.objects.all())
