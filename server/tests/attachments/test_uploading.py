import pytest

from tests.support.attachments import post_upload, send_file, upload_file
from tests.support.clients import get_error
from tests.support.images import encode_image
from tests.support.transactions import (
    count_held_connections,
    fail_commit_after_file_write,
    run_interleaved,
)
from veranda.storage.uploads import MAX_FILE_BYTES

MEGABYTE = bytes(2**20)


def test_file_at_the_size_limit_is_accepted(alice, dm_id):
    assert upload_file(alice, dm_id, bytes(MAX_FILE_BYTES))["size"] == MAX_FILE_BYTES


@pytest.mark.parametrize("excess_bytes", [1, 2**20])
def test_larger_file_is_refused_with_the_limit(alice, dm_id, excess_bytes):
    response = post_upload(alice, dm_id, bytes(MAX_FILE_BYTES + excess_bytes))

    assert get_error(response) == (413, "file_too_large")
    assert "25 MB" in response.json["message"]


def test_request_without_a_file_is_a_validation_error(alice, dm_id):
    response = alice.request("POST", f"/scopes/{dm_id}/attachments", data={"name": "a.txt"})

    assert get_error(response) == (422, "validation_failed")


def test_name_keeps_its_unicode(alice, dm_id):
    assert upload_file(alice, dm_id, name='旅程 "é" 🏕️.pdf')["name"] == '旅程 "é" 🏕️.pdf'


@pytest.mark.parametrize(
    ("name", "expected"),
    [("../a\\b\r\n.txt", ".._a_b__.txt"), ("..", "_"), ("a\u202efdp.apk", "a_fdp.apk")],
)
def test_name_loses_path_separators_and_control_characters(alice, dm_id, name, expected):
    assert upload_file(alice, dm_id, name=name)["name"] == expected


def test_upload_to_a_hidden_scope_returns_404(carol, dm_id):
    assert get_error(post_upload(carol, dm_id)) == (404, "not_found")


def test_upload_beyond_the_quota_is_refused(alice, dm_id, settings):
    settings.storage_quota_megabytes = 1
    upload_file(alice, dm_id, MEGABYTE)

    assert get_error(post_upload(alice, dm_id)) == (409, "storage_quota_exceeded")


def test_quota_is_per_user(alice, bob, dm_id, settings):
    settings.storage_quota_megabytes = 1
    upload_file(alice, dm_id, MEGABYTE)

    assert post_upload(bob, dm_id).status_code == 201


def test_deleting_a_message_frees_quota(alice, dm_id, settings):
    settings.storage_quota_megabytes = 1
    message = send_file(alice, dm_id, MEGABYTE)

    alice.delete(f"/messages/{message['id']}")

    assert post_upload(alice, dm_id).status_code == 201


def test_discarding_an_upload_frees_quota(alice, dm_id, settings):
    settings.storage_quota_megabytes = 1
    upload = upload_file(alice, dm_id, MEGABYTE)

    alice.delete(f"/attachments/{upload['id']}")

    assert post_upload(alice, dm_id).status_code == 201


def test_another_user_cannot_discard_an_upload(alice, bob, dm_id):
    upload = upload_file(alice, dm_id)

    assert get_error(bob.delete(f"/attachments/{upload['id']}")) == (404, "not_found")


def test_failed_commit_leaves_no_file(alice, dm_id, count_files):
    with fail_commit_after_file_write():
        response = post_upload(alice, dm_id, encode_image())

    assert (response.status_code, count_files()) == (503, 0)


def test_upload_holds_no_connection_while_it_processes_the_file(alice, dm_id):
    connection_count = count_held_connections(
        lambda: upload_file(alice, dm_id), after="veranda.attachments.uploading.run_in_thread"
    )

    assert connection_count == 0


def test_concurrent_uploads_do_not_exceed_the_quota(app, alice, dm_id, settings):
    settings.storage_quota_megabytes = 1

    _, second_response = run_interleaved(
        app,
        lambda: upload_file(alice, dm_id, MEGABYTE),
        lambda: post_upload(alice, dm_id),
        pause_after="veranda.attachments.uploading.enforce_storage_quota",
    )

    assert get_error(second_response) == (409, "storage_quota_exceeded")


def test_upload_returns_404_when_its_channel_is_deleted_meanwhile(app, alice, community):
    channel_id = community.create_channel()

    response, _ = run_interleaved(
        app,
        lambda: post_upload(alice, channel_id),
        lambda: alice.delete(f"{community.path}/channels/{channel_id}"),
        pause_after="veranda.attachments.uploading.run_in_thread",
    )

    assert get_error(response) == (404, "not_found")
