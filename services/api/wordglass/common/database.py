from django.db import connection


def release_database_connection() -> None:
    """Return the connection to the pool before waiting for another service.

    Django holds it until the request ends, so a few slow calls would exhaust the pool and stall
    every other request of the process. The next query takes a new connection.
    """
    if not connection.in_atomic_block:
        connection.close()
