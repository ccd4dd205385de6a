from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def run_concurrently(functions):
    """Call each function in its own thread and database connection, and return the results."""

    def call_function(function):
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
