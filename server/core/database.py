from collections.abc import Sequence

from django.db import connection
from django.db.models import Model


def release_connection() -> None:
    """Return the connection to the pool before a slow wait, unless it is in a transaction."""
    if not connection.in_atomic_block:
        connection.close()


def upsert_rows(rows: Sequence[Model], *, unique_fields: list[str]) -> None:
    """Insert `rows` of one model in one query, overwriting those that match `unique_fields`."""
    model = type(rows[0])
    update_fields = [
        field.name
        for field in model._meta.fields
        if not field.primary_key and field.name not in unique_fields
    ]
    model._default_manager.bulk_create(
        rows, update_conflicts=True, unique_fields=unique_fields, update_fields=update_fields
    )
