"""Creation and removal of the database that DATABASE_URL names."""

import os

import psycopg
from django.conf import settings
from django.core.management import CommandError
from psycopg import sql


def create_database() -> None:
    """Create the database unless it exists."""
    name = settings.DATABASES["default"]["NAME"]
    if not _execute_statement(sql.SQL("SELECT FROM pg_database WHERE datname = {}").format(name)):
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        _execute_statement(statement.format(sql.Identifier(name)))


def drop_database() -> None:
    name = sql.Identifier(settings.DATABASES["default"]["NAME"])
    _execute_statement(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def _execute_statement(statement: sql.Composed) -> int:
    """Run `statement` in the server's maintenance database, and return its row count."""
    try:
        with psycopg.connect(
            os.environ["DATABASE_URL"], dbname="postgres", autocommit=True, connect_timeout=5
        ) as connection:
            return connection.execute(statement).rowcount
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        raise CommandError(f"Cannot use PostgreSQL; check DATABASE_URL: {reason}") from error
