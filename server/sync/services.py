import uuid
from dataclasses import dataclass
from datetime import datetime

from accounts.models import User
from core.serializers import serialize_instance
from core.timestamps import get_current_timestamp
from sync.changes import JsonObject, Rejection, parse_changes
from sync.media_references import check_media_references
from sync.pull import Page, pull_page
from sync.push import apply_changes
from sync.quota import check_quota
from sync.serializers import ProgressSnapshotSerializer


@dataclass(frozen=True)
class SyncResult:
    user: User
    page: Page
    rejections: list[Rejection]
    server_time: datetime


def sync_records(
    *,
    user: User,
    cursor: int,
    sync_epoch: str | None,
    records: dict[str, list[JsonObject]],
    tombstones: list[JsonObject],
    snapshot: JsonObject | None,
) -> SyncResult:
    """Push a client's changes, then pull one page of changes after `cursor`."""
    start_cursor = _resolve_cursor(user, cursor, sync_epoch)
    changes, rejections = parse_changes(records, tombstones)
    changes, media_rejections = check_media_references(user, changes)
    changes, quota_rejections = check_quota(user, changes)
    rejections += media_rejections + quota_rejections
    superseding_revisions = apply_changes(user, changes) if changes else []
    if snapshot is not None:
        _store_snapshot(user, snapshot)
    page = pull_page(user, start_cursor, superseding_revisions)
    return SyncResult(user, page, rejections, get_current_timestamp())


def _resolve_cursor(user: User, cursor: int, sync_epoch: str | None) -> int:
    if sync_epoch != str(user.sync_epoch):
        return 0
    if cursor > user.sync_revision:
        # The client has pulled revisions that this database lacks, so a backup was restored.
        user.sync_epoch = uuid.uuid4()
        user.save(update_fields=["sync_epoch"])
        return 0
    return cursor


def _store_snapshot(user: User, snapshot: JsonObject) -> None:
    snapshot_json = serialize_instance(ProgressSnapshotSerializer, snapshot)
    if snapshot_json != user.progress_snapshot:
        user.progress_snapshot = snapshot_json
        user.save(update_fields=["progress_snapshot"])
