from collections.abc import Iterator
from contextlib import contextmanager

import flask_migrate
from flask import Flask
from sqlalchemy import Connection, NullPool, create_engine, text

from veranda.admin.cli import register_commands
from veranda.core.database import parse_database_url


@contextmanager
def connect_to_cluster(database_url: str) -> Iterator[Connection]:
    url = parse_database_url(database_url).set(database="postgres")
    engine = create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        yield connection


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = str(parse_database_url(database_url).database)
    with connect_to_cluster(database_url) as connection:
        if name not in connection.scalars(text("SELECT datname FROM pg_database")).all():
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )


def drop_database(database_url: str) -> None:
    name = str(parse_database_url(database_url).database)
    with connect_to_cluster(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def migrate_database(app: Flask) -> None:
    # Flask-Migrate is set up with the commands.
    register_commands(app)
    with app.app_context():
        flask_migrate.upgrade()
