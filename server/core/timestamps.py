"""Millisecond timestamps, the precision that the app's `Date` can represent."""

from datetime import UTC, datetime

from django.utils import timezone


def truncate_to_milliseconds(instant: datetime) -> datetime:
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)


def get_current_timestamp() -> datetime:
    return truncate_to_milliseconds(timezone.now())


def format_timestamp(instant: datetime) -> str:
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
