"""Reading of changes after a cursor, in pages of bounded count and size."""

from collections import defaultdict
from dataclasses import dataclass

from accounts.models import User
from core.serializers import serialize_instance
from sync.changes import JsonObject
from sync.models import RecordVersion
from sync.registry import RECORD_TYPES

MAX_PAGE_COUNT = 1000
MAX_PAGE_BYTES = 1024 * 1024


@dataclass(frozen=True)
class Page:
    cursor: int
    has_more: bool
    records: dict[str, list[JsonObject]]
    tombstones: list[RecordVersion]


def pull_page(user: User, cursor: int, superseding_versions: list[RecordVersion]) -> Page:
    """Return the next changes after `cursor`, plus `superseding_versions` at any revision."""
    # The loaded user row already shows whether anything changed, so an idle sync reads nothing.
    versions, has_more = (
        _list_versions(user, cursor) if cursor < user.sync_revision else ([], False)
    )
    versions_by_key = {
        (version.type_name, version.record_id): version
        for version in [*superseding_versions, *versions]
    }
    unique_versions = versions_by_key.values()
    return Page(
        cursor=versions[-1].revision if versions else cursor,
        has_more=has_more,
        records=_load_records(user, [item for item in unique_versions if not item.is_deleted]),
        tombstones=[item for item in unique_versions if item.is_deleted],
    )


def _list_versions(user: User, cursor: int) -> tuple[list[RecordVersion], bool]:
    """Return one page of versions in revision order, and whether more follow."""
    newer_versions = RecordVersion.objects.filter(user=user, revision__gt=cursor)
    page: list[RecordVersion] = []
    byte_count = 0
    for version in newer_versions.order_by("revision")[: MAX_PAGE_COUNT + 1]:
        if len(page) == MAX_PAGE_COUNT or byte_count >= MAX_PAGE_BYTES:
            return page, True
        page.append(version)
        byte_count += version.byte_count
    return page, False


def _load_records(user: User, versions: list[RecordVersion]) -> dict[str, list[JsonObject]]:
    # A record that changes during this read gets a later revision, so the next pull includes it.
    record_ids_by_type = defaultdict(list)
    for version in versions:
        record_ids_by_type[RECORD_TYPES[version.type_name]].append(version.record_id)
    return {
        record_type.name: [
            serialize_instance(record_type.serializer_class, row)
            for row in record_type.model.objects.filter(user=user, record_id__in=ids).values()
        ]
        for record_type, ids in record_ids_by_type.items()
    }
