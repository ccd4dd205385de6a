"""The only writer of synced records. The newest change to a record wins."""

from collections import defaultdict
from dataclasses import replace
from datetime import datetime, timedelta
from typing import Any

from django.db import transaction
from django.db.models import Q, QuerySet

from accounts.locking import lock_user
from accounts.models import User
from core.database import upsert_rows
from core.timestamps import get_current_timestamp
from sync.changes import Change
from sync.models import MediaRecord, RecordVersion
from sync.registry import RecordType
from uploads.models import Media

MAX_CLOCK_SKEW = timedelta(seconds=60)
MAX_CLAMPED_TIMESTAMP_COUNT = 16
MILLISECOND = timedelta(milliseconds=1)
ROW_OVERHEAD_BYTES = 200

# A record's type name and id.
RecordKey = tuple[str, str]


@transaction.atomic
def apply_changes(user: User, changes: list[Change]) -> list[int]:
    """Store each change that is newer than its record, and advance `user.sync_revision`.

    Returns the stored revisions that superseded the other changes. The number of queries depends
    on the number of record types, not on the number of changes.
    """
    # The lock makes revisions commit in order, so a cursor never skips a concurrent write.
    locked_user = lock_user(user)
    user.sync_revision = locked_user.sync_revision
    now = get_current_timestamp()
    versions = load_versions(user, changes)
    unaffected_byte_count = locked_user.record_byte_count - _sum_byte_counts(versions)

    winning_changes: dict[RecordKey, Change] = {}
    superseded_keys: set[RecordKey] = set()
    for change in changes:
        key = (change.record_type.name, change.record_id)
        stored_version = versions.get(key)
        changed_at = _resolve_timestamp(change.changed_at, stored_version, now)
        if changed_at is None:
            superseded_keys.add(key)
            continue
        user.sync_revision += 1
        versions[key] = _build_version(user, change, changed_at, stored_version)
        winning_changes[key] = replace(change, changed_at=changed_at)

    if winning_changes:
        _write_records(user, list(winning_changes.values()))
        upsert_rows(
            [versions[key] for key in winning_changes],
            unique_fields=["user", "record_id", "type_name"],
        )
        user.record_byte_count = unaffected_byte_count + _sum_byte_counts(versions)
        user.save(update_fields=["sync_revision", "record_byte_count"])
    return [versions[key].revision for key in superseded_keys]


def load_versions(user: User, changes: list[Change]) -> dict[RecordKey, RecordVersion]:
    record_ids = {change.record_id for change in changes}
    versions = RecordVersion.objects.filter(user=user, record_id__in=record_ids)
    return {(version.type_name, version.record_id): version for version in versions}


def _sum_byte_counts(versions: dict[RecordKey, RecordVersion]) -> int:
    return sum(version.byte_count + ROW_OVERHEAD_BYTES for version in versions.values())


def _resolve_timestamp(
    pushed_at: datetime, stored_version: RecordVersion | None, now: datetime
) -> datetime | None:
    """Return the timestamp to store, or None if `stored_version` supersedes the change."""
    is_in_future = pushed_at > now + MAX_CLOCK_SKEW
    if stored_version is None:
        return now if is_in_future else pushed_at
    if pushed_at in stored_version.clamped_timestamps:
        return None
    if is_in_future:
        return max(now, stored_version.changed_at + MILLISECOND)
    return pushed_at if pushed_at > stored_version.changed_at else None


def _build_version(
    user: User, change: Change, changed_at: datetime, stored_version: RecordVersion | None
) -> RecordVersion:
    clamped_timestamps = stored_version.clamped_timestamps if stored_version else []
    if changed_at != change.changed_at:
        clamped_timestamps = [*clamped_timestamps, change.changed_at][-MAX_CLAMPED_TIMESTAMP_COUNT:]
    return RecordVersion(
        user_id=user.id,
        type_name=change.record_type.name,
        record_id=change.record_id,
        revision=user.sync_revision,
        changed_at=changed_at,
        is_deleted=change.values is None,
        byte_count=len(ascii(change.values)),
        clamped_timestamps=clamped_timestamps,
    )


def _write_records(user: User, changes: list[Change]) -> None:
    rows_by_type = defaultdict(list)
    deleted_ids_by_type = defaultdict(list)
    for change in changes:
        if change.values is None:
            deleted_ids_by_type[change.record_type].append(change.record_id)
        else:
            row = change.record_type.model(
                user_id=user.id,
                record_id=change.record_id,
                updated_at=change.changed_at,
                **change.values,
            )
            rows_by_type[change.record_type].append(row)

    for rows in rows_by_type.values():
        upsert_rows(rows, unique_fields=["user", "record_id"])
    for record_type, record_ids in deleted_ids_by_type.items():
        _delete_records(user, record_type, record_ids)


def _delete_records(user: User, record_type: RecordType, record_ids: list[str]) -> None:
    all_rows: QuerySet[Any] = record_type.model.objects.filter(user=user)
    deleted_rows = all_rows.filter(record_id__in=record_ids)
    if record_type.before_delete:
        record_type.before_delete(user, deleted_rows)
    if issubclass(record_type.model, MediaRecord):
        remaining_rows = all_rows.exclude(record_id__in=record_ids).exclude(media=None)
        uploads = Media.objects.filter(
            Q(id__in=deleted_rows.values("media")) | Q(record_id__in=record_ids), owner=user
        )
        uploads.exclude(id__in=remaining_rows.values("media")).delete()
    deleted_rows.delete()
