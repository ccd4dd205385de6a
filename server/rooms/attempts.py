"""The API's side of an analysis: queue an attempt once, then wait for the worker."""

import time

from django.db import transaction
from django.db.models import QuerySet
from kombu.exceptions import OperationalError

from accounts.locking import lock_user
from accounts.models import User
from accounts.throttles import RowCountThrottle
from core.database import release_connection
from core.errors import ApiError
from rooms.models import AnalysisAttempt
from rooms.tasks import run_analysis_attempt
from uploads.models import Media

MAX_WAIT_SECONDS = 3.0
INITIAL_POLL_INTERVAL_SECONDS = 0.015
POLL_BACKOFF_FACTOR = 1.2


class AnalysisThrottle(RowCountThrottle):
    limit = 100
    error_code = "analysis_limit_reached"
    error_message = "That's a lot of photos for one day. This one is saved, so try it tomorrow."

    def get_queryset(self, user: User) -> QuerySet[AnalysisAttempt]:
        return AnalysisAttempt.objects.filter(media__owner=user)


def start_attempt(*, user: User, media: Media, attempt_id: str) -> AnalysisAttempt:
    """Return the attempt for `media` and `attempt_id`, and queue it if it is new or stalled."""
    with transaction.atomic():
        lock_user(user)
        attempt = AnalysisAttempt.objects.filter(media=media, attempt_id=attempt_id).first()
        is_new = attempt is None
        if attempt is None:
            AnalysisThrottle().enforce_limit(user)
            attempt = AnalysisAttempt.objects.create(media=media, attempt_id=attempt_id)
    if is_new:
        queue_new_attempt(attempt)
    elif attempt.is_stalled:
        # A Redis restart or a killed process can lose a task. A duplicate task changes nothing.
        run_analysis_attempt.delay(attempt.pk)
    return attempt


def queue_new_attempt(attempt: AnalysisAttempt) -> None:
    try:
        run_analysis_attempt.delay(attempt.pk)
    except OperationalError:
        # Deleting the row keeps a broker outage from counting towards the member's limit.
        attempt.delete()
        raise


def wait_for_attempt(attempt: AnalysisAttempt) -> AnalysisAttempt:
    """Return `attempt` when it is done, or still pending after `MAX_WAIT_SECONDS`.

    Raises ApiError if it failed, or if it expired because no worker finished it.
    """
    deadline = time.monotonic() + MAX_WAIT_SECONDS
    poll_interval = INITIAL_POLL_INTERVAL_SECONDS
    while True:
        attempt = reload_attempt(attempt)
        is_last_poll = time.monotonic() + poll_interval > deadline
        if attempt.status == AnalysisAttempt.Status.DONE or is_last_poll:
            return attempt
        release_connection()
        time.sleep(poll_interval)
        poll_interval *= POLL_BACKOFF_FACTOR


def reload_attempt(attempt: AnalysisAttempt) -> AnalysisAttempt:
    # The row is absent when the member has deleted the photo in the meantime.
    stored_attempt = AnalysisAttempt.objects.filter(pk=attempt.pk).first()
    if stored_attempt is None or stored_attempt.status == AnalysisAttempt.Status.FAILED:
        message = "We couldn't read that photo. It's saved, so you can try again."
        raise ApiError("analysis_failed", message, status_code=502)
    if stored_attempt.status == AnalysisAttempt.Status.PENDING and stored_attempt.is_expired:
        message = "That took longer than it should. Your photo is saved, so you can try again."
        raise ApiError("analysis_timeout", message, status_code=504)
    return stored_attempt
