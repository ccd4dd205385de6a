import uuid
from typing import Any

from django.core.management import BaseCommand

from accounts.models import User


class Command(BaseCommand):
    help = "Makes every client push and pull all of its records. Run it after restoring a backup."

    def handle(self, *args: Any, **options: Any) -> None:
        user_count = User.objects.update(sync_epoch=uuid.uuid4())
        self.stdout.write(f"Rotated the sync epoch of {user_count} accounts.")
