from django.db import models
from django.utils import timezone


class DeletionState(models.TextChoices):
    PENDING = "pending"
    DONE = "done"


class DeletionRequest(models.Model):
    # Not a foreign key, because this row is the record that the User row was purged.
    user_id = models.UUIDField(primary_key=True)
    requested_at = models.DateTimeField(default=timezone.now)
    state = models.CharField(
        max_length=8, choices=DeletionState.choices, default=DeletionState.PENDING, db_index=True
    )
