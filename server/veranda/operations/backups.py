"""A backup is a ZIP archive of `database.sql` and, below `files/`, the storage directory."""

import os
import subprocess
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import IO
from zipfile import ZIP_DEFLATED, BadZipFile, ZipFile

import flask_migrate
from sqlalchemy import make_url

from veranda.core.ids import generate_id
from veranda.core.settings import get_settings

DUMP_NAME = "database.sql"
FILES_PREFIX = "files/"


def write_backup(output: IO[bytes]) -> None:
    """Safe on a running server: a file is stored before its row, and the rows are read first."""
    with TemporaryDirectory() as directory:
        dump_path = Path(directory) / DUMP_NAME
        run_postgresql_client("pg_dump", "--no-owner", "--no-privileges", f"--file={dump_path}")
        with ZipFile(output, "w") as archive:
            for key, path in list_stored_files().items():
                # A user may delete the file during the backup.
                with suppress(FileNotFoundError):
                    archive.write(path, FILES_PREFIX + key)
            # Written last, so that `restore_backup` refuses the output of a failed backup.
            archive.write(dump_path, DUMP_NAME, ZIP_DEFLATED)


def restore_backup(content: IO[bytes]) -> None:
    """Replace the database and the stored files.

    Raises:
        BadZipFile: `content` is damaged or is not a backup. Nothing was changed.
    """
    with ZipFile(content) as archive, TemporaryDirectory() as directory:
        if DUMP_NAME not in archive.namelist():
            raise BadZipFile(f"{DUMP_NAME} is missing")
        if damaged_name := archive.testzip():
            raise BadZipFile(f"{damaged_name} has a wrong checksum")
        restored_keys = extract_files(archive)
        restore_database(archive.extract(DUMP_NAME, directory))
    for key, path in list_stored_files().items():
        if key not in restored_keys:
            path.unlink()
    flask_migrate.upgrade()


def extract_files(archive: ZipFile) -> set[str]:
    """Return the storage keys of the extracted files."""
    members = [member for member in archive.infolist() if member.filename.startswith(FILES_PREFIX)]
    for member in members:
        member.filename = member.filename.removeprefix(FILES_PREFIX)
    archive.extractall(get_settings().storage_directory, members)
    return {member.filename for member in members}


def restore_database(dump_path: str) -> None:
    run_postgresql_client(
        "psql",
        "--no-psqlrc",
        "--single-transaction",
        "--set=ON_ERROR_STOP=1",
        "--command=DROP SCHEMA public CASCADE; CREATE SCHEMA public",
        f"--file={dump_path}",
        # Phones have cached messages and revisions that are newer than the backup.
        f"--command=UPDATE public.users SET cache_version = '{generate_id()}'",
        "--command=ANALYZE",
    )


def list_stored_files() -> dict[str, Path]:
    """Return the path of each file by its storage key."""
    root = get_settings().storage_directory
    return {path.relative_to(root).as_posix(): path for path in root.rglob("*") if path.is_file()}


def run_postgresql_client(program: str, *arguments: str) -> None:
    url = make_url(get_settings().database_url)
    # Other users of the machine can read a process's arguments, but not its environment.
    environment = os.environ | ({"PGPASSWORD": url.password} if url.password else {})
    address = url._replace(drivername="postgresql", password=None)
    subprocess.run(
        [program, f"--dbname={address}", *arguments],
        env=environment,
        stdin=subprocess.DEVNULL,
        capture_output=True,
        text=True,
        check=True,
    )
