"""Creates and drops databases on the PostgreSQL server that a URL names."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import click
import psycopg
from psycopg import sql
from sqlalchemy import make_url


class DatabaseServerError(click.ClickException):
    """PostgreSQL does not answer or refuses the role. The message is one line of advice."""


@contextmanager
def connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    url = make_url(database_url).set(drivername="postgresql")
    maintenance_url = url.set(database="postgres").render_as_string(hide_password=False)
    try:
        with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
            yield connection
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        cause = str(error).splitlines()[0].rpartition(": ")[2].strip()
        raise DatabaseServerError(
            f"Cannot use PostgreSQL at {url} ({cause}): start it, or set DATABASE_URL in .env."
        ) from error


def create_missing_database(database_url: str) -> None:
    name = make_url(database_url).database
    if not name:
        raise DatabaseServerError("DATABASE_URL must end with a database name, such as /lineflock.")
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on the server of `database_url`, then drop it."""
    name = f"lineflock_temporary_{uuid4().hex}"
    temporary_url = make_url(database_url).set(database=name).render_as_string(hide_password=False)
    create_missing_database(temporary_url)
    try:
        yield temporary_url
    finally:
        with connect_to_server(database_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            connection.execute(statement)
