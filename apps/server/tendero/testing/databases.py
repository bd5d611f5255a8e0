import psycopg
from django.db import connection
from psycopg import sql


def execute_database_statement(template: str, database_name: str) -> None:
    """Run CREATE or DROP DATABASE as the login role. Django's connections switch to a role that cannot."""
    parameters = {**connection.get_connection_params(), "dbname": "postgres", "options": ""}
    with psycopg.connect(**parameters, autocommit=True) as maintenance_connection:
        maintenance_connection.execute(sql.SQL(template).format(sql.Identifier(database_name)))
