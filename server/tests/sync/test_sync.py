from veranda.sync import scope_states


def mark_read(user, scope_id, sequence_number):
    return user.put(f"/scopes/{scope_id}/read-state", {"sequenceNumber": sequence_number}).json


def test_sync_lists_only_the_users_scopes(carol, dm_id):
    assert carol.get("/sync").json["scopes"] == []


def test_unread_count_excludes_own_messages(alice, bob, dm_id):
    alice.send_message(dm_id)
    bob.send_message(dm_id)

    assert bob.get_scope_state(dm_id)["unreadCount"] == 1


def test_unread_count_excludes_deleted_messages(alice, bob, dm_id):
    alice.delete(f"/messages/{alice.send_message(dm_id)['id']}")

    assert bob.get_scope_state(dm_id)["unreadCount"] == 0


def test_unread_count_stops_at_its_maximum(alice, bob, dm_id, monkeypatch):
    monkeypatch.setattr(scope_states, "MAX_UNREAD_COUNT", 2)
    for _ in range(3):
        alice.send_message(dm_id)

    assert bob.get_scope_state(dm_id)["unreadCount"] == 2


def test_mention_count_includes_mentions_and_replies(alice, bob, dm_id):
    original = bob.send_message(dm_id)
    alice.send_message(dm_id, "No mention")
    alice.send_message(dm_id, f"Hello <@{bob.id}>")
    alice.send_message(dm_id, replyToId=original["id"])

    assert bob.get_scope_state(dm_id)["mentionCount"] == 2


def test_mark_read_leaves_later_messages_unread(alice, bob, dm_id):
    first_message = alice.send_message(dm_id)
    alice.send_message(dm_id)

    assert mark_read(bob, dm_id, first_message["sequenceNumber"])["unreadCount"] == 1


def test_read_cursor_never_moves_back(alice, bob, dm_id):
    alice.send_message(dm_id)
    mark_read(bob, dm_id, 1)

    assert mark_read(bob, dm_id, 0)["lastReadSequenceNumber"] == 1


def test_read_cursor_does_not_cover_future_messages(alice, bob, dm_id):
    mark_read(bob, dm_id, 1000)

    alice.send_message(dm_id)

    assert bob.get_scope_state(dm_id)["unreadCount"] == 1


def test_mark_read_reaches_the_users_other_devices(alice, bob, dm_id):
    alice.send_message(dm_id)
    socket = bob.sign_in_on_new_device().connect_socket()

    mark_read(bob, dm_id, 1)

    assert socket.get_events("scope.read") == [{"state": bob.get_scope_state(dm_id)}]
