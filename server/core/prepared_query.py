"""Querysets that Django compiles once per process, and PostgreSQL plans once per connection."""

from collections.abc import Callable
from typing import Any

import psycopg
from django.db import connection
from django.db.backends.utils import CursorWrapper
from django.db.models import QuerySet
from django.db.models.expressions import RawSQL
from psycopg.rows import dict_row


class Parameter(RawSQL):
    """A placeholder for the argument `name` of `PreparedQuery.fetch_rows`."""

    def __init__(self, name: str) -> None:
        super().__init__(f"%%({name})s", [])


class PreparedQuery:
    """A `values()` queryset as a prepared statement. Fields' `from_db_value` methods do not run."""

    def __init__(self, queryset: QuerySet[Any, Any]) -> None:
        # Constants are inlined, because a cached plan cannot match a parameter to a partial index.
        with connection.cursor() as cursor:
            self.sql = cursor.mogrify(*queryset.query.sql_with_params())

    def fetch_rows(self, **parameters: Any) -> list[dict[str, Any]]:
        connection.ensure_connection()
        # Django's own cursor binds parameters in the client, so it cannot prepare a statement.
        cursor = psycopg.Cursor(connection.connection, row_factory=dict_row)
        cursor.format = psycopg.pq.Format.BINARY
        # Django's wrapper converts errors and lets tests count the query.
        wrap_cursor: Callable[[Any], CursorWrapper] = (
            connection.make_debug_cursor if connection.queries_logged else connection.make_cursor
        )
        with wrap_cursor(cursor) as wrapped_cursor:
            wrapped_cursor.execute(self.sql, parameters)
            return cursor.fetchall()
