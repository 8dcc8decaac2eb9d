import pytest
import time_machine
from sqlalchemy import select

from tests.support.attachments import send_file
from tests.support.clients import get_json
from tests.support.images import encode_image
from tests.support.reports import apply_actions, dismiss_report, report_message
from veranda.core.clock import get_utc_now
from veranda.core.pagination import count_rows
from veranda.reports.models import ReportThumbnail
from veranda.reports.tasks import SNAPSHOT_RETENTION, erase_expired_snapshots


@pytest.fixture
def message(community, bob):
    return send_file(bob, community.general_id, encode_image(), "photo.jpg")


def count_thumbnails(app):
    with app.app_context():
        return count_rows(select(ReportThumbnail))


def test_thumbnail_survives_deletion_of_message(alice, report, task_queue):
    apply_actions(alice, report, "delete_message")
    task_queue.run_tasks()
    erase_expired_snapshots()

    (uri,) = get_json(alice.get(f"/reports/{report['id']}/thumbnails"))["items"]

    assert uri.startswith("data:image/webp;base64,UklGR")


def test_reports_of_one_message_share_thumbnail(app, alice, message, report):
    report_message(alice, message)

    assert count_thumbnails(app) == 1


def test_thumbnail_expires_with_snapshot(app, alice, report):
    dismiss_report(alice, report)

    with time_machine.travel(get_utc_now() + SNAPSHOT_RETENTION):
        erase_expired_snapshots()

    assert count_thumbnails(app) == 0
