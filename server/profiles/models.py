"""Records that exist once per member."""

from functools import cache
from zoneinfo import available_timezones

from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.core.validators import MinLengthValidator, RegexValidator
from django.db import models

from accounts.models import User
from community.held_terms import contains_held_term
from sync.models import SyncRecord, create_record_id_field

PROFILE_ID = "profile"
PET_ID = "pet"
PREFERENCES_ID = "preferences"
GUIDELINES_ACCEPTANCE_ID = "guidelines"

_get_timezone_names = cache(available_timezones)


def validate_timezone(name: str) -> None:
    if name not in _get_timezone_names():
        raise ValidationError("Enter an IANA time zone name, such as Europe/London.")


def validate_display_name(display_name: str) -> None:
    # Existing posts and replies show a new name immediately, without a review.
    if contains_held_term(display_name):
        raise ValidationError("Other members see this name, so please choose a different one.")


class Profile(SyncRecord):
    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="profile")
    display_name = models.CharField(
        max_length=30, validators=[MinLengthValidator(2), validate_display_name]
    )
    timezone = models.CharField(max_length=64, validators=[validate_timezone])
    reminder_time = models.CharField(
        max_length=5,
        null=True,
        validators=[RegexValidator(r"^([01][0-9]|2[0-3]):[0-5][0-9]\Z", "Enter a time as HH:mm.")],
    )
    created_at = models.DateTimeField()


class PetSpecies(models.TextChoices):
    CAT = "cat"
    DOG = "dog"
    PLANT = "plant"


class Pet(SyncRecord):
    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="pet")
    name = models.CharField(max_length=30)
    species = models.CharField(max_length=8, choices=PetSpecies.choices)
    # The accessories being worn.
    accessories = ArrayField(create_record_id_field(), size=50, blank=True, default=list)


class Preferences(SyncRecord):
    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="preferences")
    blur_faces = models.BooleanField()
    support_country = models.CharField(max_length=16, null=True)


class GuidelinesAcceptance(SyncRecord):
    user = models.OneToOneField(
        User, on_delete=models.CASCADE, related_name="guidelines_acceptance"
    )
    accepted_at = models.DateTimeField()
