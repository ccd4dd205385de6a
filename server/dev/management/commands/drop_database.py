from typing import Any

from django.core.management import BaseCommand

from dev.databases import drop_database


class Command(BaseCommand):
    help = "Drops the database that DATABASE_URL names, such as the one of a finished test run."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        drop_database()
