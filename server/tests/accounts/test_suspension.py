from tests.support.clients import PASSWORD, get_error
from tests.support.factories import request_friendship


def test_suspension_revokes_tokens(alice, run_admin_command):
    run_admin_command("suspend-user", "alice")

    assert alice.get("/users/me").status_code == 401


def test_suspension_closes_sockets(alice, run_admin_command):
    socket = alice.connect_socket()

    run_admin_command("suspend-user", "alice")

    assert not socket.is_connected()


def test_suspended_user_cannot_sign_in(api_client, alice, run_admin_command):
    run_admin_command("suspend-user", alice.email)

    response = api_client.post("/auth/sign-in", {"email": alice.email, "password": PASSWORD})

    assert get_error(response) == (403, "account_suspended")


def test_wrong_password_does_not_reveal_a_suspension(api_client, alice, run_admin_command):
    run_admin_command("suspend-user", "alice")

    response = api_client.post("/auth/sign-in", {"email": alice.email, "password": "wrong"})

    assert get_error(response) == (403, "invalid_credentials")


def test_restored_user_can_sign_in(alice, run_admin_command):
    run_admin_command("suspend-user", "alice")

    run_admin_command("restore-user", "alice")

    assert alice.sign_in_on_new_device().id == alice.id


def test_suspended_user_cannot_be_messaged(bob, dm_id, run_admin_command):
    run_admin_command("suspend-user", "alice")

    assert bob.emit_message(dm_id)["error"]["code"] == "privacy_refused"


def test_suspended_user_cannot_be_sent_a_friend_request(alice, bob, run_admin_command):
    run_admin_command("suspend-user", "alice")

    response = bob.post("/friendships", {"username": "alice"})

    assert get_error(response) == (404, "username_not_found")


def test_request_from_a_suspended_user_cannot_be_accepted(alice, bob, run_admin_command):
    friendship = request_friendship(alice, bob)
    run_admin_command("suspend-user", "alice")

    response = bob.post(f"/friendships/{friendship['id']}/accept")

    assert get_error(response) == (403, "privacy_refused")


def test_suspended_user_goes_offline_for_contacts(alice, bob, dm_id, run_admin_command):
    alice.connect_socket()
    socket = bob.connect_socket()

    run_admin_command("suspend-user", "alice")

    assert socket.get_events("presence") == [{"userId": alice.id, "isOnline": False}]
