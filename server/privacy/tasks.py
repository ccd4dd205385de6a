from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from privacy.deletion import purge_account
from privacy.models import DeletionRequest, DeletionState

# Requests that were authenticated before the deletion finish within this delay.
PURGE_DELAY = timedelta(minutes=10)


@shared_task
def purge_deleted_accounts() -> None:
    """Queue one task per due request, so that a failing purge blocks no other."""
    due_requests = DeletionRequest.objects.filter(
        state=DeletionState.PENDING, requested_at__lte=timezone.now() - PURGE_DELAY
    )
    for deletion_request in due_requests:
        purge_deleted_account.delay(deletion_request.user_id)


@shared_task
def purge_deleted_account(user_id: UUID) -> None:
    purge_account(user_id)
