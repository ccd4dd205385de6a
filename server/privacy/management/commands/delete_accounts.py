from typing import Any
from uuid import UUID

from django.core.management import BaseCommand, CommandParser

from accounts.models import User
from privacy.deletion import request_deletion


class Command(BaseCommand):
    help = "Requests the deletion of accounts, such as those that a restored backup brought back."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("user_ids", nargs="+", type=UUID, metavar="USER_ID")

    def handle(self, *args: Any, **options: Any) -> None:
        users = User.objects.filter(id__in=options["user_ids"])
        for user in users:
            request_deletion(user)
        self.stdout.write(f"Requested the deletion of {len(users)} accounts.")
