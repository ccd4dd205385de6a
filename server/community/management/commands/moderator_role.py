from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import User


class Command(BaseCommand):
    help = "Grants or revokes the moderator role of the member with the given e-mail address."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("action", choices=["grant", "revoke"])
        parser.add_argument("email")

    def handle(self, *args: Any, **options: Any) -> None:
        email = options["email"].strip().lower()
        is_moderator = options["action"] == "grant"
        if User.objects.filter(email=email).update(is_moderator=is_moderator) == 0:
            raise CommandError(f"No member has the e-mail address {email}.")
        self.stdout.write(f"{email} is {'now' if is_moderator else 'no longer'} a moderator.")
