"""Reading of changes after a cursor, in pages of bounded count and size."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple

from django.db.models import Case, When

from accounts.models import User
from sync.changes import JsonObject
from sync.models import RecordVersion
from sync.registry import RECORD_TYPES

MAX_PAGE_COUNT = 1000
MAX_PAGE_BYTES = 1024 * 1024


class VersionRow(NamedTuple):
    """The columns of RecordVersion that a pull reads."""

    revision: int
    type_name: str
    record_id: str
    deleted_at: datetime | None
    byte_count: int


@dataclass(frozen=True)
class Page:
    cursor: int
    has_more: bool
    records: dict[str, list[JsonObject]]
    tombstones: list[VersionRow]


def pull_page(user: User, cursor: int, superseding_revisions: list[int]) -> Page:
    """Return the next changes after `cursor`, plus the changes at `superseding_revisions`."""
    # The loaded user row already shows whether anything changed, so an idle sync reads nothing.
    newer_versions = (
        _list_versions(user, revision__gt=cursor) if cursor < user.sync_revision else []
    )
    page_versions = _take_page(newer_versions)
    versions = page_versions
    if superseding_revisions:
        versions = sorted({*versions, *_list_versions(user, revision__in=superseding_revisions)})
    return Page(
        cursor=page_versions[-1].revision if page_versions else cursor,
        has_more=len(page_versions) < len(newer_versions),
        records=_load_records(user, [version for version in versions if not version.deleted_at]),
        tombstones=[version for version in versions if version.deleted_at],
    )


def _list_versions(user: User, **filters: object) -> list[VersionRow]:
    """Return matching versions in revision order, up to one more than a page can hold."""
    versions = RecordVersion.objects.filter(user=user, **filters).order_by("revision")
    # Parsing a timestamp takes longer than reading the rest of its row.
    deleted_at = Case(When(is_deleted=True, then="changed_at"))
    rows = versions.values_list("revision", "type_name", "record_id", deleted_at, "byte_count")
    return list(map(VersionRow._make, rows[: MAX_PAGE_COUNT + 1]))


def _take_page(versions: list[VersionRow]) -> list[VersionRow]:
    byte_count = 0
    for index, version in enumerate(versions):
        if index == MAX_PAGE_COUNT or byte_count >= MAX_PAGE_BYTES:
            return versions[:index]
        byte_count += version.byte_count
    return versions


def _load_records(user: User, versions: list[VersionRow]) -> dict[str, list[JsonObject]]:
    # A record that changes during this read gets a later revision, so the next pull includes it.
    record_ids_by_type = defaultdict(list)
    for version in versions:
        record_ids_by_type[version.type_name].append(version.record_id)
    return {
        type_name: RECORD_TYPES[type_name].list_records(user, record_ids)
        for type_name, record_ids in record_ids_by_type.items()
    }
