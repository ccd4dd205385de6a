from django.db.models import F

from privacy.models import DeletionRequest
from privacy.tasks import PURGE_DELAY, purge_deleted_accounts


def run_purge_after_delay():
    DeletionRequest.objects.update(requested_at=F("requested_at") - PURGE_DELAY)
    purge_deleted_accounts()
