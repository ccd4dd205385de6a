"""Millisecond timestamps, the precision that the app's `Date` can represent."""

from datetime import UTC, datetime

from django.db.models import CharField, Func
from django.utils import timezone


def truncate_to_milliseconds(instant: datetime) -> datetime:
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)


def get_current_timestamp() -> datetime:
    return truncate_to_milliseconds(timezone.now())


def format_timestamp(instant: datetime) -> str:
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class FormatTimestamp(Func):
    """`format_timestamp` in PostgreSQL, which is several times faster for many rows."""

    template = """to_char(%(expressions)s AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')"""
    output_field = CharField()
