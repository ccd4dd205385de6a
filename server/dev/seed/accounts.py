"""The two development accounts."""

from django.db import transaction

from accounts.models import User
from dev.seed.goals import add_goals, add_rewards
from dev.seed.history import TIMEZONE, History
from dev.seed.journal import add_journal
from dev.seed.rooms import add_rooms
from profiles.models import GUIDELINES_ACCEPTANCE_ID, PET_ID, PROFILE_ID

ACCOUNT_AGE_DAYS = 60


@transaction.atomic
def seed_member() -> User:
    user, _ = User.objects.get_or_create(email="member@sunpatch.test")
    if not hasattr(user, "profile"):
        history = create_onboarded_history(user, "Margaret", pet_name="Biscuit", species="cat")
        add_goals(history)
        add_rewards(history)
        add_journal(history)
        add_rooms(history)
        history.add_record(
            "focusPreset",
            "rainy-sorting",
            40,
            name="Rainy sorting",
            sounds=[{"soundId": "rain", "volume": 0.7}, {"soundId": "forest", "volume": 0.3}],
            timerMinutes=15,
            sceneId="rainy_window",
        )
        history.save_records()
    return user


@transaction.atomic
def seed_moderator() -> User:
    user, _ = User.objects.update_or_create(
        email="moderator@sunpatch.test", defaults={"is_moderator": True}
    )
    if not hasattr(user, "profile"):
        create_onboarded_history(user, "Robin", pet_name="Fern", species="plant").save_records()
    return user


def create_onboarded_history(user: User, name: str, *, pet_name: str, species: str) -> History:
    history = History(user)
    days_ago = ACCOUNT_AGE_DAYS
    history.add_record(
        "profile", PROFILE_ID, days_ago, displayName=name, timezone=TIMEZONE, reminderTime=None
    )
    history.add_record("pet", PET_ID, days_ago, name=pet_name, species=species, accessories=[])
    history.add_record(
        "guidelinesAcceptance",
        GUIDELINES_ACCEPTANCE_ID,
        days_ago,
        acceptedAt=history.get_timestamp(days_ago),
    )
    return history
