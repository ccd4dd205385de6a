from datetime import timedelta

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from rooms.analysis.interface import RetakeReason
from sync.models import MediaRecord, SyncRecord, create_record_id_field
from uploads.models import Media

MIN_SEVERITY = 1
MAX_SEVERITY = 5
MAX_STEP_TEXT_LENGTH = 80
MAX_STEP_DETAIL_LENGTH = 400
MAX_STEP_AREA_LENGTH = 40
MAX_STEP_MINUTES = 15
MAX_STEP_ORDER = 1000
REQUEUE_DELAY = timedelta(seconds=5)
ANALYSIS_TIMEOUT = timedelta(seconds=30)

SEVERITY_VALIDATORS = [MinValueValidator(MIN_SEVERITY), MaxValueValidator(MAX_SEVERITY)]
RETAKE_REASON_CHOICES = [(reason.value, reason.value) for reason in RetakeReason]


class Room(SyncRecord):
    name = models.CharField(max_length=40)
    # The fields of rooms.planning.preferences.PlanPreferences.
    plan_preferences = models.JSONField(default=dict)
    created_at = models.DateTimeField()


class RoomPhoto(MediaRecord):
    class Kind(models.TextChoices):
        BEFORE = "before"
        AFTER = "after"
        PROGRESS = "progress"

    class SeveritySource(models.TextChoices):
        ANALYSER = "analyser"
        MEMBER = "member"

    class AnalysisStatus(models.TextChoices):
        NOT_REQUESTED = "not_requested"
        PENDING = "pending"
        QUEUED_OFFLINE = "queued_offline"
        DONE = "done"
        FAILED = "failed"

    room_id = create_record_id_field()
    kind = models.CharField(max_length=16, choices=Kind.choices)
    width = models.PositiveSmallIntegerField(validators=[MinValueValidator(1)])
    height = models.PositiveSmallIntegerField(validators=[MinValueValidator(1)])
    taken_at = models.DateTimeField()

    analysis_status = models.CharField(max_length=16, choices=AnalysisStatus.choices)
    analysis_attempt_id = create_record_id_field(null=True)
    analysis_error_code = models.CharField(max_length=60, null=True)

    severity = models.PositiveSmallIntegerField(null=True, validators=SEVERITY_VALIDATORS)
    severity_source = models.CharField(max_length=16, choices=SeveritySource.choices, null=True)
    summary = models.CharField(max_length=400, null=True)
    start_region = models.JSONField(null=True)
    retake_reason = models.CharField(max_length=16, choices=RETAKE_REASON_CHOICES, null=True)

    # True until the app has fetched steps for a changed severity or changed preferences.
    is_plan_requested = models.BooleanField()
    # Steps that the member has not yet adopted as the room's plan.
    suggested_steps = models.JSONField(default=list)


class Plan(SyncRecord):
    class Status(models.TextChoices):
        ACTIVE = "active"
        COMPLETED = "completed"
        ABANDONED = "abandoned"

    room_id = create_record_id_field()
    source_photo_id = create_record_id_field(null=True)
    status = models.CharField(max_length=16, choices=Status.choices)
    created_at = models.DateTimeField()


class PlanStep(SyncRecord):
    """A step is done exactly when its XpAward exists."""

    plan_id = create_record_id_field()
    order = models.PositiveSmallIntegerField()
    text = models.CharField(max_length=MAX_STEP_TEXT_LENGTH)
    detail = models.CharField(max_length=MAX_STEP_DETAIL_LENGTH, null=True)
    est_minutes = models.PositiveSmallIntegerField()
    area = models.CharField(max_length=MAX_STEP_AREA_LENGTH, null=True)
    is_skipped = models.BooleanField()
    # True for a step that the member added or changed.
    is_edited = models.BooleanField()


class AnalysisAttempt(models.Model):
    """One run of the analyser on one upload. It is not synced."""

    class Status(models.TextChoices):
        PENDING = "pending"
        DONE = "done"
        FAILED = "failed"

    media = models.ForeignKey(Media, on_delete=models.CASCADE, db_index=False)
    # Empty for a request without `attemptId`.
    attempt_id = create_record_id_field(blank=True)
    status = models.CharField(max_length=16, choices=Status.choices, default=Status.PENDING)
    severity = models.PositiveSmallIntegerField(null=True)
    coverage_grid = models.JSONField(null=True)
    retake_reason = models.CharField(max_length=16, choices=RETAKE_REASON_CHOICES, null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["media", "attempt_id"], name="rooms_analysisattempt_unique_id"
            )
        ]

    @property
    def is_expired(self) -> bool:
        return timezone.now() - self.created_at > ANALYSIS_TIMEOUT

    @property
    def is_stalled(self) -> bool:
        age = timezone.now() - self.created_at
        return self.status == self.Status.PENDING and REQUEUE_DELAY < age <= ANALYSIS_TIMEOUT
