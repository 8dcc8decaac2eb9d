import shutil
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from subprocess import CalledProcessError
from tempfile import TemporaryFile
from zipfile import BadZipFile

import click

from veranda.admin.cli import admin_cli
from veranda.core.settings import get_settings
from veranda.operations.backups import restore_backup, write_backup
from veranda.operations.service_checks import ServiceCheck, list_service_checks


@admin_cli.command("check-services")
def check_services_command() -> None:
    """Test each service that the server uses, and say how to fix a failure."""
    failed_names = [check.name for check in list_service_checks() if not report_check(check)]
    if failed_names:
        raise click.ClickException(f"Failed checks: {', '.join(failed_names)}")


def report_check(check: ServiceCheck) -> bool:
    """Run `check` and print its result. Return False if it failed."""
    if not check.is_enabled:
        click.echo(f"off     {check.name}")
        return True
    try:
        check.run()
    except Exception as error:
        reason = str(error.__cause__ or error).partition("\n")[0]
        click.echo(f"FAILED  {check.name}: {reason}\n        {check.fix}")
        return False
    click.echo(f"ok      {check.name}")
    return True


@admin_cli.command("create-backup")
def create_backup_command() -> None:
    """Write a ZIP of the database and the stored files to standard output."""
    if sys.stdout.isatty():
        raise click.UsageError("Redirect the output to a file, and run without a terminal (-T).")
    with convert_backup_errors():
        write_backup(sys.stdout.buffer)
    if bucket := get_settings().s3_bucket:
        click.echo(f"The S3 bucket {bucket} is not in this backup. Copy it separately.", err=True)


@admin_cli.command("restore-backup")
@click.option("--replace-all-data", is_flag=True, help="Confirm that the current data is lost.")
def restore_backup_command(*, replace_all_data: bool) -> None:
    """Restore the backup on standard input. Stop the server first."""
    if not replace_all_data:
        raise click.UsageError("A restore erases the current data. Add --replace-all-data.")
    # ZipFile needs to seek, which a pipe does not allow.
    with convert_backup_errors(), TemporaryFile() as content:
        shutil.copyfileobj(sys.stdin.buffer, content)
        restore_backup(content)
    click.echo("Restored the backup.")


@contextmanager
def convert_backup_errors() -> Iterator[None]:
    try:
        yield
    except BadZipFile as error:
        raise click.ClickException(f"Invalid backup ({error}). Nothing was changed.") from None
    except CalledProcessError as error:
        raise click.ClickException(error.stderr) from None
    except OSError as error:
        raise click.ClickException(str(error)) from None
