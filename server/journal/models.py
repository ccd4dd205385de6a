"""The journal and the results of the two practice tools."""

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from journal.encryption import EncryptedJSONField
from sync.models import SyncRecord, create_record_id_field

RATING_VALIDATORS = [MaxValueValidator(100)]


class DatedRecord(SyncRecord):
    # The local date at creation. It does not move when the profile's time zone changes.
    entry_date = models.DateField()
    created_at = models.DateTimeField()

    class Meta(SyncRecord.Meta):
        abstract = True


class JournalEntry(DatedRecord):
    exercise_id = create_record_id_field(null=True)
    mood = models.PositiveSmallIntegerField(validators=[MinValueValidator(1), MaxValueValidator(5)])
    answers = EncryptedJSONField()
    text = EncryptedJSONField()


class SortingSession(DatedRecord):
    plan_step_id = create_record_id_field(null=True)
    distress_before = models.PositiveSmallIntegerField(validators=RATING_VALIDATORS)
    distress_after = models.PositiveSmallIntegerField(validators=RATING_VALIDATORS)
    keep_count = models.PositiveIntegerField()
    give_away_count = models.PositiveIntegerField()
    recycle_count = models.PositiveIntegerField()
    discard_count = models.PositiveIntegerField()
    undecided_count = models.PositiveIntegerField()
    duration_seconds = models.PositiveIntegerField()


class AcquiringChoice(models.TextChoices):
    LEFT = "left"
    ACQUIRED = "acquired"


class AcquiringPause(DatedRecord):
    item_name = EncryptedJSONField()
    urge_before = models.PositiveSmallIntegerField(validators=RATING_VALIDATORS)
    urge_after = models.PositiveSmallIntegerField(validators=RATING_VALIDATORS)
    answers = EncryptedJSONField()
    choice = models.CharField(max_length=8, choices=AcquiringChoice.choices)
