from typing import Any

import psycopg
from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from psycopg import sql


class Command(BaseCommand):
    help = "Create and migrate the database at DATABASE_URL, and create the job queue's directory."

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            create_database(settings.DATABASES["default"]["NAME"])
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            raise CommandError(
                "Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/NAME "
                f"with a role that can create databases ({reason})."
            ) from None
        call_command("migrate", verbosity=0)
        settings.QUEUE_DIRECTORY.mkdir(parents=True, exist_ok=True)


def create_database(name: str) -> None:
    with psycopg.connect(
        settings.DATABASE_URL, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
