"""Searches every table and the file store for what a deleted account leaves behind."""

from io import BytesIO

import pytest
from sqlalchemy import inspect, text

from tests.support.attachments import send_file, upload_file
from tests.support.clients import PASSWORD, get_json
from tests.support.communities import CommunityFactory
from tests.support.factories import open_dm, set_reaction
from tests.support.groups import create_group
from tests.support.images import encode_image
from tests.support.invites import create_invite
from tests.support.privacy import block_user, update_profile
from tests.support.reports import dismiss_report, list_reports, report_message
from veranda.accounts.erasure import OWNER_COLUMNS
from veranda.core.clock import get_utc_now
from veranda.core.database import db
from veranda.reports.tasks import SNAPSHOT_RETENTION, erase_expired_snapshots

# Part of the user's email, every name of theirs, and every private message.
MARKER = "zephyrine"

# References to a deleted user that a step of the deletion removes.
ERASED_REFERENCES = {
    "attachments.uploader_id",
    "auth_sessions.user_id",
    "blocks.blocker_id",
    "call_participants.user_id",
    "communities.owner_id",
    "connections.user_id",
    "conversations.owner_id",
    "data_exports.user_id",
    "friendships.addressee_id",
    "friendships.requester_id",
    "hosted_identities.user_id",
    "mailed_codes.user_id",
    "memberships.user_id",
    "reactions.user_id",
}
# References that may keep the id of the anonymised row.
KEPT_REFERENCES = {
    "audit_entries.actor_id",
    "audit_entries.target_user_id",
    "bans.moderator_id",
    "blocks.blocked_id",
    "calls.caller_id",
    "conversation_members.user_id",
    "deletion_requests.user_id",
    "messages.author_id",
    "reports.reporter_id",
    "reports.reviewer_id",
    "reports.target_user_id",
}


def list_user_references():
    return {
        str(key.parent)
        for table in db.metadata.sorted_tables
        for key in table.foreign_keys
        if key.target_fullname == "users.id"
    }


def find_columns_containing(app, search_text):
    columns = set()
    with app.app_context():
        for table in inspect(db.engine).get_table_names():
            statement = (
                f'SELECT key FROM "{table}" t, jsonb_each_text(to_jsonb(t)) WHERE value ~* :text'
            )
            names = db.session.scalars(text(statement), {"text": search_text})
            columns |= {f"{table}.{name}" for name in names}
    return columns


@pytest.fixture
def list_new_files(settings):
    """A function that returns the files stored since the test began."""

    def list_files():
        return {path for path in settings.storage_directory.rglob("*") if path.is_file()}

    existing_files = list_files()
    return lambda: list_files() - existing_files


@pytest.fixture
def user(create_user, api_client, alice, bob, carol, community, task_queue, list_new_files):
    """A user who has left data in every part of the server."""
    user = create_user(MARKER)
    credentials = {"email": user.email, "password": PASSWORD}
    get_json(api_client.post("/auth/sign-in", credentials | {"deviceName": f"{MARKER}'s phone"}))
    get_json(user.put("/account/email", credentials | {"email": f"{MARKER}@example.net"}))
    get_json(update_profile(user, MARKER.title(), f"About {MARKER}"))
    avatar = {"file": (BytesIO(encode_image()), "avatar.jpg")}
    get_json(user.request("PUT", "/users/me/avatar", data=avatar))
    block_user(user, carol)

    for scope_id in (create_group(user, [alice, bob]), open_dm(user, alice)):
        message = user.send_message(scope_id, f"A secret of {MARKER}")
        reply = alice.send_message(scope_id, "Noted", replyToId=message["id"])
        get_json(set_reaction(user, reply, "👍"))
        send_file(user, scope_id, encode_image(), f"{MARKER}.jpg")
        upload_file(user, scope_id, b"never sent", f"{MARKER}.txt")

    community.add_member(user)
    get_json(user.put(f"{community.path}/members/me/nickname", {"nickname": MARKER}))
    upload = upload_file(user, community.general_id, b"route", f"{MARKER}.gpx")
    user.send_message(community.general_id, "The route", attachmentIds=[upload["id"]])
    owned_community = CommunityFactory(user)
    owned_community.add_member(alice)
    create_invite(owned_community)
    banning_community = CommunityFactory(bob)
    banning_community.add_member(user)
    get_json(bob.put(f"{banning_community.path}/bans/{user.id}", {"reason": f"{MARKER} spams"}))

    get_json(user.post("/account/export"))
    task_queue.run_tasks()
    return user


def test_no_table_keeps_the_email_names_or_private_messages(app, user, delete_account):
    assert {"users.email", "messages.body"} < find_columns_containing(app, MARKER)

    delete_account(user)

    assert find_columns_containing(app, MARKER) == set()


def test_file_store_keeps_no_file_of_the_user(user, delete_account, list_new_files):
    directories = {path.parent.name for path in list_new_files()}
    assert directories == {"attachments", "thumbnails", "pictures", "exports"}

    delete_account(user)

    assert list_new_files() == set()


def test_only_the_kept_references_have_the_user_id(app, user, delete_account):
    delete_account(user)

    assert find_columns_containing(app, user.id) & list_user_references() <= KEPT_REFERENCES


@pytest.fixture
def closed_report(user, alice, bob, run_admin_command):
    run_admin_command("set-admin", bob.username)
    report_message(alice, user.send_message(open_dm(user, alice), f"A threat from {MARKER}"))
    get_json(dismiss_report(bob, list_reports(bob)[0]))


def test_report_snapshot_outlives_the_deletion(app, user, closed_report, delete_account):
    delete_account(user)

    assert find_columns_containing(app, MARKER) == {"reports.snapshot"}


def test_report_snapshot_expires(app, user, closed_report, delete_account, time_machine):
    delete_account(user)

    time_machine.move_to(get_utc_now() + SNAPSHOT_RETENTION)
    erase_expired_snapshots()

    assert find_columns_containing(app, MARKER) == set()


def test_deletion_accounts_for_every_reference_to_a_user(app):
    owner_references = {str(column.expression) for column in OWNER_COLUMNS}

    unhandled = list_user_references() - owner_references - ERASED_REFERENCES - KEPT_REFERENCES

    assert unhandled == set(), "add the column to OWNER_COLUMNS or KEPT_REFERENCES"
