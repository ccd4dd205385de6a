"""The base of every synced model, and the change index that drives pulls."""

from typing import Any, ClassVar, Self

from django.contrib.postgres.fields import ArrayField
from django.core.validators import RegexValidator
from django.db import models

from accounts.models import User
from uploads.models import Media

MAX_RECORD_ID_LENGTH = 120

validate_record_id = RegexValidator(
    r"^[A-Za-z0-9:_-]+\Z", "An id may contain only A-Z, a-z, 0-9, colon, underscore and hyphen."
)


def create_record_id_field(**options: Any) -> "models.CharField[Any, Any]":
    """Return a column for a record id. As plain text, a reference cannot reach another member."""
    return models.CharField(
        max_length=MAX_RECORD_ID_LENGTH, validators=[validate_record_id], **options
    )


@models.CharField.register_lookup
class AnyLookup(models.Lookup):
    """`in` with one array parameter. Django and psycopg process the items of `in` one by one."""

    lookup_name = "any"
    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        column, column_parameters = self.process_lhs(compiler, connection)
        return f"{column} = ANY(%s)", (*column_parameters, list(self.rhs))


class SyncRecord(models.Model):
    """A member's private record. Write it only through `sync.push`, or no client will pull it."""

    # The unique constraint's index also serves lookups by user.
    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    record_id = create_record_id_field()
    updated_at = models.DateTimeField()

    objects: ClassVar[models.Manager[Self]] = models.Manager()

    class Meta:
        abstract = True
        constraints = [
            models.UniqueConstraint(
                fields=["user", "record_id"], name="%(app_label)s_%(class)s_unique_id"
            )
        ]


class MediaRecord(SyncRecord):
    """A record that refers to one of the member's room uploads. Sync checks the ownership."""

    media = models.ForeignKey(Media, null=True, on_delete=models.SET_NULL)

    class Meta(SyncRecord.Meta):
        abstract = True


class RecordVersion(models.Model):
    """The newest change to one record. With `is_deleted`, it is the record's tombstone."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    type_name = models.CharField(max_length=40)
    record_id = create_record_id_field()
    revision = models.PositiveBigIntegerField()
    changed_at = models.DateTimeField()
    is_deleted = models.BooleanField()
    # The approximate size of the record as JSON, which bounds the size of a pull.
    byte_count = models.PositiveIntegerField()
    # Recently pushed future timestamps, by which a repeat of a clamped push is recognised.
    clamped_timestamps = ArrayField(models.DateTimeField(), default=list)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "record_id", "type_name"], name="sync_recordversion_unique_record"
            )
        ]
        indexes = [models.Index(fields=["user", "revision"])]
