import uuid

from django.db import models
from django.utils import timezone

PET_STAGES = ["egg", "baby", "young", "adult"]


class User(models.Model):
    """A member's account. It holds everything that a sync without changes reads."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Null once deletion is requested, which frees the address.
    email = models.EmailField(unique=True, null=True)
    is_moderator = models.BooleanField(default=False)
    suspended = models.BooleanField(default=False)
    is_deleted = models.BooleanField(default=False)
    # Replies to other members, for the Supporter badge.
    authored_reply_count = models.PositiveIntegerField(default=0)
    # The revision of this member's newest synced change.
    sync_revision = models.PositiveBigIntegerField(default=0)
    sync_epoch = models.UUIDField(default=uuid.uuid4)
    # The approximate size of this member's records and tombstones, for `sync.quota`.
    record_byte_count = models.BigIntegerField(default=0)
    # The figures that the app last derived, in the JSON form of the ProgressSnapshot component.
    progress_snapshot = models.JSONField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    # DRF's IsAuthenticated permission reads this attribute.
    is_authenticated = True


class AuthToken(models.Model):
    """One device's session. Only the SHA-256 digest of the bearer token is stored."""

    digest = models.CharField(primary_key=True, max_length=64)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="auth_tokens")
    created_at = models.DateTimeField(default=timezone.now)


class DeletedAccountToken(models.Model):
    """The digest of a deleted account's token, with no link to the account.

    It remains after the purge, so a client that reconnects later still gets `account_deleted`.
    """

    digest = models.CharField(primary_key=True, max_length=64)


class LoginCode(models.Model):
    """The current one-time code of an address, and the failures counted against that address."""

    email = models.EmailField(primary_key=True)
    # A bcrypt hash, or empty when no code is outstanding.
    code_hash = models.CharField(max_length=60, blank=True)
    issued_at = models.DateTimeField(default=timezone.now)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    failure_count = models.PositiveSmallIntegerField(default=0)
    failure_window_started_at = models.DateTimeField(default=timezone.now)
