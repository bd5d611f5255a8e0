from typing import Any

import psycopg
from django.conf import settings
from django.core.cache import cache
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from redis import RedisError

from tendero.testing.databases import execute_database_statement


class Command(BaseCommand):
    help = "Check Redis and PostgreSQL, create the database if it is missing, and migrate it."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--recreate-database", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, **options: Any) -> None:
        settings.DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)
        database_name = connection.settings_dict["NAME"]
        try:
            cache.get("health")
            if options["recreate_database"]:
                execute_database_statement("DROP DATABASE IF EXISTS {} WITH (FORCE)", database_name)
            if not _can_connect():
                execute_database_statement("CREATE DATABASE {}", database_name)
        except RedisError as error:
            raise CommandError(f"Redis is required at REDIS_URL: {error}") from error
        except psycopg.Error as error:
            raise CommandError(f"PostgreSQL is required at DATABASE_URL: {str(error).splitlines()[0]}") from error
        call_command("migrate", verbosity=0)


def _can_connect() -> bool:
    try:
        psycopg.connect(**connection.get_connection_params()).close()
    except psycopg.OperationalError:
        return False
    return True
