"""The worker's side of an analysis."""

import logging
from datetime import timedelta
from functools import cache
from typing import Any

from celery import shared_task
from celery.signals import worker_process_init
from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string

from rooms.analysis.interface import RoomAnalyser, RoomAnalysis
from rooms.models import ANALYSIS_TIMEOUT, MAX_SEVERITY, MIN_SEVERITY, AnalysisAttempt
from uploads.models import Media

logger = logging.getLogger(__name__)

ORPHANED_ATTEMPT_LIFETIME = timedelta(days=30)


@cache
def load_analyser(class_path: str) -> RoomAnalyser:
    analyser: RoomAnalyser = import_string(class_path)()
    return analyser


@worker_process_init.connect
def preload_analyser(**kwargs: Any) -> None:
    """Load the network at start-up, so that the first analysis has the usual latency."""
    load_analyser(settings.ROOM_ANALYSER)


def analyse_media(media: Media) -> RoomAnalysis:
    with media.file.open("rb") as photo_file:
        analysis = load_analyser(settings.ROOM_ANALYSER).analyse_photo(photo_file)
    if analysis.severity not in range(MIN_SEVERITY, MAX_SEVERITY + 1):
        raise ValueError(
            f"severity must be between {MIN_SEVERITY} and {MAX_SEVERITY}, got {analysis.severity}"
        )
    return analysis


@shared_task(time_limit=ANALYSIS_TIMEOUT.seconds)
def run_analysis_attempt(attempt_pk: int) -> None:
    pending_attempts = AnalysisAttempt.objects.filter(
        pk=attempt_pk, status=AnalysisAttempt.Status.PENDING
    )
    attempt = pending_attempts.select_related("media").first()
    # The expiry check ends the redelivery of a task that keeps killing its worker process.
    if attempt is None or attempt.is_expired:
        return
    try:
        analysis = analyse_media(attempt.media)
    except Exception:
        logger.exception("AnalysisAttempt %d failed", attempt_pk)
        pending_attempts.update(status=AnalysisAttempt.Status.FAILED)
        return
    pending_attempts.update(
        status=AnalysisAttempt.Status.DONE,
        severity=analysis.severity,
        coverage_grid=analysis.coverage_grid,
        retake_reason=analysis.retake_reason,
    )


@shared_task
def delete_orphaned_attempts() -> None:
    """Delete attempts whose upload no RoomPhoto refers to, so that the upload expires too."""
    AnalysisAttempt.objects.filter(
        created_at__lt=timezone.now() - ORPHANED_ATTEMPT_LIFETIME, media__roomphoto__isnull=True
    ).delete()
