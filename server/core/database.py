from django.db import connection


def release_connection() -> None:
    """Return the connection to the pool before a slow wait, unless it is in a transaction."""
    if not connection.in_atomic_block:
        connection.close()
