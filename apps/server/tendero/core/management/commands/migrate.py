from typing import Any

from django.core.management.commands import migrate
from django.db import connection

from tendero.core.tenancy import APPLICATION_ROLE

GRANT_SQL = f"""
    GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO {APPLICATION_ROLE};
    GRANT USAGE ON ALL SEQUENCES IN SCHEMA public TO {APPLICATION_ROLE};
"""


class Command(migrate.Command):
    """Migrates as the login role, so that APPLICATION_ROLE never owns a table, then grants it row access."""

    def execute(self, *args: Any, **options: Any) -> None:
        with connection.cursor() as cursor:
            cursor.execute("SET ROLE NONE")
            try:
                super().execute(*args, **options)
                cursor.execute(GRANT_SQL)
            finally:
                cursor.execute(f"SET ROLE {APPLICATION_ROLE}")
