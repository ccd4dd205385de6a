from accounts.models import User
from core.timestamps import get_current_timestamp
from profiles.models import PET_ID, PROFILE_ID
from sync.changes import Change
from sync.push import apply_changes
from sync.registry import RECORD_TYPES


def complete_onboarding(
    *,
    user: User,
    display_name: str,
    timezone: str,
    pet: dict[str, str],
    reminder_time: str | None = None,
) -> None:
    """Write the Profile and Pet of `user`. A repeated call changes nothing."""
    if hasattr(user, "profile") and hasattr(user, "pet"):
        return
    now = get_current_timestamp()
    profile_values = {
        "display_name": display_name,
        "timezone": timezone,
        "reminder_time": reminder_time,
        "created_at": now,
    }
    pet_values = {**pet, "accessories": []}
    apply_changes(
        user,
        [
            Change(RECORD_TYPES["profile"], PROFILE_ID, now, profile_values),
            Change(RECORD_TYPES["pet"], PET_ID, now, pet_values),
        ],
    )
    user.refresh_from_db(from_queryset=User.objects.select_related("profile", "pet"))
