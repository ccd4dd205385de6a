"""The limit on the total size of a member's records."""

from accounts.models import User
from sync.changes import Change, Rejection
from sync.push import load_versions

MAX_RECORD_BYTE_COUNT = 200 * 1024 * 1024
QUOTA_MESSAGE = "Your account is full. Deleting some long journal entries makes room."


def check_quota(user: User, changes: list[Change]) -> tuple[list[Change], list[Rejection]]:
    """Once `user` has reached the limit, reject all changes but deletions of stored records."""
    if user.record_byte_count < MAX_RECORD_BYTE_COUNT:
        return changes, []
    versions = load_versions(user, changes)
    accepted_changes, rejections = [], []
    for change in changes:
        key = (change.record_type.name, change.record_id)
        if change.values is None and key in versions:
            accepted_changes.append(change)
        else:
            rejections.append(Rejection(*key, "quota_exceeded", QUOTA_MESSAGE))
    return accepted_changes, rejections
