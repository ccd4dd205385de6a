"""A builder of dated records that are stored through sync, as a phone would store them."""

from collections import defaultdict
from datetime import timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone

from accounts.models import User
from core.timestamps import format_timestamp
from sync.changes import JsonObject, parse_changes
from sync.push import apply_changes

TIMEZONE = "Europe/London"
XP_AMOUNTS = {
    "goal": 10,
    "plan_step": 5,
    "challenge": 15,
    "exercise": 20,
    "module": 50,
    "thought_record": 0,
}


class History:
    def __init__(self, user: User) -> None:
        self.user = user
        self.now = timezone.now().astimezone(ZoneInfo(TIMEZONE))
        self.records: dict[str, list[JsonObject]] = defaultdict(list)

    def get_date(self, days_ago: int) -> str:
        return (self.now - timedelta(days=days_ago)).date().isoformat()

    def get_timestamp(self, days_ago: int) -> str:
        return format_timestamp(self.now - timedelta(days=days_ago))

    def add_record(self, type_name: str, record_id: str, days_ago: int, **fields: object) -> None:
        """Add a record. `createdAt` and `entryDate` are set for the types that have them."""
        timestamp = self.get_timestamp(days_ago)
        self.records[type_name].append(
            {
                "id": record_id,
                "updatedAt": timestamp,
                "createdAt": timestamp,
                "entryDate": self.get_date(days_ago),
                **fields,
            }
        )

    def add_award(self, source_type: str, source_id: str, days_ago: int) -> None:
        self.add_record(
            "xpAward",
            f"{source_type}:{source_id}",
            days_ago,
            sourceType=source_type,
            sourceId=source_id,
            xpAmount=XP_AMOUNTS[source_type],
            activityDate=self.get_date(days_ago),
        )

    def save_records(self) -> None:
        changes, rejections = parse_changes(self.records, tombstones=[])
        if rejections:
            raise ValueError(f"The seed has an invalid record: {rejections[0]}")
        apply_changes(self.user, changes)
