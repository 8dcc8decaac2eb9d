import json
from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

import pytest
import time_machine

from tests.support.attachments import download_file, send_attachment
from tests.support.clients import ApiClient, get_json
from veranda.accounts.exports import EXPORT_LIFETIME, LINK_LIFETIME_SECONDS
from veranda.accounts.tasks import delete_expired_exports
from veranda.core.clock import get_utc_now


@pytest.fixture
def create_export_url(task_queue):
    def create_export_url(user):
        get_json(user.post("/account/export"))
        task_queue.run_tasks()
        return get_json(user.post("/account/export/link"))["url"]

    return create_export_url


@pytest.fixture
def download_archive(app, create_export_url):
    return lambda user: ZipFile(
        BytesIO(download_file(ApiClient(app), create_export_url(user)).data)
    )


def read_rows(archive, name):
    return json.loads(archive.read(f"{name}.json"))


def list_export_files(settings):
    return set(settings.storage_directory.glob("exports/*"))


def test_export_is_pending_until_the_job_runs(alice):
    assert get_json(alice.post("/account/export"))["dataExport"]["state"] == "pending"


def test_job_makes_the_export_ready(alice, task_queue):
    alice.post("/account/export")

    task_queue.run_tasks()

    assert get_json(alice.get("/account/export"))["dataExport"]["state"] == "ready"


def test_repeated_request_enqueues_one_job(alice, task_queue):
    alice.post("/account/export")

    alice.post("/account/export")

    assert len(task_queue.signatures) == 1


def test_archive_has_the_profile_and_friends(alice, dm_id, download_archive):
    archive = download_archive(alice)

    assert read_rows(archive, "profile")[0]["email"] == alice.email
    assert [friend["username"] for friend in read_rows(archive, "friends")] == ["bob"]


def test_archive_has_only_the_users_own_messages(alice, bob, dm_id, community, download_archive):
    alice.send_message(dm_id, "In a DM 🏕")
    bob.send_message(dm_id, "From bob")
    alice.send_message(community.general_id, "In a channel")

    messages = read_rows(download_archive(alice), "messages")

    assert [message["body"] for message in messages] == ["In a DM 🏕", "In a channel"]


def test_archive_has_files_under_portable_names(alice, dm_id, download_archive):
    attachment = send_attachment(alice, dm_id, b"content", "Grüße: 1?.txt")

    archive = download_archive(alice)

    assert archive.read(f"files/{attachment['id']}-Grüße_ 1_.txt") == b"content"


def test_link_expires(api_client, alice, create_export_url):
    url = create_export_url(alice)

    with time_machine.travel(get_utc_now() + timedelta(seconds=LINK_LIFETIME_SECONDS + 1)):
        assert download_file(api_client, url).status_code == 404


def test_link_ends_with_its_auth_session(api_client, alice, create_export_url):
    url = create_export_url(alice)

    alice.post("/auth/sign-out")

    assert download_file(api_client, url).status_code == 404


def test_new_export_replaces_the_previous_file(alice, settings, create_export_url):
    existing_files = list_export_files(settings)
    create_export_url(alice)

    create_export_url(alice)

    assert len(list_export_files(settings) - existing_files) == 1


def test_expired_export_is_deleted(alice, settings, create_export_url):
    existing_files = list_export_files(settings)
    create_export_url(alice)

    with time_machine.travel(get_utc_now() + EXPORT_LIFETIME):
        delete_expired_exports()

    assert list_export_files(settings) == existing_files
