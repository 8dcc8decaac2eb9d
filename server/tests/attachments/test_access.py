from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import insert, update

from tests.support.attachments import (
    download_file,
    post_upload,
    send_attachment,
    send_file,
    upload_file,
)
from tests.support.clients import get_error, get_json
from tests.support.images import encode_image
from veranda.attachments.downloads import SIGNED_URL_LIFETIME_SECONDS
from veranda.communities.models import Timeout
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.privacy.models import Block
from veranda.users.models import PrivacyLevel, User


def execute_statement(app, statement):
    with app.app_context():
        db.session.execute(statement)
        db.session.commit()


def get_signed_urls(user, scope_id, attachment):
    return get_json(user.get(f"/scopes/{scope_id}/signed-urls", ids=attachment["id"]))["urls"]


@pytest.fixture
def signed_url(alice, bob, dm_id):
    """Bob's signed URL of a file that alice sent."""
    attachment = send_attachment(alice, dm_id, b"notes")
    return get_signed_urls(bob, dm_id, attachment)[attachment["id"]]


def test_upload_needs_attach_files(bob, community):
    community.set_override(community.general_id, community.everyone_role_id, deny=["attach_files"])

    assert get_error(post_upload(bob, community.general_id)) == (403, "missing_permission")


def test_send_needs_attach_files(bob, community):
    upload = upload_file(bob, community.general_id)
    community.set_override(community.general_id, community.everyone_role_id, deny=["attach_files"])

    ack = bob.emit_message(community.general_id, attachmentIds=[upload["id"]])

    assert ack["error"]["code"] == "missing_permission"


def test_timed_out_member_cannot_upload(app, bob, community):
    ends_at = get_utc_now() + timedelta(hours=1)
    execute_statement(
        app, insert(Timeout).values(community_id=community.id, user_id=bob.id, ends_at=ends_at)
    )

    assert get_error(post_upload(bob, community.general_id)) == (403, "timed_out")


def test_upload_respects_dm_privacy(app, alice, bob, dm_id):
    execute_statement(app, update(User).filter_by(id=bob.id).values(dm_from=PrivacyLevel.NOBODY))

    assert get_error(post_upload(alice, dm_id)) == (403, "privacy_refused")


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_download_from_a_hidden_scope_returns_404(alice, carol, dm_id, url_field):
    attachment = send_attachment(alice, dm_id, encode_image())

    assert download_file(carol, attachment[url_field]).status_code == 404


def test_download_without_a_token_returns_401(alice, api_client, dm_id):
    assert download_file(api_client, send_attachment(alice, dm_id)["url"]).status_code == 401


def test_unsent_upload_cannot_be_downloaded(alice, bob, dm_id):
    assert download_file(bob, upload_file(alice, dm_id)["url"]).status_code == 404


def test_download_stops_as_soon_as_the_message_is_deleted(alice, bob, dm_id):
    message = send_file(alice, dm_id)

    alice.delete(f"/messages/{message['id']}")

    assert download_file(bob, message["attachments"][0]["url"]).status_code == 404


def test_block_hides_an_attachment(app, alice, bob, community):
    attachment = send_attachment(alice, community.general_id)

    execute_statement(app, insert(Block).values(blocker_id=alice.id, blocked_id=bob.id))

    shared = get_json(bob.get(f"/scopes/{community.general_id}/attachments", category="files"))
    assert shared["items"] == []
    assert get_signed_urls(bob, community.general_id, attachment) == {}
    assert download_file(bob, attachment["url"]).status_code == 404


def test_signed_url_needs_no_access_token(api_client, signed_url):
    assert download_file(api_client, signed_url).data == b"notes"


def test_signed_url_expires(api_client, signed_url):
    with time_machine.travel(get_utc_now() + timedelta(seconds=SIGNED_URL_LIFETIME_SECONDS + 2)):
        assert download_file(api_client, signed_url).status_code == 404


def test_altered_signed_url_returns_404(api_client, signed_url):
    assert download_file(api_client, signed_url[:-4]).status_code == 404


def test_signed_url_ends_with_its_auth_session(api_client, bob, signed_url):
    get_json(bob.post("/auth/sign-out"))

    assert download_file(api_client, signed_url).status_code == 404
