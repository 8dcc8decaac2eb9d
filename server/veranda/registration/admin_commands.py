from datetime import timedelta

import click

from veranda.admin.cli import admin_cli
from veranda.registration.service import create_registration_code


@admin_cli.command("create-registration-code")
@click.option("--uses", type=click.IntRange(1, 10_000), default=1, show_default=True)
@click.option("--days", type=click.IntRange(1, 365), default=7, show_default=True)
def create_registration_code_command(uses: int, days: int) -> None:
    """Print a code that admits newcomers in any registration mode."""
    click.echo(create_registration_code(uses, timedelta(days=days)))
