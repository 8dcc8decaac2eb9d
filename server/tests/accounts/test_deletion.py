from tests.support.attachments import send_file, upload_file
from tests.support.clients import PASSWORD, get_error, get_json
from tests.support.factories import set_reaction
from tests.support.groups import create_group
from tests.support.privacy import block_user
from tests.support.transactions import run_interleaved
from veranda.accounts.deletion import continue_deletion
from veranda.accounts.models import DeletionRequest, DeletionState
from veranda.accounts.tasks import resume_account_jobs
from veranda.core.database import db
from veranda.scopes.models import Scope


def request_deletion(user, password=PASSWORD):
    return user.delete("/account", {"password": password})


def get_deletion_state(user):
    with user.app.app_context():
        return db.session.get(DeletionRequest, user.id).state


def test_request_signs_out_every_device_before_the_job_runs(alice):
    other_device = alice.sign_in_on_new_device()
    socket = other_device.connect_socket()

    request_deletion(alice)

    assert alice.get("/users/me").status_code == other_device.get("/users/me").status_code == 401
    assert not socket.is_connected()


def test_deleted_user_cannot_sign_in(alice, sign_in):
    request_deletion(alice)

    assert get_error(sign_in(alice.email, PASSWORD)) == (403, "invalid_credentials")


def test_deletion_requires_the_password(alice):
    assert get_error(request_deletion(alice, "wrong")) == (403, "wrong_password")
    assert get_error(request_deletion(alice, None)) == (403, "wrong_password")


def test_username_and_email_can_be_registered_again(alice, create_user):
    request_deletion(alice)

    assert create_user("alice").id != alice.id


def test_others_see_a_deleted_user(alice, bob, delete_account):
    delete_account(alice)

    (summary,) = get_json(bob.get("/users", ids=alice.id))["items"]

    assert (summary["displayName"], summary["isDeleted"]) == ("Deleted user", True)


def test_dm_keeps_only_the_partners_messages(alice, bob, dm_id, delete_account):
    alice.send_message(dm_id, "From alice")
    bob.send_message(dm_id, "From bob")

    delete_account(alice)

    assert bob.list_bodies(dm_id) == ["", "From bob"]


def test_erased_messages_reach_the_partners_cache(alice, bob, dm_id, delete_account):
    message = alice.send_message(dm_id)
    bob.connect_socket()

    delete_account(alice)

    assert bob.socket.get_events("sync.required")
    assert bob.list_messages(dm_id)[0]["revision"] > message["revision"]


def test_deleted_user_cannot_be_messaged(alice, bob, dm_id):
    request_deletion(alice)

    assert bob.emit_message(dm_id)["error"]["code"] == "privacy_refused"


def test_group_passes_to_another_member(alice, bob, carol, delete_account):
    group_id = create_group(alice, [bob, carol])

    delete_account(alice)

    group = get_json(bob.get(f"/conversations/{group_id}"))
    assert (group["ownerId"], len(group["members"])) == (bob.id, 2)


def test_friendships_are_removed(alice, bob, dm_id, delete_account):
    delete_account(alice)

    assert get_json(bob.get("/friendships"))["items"] == []


def test_reactions_are_removed_with_a_new_revision(alice, bob, dm_id, delete_account):
    reacted = get_json(set_reaction(alice, bob.send_message(dm_id), "👍"))

    delete_account(alice)

    (message,) = bob.list_messages(dm_id)
    assert (message["reactions"], message["revision"]) == ([], reacted["revision"] + 1)


def test_dm_of_two_deleted_users_is_removed(app, alice, bob, dm_id, delete_account):
    delete_account(alice)

    delete_account(bob)

    with app.app_context():
        assert db.session.get(Scope, dm_id) is None


def test_community_message_keeps_its_text_and_loses_its_files(
    alice, bob, community, delete_account
):
    upload = upload_file(bob, community.general_id)
    bob.send_message(community.general_id, "The route", attachmentIds=[upload["id"]])

    delete_account(bob)

    (message,) = alice.list_messages(community.general_id)
    assert (message["body"], message["attachments"]) == ("The route", [])


def test_community_message_with_only_files_is_deleted(alice, bob, community, delete_account):
    send_file(bob, community.general_id)

    delete_account(bob)

    assert alice.list_messages(community.general_id)[0]["deletedAt"]


def test_community_message_stays_hidden_from_a_blocker(alice, bob, community, delete_account):
    bob.send_message(community.general_id)
    block_user(alice, bob)

    delete_account(bob)

    assert alice.list_messages(community.general_id) == []


def test_deletion_is_requested_until_the_job_runs(alice):
    request_deletion(alice)

    assert get_deletion_state(alice) == DeletionState.REQUESTED


def test_job_completes_the_deletion_request(alice, task_queue):
    request_deletion(alice)

    task_queue.run_tasks()

    assert get_deletion_state(alice) == DeletionState.COMPLETED


def test_duplicated_job_erases_each_message_once(alice, bob, dm_id, task_queue):
    message = alice.send_message(dm_id)
    request_deletion(alice)
    task_queue.signatures.append(continue_deletion.s(alice.id))

    task_queue.run_tasks()

    assert bob.get_scope_state(dm_id)["revision"] == message["revision"] + 1


def test_lost_job_is_resumed(alice, task_queue):
    request_deletion(alice)
    task_queue.signatures.clear()

    resume_account_jobs()
    task_queue.run_tasks()

    assert get_deletion_state(alice) == DeletionState.COMPLETED


def test_deleted_user_goes_offline_for_contacts(alice, bob, dm_id, delete_account):
    alice.connect_socket()
    socket = bob.connect_socket()

    delete_account(alice)

    assert socket.get_events("presence") == [{"userId": alice.id, "isOnline": False}]


def test_erasure_does_not_deadlock_with_a_block(app, alice, bob, dm_id, delete_account):
    _, response = run_interleaved(
        app,
        lambda: delete_account(alice),
        lambda: bob.put(f"/blocks/{alice.id}"),
        pause_after="veranda.accounts.erasure.delete_friendship",
    )

    assert response.status_code == 204
