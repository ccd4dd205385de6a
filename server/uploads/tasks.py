from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from uploads.models import Media

# A phone can go offline between an upload and the sync that attaches it.
UNATTACHED_MEDIA_LIFETIME = timedelta(days=7)


@shared_task
def delete_unattached_media() -> None:
    """Delete old uploads to which no row of any model refers."""
    is_unreferenced = {f"{relation.name}__isnull": True for relation in Media._meta.related_objects}
    expired_before = timezone.now() - UNATTACHED_MEDIA_LIFETIME
    Media.objects.filter(created_at__lt=expired_before, **is_unreferenced).delete()
