from tests.support.clients import PASSWORD
from tests.support.processes import wait_until


def test_admin_command_deletes_a_user_through_the_worker(stack, create_live_user):
    user, friend = create_live_user(), create_live_user()
    user.open_dm_with_new_friend(friend)

    stack.run_command("flask", "admin", "delete-user", user.username, "--yes").check_returncode()

    assert wait_until(lambda: not user.socket.connected)
    assert wait_until(lambda: friend.events["friendship.delete"])


def test_deletion_finishes_after_its_worker_is_killed(stack, create_live_user):
    user, friend = create_live_user(), create_live_user()
    dm_id = user.open_dm_with_new_friend(friend)
    message = user.send_message(dm_id, "Erase this")
    with stack.connect_to_database() as connection:
        # The lock holds the worker in the middle of the deletion.
        connection.execute("SELECT FROM messages WHERE id = %s FOR SHARE", [message["id"]])
        user.request("DELETE", "/account", json={"password": PASSWORD})
        wait_until(lambda: stack.query("SELECT pid FROM pg_locks WHERE NOT granted"))
        for server in stack.servers:
            server.get_task_worker().kill()

    state_query = "SELECT state FROM deletion_requests WHERE user_id = %s"
    assert wait_until(lambda: stack.query(state_query, user.id) == [("completed",)])
    assert friend.request("GET", f"/messages/{message['id']}")["body"] == ""
