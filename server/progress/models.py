"""The records from which the app derives XP, streaks, levels and module progress."""

from django.db import models

from sync.models import SyncRecord, create_record_id_field


class XpSourceType(models.TextChoices):
    GOAL = "goal"
    PLAN_STEP = "plan_step"
    CHALLENGE = "challenge"
    EXERCISE = "exercise"
    MODULE = "module"
    THOUGHT_RECORD = "thought_record"


class XpAward(SyncRecord):
    """The completion of one item. Its id is `<source_type>:<source_id>`."""

    source_type = models.CharField(max_length=16, choices=XpSourceType.choices)
    source_id = create_record_id_field()
    xp_amount = models.PositiveSmallIntegerField()
    activity_date = models.DateField()
    created_at = models.DateTimeField()


class UserBadge(SyncRecord):
    """Its id is the badge's id."""

    earned_at = models.DateTimeField()


class AccessoryUnlock(SyncRecord):
    """Its id is the accessory's id."""

    unlocked_at = models.DateTimeField()


class TipRead(SyncRecord):
    """Its id is the tip's id."""

    read_at = models.DateTimeField()


class SafetyCheck(SyncRecord):
    """Its id is the id of an item in the home safety checklist."""

    checked_at = models.DateTimeField()
