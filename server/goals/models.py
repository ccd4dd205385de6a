from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator
from django.db import models

from sync.models import SyncRecord, create_record_id_field

MAX_TITLE_LENGTH = 80


class Goal(SyncRecord):
    """One day's goal. It is complete exactly when its XpAward exists."""

    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    date = models.DateField()
    room_id = create_record_id_field(null=True)
    schedule_id = create_record_id_field(null=True)
    plan_step_id = create_record_id_field(null=True)
    created_at = models.DateTimeField()


class GoalSchedule(SyncRecord):
    """A repeating goal. One day's Goal is stored only when the member acts on it."""

    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    room_id = create_record_id_field(null=True)
    # 0 is Sunday.
    weekdays = ArrayField(
        models.PositiveSmallIntegerField(validators=[MaxValueValidator(6)]), size=7, blank=True
    )
    start_date = models.DateField()
    created_at = models.DateTimeField()
