import sys

import pytest
import time_machine
from sqlalchemy import delete

from tests.support.attachments import post_upload, send_file, upload_file
from tests.support.clients import get_error, get_json
from tests.support.images import encode_image
from tests.support.transactions import run_after_call
from veranda.attachments.tasks import delete_orphaned_attachments
from veranda.attachments.uploading import UNSENT_UPLOAD_LIFETIME
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.durable_tasks.tasks import run_next_durable_task
from veranda.storage.saving import UNCOMMITTED_FILE_LIFETIME
from veranda.users.models import User


def run_cleanup():
    delete_orphaned_attachments.apply(throw=True)


def test_files_go_with_their_message(alice, dm_id, task_queue, count_files):
    message = send_file(alice, dm_id, encode_image())

    deleted_message = get_json(alice.delete(f"/messages/{message['id']}"))
    task_queue.run_tasks()

    assert deleted_message["attachments"] == []
    assert count_files() == 0


def test_files_go_with_their_channel(alice, community, count_files):
    channel_id = community.create_channel()
    send_file(alice, channel_id, encode_image())
    upload_file(alice, channel_id)

    get_json(alice.delete(f"{community.path}/channels/{channel_id}"))
    run_cleanup()

    assert count_files() == 0


def test_files_go_with_their_uploader(app, bob, community, count_files):
    upload_file(bob, community.general_id)

    with app.app_context():
        db.session.execute(delete(User).filter_by(id=bob.id))
        db.session.commit()
    run_cleanup()

    assert count_files() == 0


def test_recent_unsent_upload_is_kept(alice, dm_id, count_files):
    upload_file(alice, dm_id)

    run_cleanup()

    assert count_files() == 1


def test_only_unsent_uploads_expire(alice, dm_id, count_files):
    send_file(alice, dm_id)
    upload_file(alice, dm_id, encode_image())

    with time_machine.travel(get_utc_now() + UNSENT_UPLOAD_LIFETIME):
        run_cleanup()

    assert count_files() == 1


def test_failed_thumbnail_write_leaves_no_file(alice, dm_id, count_files, tmp_path):
    (tmp_path / "thumbnails").touch()

    response = post_upload(alice, dm_id, encode_image())

    assert get_error(response) == (503, "storage_unavailable")
    assert count_files() == 0


def test_file_of_a_killed_process_is_deleted(alice, dm_id, count_files):
    # No error handler catches SystemExit, so no clean-up runs.
    with (
        pytest.raises(SystemExit),
        run_after_call("veranda.storage.disk.DiskFileStore.save", sys.exit),
    ):
        post_upload(alice, dm_id)
    orphan_count = count_files()

    with time_machine.travel(get_utc_now() + UNCOMMITTED_FILE_LIFETIME):
        run_next_durable_task()

    assert (orphan_count, count_files()) == (1, 0)


def test_file_of_a_committed_upload_is_kept(alice, dm_id, count_files):
    upload_file(alice, dm_id)

    with time_machine.travel(get_utc_now() + UNCOMMITTED_FILE_LIFETIME):
        run_next_durable_task()

    assert count_files() == 1
