import re

import pytest

from tests.support.compose import SERVER_DIRECTORY
from tests.support.live_clients import LiveCommunity
from tests.support.processes import find_free_port

MANUAL_PATH = SERVER_DIRECTORY.parent / "docs/self-hosting.md"


def get_documented_command(name):
    """Return the part of the manual's `docker compose` command that runs in the container."""
    return re.search(rf" server (flask admin {name}[^<>\n]*)", MANUAL_PATH.read_text())[1].split()


def stop_servers(stack):
    for server in stack.servers:
        server.kill()


def read_server_data(stack):
    """Return every index, every row without `cache_version`, and every stored file."""
    indexes = stack.query("SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' ORDER BY 1")
    rows = {
        name: stack.query(f"SELECT to_jsonb(t) - 'cache_version' FROM {name} t ORDER BY 1")
        for (name,) in stack.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    }
    paths = [path for path in stack.storage_directory.rglob("*") if path.is_file()]
    return indexes, rows, {path: hash(path.read_bytes()) for path in paths}


@pytest.fixture
def create_backup(stack):
    return lambda: stack.run_command(*get_documented_command("create-backup")).stdout


@pytest.fixture
def restore_backup(stack):
    return lambda backup: stack.run_command(*get_documented_command("restore-backup"), stdin=backup)


def test_restore_reproduces_every_row_and_file(
    stack, create_live_user, create_backup, restore_backup
):
    user = create_live_user()
    user.send_attachment(LiveCommunity(user).general_id, b"notes")
    stop_servers(stack)
    backup = create_backup()
    expected_data = read_server_data(stack)
    with stack.connect_to_database() as connection:
        connection.execute("TRUNCATE users CASCADE; CREATE TABLE added_by_an_upgrade ()")
    stack.storage_directory.rename(stack.directory / "lost-files")
    stack.storage_directory.mkdir()
    (stack.storage_directory / "added-after-the-backup").touch()

    restore_backup(backup).check_returncode()

    assert read_server_data(stack) == expected_data


def test_device_stays_signed_in_after_a_restore_and_discards_its_cache(
    stack, create_live_user, create_backup, restore_backup
):
    user = create_live_user()
    attachment = user.send_attachment(LiveCommunity(user).general_id, b"notes")
    old_versions = set(stack.query("SELECT cache_version FROM users"))
    backup = create_backup()
    stop_servers(stack)

    restore_backup(backup).check_returncode()
    stack.start_stopped_services()

    assert user.download_attachment(attachment) == b"notes"
    assert old_versions.isdisjoint(stack.query("SELECT cache_version FROM users"))


def test_truncated_backup_is_refused(create_live_user, create_backup, restore_backup):
    backup = create_backup()
    user = create_live_user()

    result = restore_backup(backup[:-100])

    assert b"Invalid backup" in result.stderr
    assert user.request("GET", "/users/me")["id"] == user.id


def test_check_services_passes_on_a_working_stack(stack):
    result = stack.run_command(*get_documented_command("check-services"), MAIL_SERVER="")

    assert result.stdout.decode().splitlines() == [
        "ok      Database",
        "ok      Redis",
        "ok      Worker",
        "ok      Storage",
        "off     Mail",
        "ok      Relay",
        "ok      Public URL",
    ]
    assert result.returncode == 0


def test_check_services_names_the_setting_of_each_failure(stack):
    closed_address = f"127.0.0.1:{find_free_port()}"
    wrong_settings = {
        "DATABASE_URL": f"postgresql://{closed_address}/veranda",
        "REDIS_URL": f"redis://{closed_address}",
        "STORAGE_DIRECTORY": str(stack.redis.log_path),
        "MAIL_PORT": str(find_free_port()),
        "JANUS_API_SECRET": "wrong",
        "PUBLIC_URL": f"https://{closed_address}",
    }

    result = stack.run_command(*get_documented_command("check-services"), **wrong_settings)

    assert result.returncode == 1
    assert result.stdout.count(b"FAILED") == 7
    assert [name for name in wrong_settings if name.encode() not in result.stdout] == []
