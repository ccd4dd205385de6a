from typing import Any

import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command

from dev.databases import create_database, drop_database


class Command(BaseCommand):
    help = "Checks PostgreSQL and Redis, creates the database if it is missing, and migrates it."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        check_redis()
        if options["reset"]:
            drop_database()
        create_database()
        call_command("migrate", verbosity=0)


def check_redis() -> None:
    try:
        with redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=5) as client:
            client.ping()
    except (redis.RedisError, ValueError) as error:
        raise CommandError(f"Cannot use Redis; check REDIS_URL: {error}") from error
