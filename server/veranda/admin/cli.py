"""The `flask admin` group. A domain package adds its commands in `admin_commands.py`."""

from pathlib import Path
from typing import Any

import click
from flask import Flask
from flask.cli import AppGroup, with_appcontext
from flask_migrate import Migrate
from pydantic import ValidationError

from veranda.core.database import commit_transaction, db
from veranda.core.domains import import_domain_modules
from veranda.core.errors import ApiError

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


class TransactionalCommand(click.Command):
    """Runs as one transaction, and reports a refusal without a traceback."""

    @with_appcontext
    def invoke(self, context: click.Context) -> Any:
        try:
            result = super().invoke(context)
        except ApiError as error:
            raise click.ClickException(str(error)) from None
        except ValidationError as error:
            problems = [f"{item['loc'][0]}: {item['msg']}" for item in error.errors()]
            raise click.ClickException("; ".join(problems)) from None
        commit_transaction()
        return result


admin_cli = AppGroup("admin", help="Manage this server's users and reports.")
admin_cli.command_class = TransactionalCommand


def register_commands(app: Flask) -> None:
    """Add `flask db` and `flask admin`."""
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    import_domain_modules("admin_commands")
    app.cli.add_command(admin_cli)
