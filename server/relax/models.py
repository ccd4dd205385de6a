from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from sync.models import SyncRecord, create_record_id_field


class FocusPreset(SyncRecord):
    name = models.CharField(max_length=40)
    # A list of {sound_id, volume}.
    sounds = models.JSONField()
    timer_minutes = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(5), MaxValueValidator(90)]
    )
    scene_id = create_record_id_field()
    created_at = models.DateTimeField()
