"""Create and drop databases on the PostgreSQL server that DATABASE_URL names.

As a script, `create` creates DATABASE_URL's database if it is missing, and `drop` drops it.
"""

import argparse
import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 5


def get_database_name() -> str:
    return str(conninfo_to_dict(os.environ["DATABASE_URL"])["dbname"])


def connect_to_server() -> psycopg.Connection:
    return psycopg.connect(
        os.environ["DATABASE_URL"],
        dbname="postgres",
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def has_database(server: psycopg.Connection, name: str) -> bool:
    return server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 1


def create_database(server: psycopg.Connection, name: str, template: str = "template1") -> None:
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE {}")
    server.execute(statement.format(sql.Identifier(name), sql.Identifier(template)))


def drop_database(server: psycopg.Connection, name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    server.execute(statement.format(sql.Identifier(name)))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=["create", "drop"])
    action = parser.parse_args().action
    try:
        name = get_database_name()
        with connect_to_server() as server:
            if action == "drop":
                drop_database(server, name)
            elif not has_database(server, name):
                create_database(server, name)
    except (psycopg.Error, KeyError) as error:
        cause = str(error).splitlines()[0]
        sys.exit(
            "Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:port/database "
            f"with a user that may create databases ({cause})."
        )


if __name__ == "__main__":
    main()
