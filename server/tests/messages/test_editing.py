import pytest

from tests.support.clients import get_error, get_json
from tests.support.factories import set_reaction


@pytest.fixture
def message(alice, dm_id):
    return alice.send_message(dm_id, "Original")


def edit_message(user, message, body="Edited"):
    return user.patch(f"/messages/{message['id']}", {"body": body})


def delete_message(user, message):
    return user.delete(f"/messages/{message['id']}")


def test_edit_replaces_the_body_and_sets_edited_at(alice, bob, dm_id, message):
    edit_message(alice, message)

    (stored,) = bob.list_messages(dm_id)
    assert stored["body"] == "Edited"
    assert stored["editedAt"] is not None


def test_edit_reaches_the_partner_live(alice, bob, dm_id, message):
    socket = bob.connect_socket()

    edit_message(alice, message)

    assert socket.get_events("message.update") == [{"message": bob.list_messages(dm_id)[0]}]


def test_edit_by_another_user_is_forbidden(bob, message):
    assert edit_message(bob, message).status_code == 403


@pytest.mark.parametrize("body", ["  ", pytest.param("a" * 4001, id="too-long")])
def test_edit_with_an_invalid_body_is_refused(alice, message, body):
    assert edit_message(alice, message, body).status_code == 422


def test_edit_of_a_deleted_message_is_refused(alice, message):
    delete_message(alice, message)

    assert get_error(edit_message(alice, message)) == (409, "message_deleted")


def test_delete_leaves_a_tombstone(alice, bob, dm_id, message):
    set_reaction(bob, message, "👍")

    delete_message(alice, message)

    (stored,) = bob.list_messages(dm_id)
    assert (stored["body"], stored["reactions"]) == ("", [])
    assert stored["deletedAt"] is not None


def test_delete_reaches_the_partner_live(alice, bob, dm_id, message):
    socket = bob.connect_socket()

    delete_message(alice, message)

    assert socket.get_events("message.delete") == [{"message": bob.list_messages(dm_id)[0]}]


def test_delete_removes_the_text_from_reply_previews(alice, bob, dm_id, message):
    bob.send_message(dm_id, replyToId=message["id"])

    delete_message(alice, message)

    assert "Original" not in bob.get(f"/scopes/{dm_id}/messages").text


def test_repeated_delete_returns_the_same_tombstone(alice, message):
    assert get_json(delete_message(alice, message)) == get_json(delete_message(alice, message))


def test_delete_by_the_dm_partner_is_forbidden(bob, message):
    assert get_error(delete_message(bob, message)) == (403, "missing_permission")
