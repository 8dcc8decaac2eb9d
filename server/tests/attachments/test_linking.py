from tests.support.attachments import send_attachment, send_file, upload_file
from tests.support.factories import create_friendship, open_dm
from tests.support.images import encode_image


def get_send_error_code(user, scope_id, attachment_ids):
    return user.emit_message(scope_id, "", attachmentIds=attachment_ids)["error"]["code"]


def test_recipient_receives_attachments_in_the_given_order(alice, bob, dm_id):
    first, second = upload_file(alice, dm_id), upload_file(alice, dm_id)
    bob.connect_socket()

    alice.send_message(dm_id, "", attachmentIds=[second["id"], first["id"]])

    (event,) = bob.socket.get_events("message.new")
    assert event["message"]["attachments"] == [second, first]


def test_repeated_send_returns_the_stored_message(alice, dm_id):
    fields = {"clientMessageId": "1", "attachmentIds": [upload_file(alice, dm_id)["id"]]}
    message = alice.send_message(dm_id, "", **fields)

    assert alice.send_message(dm_id, "", **fields) == message


def test_eleven_attachments_are_refused(alice, dm_id):
    attachment_ids = [upload_file(alice, dm_id)["id"] for _ in range(11)]

    assert get_send_error_code(alice, dm_id, attachment_ids) == "validation_failed"


def test_upload_of_another_user_is_refused(alice, bob, dm_id):
    upload = upload_file(alice, dm_id)

    assert get_send_error_code(bob, dm_id, [upload["id"]]) == "upload_expired"
    assert bob.list_messages(dm_id) == []


def test_upload_to_another_scope_is_refused(alice, carol, dm_id):
    create_friendship(alice, carol)
    upload = upload_file(alice, open_dm(alice, carol))

    assert get_send_error_code(alice, dm_id, [upload["id"]]) == "upload_expired"


def test_attachment_cannot_be_sent_twice(alice, dm_id):
    attachment = send_attachment(alice, dm_id)

    assert get_send_error_code(alice, dm_id, [attachment["id"]]) == "upload_expired"


def test_reply_preview_has_the_kind_of_the_attachment(alice, bob, dm_id):
    original = send_file(alice, dm_id, encode_image())

    reply = bob.send_message(dm_id, replyToId=original["id"])

    assert reply["replyTo"]["attachmentKind"] == "image"


def test_history_query_count_is_independent_of_the_attachment_count(alice, dm_id, count_queries):
    send_file(alice, dm_id)
    expected_count = count_queries(lambda: alice.list_messages(dm_id))
    for _ in range(5):
        send_file(alice, dm_id)

    assert count_queries(lambda: alice.list_messages(dm_id)) == expected_count
