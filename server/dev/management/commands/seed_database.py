from typing import Any

from django.core.management import BaseCommand

from dev.seed.accounts import seed_member, seed_moderator
from dev.seed.community import seed_community
from dev.test_logins import TEST_CODE


class Command(BaseCommand):
    help = "Creates the development accounts and their history. Onboarded accounts keep theirs."

    def handle(self, *args: Any, **options: Any) -> None:
        member, moderator = seed_member(), seed_moderator()
        seed_community(member=member, moderator=moderator)
        self.stdout.write(f"Sign in as {member.email} or {moderator.email} with code {TEST_CODE}.")
